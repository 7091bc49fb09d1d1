import { createPathFinder, type LatticeNode, mapPath } from '../../engine/analyzer/lattice';
import { CONNECTION_ID_COUNT } from '../../engine/analyzer/lexiconFormat';
import type { CompiledLattice } from './compileLattice';
import { groupBy } from '../../engine/groupBy';
import type { LexiconRow } from './ipadic';

export interface NewWord {
  surface: string;
  reading: string;
  /** A key of `TAGS_BY_POS_CODE` or `PARADIGMS_BY_POS_CODE`. */
  posCode: string;
  origin: string;
  /** The cost, unless a lower one is needed to beat what the word `outranks`. */
  maxCost: number;
  outranks: 'nothing' | 'parts' | 'partsAndHomographs';
}

export interface RowFactory {
  /** Returns the rows of the best path through `surface` in the base lattice. */
  segment(surface: string): LexiconRow[];
  /** Like `segment`, for the best path that splits `surface`. */
  split(surface: string): LexiconRow[];
  /** Returns the cost at which `row` beats its parts between all usual neighbours. */
  priceAgainstParts(row: LexiconRow): number;
  /** Returns one row, or one per conjugation form. */
  createRows(word: NewWord): LexiconRow[];
}

/** EDICT's part-of-speech codes, and our own for names. */
export const TAGS_BY_POS_CODE: Record<string, string> = {
  n: '名詞,一般',
  vs: '名詞,サ変接続',
  'adj-na': '名詞,形容動詞語幹',
  'adj-no': '名詞,一般',
  'adj-f': '名詞,一般',
  'adj-t': '副詞,助詞類接続',
  'adj-pn': '連体詞',
  'n-adv': '名詞,副詞可能',
  'n-t': '名詞,副詞可能',
  pn: '名詞,代名詞,一般',
  adv: '副詞,助詞類接続',
  'adv-to': '副詞,助詞類接続',
  int: '感動詞',
  conj: '接続詞',
  suf: '名詞,接尾,一般',
  'n-suf': '名詞,接尾,一般',
  pref: '接頭詞,名詞接続',
  name: '名詞,固有名詞,一般',
  person: '名詞,固有名詞,人名,一般',
  surname: '名詞,固有名詞,人名,姓',
  given: '名詞,固有名詞,人名,名',
  title: '名詞,接尾,人名',
  place: '名詞,固有名詞,地域,一般',
};

/** The IPADIC word whose conjugated rows serve as the template: lemma, then conjugation type. */
export const PARADIGMS_BY_POS_CODE: Record<string, string> = {
  v1: '食べる 一段',
  v5k: '書く 五段・カ行イ音便',
  v5g: '泳ぐ 五段・ガ行',
  v5s: '話す 五段・サ行',
  v5t: '待つ 五段・タ行',
  v5b: '遊ぶ 五段・バ行',
  v5m: '読む 五段・マ行',
  v5r: '走る 五段・ラ行',
  v5u: '洗う 五段・ワ行促音便',
  'vs-s': '察する サ変・−スル',
  'adj-i': '寒い 形容詞・アウオ段',
};

/** How much cheaper a new word is than its parts, so that it also wins between other neighbours. */
const COMPOUND_DISCOUNT = 700;
const MIN_COST = 1500;
export const PROHIBITIVE_COST = 100_000;
/** Connection ids of the usual neighbours of a noun: the text boundary, は, の, を and です. */
const NOUN_NEIGHBOUR_IDS = [0, 261, 368, 156, 460];

/** Returns a factory of rows that are priced against the words of `base`. */
export function createRowFactory(base: CompiledLattice): RowFactory {
  const findBestPath = createPathFinder(base.sections);
  const getConnectionCost = (leftId: number, rightId: number): number =>
    base.sections.connectionCosts[rightId * CONNECTION_ID_COUNT + leftId];
  const templates = groupBy(base.entryRows, row =>
    row.conjugationType === '*' ? row.tag : `${row.lemma} ${row.conjugationType}`,
  );

  const findPathWithout = (surface: string, isExcluded: (row: LexiconRow) => boolean): LatticeNode =>
    findBestPath(surface, (entry, start, end) =>
      end - start === surface.length && isExcluded(base.entryRows[entry]) ? PROHIBITIVE_COST : 0,
    );
  const listRows = (endNode: LatticeNode): LexiconRow[] => mapPath(endNode, entry => base.entryRows[entry]);

  function priceAgainstPath({ tag, connectionId }: LexiconRow, endNode: LatticeNode): number {
    const parts = listRows(endNode);
    const [firstId, lastId] = [parts[0].connectionId, parts.at(-1)!.connectionId];
    const partsCost = endNode.pathCost - getConnectionCost(0, firstId) - getConnectionCost(lastId, 0);
    const neighbourIds = tag.startsWith('名詞') && parts.length > 1 ? NOUN_NEIGHBOUR_IDS : [0];
    const leftMargins = neighbourIds.map(
      id => getConnectionCost(id, firstId) - getConnectionCost(id, connectionId),
    );
    const rightMargins = neighbourIds.map(
      id => getConnectionCost(lastId, id) - getConnectionCost(connectionId, id),
    );
    return Math.max(
      MIN_COST,
      partsCost + Math.min(...leftMargins) + Math.min(...rightMargins) - COMPOUND_DISCOUNT,
    );
  }

  function computeCost({ surface, reading, maxCost, outranks }: NewWord, template: LexiconRow): number {
    if (outranks === 'nothing' || surface.length === 1) {
      return maxCost;
    }
    const endNode = findPathWithout(surface, row => outranks === 'parts' || row.reading === reading);
    return Math.min(maxCost, priceAgainstPath(template, endNode));
  }

  function conjugate(word: NewWord, forms: LexiconRow[]): LexiconRow[] {
    const dictionaryForm = forms.find(form => form.conjugationForm === '基本形')!;
    const endingLength = word.posCode === 'vs-s' ? 2 : 1;
    if (!word.surface.endsWith(dictionaryForm.surface.slice(-endingLength))) {
      return [];
    }
    const cost = computeCost(word, dictionaryForm);
    return forms.map(form => {
      const ending = form.surface.slice(form.lemma.length - endingLength);
      const surface = word.surface.slice(0, -endingLength) + ending;
      const reading = word.reading.slice(0, -endingLength) + ending;
      return { ...form, surface, reading, cost, lemma: word.surface, origin: word.origin };
    });
  }

  return {
    segment: surface => listRows(findBestPath(surface)),
    split: surface => listRows(findPathWithout(surface, () => true)),
    priceAgainstParts: row =>
      priceAgainstPath(
        row,
        findPathWithout(row.surface, () => true),
      ),
    createRows(word) {
      if (word.posCode in PARADIGMS_BY_POS_CODE) {
        return conjugate(word, templates.get(PARADIGMS_BY_POS_CODE[word.posCode])!);
      }
      const [template] = templates.get(TAGS_BY_POS_CODE[word.posCode])!;
      const { surface, reading, origin } = word;
      return [
        {
          ...template,
          surface,
          reading,
          cost: computeCost(word, template),
          lemma: surface,
          origin,
        },
      ];
    },
  };
}
