import { containsKanji } from '../../engine/text/script';
import { adaptConnectionCosts } from './connectionCosts';
import type { CharacterCategory, LexiconRow, LexiconSource } from './ipadic';
import { isRemovedWord } from './removedWords';
import { toLexiconKey } from './variantKanji';

/** Keeps a word spelled with variant kanji (眞, a name) from outranking the standard spelling's own. */
const VARIANT_SPELLING_COST = 2500;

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

function isUsable({ surface, reading, tag, conjugationType, conjugationForm }: LexiconRow): boolean {
  // A verb without its ending (誤 for 誤る) occurs only in dialect, and would pose as half of a compound.
  if (conjugationForm === '体言接続特殊２' && tag === '動詞,自立') {
    return false;
  }
  // Classical verbs in old kana match modern nouns and their particles (戦は).
  if (/^(四段|上二|下二)・[ハバ]行/.test(conjugationType)) {
    return false;
  }
  // A geminated noun (罰 ばっ) is the stem of a verb that has its own rows.
  if (tag === '名詞,サ変接続' && reading.endsWith('っ')) {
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
