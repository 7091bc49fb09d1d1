import { type EdictIndex, findEdictWord, USAGES } from './edictWords';
import { groupBy } from './groupBy';
import { isAffix, isName, type LexiconRow, type LexiconSource } from './ipadic';

/** `rows` share a surface and a connection id. Returns a cheaper row if EDICT prefers another reading. */
function createCorrection(rows: LexiconRow[], edict: EdictIndex): LexiconRow[] {
  const byCost = rows.toSorted((left, right) => left.cost - right.cost);
  const [defaultRow] = byCost;
  const edictRows = (defaultRow.conjugationType === '*' ? edict.get(defaultRow.surface)! : [])
    .filter(word => word.usage !== 'rare' && word.posCodes.some(code => !/suf|pref|ctr/.test(code)))
    .sort((left, right) => right.senseCount - left.senseCount)
    .map(word => ({ ...defaultRow, reading: word.reading }));
  const rivals = [...byCost, ...edictRows].filter(row => row.reading !== defaultRow.reading);
  const rankRow = (row: LexiconRow): number => USAGES.indexOf(findEdictWord(row, edict)?.usage ?? 'rare');
  const bestRow = rivals.reduce((best, row) => (rankRow(row) < rankRow(best) ? row : best), defaultRow);
  return bestRow === defaultRow ? [] : [{ ...bestRow, cost: defaultRow.cost - 1, origin: 'corrected' }];
}

/** IPADIC's costs were trained on segmentation, so its cheapest reading of a word is often arbitrary. */
export function correctDefaultReadings(source: LexiconSource, edict: EdictIndex): LexiconSource {
  const words = source.rows.filter(
    row =>
      row.lemma.length > 1 &&
      edict.has(row.conjugationType === '*' ? row.surface : row.lemma) &&
      !isName(row) &&
      !isAffix(row),
  );
  const groups = groupBy(words, row => row.surface + row.connectionId).values();
  return { ...source, rows: source.rows.concat([...groups].flatMap(rows => createCorrection(rows, edict))) };
}
