import type { CompiledLattice } from './compileLattice';
import { type EdictIndex, findEdictWord } from './edictWords';
import type { LexiconRow } from './ipadic';

/** Rows of the kana table, each ending in its e-column kana. */
const KANA_ROWS = [
  'かくこけ',
  'がぐごげ',
  'さすそせ',
  'ざずぞぜ',
  'たとて',
  'だどで',
  'なね',
  'ばぶべ',
  'まむもめ',
  'やよわえ',
  'らるろれ',
];

/** Returns the spoken forms of common adjectives: 痛っ, and 痛ぇ or 痛え read いてぇ. */
export function createClippedAdjectives(edict: EdictIndex, base: CompiledLattice): LexiconRow[] {
  const adjectives = [...base.rowsBySurface.values()]
    .flat()
    .filter(
      row =>
        row.tag === '形容詞,自立' &&
        row.conjugationForm === '基本形' &&
        /[一-鿿]い$/.test(row.surface) &&
        findEdictWord(row, edict)?.usage === 'common',
    );
  return adjectives.flatMap(row => {
    const stemReading = row.reading.slice(0, -1);
    const fusedKana = KANA_ROWS.find(kanaRow => kanaRow.includes(stemReading.at(-1)!))?.at(-1);
    const createForm = (reading: string, ending: string): LexiconRow => ({
      ...row,
      lemmaReading: row.reading,
      surface: row.surface.slice(0, -1) + ending,
      reading: reading + (ending === 'ッ' ? 'っ' : ending),
    });
    const fusedForms = fusedKana
      ? ['ぇ', 'え'].map(ending => createForm(stemReading.slice(0, -1) + fusedKana, ending))
      : [];
    return [createForm(stemReading, 'っ'), createForm(stemReading, 'ッ'), ...fusedForms];
  });
}
