import { readEdictEntries } from '../edrdg/edict';
import { readKanjiEntries } from '../edrdg/kanjidic';
import { adaptIpadic } from './adaptIpadic';
import { demoteAffixLikeName } from './affixLikeNames';
import { createClippedAdjectives } from './clippedAdjectives';
import { type CompiledLattice, compileLattice } from './compileLattice';
import { computeCompoundShares } from './compoundShares';
import { correctIpadic } from './correctIpadic';
import { createEdictRows } from './edictRows';
import { buildEdictIndex } from './edictWords';
import { demoteHalfKanaSpelling } from './halfKanaSpellings';
import { readIpadic } from './ipadic';
import { createNameRows, createPreferredRows, readListedWords } from './listedWords';
import { createLoanwordRows } from './loanwordRows';
import { type Candidate, listCandidates, type ReadingEvidence } from './readingCandidates';
import { createRowFactory, type NewWord } from './rowFactory';

const OWN_WORD_PATHS = ['lexicon/words.txt', 'lexicon/default-readings.txt'];
export const NAMES_PATH = 'lexicon/names.txt.gz';

/** All words of the lexicon before learned weights apply, and what is known of their readings. */
export interface Vocabulary extends CompiledLattice, ReadingEvidence {
  /** By entry. */
  candidates: Candidate[][];
}

export function buildVocabulary(names: NewWord[] = readListedWords(NAMES_PATH)): Vocabulary {
  const edictEntries = readEdictEntries();
  const edict = buildEdictIndex(edictEntries);
  const kanjiEntries = readKanjiEntries();
  const compoundShares = computeCompoundShares(edict, kanjiEntries);
  const ipadic = correctIpadic(adaptIpadic(readIpadic()), edict, compoundShares);
  const base = compileLattice(ipadic);
  const factory = createRowFactory(base);

  const ownWords = OWN_WORD_PATHS.flatMap(readListedWords);
  const ownSurfaces = new Set(ownWords.map(word => word.surface));
  const nameSurfaces = new Set(
    names
      .filter(
        name => name.origin.startsWith('wellKnown') && name.surface.length > 1 && name.posCode !== 'given',
      )
      .map(name => name.surface),
  );
  const importedRows = [
    // A well-known name (上田 うえだ) outranks an uncommon word with its spelling.
    ...createEdictRows(edict, base, factory).filter(
      row => row.origin.startsWith('edict-common') || !nameSurfaces.has(row.surface),
    ),
    ...names.flatMap(name => createNameRows(name, base, factory)),
    ...createClippedAdjectives(edict, base),
    ...createLoanwordRows(edictEntries, factory),
  ];
  const rows = [
    ...ipadic.rows,
    ...ownWords.flatMap(word => createPreferredRows(word, base, factory)),
    ...importedRows.filter(row => row.conjugationType !== '*' || !ownSurfaces.has(row.surface)),
  ];
  const evidence = {
    ...compileLattice({
      ...ipadic,
      rows: rows.map(row => demoteAffixLikeName(demoteHalfKanaSpelling(row, base))),
    }),
    edict,
    kanji: new Map(kanjiEntries.map(entry => [entry.literal, entry])),
    compoundShares,
  };
  return { ...evidence, candidates: evidence.entryRows.map(row => listCandidates(row, evidence)) };
}
