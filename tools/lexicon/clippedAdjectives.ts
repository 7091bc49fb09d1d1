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

/** Keeps 眠っている a verb and 中古って a noun. */
const GLOTTAL_FORM_COST = 4000;

function createSpokenForms(row: LexiconRow): LexiconRow[] {
  const stem = row.surface.slice(0, -1);
  const stemReading = row.reading.slice(0, -1);
  const createForm = (ending: string, reading: string, addedCost = 0): LexiconRow => ({
    ...row,
    surface: stem + ending,
    reading,
    lemmaReading: row.reading,
    cost: row.cost + addedCost,
  });
  const fusedKana =
    /[一-鿿]$/.test(stem) && KANA_ROWS.find(kanaRow => kanaRow.includes(stemReading.at(-1)!))?.at(-1);
  return [
    createForm('め', `${stemReading}め`),
    ...['っ', 'ッ'].map(ending => createForm(ending, `${stemReading}っ`, GLOTTAL_FORM_COST)),
    ...(fusedKana ? ['ぇ', 'え'] : []).map(ending =>
      createForm(ending, stemReading.slice(0, -1) + fusedKana + ending),
    ),
  ];
}

/** Returns the spoken forms of common adjectives: 厳しめ, 痛っ, and 痛ぇ or 痛え read いてぇ. */
export function createClippedAdjectives(edict: EdictIndex, base: CompiledLattice): LexiconRow[] {
  return (
    [...base.rowsBySurface.values()]
      .flat()
      .filter(
        row =>
          row.tag === '形容詞,自立' &&
          row.conjugationForm === '基本形' &&
          findEdictWord(row, edict)?.usage === 'common',
      )
      .flatMap(createSpokenForms)
      // 甘え and 高め are words already.
      .filter(form => form.surface.endsWith('っ') || !base.rowsBySurface.has(form.surface))
  );
}
