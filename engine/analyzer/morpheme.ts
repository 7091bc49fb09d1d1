import type { RubySpan, TextRange } from '../token';
import {
  AMBIGUOUS_FLAG,
  CANDIDATE_HEADER_LENGTH,
  KANA_BLOCK_START,
  type Lexicon,
  WORD_CLASS_BITS,
  WORD_CLASS_LENGTH,
} from './lexiconFormat';
import { decodeWordClass, type WordClass } from './wordClass';

/** One way to read a morpheme. */
export interface MorphemeReading {
  wordClass: WordClass;
  ruby: readonly RubySpan[];
  /** Set only where `ruby` does not determine the reading, as with bare digits. */
  reading: string | null;
}

/** One step of the best path. The reading stages update it in place. Offsets are into the normalized text. */
export interface Morpheme extends TextRange, MorphemeReading {
  /** 0 for a morpheme that a rule made. */
  entry: number;
  connectionId: number;
  /** The offset of its record in `candidateLists`; 0 if it has one reading. */
  candidateList: number;
  alternatives: readonly MorphemeReading[];
  isReadingGuessed: boolean;
}

export interface MorphemeDecoder {
  decodeMorpheme(entry: number, start: number, end: number): Morpheme;
  /** Returns the ruby of `word` when its surface is at offset `start`. */
  decodeRuby(word: number, start: number): readonly RubySpan[];
  getWordClass(word: number): WordClass;
}

export const EMPTY_LIST: readonly never[] = [];

export function createMorphemeDecoder(lexicon: Lexicon): MorphemeDecoder {
  const { entryCosts, entryWords, rubyRecords, wordClasses, candidateLists } = lexicon;
  const classMask = (1 << WORD_CLASS_BITS) - 1;
  const decodedClasses = new Array<WordClass | null>(classMask + 1).fill(null);

  function getWordClass(word: number): WordClass {
    const index = word & classMask;
    return (decodedClasses[index] ??= decodeWordClass(
      wordClasses.subarray(index * WORD_CLASS_LENGTH, (index + 1) * WORD_CLASS_LENGTH),
    ));
  }

  function decodeRuby(word: number, start: number): readonly RubySpan[] {
    let offset = word >>> WORD_CLASS_BITS;
    if (offset === 0) {
      return EMPTY_LIST;
    }
    const spanCount = rubyRecords[offset++];
    const ruby = new Array<RubySpan>(spanCount);
    for (let index = 0; index < spanCount; index++) {
      const spanStart = start + rubyRecords[offset++];
      const spanEnd = start + rubyRecords[offset++];
      let reading = '';
      for (let remaining = rubyRecords[offset++]; remaining > 0; remaining--) {
        reading += String.fromCharCode(KANA_BLOCK_START + rubyRecords[offset++]);
      }
      ruby[index] = { start: spanStart, end: spanEnd, reading };
    }
    return ruby;
  }

  function decodeMorpheme(entry: number, start: number, end: number): Morpheme {
    const packedCost = entryCosts[entry];
    const candidateList = (packedCost & AMBIGUOUS_FLAG) === 0 ? 0 : entryWords[entry];
    const word =
      candidateList === 0 ? entryWords[entry] : candidateLists[candidateList + CANDIDATE_HEADER_LENGTH];
    return {
      start,
      end,
      entry,
      connectionId: packedCost & (AMBIGUOUS_FLAG - 1),
      candidateList,
      wordClass: getWordClass(word),
      ruby: decodeRuby(word, start),
      reading: null,
      alternatives: EMPTY_LIST,
      isReadingGuessed: false,
    };
  }

  return { decodeMorpheme, decodeRuby, getWordClass };
}
