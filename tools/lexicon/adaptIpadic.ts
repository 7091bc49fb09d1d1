import { CONNECTION_ID_COUNT } from '../../engine/analyzer/lexiconFormat';
import { HONORIFIC_CONNECTION_ID } from '../../engine/readings/attachment';
import { containsKanji } from '../../engine/text/script';
import type { CharacterCategory, LexiconRow, LexiconSource } from './ipadic';
import { dropRemovedWords } from './removedWords';
import { toLexiconKey } from './variantKanji';

/** Keeps a word spelled with variant kanji (眞, a name) from outranking the standard spelling's own. */
const VARIANT_SPELLING_COST = 2500;

const PERSONAL_NAME_IDS = [1290, 1291];
const HONORIFIC_DISCOUNT = 1500;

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
      return category;
  }
}

/** A word before さん is a name even if it is a common noun elsewhere (平野さん). */
function adaptConnectionCosts(connectionCosts: Int16Array): Int16Array<ArrayBuffer> {
  const adapted = connectionCosts.slice();
  for (const nameId of PERSONAL_NAME_IDS) {
    adapted[HONORIFIC_CONNECTION_ID * CONNECTION_ID_COUNT + nameId] -= HONORIFIC_DISCOUNT;
  }
  return adapted;
}

function isUsable({ surface, reading, conjugationForm }: LexiconRow): boolean {
  if (!containsKanji(surface)) {
    // Latin entries would split words into letters.
    return !/^[A-Za-z]+$|\s/.test(surface);
  }
  // A verb contracted to its bare kanji (誤 for 誤る) would pose as half of a compound.
  const isBareVerbStem = conjugationForm === '体言接続特殊２' && !/[ぁ-ゖ]$/.test(surface);
  return !isBareVerbStem && /^[ぁ-ゖー・]+$/.test(reading);
}

/** Adapts IPADIC to the analyzer's normalized text, which keeps its whitespace. */
export function adaptIpadic(ipadic: LexiconSource): LexiconSource {
  const rows = ipadic.rows.map(row => {
    const surface = toLexiconKey(row.surface);
    const cost = row.cost + (containsKanji(surface) ? VARIANT_SPELLING_COST : 0);
    return surface === row.surface ? row : { ...row, surface, cost, lemma: toLexiconKey(row.lemma) };
  });
  return {
    rows: dropRemovedWords(rows.filter(isUsable)),
    connectionCosts: adaptConnectionCosts(ipadic.connectionCosts),
    categories: ipadic.categories.map(category => adaptCategory(category, ipadic.categories[0])),
    characterCategories: adaptCharacterCategories(ipadic),
  };
}
