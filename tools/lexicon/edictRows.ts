import { addPotential } from '../../engine/dictionary/conjugation/baseVerbs';
import type { CompiledLattice } from './compileLattice';
import { type EdictIndex, type EdictWord, USAGES } from './edictWords';
import { isAffix, isName, type LexiconRow } from './ipadic';
import { PARADIGMS_BY_POS_CODE, type RowFactory, TAGS_BY_POS_CODE } from './rowFactory';

const MAX_COSTS: Record<EdictWord['usage'], number> = {
  common: 6000,
  ordinary: 8000,
  usuallyKana: 8500,
  rare: 10_500,
};
/** IPADIC's verbs cost more than its nouns, and a lone kanji must not break up compounds. */
const CONJUGATED_OR_SINGLE_KANJI_COST = 2000;
/** A longer compound stays split into its parts if they already give its reading. */
const MAX_REDUNDANT_LENGTH = 4;
const MAX_WORD_LENGTH = 10;
const HOMOGRAPH_COST = 1500;
/** A phrase like 時の間 or 上の方 is far more often three words. */
export const ACCIDENTAL_PHRASE_PATTERN = /の[間方上下中内外後前人日手目物者]$/;

function joinReadings(parts: LexiconRow[]): string {
  return parts.map(part => part.reading).join('');
}

function selectPosCode({ posCodes }: EdictWord): string | undefined {
  const supportedCodes = posCodes.filter(code => code in TAGS_BY_POS_CODE || code in PARADIGMS_BY_POS_CODE);
  if (supportedCodes[0] === 'n' && supportedCodes.includes('vs')) {
    return 'vs';
  }
  if (supportedCodes[0] === 'suf' && supportedCodes.includes('adj-i')) {
    return 'adj-i';
  }
  return supportedCodes[0] ?? (posCodes.length === 1 && posCodes[0] === 'exp' ? 'n' : undefined);
}

/** Describes how a word relates to its `parts`, which predicts how often it matches by accident. */
function describeShape({ surface, reading }: EdictWord, parts: LexiconRow[], isHomograph: boolean): string {
  if (parts.some(part => part.tag.startsWith('助'))) {
    return 'phrase';
  }
  if (isHomograph) {
    return 'homograph';
  }
  if (reading === joinReadings(parts)) {
    return 'redundant';
  }
  return /[ぁ-ゖ]/.test(surface) ? 'okurigana' : `kanji${Math.min(surface.length, MAX_REDUNDANT_LENGTH)}`;
}

function isWorthAdding(word: EdictWord, parts: LexiconRow[], shape: string): boolean {
  const isExpression = word.posCodes[0] === 'exp';
  if (word.usage !== 'common' && ACCIDENTAL_PHRASE_PATTERN.test(word.surface)) {
    return false;
  }
  if (shape === 'phrase') {
    return !isExpression && word.reading !== joinReadings(parts);
  }
  if (shape === 'redundant') {
    return (
      !isExpression &&
      word.surface.length <= MAX_REDUNDANT_LENGTH &&
      parts.some(part => part.surface.length === 1)
    );
  }
  return shape !== 'homograph' || word.usage !== 'rare';
}

/** Keeps an added verb from becoming the default of a form that it shares with an IPADIC verb. */
function yieldToHomographs(row: LexiconRow, margin: number, base: CompiledLattice): LexiconRow {
  const homographs = (base.rowsBySurface.get(row.surface) ?? []).filter(
    other => other.conjugationType !== '*',
  );
  return { ...row, cost: Math.max(row.cost, ...homographs.map(other => other.cost + margin)) };
}

function createConjugatedRows(
  word: EdictWord,
  posCode: string,
  base: CompiledLattice,
  factory: RowFactory,
): LexiconRow[] {
  const { surface, reading, usage } = word;
  const isKnown = base.rowsBySurface
    .get(surface)
    ?.some(row => row.conjugationForm === '基本形' && (usage === 'rare' || row.reading === reading));
  if (isKnown || word.posCodes[0] === 'exp') {
    return [];
  }
  const parts = factory.split(surface);
  if (describeShape(word, parts, false) === 'phrase' && reading === joinReadings(parts)) {
    return [];
  }
  const maxCost = MAX_COSTS[usage] + CONJUGATED_OR_SINGLE_KANJI_COST;
  const rows = factory.createRows({
    surface,
    reading,
    posCode,
    origin: `edict-${usage}-conjugated`,
    maxCost,
    outranks: 'parts',
  });
  return rows.map(row => yieldToHomographs(row, usage === 'common' ? 0 : HOMOGRAPH_COST, base));
}

