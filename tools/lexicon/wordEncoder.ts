import {
  KANA_BLOCK_START,
  type Lexicon,
  WORD_CLASS_BITS,
  WORD_CLASS_LENGTH,
} from '../../engine/analyzer/lexiconFormat';
import { ROLES, type WordClass } from '../../engine/analyzer/wordClass';
import { alignReading } from '../../engine/furigana/alignReading';
import { PARTS_OF_SPEECH, type RubySpan } from '../../engine/token';
import { classifyRow } from './classifyRow';
import type { LexiconRow } from './ipadic';

/** Packs rows into words, storing each distinct word class and ruby record once. */
export interface WordEncoder {
  encodeWord(row: LexiconRow): number;
  buildSections(): Pick<Lexicon, 'rubyRecords' | 'wordClasses'>;
}

function encodeWordClass({ pos, role, hasKatakana, lemmaRule, lemmaReadingRule }: WordClass): string {
  const numericFields = String.fromCharCode(
    PARTS_OF_SPEECH.indexOf(pos),
    ROLES.indexOf(role),
    Number(hasKatakana),
    lemmaRule.removedLength,
    lemmaReadingRule.removedLength,
  );
  return `${numericFields}${lemmaRule.suffix}\0${lemmaReadingRule.suffix}`.padEnd(WORD_CLASS_LENGTH, '\0');
}

function encodeRuby(ruby: RubySpan[]): string {
  const spans = ruby.map(
    span => String.fromCharCode(span.start, span.end, span.reading.length) + span.reading,
  );
  return String.fromCharCode(ruby.length) + spans.join('');
}

/** Concatenates distinct records of code units. */
class RecordPool {
  private readonly offsets = new Map<string, number>();
  private length = 0;

  constructor(private readonly capacity: number) {}

  /** Returns the offset of `record`. */
  addRecord(record: string): number {
    let offset = this.offsets.get(record);
    if (offset === undefined) {
      offset = this.length;
      this.offsets.set(record, offset);
      this.length += record.length;
    }
    if (this.length > this.capacity) {
      throw new Error(`Lexicon records exceed the format's capacity of ${this.capacity} elements`);
    }
    return offset;
  }

  getCodeUnits(): Uint16Array<ArrayBuffer> {
    const records = [...this.offsets.keys()].join('');
    return new Uint16Array(records.length).map((_, offset) => records.charCodeAt(offset));
  }
}

export function createWordEncoder(): WordEncoder {
  const classPool = new RecordPool(WORD_CLASS_LENGTH << WORD_CLASS_BITS);
  const rubyPool = new RecordPool(1 << (32 - WORD_CLASS_BITS));
  // The decoder relies on the empty record being at offset 0.
  rubyPool.addRecord(encodeRuby([]));

  return {
    encodeWord(row) {
      const classIndex = classPool.addRecord(encodeWordClass(classifyRow(row))) / WORD_CLASS_LENGTH;
      const rubyOffset = rubyPool.addRecord(encodeRuby(alignReading(row.surface, row.reading)));
      return (rubyOffset << WORD_CLASS_BITS) | classIndex;
    },
    buildSections: () => ({
      wordClasses: classPool.getCodeUnits(),
      rubyRecords: Uint8Array.from(rubyPool.getCodeUnits().map(code => code % KANA_BLOCK_START)),
    }),
  };
}
