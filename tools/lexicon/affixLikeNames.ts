import { GIVEN_NAME_CONNECTION_ID, SURNAME_CONNECTION_ID } from '../../engine/readings/attachment';
import type { LexiconRow } from './ipadic';

const AFFIX_LIKE_NAME_COST = 4000;
const PATTERNS_BY_CONNECTION_ID = new Map([
  [SURNAME_CONNECTION_ID, /^[今後所大]$/],
  [GIVEN_NAME_CONNECTION_ID, /^[達等高大子都長道行堂米総全親端権質領計種源伝助]$/],
]);

/** Beside a name or a title, these kanji are affixes or adverbs (田中達, 今先生が) far more often than names. */
export function demoteAffixLikeName(row: LexiconRow): LexiconRow {
  const isAffixLike = PATTERNS_BY_CONNECTION_ID.get(row.connectionId)?.test(row.surface);
  return isAffixLike ? { ...row, cost: row.cost + AFFIX_LIKE_NAME_COST } : row;
}