/** IPADIC lists a potential form as a verb of its own, and lacks many (目指せる). Adds those that it misreads. */
function createPotentialRows(word: EdictWord, base: CompiledLattice, factory: RowFactory): LexiconRow[] {
  const isGodan = selectPosCode(word)!.startsWith('v5');
  if (!isGodan || word.usage !== 'common') {
    return [];
  }
  const surface = addPotential(word.surface);
  const reading = addPotential(word.reading);
  const isMisread = joinReadings(factory.segment(surface)) !== reading;
  return isMisread
    ? createConjugatedRows({ ...word, surface, reading, usage: 'ordinary' }, 'v1', base, factory)
    : [];
}

/** IPADIC prices some of its own compounds (運転手, 単行本) above their parts. */
function repriceCompound(row: LexiconRow, isCommon: boolean, factory: RowFactory): LexiconRow[] {
  const isCompound =
    row.tag.startsWith('名詞') && (isCommon ? row.surface.length > 1 : /^[^ぁ-ゖ]{2}./.test(row.surface));
  const cost = isCompound ? factory.priceAgainstParts(row) : row.cost;
  return cost < row.cost ? [{ ...row, cost }] : [];
}

/** Lower is likelier: by usage, then the reading of the `parts` with as much rendaku as EDICT allows. */
function rankWord({ usage, reading, senseCount }: EdictWord, parts: LexiconRow[]): number {
  const removeVoicing = (kana: string): string => kana.normalize('NFD').replace(/[\u3099\u309a]/g, '');
  const voicedCount = reading.normalize('NFD').length - reading.length;
  const followsParts = removeVoicing(reading) === removeVoicing(joinReadings(parts));
  const isFormal = /にっぽん|.どんぶり$/.test(reading);
  return (
    100 * USAGES.indexOf(usage) + (isFormal ? 30 : 0) - (followsParts ? 10 + voicedCount : 0) - senseCount
  );
}

/** `words` share a surface. Only the likeliest gets a row; the others become its candidates. */
function createUninflectedRows(
  words: EdictWord[],
  edict: EdictIndex,
  base: CompiledLattice,
  factory: RowFactory,
): LexiconRow[] {
  const { surface } = words[0];
  const homographs = base.rowsBySurface.get(surface) ?? [];
  const isAffixWord = words.every(word => /suf|pref/.test(selectPosCode(word)!));
  const [knownRow] = homographs
    .filter(row => !isName(row) && (isAffixWord || !isAffix(row)))
    .sort((left, right) => left.cost - right.cost);
  if (knownRow !== undefined) {
    return repriceCompound(
      knownRow,
      words.some(word => word.usage === 'common'),
      factory,
    );
  }
  const parts = factory.split(surface);
  const [word] = words.toSorted((left, right) => rankWord(left, parts) - rankWord(right, parts));
  const { reading, usage } = word;
  const shape = describeShape(word, parts, homographs.length > 0);
  // Without its own row, 竜田揚げ would be read as 竜田揚 (たつたあげ) and a stray げ.
  const hasClippedSpelling = edict.get(surface.slice(0, -1))?.some(clipped => clipped.reading === reading);
  if (!hasClippedSpelling && !isWorthAdding(word, parts, shape)) {
    return [];
  }
  return factory.createRows({
    surface,
    reading,
    posCode: selectPosCode(word)!,
    origin: `edict-${usage}-${shape}`,
    maxCost: MAX_COSTS[usage] + (surface.length === 1 ? CONJUGATED_OR_SINGLE_KANJI_COST : 0),
    outranks: usage === 'common' ? 'partsAndHomographs' : 'parts',
  });
}

/** Returns rows for the EDICT words that `base` lacks. Idioms stay split and train the context model instead. */
export function createEdictRows(edict: EdictIndex, base: CompiledLattice, factory: RowFactory): LexiconRow[] {
  return [...edict]
    .filter(([surface]) => surface.length <= MAX_WORD_LENGTH)
    .flatMap(([, words]) => {
      const conjugated = words.filter(word => (selectPosCode(word) ?? '') in PARADIGMS_BY_POS_CODE);
      const uninflected = words.filter(word => (selectPosCode(word) ?? '') in TAGS_BY_POS_CODE);
      return [
        ...conjugated.flatMap(word => createConjugatedRows(word, selectPosCode(word)!, base, factory)),
        ...conjugated.flatMap(word => createPotentialRows(word, base, factory)),
        ...(uninflected.length > 0 ? createUninflectedRows(uninflected, edict, base, factory) : []),
      ];
    });
}
