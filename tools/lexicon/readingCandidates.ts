import { alignReading } from '../../engine/furigana/alignReading';
import { toHiragana } from '../../engine/text/kana';
import { containsKanji } from '../../engine/text/script';
import type { KanjiEntry } from '../edrdg/kanjidic';
import type { RubySpan } from '../../engine/token';
import { describeCandidate } from './candidateTraits';
import type { CompoundShares } from './compoundShares';
import { type EdictIndex, type EdictWord, findEdictWord } from './edictWords';
import { isAffix, isName, type LexiconRow } from './ipadic';

export interface ReadingEvidence {
  rowsBySurface: Map<string, LexiconRow[]>;
  edict: EdictIndex;
  kanji: Map<string, KanjiEntry>;
  compoundShares: CompoundShares;
}

/** A reading that the context model may give a lexicon entry. */
export interface Candidate {
  row: LexiconRow;
  ruby: RubySpan[];
  /** The reading of the kanji alone, which is the same for all conjugation forms. */
  label: string;
  /** See `describeCandidate`. */
  traits: string;
  /** Whether EDICT marks the reading as common. */
  isCommon: boolean;
  /** Whether a token lists this as an alternative reading. `ifLearned` needs evidence from training. */
  offer: 'always' | 'ifLearned' | 'never';
}

const MAX_CANDIDATE_COUNT = 10;
const MIN_COMPOUND_SHARE = 0.06;
/** Forms that the lattice confuses with nouns (通り, 辛). */
const NOMINAL_FORMS = new Set(['*', '連用形', 'ガル接続']);

/** The part of `surface` up to its last kanji. All words with one stem share context weights. */
export function getStem(surface: string): string {
  return surface.replace(/[ぁ-ゖ]+$/, '');
}

function canSubstitute(entryRow: LexiconRow, row: LexiconRow): boolean {
  // 研い takes で as 研ぐ and て as 研く, so the text already tells them apart.
  const takesOtherEnding =
    row.conjugationType.includes('ガ行') !== entryRow.conjugationType.includes('ガ行') &&
    row.conjugationForm === '連用タ接続';
  if (takesOtherEnding || (isName(row) && !isName(entryRow))) {
    return false;
  }
  return (
    row.conjugationForm === entryRow.conjugationForm ||
    // 臭い is an adjective and a noun.
    (row.surface.endsWith('い') && [row, entryRow].some(({ tag }) => tag === '名詞,一般')) ||
    (NOMINAL_FORMS.has(row.conjugationForm) && NOMINAL_FORMS.has(entryRow.conjugationForm))
  );
}

/** Returns the readings that EDICT gives `surface` as a word or as a part of compounds. */
function listAttestedReadings(surface: string, { edict, kanji, compoundShares }: ReadingEvidence): string[] {
  const words = (edict.get(surface) ?? []).filter(word => word.usage !== 'rare');
  const compoundReadings = [compoundShares.final.get(surface), compoundShares.initial.get(surface)].flatMap(
    shares =>
      [...(shares ?? [])].filter(([, share]) => share >= MIN_COMPOUND_SHARE).map(([reading]) => reading),
  );
  const onReadings = kanji.get(surface)?.onReadings.slice(0, 1).map(toHiragana) ?? [];
  return [...compoundReadings, ...onReadings, ...words.map(word => word.reading)];
}

/** Returns one row for each reading that the context model may give `entryRow`, which comes first. */
function listCandidateRows(entryRow: LexiconRow, evidence: ReadingEvidence): LexiconRow[] {
  const rankRow = (row: LexiconRow): number =>
    row.cost + (row.connectionId === entryRow.connectionId ? -1e5 : 0) + (isName(row) ? 2e5 : 0);
  const rows = evidence.rowsBySurface
    .get(entryRow.surface)!
    .filter(row => canSubstitute(entryRow, row))
    .sort((left, right) => rankRow(left) - rankRow(right));
  const attestedRows = NOMINAL_FORMS.has(entryRow.conjugationForm)
    ? listAttestedReadings(entryRow.surface, evidence).map(reading => ({
        ...entryRow,
        reading,
        origin: 'attested',
      }))
    : [];
  return [entryRow, ...rows.filter(row => !isName(row)), ...attestedRows, ...rows.filter(isName)]
    .filter((row, index, all) => all.findIndex(other => other.reading === row.reading) === index)
    .slice(0, MAX_CANDIDATE_COUNT);
}

function assessOffer(
  entryRow: LexiconRow,
  candidate: LexiconRow,
  word: EdictWord | undefined,
): Candidate['offer'] {
  if (isName(entryRow) && isName(candidate)) {
    return candidate.tag === entryRow.tag ? 'always' : 'never';
  }
  // EDICT omits potential forms, such as 入れる はいれる.
  const isSameVerbForm = candidate.tag === '動詞,自立' && candidate.connectionId === entryRow.connectionId;
  if (word === undefined && isSameVerbForm && candidate !== entryRow && candidate.origin !== 'attested') {
    return 'ifLearned';
  }
  const affixCodes = word?.posCodes.filter(code => /suf|pref|ctr/.test(code)) ?? [];
  const fitsPosition = isAffix(entryRow)
    ? affixCodes.length > 0
    : affixCodes.length !== word?.posCodes.length;
  if (word === undefined || !fitsPosition || candidate.conjugationForm !== entryRow.conjugationForm) {
    return candidate === entryRow ? 'always' : 'never';
  }
  return word.usage === 'common' || candidate === entryRow ? 'always' : 'ifLearned';
}

/** Returns the candidates of `entryRow`, its own reading first, or none if it has no other reading. */
export function listCandidates(entryRow: LexiconRow, evidence: ReadingEvidence): Candidate[] {
  const { surface } = entryRow;
  // Most entries fail this test, which is far cheaper than listing their candidates.
  const mayBeAmbiguous =
    surface.length === 1 ||
    evidence.edict.has(surface) ||
    evidence.rowsBySurface.get(surface)?.some(row => row.reading !== entryRow.reading);
  const rows = mayBeAmbiguous && containsKanji(surface) ? listCandidateRows(entryRow, evidence) : [];
  if (rows.length < 2) {
    return [];
  }
  return rows.map(row => {
    const ruby = alignReading(row.surface, row.reading);
    const word = findEdictWord(row, evidence.edict);
    return {
      row,
      ruby,
      label: ruby.map(span => span.reading).join(''),
      traits: describeCandidate(entryRow, row, word, evidence),
      isCommon: word?.usage === 'common',
      offer: assessOffer(entryRow, row, word),
    };
  });
}
