import { toHiragana } from '../../engine/text/kana';
import type { EdictEntry } from '../edrdg/edict';
import type { LexiconRow } from './ipadic';
import type { RowFactory } from './rowFactory';

/** A word of under four characters would itself match inside longer ones. */
const LOANWORD_PATTERN = /^[ァ-ヺ][ァ-ヺー]{3,9}$/;
const MAX_COST = 8000;

/** Returns rows for the katakana nouns that IPADIC splits (ハー, モニカ), so that a tap selects the whole word. */
export function createLoanwordRows(entries: readonly EdictEntry[], factory: RowFactory): LexiconRow[] {
  return entries
    .filter(({ headword, senses }) => LOANWORD_PATTERN.test(headword) && senses[0].pos.includes('n'))
    .filter(({ headword }) => factory.segment(headword).length > 1)
    .flatMap(({ headword, senses }) =>
      factory.createRows({
        surface: headword,
        reading: toHiragana(headword),
        posCode: senses[0].pos.includes('vs') ? 'vs' : 'n',
        origin: 'loanword',
        maxCost: MAX_COST,
        outranks: 'parts',
      }),
    );
}
