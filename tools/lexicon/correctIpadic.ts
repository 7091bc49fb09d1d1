import { GIVEN_NAME_CONNECTION_ID, SURNAME_CONNECTION_ID } from '../../engine/readings/attachment';
import { type CompoundShares, computeTypicality } from './compoundShares';
import { readDataLines } from './dataFiles';
import { type EdictIndex, findEdictWord } from './edictWords';
import { groupBy } from '../../engine/groupBy';
import { isAffix, isName, type LexiconRow, type LexiconSource, MAX_TIED_COST_GAP } from './ipadic';

/** Lower is better. Usage outweighs IPADIC's own preference, which outweighs typicality. */
const RANKS_BY_USAGE = { common: 0, ordinary: 100, usuallyKana: 100.5, rare: 200 };
const UNTIED_RANK = 10;
const COMMON_WORD_NAME_COST = 2500;
const INFLECTION_DISCOUNT = 3000;
const FREQUENT_ADVERB_DISCOUNT = 2500;
const FREQUENT_ADVERBS = new Set(
  readDataLines('lexicon/frequent-adverbs.txt').flatMap(line => line.split(' ')),
);
const ADVERBIAL_NOUN = { tag: '名詞,副詞可能', connectionId: 1314 };

/** `rows` share a surface and a connection id. Returns a cheaper row if EDICT prefers another reading. */
function createCorrection(rows: LexiconRow[], edict: EdictIndex, shares: CompoundShares): LexiconRow[] {
  const byCost = rows.toSorted((left, right) => left.cost - right.cost);
  const [defaultRow] = byCost;
  const edictRows = (defaultRow.conjugationType === '*' ? edict.get(defaultRow.surface)! : [])
    .filter(word => word.usage !== 'rare' && word.posCodes.some(code => !/suf|pref|ctr/.test(code)))
    .sort((left, right) => right.senseCount - left.senseCount)
    .map(word => ({ ...defaultRow, reading: word.reading }));
  const rivals = [...byCost, ...edictRows].filter(row => row.reading !== defaultRow.reading);
  const rankRow = (row: LexiconRow): number => {
    const isTied = rows.includes(row) && row.cost - defaultRow.cost < MAX_TIED_COST_GAP;
    const usageRank = RANKS_BY_USAGE[findEdictWord(row, edict)?.usage ?? 'rare'];
    return usageRank + (isTied ? 0 : UNTIED_RANK) - computeTypicality(shares, row.surface, row.reading);
  };
  const bestRow = rivals.reduce((best, row) => (rankRow(row) < rankRow(best) ? row : best), defaultRow);
  return bestRow === defaultRow ? [] : [{ ...bestRow, cost: defaultRow.cost - 1, origin: 'corrected' }];
}

/** IPADIC's costs were trained on segmentation, so its cheapest reading of a word is often arbitrary. */
function listReadingCorrections(rows: LexiconRow[], edict: EdictIndex, shares: CompoundShares): LexiconRow[] {
  const words = rows.filter(
    row =>
      row.lemma.length > 1 &&
      edict.has(row.conjugationType === '*' ? row.surface : row.lemma) &&
      !isName(row) &&
      !isAffix(row),
  );
  return [...groupBy(words, row => row.surface + row.connectionId).values()].flatMap(group =>
    createCorrection(group, edict, shares),
  );
}

/** Tagged as plain nouns, 最初 and 通例 would form a compound with the word after them. */
function tagAdverbialNoun(row: LexiconRow, edict: EdictIndex): LexiconRow {
  const word = row.tag === '名詞,一般' && row.surface.length > 1 ? findEdictWord(row, edict) : undefined;
  const isAdverbial = word?.usage === 'common' && word.posCodes.some(code => /^(adv|n-adv|n-t)$/.test(code));
  return isAdverbial ? { ...row, ...ADVERBIAL_NOUN } : row;
}

/** 時代 and 毛 are personal names too, and would be read so in 奈良時代 and 毛が生える. */
function demoteName(row: LexiconRow, edict: EdictIndex): LexiconRow {
  const isAffected =
    row.connectionId === (row.surface.length === 1 ? SURNAME_CONNECTION_ID : GIVEN_NAME_CONNECTION_ID);
  const commonWords = isAffected
    ? (edict.get(row.surface) ?? []).filter(word => word.usage === 'common')
    : [];
  const hidesCommonWord = commonWords.length > 0 && commonWords.every(word => word.reading !== row.reading);
  return hidesCommonWord ? { ...row, cost: row.cost + COMMON_WORD_NAME_COST } : row;
}

/** 飛び出そう is rarely 飛び出る with そう, and 長ければ is rarely a form of the verb 長ける. */
function promoteInflection(row: LexiconRow): LexiconRow {
  const isVolitional = row.conjugationForm === '未然ウ接続' && /.出そ$/.test(row.surface);
  const isConditional = row.tag === '形容詞,自立' && /^[長白]けれ$/.test(row.surface);
  return isVolitional || isConditional ? { ...row, cost: row.cost - INFLECTION_DISCOUNT } : row;
}

/** Keeps the last kanji of an adverb from joining the next word: 毎日本を読む does not contain 日本. */
function promoteFrequentAdverb(row: LexiconRow): LexiconRow {
  const isAffected = FREQUENT_ADVERBS.has(row.surface) && /^(副詞|接続詞|名詞,副詞可能)/.test(row.tag);
  return isAffected ? { ...row, cost: row.cost - FREQUENT_ADVERB_DISCOUNT } : row;
}

export function correctIpadic(
  source: LexiconSource,
  edict: EdictIndex,
  shares: CompoundShares,
): LexiconSource {
  const rows = source.rows
    .map(row => demoteName(tagAdverbialNoun(row, edict), edict))
    .map(promoteInflection)
    .map(promoteFrequentAdverb);
  return { ...source, rows: rows.concat(listReadingCorrections(rows, edict, shares)) };
}
