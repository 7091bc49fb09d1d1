import { CONNECTION_ID_COUNT } from '../../engine/analyzer/lexiconFormat';
import {
  GIVEN_NAME_CONNECTION_ID,
  HONORIFIC_CONNECTION_ID,
  SURNAME_CONNECTION_ID,
} from '../../engine/readings/attachment';
import { containsKanji } from '../../engine/text/script';
import type { CharacterCategory, LexiconRow, LexiconSource } from './ipadic';
import { isRemovedWord } from './removedWords';
import { toLexiconKey } from './variantKanji';

/** Keeps a word spelled with variant kanji (眞, a name) from outranking the standard spelling's own. */
const VARIANT_SPELLING_COST = 2500;

const HONORIFIC_DISCOUNT = 1500;
const SUGIRU_DISCOUNT = 4000;
const UNATTACHED_SUFFIX_COST = 3000;

/** Code unit ranges that IPADIC's char.def omits or assigns wrongly. */
const CATEGORY_RANGES: [name: string, firstCode: number, lastCode: number][] = [
  ['KANJI', 0x3005, 0x3006],
  ['KANJI', 0x9fa6, 0x9fff],
  // High surrogates of the ideographic planes.
  ['KANJI', 0xd840, 0xd8bf],
  ['ALPHA', 0x00d0, 0x00d0],
  ['ALPHA', 0x0300, 0x036f],
  ['SYMBOL', 0x00d7, 0x00d7],
  ['SYMBOL', 0x30fb, 0x30fb],
];

function adaptCharacterCategories({
  categories,
  characterCategories,
}: LexiconSource): Uint8Array<ArrayBuffer> {
  const findIndex = (name: string): number => categories.findIndex(category => category.name === name);
  const adapted = characterCategories.map((category, code) =>
    /\s/.test(String.fromCharCode(code)) ? findIndex('SPACE') : category,
  );
  for (const [name, firstCode, lastCode] of CATEGORY_RANGES) {
    adapted.fill(findIndex(name), firstCode, lastCode + 1);
  }
  return adapted;
}

function adaptCategory(category: CharacterCategory, defaultCategory: CharacterCategory): CharacterCategory {
  switch (category.name) {
    case 'SPACE':
      // Whitespace connects like the start or end of a text.
      return { ...category, rows: category.rows.map(row => ({ ...row, connectionId: 0, cost: 0 })) };
    case 'SYMBOL':
      // IPADIC tags unknown symbols as suru-nouns.
      return { ...defaultCategory, name: category.name, groupsRun: false, maxLength: 1 };
    default:
      // Tokens do not tell kinds of proper noun apart, so fewer rows save lattice nodes at no loss.
      return { ...category, rows: category.rows.filter(row => !/組織|人名|感動詞/.test(row.tag)) };
  }
}

function adaptConnectionCosts({ connectionCosts, rows }: LexiconSource): Int16Array<ArrayBuffer> {
  const adapted = connectionCosts.slice();
  const listIds = (isIncluded: (row: LexiconRow) => boolean): number[] => [
    ...new Set(rows.filter(isIncluded).map(row => row.connectionId)),
  ];
  const applyDiscount = (leftIds: number[], rightIds: number[], discount: number): void =>
    leftIds.forEach(leftId =>
      rightIds.forEach(rightId => (adapted[rightId * CONNECTION_ID_COUNT + leftId] -= discount)),
    );
  // A word before さん is a name even if it is a common noun elsewhere (平野さん).
  applyDiscount(
    [SURNAME_CONNECTION_ID, GIVEN_NAME_CONNECTION_ID],
    [HONORIFIC_CONNECTION_ID],
    HONORIFIC_DISCOUNT,
  );
  // A kanji before すぎる is an adjective stem (高すぎる).
  const adjectiveStemIds = listIds(row => row.conjugationForm === 'ガル接続');
  applyDiscount(
    adjectiveStemIds,
    listIds(row => row.tag === '動詞,非自立' && /^[す過]ぎる$/.test(row.lemma)),
    SUGIRU_DISCOUNT,
  );
  // A kanji after an adverb is a word of its own (むしろ家に).
  applyDiscount(
    listIds(row => /^(副詞|接続詞|助詞,副助詞)/.test(row.tag)),
    listIds(row => row.tag === '名詞,接尾,一般'),
    -UNATTACHED_SUFFIX_COST,
  );
  return adapted;
}

function isUsable({ surface, reading, tag, conjugationType, conjugationForm }: LexiconRow): boolean {
  // A verb without its ending (誤 for 誤る) occurs only in dialect, and would pose as half of a compound.
  if (conjugationForm === '体言接続特殊２' && tag === '動詞,自立') {
    return false;
  }
  // Classical verbs in old kana match modern nouns and their particles (戦は).
  if (/^(四段|上二|下二)・[ハバ]行/.test(conjugationType)) {
    return false;
  }
  // Latin entries would split words into letters.
  return containsKanji(surface) ? /^[ぁ-ゖー]+$/.test(reading) : !/^[A-Za-z]+$|\s/.test(surface);
}

/** Adapts IPADIC to the analyzer's normalized text, which keeps its whitespace. */
export function adaptIpadic(ipadic: LexiconSource): LexiconSource {
  const rows = ipadic.rows.map(row => {
    const surface = toLexiconKey(row.surface);
    const cost = row.cost + (containsKanji(surface) ? VARIANT_SPELLING_COST : 0);
    return surface === row.surface ? row : { ...row, surface, cost, lemma: toLexiconKey(row.lemma) };
  });
  return {
    rows: rows.filter(
      row => isUsable(row) && !isRemovedWord(row.lemma, row.reading, row.tag, row.conjugationType),
    ),
    connectionCosts: adaptConnectionCosts(ipadic),
    categories: ipadic.categories.map(category => adaptCategory(category, ipadic.categories[0])),
    characterCategories: adaptCharacterCategories(ipadic),
  };
}
