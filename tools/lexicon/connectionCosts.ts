import { CONNECTION_ID_COUNT } from '../../engine/analyzer/lexiconFormat';
import type { LexiconRow, LexiconSource } from './ipadic';

type RowPredicate = (row: LexiconRow) => boolean;

/** Adds `cost` between the connection ids of all rows that match `left` and `right`. */
interface CostAdjustment {
  left: RowPredicate;
  right: RowPredicate;
  cost: number;
}

const UNVOICED_ENDINGS = new Set(['た 助動詞', 'たら 助動詞', 'て 助詞,接続助詞', 'たり 助詞,並立助詞']);
const VOICED_ENDINGS = new Set(['だ 助動詞', 'だら 助動詞', 'で 助詞,接続助詞', 'だり 助詞,並立助詞']);

function matchTag(pattern: RegExp): RowPredicate {
  return row => pattern.test(row.tag);
}

function matchEndings(endings: Set<string>): RowPredicate {
  return row => endings.has(`${row.surface} ${row.tag}`);
}

function matchPastStem(conjugationType: string): RowPredicate {
  return row => row.conjugationType === conjugationType && row.conjugationForm === '連用タ接続';
}

const ADJUSTMENTS: CostAdjustment[] = [
  // A word before さん is a name even if it is a common noun elsewhere (平野さん).
  { left: matchTag(/人名,[姓名]$/), right: matchTag(/^名詞,接尾,人名$/), cost: -1500 },
  // A kanji before すぎる is an adjective stem (高すぎる).
  {
    left: row => row.conjugationForm === 'ガル接続',
    right: row => row.tag === '動詞,非自立' && /^[す過]ぎる$/.test(row.lemma),
    cost: -4000,
  },
  // A kanji after an adverb is a word of its own (むしろ家に, 全然中が).
  {
    left: matchTag(/^(副詞|接続詞|助詞,副助詞)/),
    right: matchTag(/^名詞,接尾,(一般|副詞可能)$/),
    cost: 3000,
  },
  // So is one after an adjective (お忙しい中).
  {
    left: row => row.tag === '形容詞,自立' && row.conjugationForm === '基本形',
    right: matchTag(/^名詞,接尾,(一般|副詞可能)$/),
    cost: 3000,
  },
  // After a suffix of time or a prefix, a kanji that can be a noun usually is one (午前中家で, 各部屋).
  {
    left: matchTag(/(接尾|非自立),副詞可能$|^接頭詞/),
    right: matchTag(/^名詞,接尾,(一般|人名)$/),
    cost: 1500,
  },
  // The ending identifies the verb: 研いだ is 研ぐ, and 研いた is 研く.
  { left: matchPastStem('五段・カ行イ音便'), right: matchEndings(VOICED_ENDINGS), cost: 5000 },
  { left: matchPastStem('五段・ガ行'), right: matchEndings(UNVOICED_ENDINGS), cost: 5000 },
  // A noun takes no verb ending, so 夜来た does not contain 夜来.
  {
    left: matchTag(/^名詞,(一般|サ変接続|副詞可能|固有名詞)/),
    right: matchEndings(UNVOICED_ENDINGS),
    cost: 4000,
  },
];

/** Returns IPADIC's connection matrix with `ADJUSTMENTS` applied. */
export function adaptConnectionCosts({ connectionCosts, rows }: LexiconSource): Int16Array<ArrayBuffer> {
  const adapted = connectionCosts.slice();
  const collectIds = (predicate: RowPredicate): Set<number> =>
    new Set(rows.filter(predicate).map(row => row.connectionId));
  for (const { left, right, cost } of ADJUSTMENTS) {
    const leftIds = collectIds(left);
    for (const rightId of collectIds(right)) {
      leftIds.forEach(leftId => (adapted[rightId * CONNECTION_ID_COUNT + leftId] += cost));
    }
  }
  return adapted;
}
