import type { CompiledLattice } from './compileLattice';
import { readDataLines } from './dataFiles';
import { isAffix, isName, type LexiconRow } from './ipadic';
import type { NewWord, RowFactory } from './rowFactory';
import { toLexiconKey } from './variantKanji';

/** Reads a file of space-separated `surface=reading` items, grouped under `[posCode cost]` headings. */
export function readListedWords(path: string, source: string): NewWord[] {
  const words: NewWord[] = [];
  let heading: string[] = [];
  for (const line of readDataLines(path)) {
    if (line.startsWith('[')) {
      heading = line.slice(1, -1).split(' ');
      continue;
    }
    const [posCode, cost] = heading;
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
        return { ...row, cost: rival.cost - 1 };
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

/** A known short name changes its reading but not its cost, so it competes with ordinary words as before. */
export function createNameRows(name: NewWord, base: CompiledLattice, factory: RowFactory): LexiconRow[] {
  // Two-kanji names are so many that beating their parts would turn ordinary affix pairs into names.
  const isDistinctive = name.surface.length > 2 || /[市区]$/.test(name.surface);
  const [row] = factory.createRows({ ...name, outranks: isDistinctive ? 'parts' : 'nothing' });
  const knownNames = (base.rowsBySurface.get(row.surface) ?? []).filter(isName);
  if (knownNames.length === 0 || row.surface.length > 2) {
    return [{ ...row, cost: Math.min(row.cost, ...knownNames.map(known => known.cost - 1)) }];
  }
  return knownNames
    .filter(known => known.tag === row.tag || !/人名|地域/.test(known.tag))
    .map(known => ({ ...known, reading: row.reading, cost: known.cost - 1, origin: 'corrected' }));
}
