import type { CompiledLattice } from './compileLattice';
import { type EdictIndex, type EdictWord, USAGES } from './edictWords';
import { isAffix, isName, type LexiconRow } from './ipadic';
import { PARADIGMS_BY_POS_CODE, type RowFactory, TAGS_BY_POS_CODE } from './rowFactory';

const MAX_COSTS: Record<EdictWord['usage'], number> = {
  common: 6000,
  ordinary: 7500,
  usuallyKana: 8000,
  rare: 9500,
};
/** IPADIC's verbs cost more than its nouns, and a lone kanji must not break up compounds. */
const CONJUGATED_OR_SINGLE_KANJI_COST = 2000;
/** A longer compound stays split into its parts if they already give its reading. */
const MAX_REDUNDANT_LENGTH = 4;
const MAX_WORD_LENGTH = 10;

function selectPosCode({ posCodes }: EdictWord): string | undefined {
  const supportedCodes = posCodes.filter(code => code in TAGS_BY_POS_CODE || code in PARADIGMS_BY_POS_CODE);
  if (supportedCodes[0] === 'n' && supportedCodes.includes('vs')) {
    return 'vs';
  }
  return supportedCodes[0] ?? (posCodes.length === 1 && posCodes[0] === 'exp' ? 'n' : undefined);
}

function isCoveredByRows(word: EdictWord, posCode: string, rows: LexiconRow[]): boolean {
  if (posCode in PARADIGMS_BY_POS_CODE) {
    const dictionaryForms = rows.filter(row => row.conjugationForm === '基本形');
    return dictionaryForms.some(row => word.usage !== 'common' || row.reading === word.reading);
  }
  return rows.some(row => !isName(row) && (!isAffix(row) || posCode.endsWith('suf') || posCode === 'pref'));
}

/** Describes how a word relates to its `parts`, which predicts how often it matches by accident. */
function describeShape(word: EdictWord, parts: LexiconRow[]): string {
  if (parts.some(part => /^助/.test(part.tag))) {
    return 'phrase';
  }
  if (parts.length === 1) {
    return parts[0].surface === '' ? 'unknown' : 'homograph';
  }
  return /[ぁ-ゖ]/.test(word.surface) ? 'okurigana' : `kanji${Math.min(word.surface.length, 4)}`;
}

function createWordRows(words: EdictWord[], base: CompiledLattice, factory: RowFactory): LexiconRow[] {
  const { surface } = words[0];
  const parts = factory.segment(surface);
  const partsReading = parts.map(part => part.reading).join('');
  const rankWord = (word: EdictWord): number =>
    100 * USAGES.indexOf(word.usage) - word.senseCount - (word.reading === partsReading ? 10 : 0);
  const [word] = words.toSorted((left, right) => rankWord(left) - rankWord(right));
  const posCode = selectPosCode(word);
  if (posCode === undefined || isCoveredByRows(word, posCode, base.rowsBySurface.get(surface) ?? [])) {
    return [];
  }
  const shape = describeShape(word, parts);
  const isConjugated = posCode in PARADIGMS_BY_POS_CODE;
  const isExpression = word.posCodes[0] === 'exp';
  const isRedundant = word.reading === partsReading;
  const isShortCompound =
    surface.length <= MAX_REDUNDANT_LENGTH && parts.some(part => part.surface.length === 1);
  if (isExpression && (isRedundant || shape === 'phrase')) {
    return [];
  }
  if (isRedundant && (shape === 'phrase' || !(isShortCompound || isConjugated || parts.length === 1))) {
    return [];
  }
  return factory.createRows({
    surface,
    reading: word.reading,
    posCode,
    origin: `edict-${word.usage}-${isRedundant ? 'redundant' : shape}`,
    maxCost:
      MAX_COSTS[word.usage] + (isConjugated || surface.length === 1 ? CONJUGATED_OR_SINGLE_KANJI_COST : 0),
  });
}

/** Returns rows for the EDICT words that `base` lacks. Idioms stay split and train the context model instead. */
export function createEdictRows(edict: EdictIndex, base: CompiledLattice, factory: RowFactory): LexiconRow[] {
  return [...edict]
    .filter(([surface]) => surface.length <= MAX_WORD_LENGTH)
    .flatMap(([, words]) => createWordRows(words, base, factory));
}
