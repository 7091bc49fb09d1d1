import type { CompiledLattice } from './compileLattice';
import { readDataLines } from './dataFiles';
import { isAffix, isCurated, isName, type LexiconRow } from './ipadic';
import type { NewWord, RowFactory } from './rowFactory';
import { toLexiconKey } from './variantKanji';

const SINGLE_KANJI_NAME_COST = 1500;

/** Reads a file of space-separated `surface=reading` items, grouped under `[posCode cost source?]` headings. */
export function readListedWords(path: string): NewWord[] {
  const words: NewWord[] = [];
  let heading: string[] = [];
  for (const line of readDataLines(path)) {
    if (line.startsWith('[')) {
      heading = line.slice(1, -1).split(' ');
      continue;
    }
    const [posCode, cost, source = 'own'] = heading;
    for (const [surface, reading] of line.split(' ').map(item => item.split('='))) {
      const origin = `${source}-${posCode}-${Math.min(surface.length, 4)}`;
      words.push({
        surface: toLexiconKey(surface),
        reading,
        posCode,
        origin,
        maxCost: Number(cost),
        outranks: 'partsAndHomographs',
      });
    }
  }
  return words;
}

/** Returns the rows of `word`, and cheaper copies of the rows that it replaces as the default reading. */
export function createPreferredRows(word: NewWord, base: CompiledLattice, factory: RowFactory): LexiconRow[] {
  return factory.createRows(word).flatMap(row => {
    const rivals = (base.rowsBySurface.get(row.surface) ?? []).filter(
      rival =>
        rival.conjugationForm === row.conjugationForm &&
        (isAffix(row) ? rival.tag === row.tag : !isAffix(rival) && isName(rival) === isName(row)),
    );
    const copies = rivals.map(rival => {
      if (row.conjugationType !== '*') {
        return { ...row, cost: Math.min(rival.cost - 1, word.maxCost) };
      }
      // A lone kanji keeps IPADIC's cost, because a lower one would change the segmentation of compounds.
      const cost = row.surface.length === 1 ? rival.cost - 1 : Math.min(rival.cost - 1, row.cost);
      return { ...rival, reading: row.reading, cost, origin: row.origin };
    });
    const hasOwnTag =
      copies.some(copy => copy.tag === row.tag) || (word.posCode === 'n' && copies.length > 0);
    return hasOwnTag ? copies : [row, ...copies];
  });
}

/** Returns the row of a new name, or copies of its known rows with its reading. */
export function createNameRows(name: NewWord, base: CompiledLattice, factory: RowFactory): LexiconRow[] {
  const { surface, origin } = name;
  // Two-kanji names are so many that beating their parts would turn ordinary affix pairs into names.
  const isDistinctive =
    surface.length > 2 || /.[市区]$/.test(surface) || (surface.length > 1 && origin.startsWith('wellKnown'));
  const maxCost = name.maxCost + (surface.length === 1 ? SINGLE_KANJI_NAME_COST : 0);
  const [row] = factory.createRows({ ...name, maxCost, outranks: isDistinctive ? 'parts' : 'nothing' });
  const homographs = base.rowsBySurface.get(surface) ?? [];
  const copies = homographs
    .filter(
      known => known.tag === row.tag || (isDistinctive && isName(known) && !/人名|地域/.test(known.tag)),
    )
    .map(known => ({
      ...known,
      reading: row.reading,
      cost: known.cost - 1,
      origin: isCurated(row) ? origin : 'corrected',
    }));
  const isAlsoWord = surface.length > 1 && !homographs.every(isName);
  return copies.length === 0 || (!isAlsoWord && (isDistinctive || isCurated(row)))
    ? [row, ...copies]
    : copies;
}
