import { applySuffixRule } from '../../engine/analyzer/wordClass';
import { toHiragana } from '../../engine/text/kana';
import { containsKanji } from '../../engine/text/script';
import type { EdictEntry } from '../edrdg/edict';
import { classifyRow } from './classifyRow';
import { groupBy } from '../../engine/groupBy';
import type { LexiconRow } from './ipadic';
import { isRemovedWord } from './removedWords';
import { toLexiconKey } from './variantKanji';

export const USAGES = ['common', 'ordinary', 'usuallyKana', 'rare'] as const;

/** One kanji spelling with one reading. */
export interface EdictWord {
  surface: string;
  reading: string;
  /** EDICT part-of-speech codes of all senses, the first sense's first. */
  posCodes: string[];
  usage: (typeof USAGES)[number];
  senseCount: number;
}

export type EdictIndex = Map<string, EdictWord[]>;

const RARE_FORM_TAGS = new Set(['ik', 'ok', 'rk', 'sk']);
const RARE_SENSE_TAGS = new Set(['arch', 'obs', 'obsc', 'rare']);

function classifyUsage(entry: EdictEntry): EdictWord['usage'] {
  const isRare =
    entry.formTags.some(tag => RARE_FORM_TAGS.has(tag)) ||
    entry.senses.every(sense => sense.tags.some(tag => RARE_SENSE_TAGS.has(tag)));
  if (isRare) {
    return 'rare';
  }
  if (entry.isCommon) {
    return 'common';
  }
  return entry.senses[0].tags.includes('uk') || entry.formTags.includes('iK') ? 'usuallyKana' : 'ordinary';
}

/** Ruby spells a loanword's long vowel in kana where EDICT has that form too (ぎょうざ, not ぎょーざ). */
function respellLongVowels(homographs: EdictWord[]): void {
  for (const word of homographs.filter(({ reading }) => reading.includes('ー'))) {
    const respelled = word.reading.replaceAll('ー', 'う');
    word.reading = homographs.some(other => other.reading === respelled) ? respelled : word.reading;
  }
}

/** Returns the EDICT words that contain kanji, by surface. */
export function buildEdictIndex(entries: readonly EdictEntry[]): EdictIndex {
  const words = entries
    .filter(entry => containsKanji(entry.headword))
    .map(entry => ({
      surface: toLexiconKey(entry.headword),
      reading: toHiragana(entry.reading).replaceAll('・', ''),
      posCodes: [...new Set(entry.senses.flatMap(sense => sense.pos))],
      usage: classifyUsage(entry),
      senseCount: entry.senses.length,
    }))
    .filter(word => /^[ぁ-ゖー]+$/.test(word.reading) && /^[ぁ-ゖァ-ヺー々〆一-鿿]+$/.test(word.surface));
  const index = groupBy(
    words.filter(word => !isRemovedWord(word.surface, word.reading)),
    word => word.surface,
  );
  index.forEach(respellLongVowels);
  return index;
}

export function findEdictWord(row: LexiconRow, edict: EdictIndex): EdictWord | undefined {
  if (row.conjugationType === '*') {
    return edict.get(row.surface)?.find(word => word.reading === row.reading);
  }
  const { lemmaRule, lemmaReadingRule } = classifyRow(row);
  const lemmaReading = applySuffixRule(row.reading, lemmaReadingRule);
  return edict.get(applySuffixRule(row.surface, lemmaRule))?.find(word => word.reading === lemmaReading);
}
