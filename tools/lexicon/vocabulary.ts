import { readKanjiEntries } from '../edrdg/kanjidic';
import { adaptIpadic } from './adaptIpadic';
import { createClippedAdjectives } from './clippedAdjectives';
import { type CompiledLattice, compileLattice } from './compileLattice';
import { computeCompoundShares } from './compoundShares';
import { correctDefaultReadings } from './defaultReadings';
import { createEdictRows } from './edictRows';
import { readEdictIndex } from './edictWords';
import { readIpadic } from './ipadic';
import { createNameRows, createPreferredRows, readListedWords } from './listedWords';
import { type Candidate, listCandidates, type ReadingEvidence } from './readingCandidates';
import { dropRemovedWords } from './removedWords';
import { createRowFactory, type NewWord } from './rowFactory';

export const NAMES_PATH = 'lexicon/names.txt.gz';

/** All words of the lexicon before learned weights apply, and what is known of their readings. */
export interface Vocabulary extends CompiledLattice, ReadingEvidence {
  /** By entry. */
  candidates: Candidate[][];
}

export function buildVocabulary(names: NewWord[] = readListedWords(NAMES_PATH, 'enamdict')): Vocabulary {
  const edict = readEdictIndex();
  const ipadic = correctDefaultReadings(adaptIpadic(readIpadic()), edict);
  const base = compileLattice(ipadic);
  const factory = createRowFactory(base);
  const kanjiEntries = readKanjiEntries();

  const ownWords = readListedWords('lexicon/words.txt', 'own');
  const ownLemmas = new Set(ownWords.map(word => word.surface));
  const nameSurfaces = new Set(names.filter(name => name.posCode !== 'place').map(name => name.surface));
  const importedRows = [
    // A well-known personal name (中原 なかはら) outranks an uncommon word with its spelling.
    ...createEdictRows(edict, base, factory).filter(
      row => row.origin.startsWith('edict-common') || !nameSurfaces.has(row.surface),
    ),
    ...names.flatMap(name => createNameRows(name, base, factory)),
    ...createClippedAdjectives(edict, base),
  ];
  const rows = [
    ...ipadic.rows,
    ...ownWords.flatMap(word => createPreferredRows(word, base, factory)),
    ...dropRemovedWords(importedRows).filter(row => !ownLemmas.has(row.lemma)),
  ];
  const evidence = {
    ...compileLattice({ ...ipadic, rows }),
    edict,
    kanji: new Map(kanjiEntries.map(entry => [entry.literal, entry])),
    compoundShares: computeCompoundShares(edict, kanjiEntries),
  };
  return { ...evidence, candidates: evidence.entryRows.map(row => listCandidates(row, evidence)) };
}
