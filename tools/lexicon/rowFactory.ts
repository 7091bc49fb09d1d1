import { createPathFinder, mapPath } from '../../engine/analyzer/lattice';
import { CONNECTION_ID_COUNT } from '../../engine/analyzer/lexiconFormat';
import type { CompiledLattice } from './compileLattice';
import { groupBy } from './groupBy';
import type { LexiconRow } from './ipadic';

export interface NewWord {
  surface: string;
  reading: string;
  /** A key of `TAGS_BY_POS_CODE` or `PARADIGMS_BY_POS_CODE`. */
  posCode: string;
  origin: string;
  /** The cost, unless a lower one is needed to beat the word's parts. */
  maxCost: number;
}

export interface RowFactory {
  /** Returns the rows of the best path through `surface` in the base lattice. */
  segment(surface: string): LexiconRow[];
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
const COMPOUND_DISCOUNT = 1500;
const MIN_COST = 1000;

/** Returns a factory of rows that are priced against the words of `base`. */
export function createRowFactory(base: CompiledLattice): RowFactory {
  const findBestPath = createPathFinder(base.sections);
  const { connectionCosts } = base.sections;
  const templates = groupBy(base.entryRows, row =>
    row.conjugationType === '*' ? row.tag : `${row.lemma} ${row.conjugationType}`,
  );

  function computeCost(word: NewWord, connectionId: number): number {
    // Two-kanji names are so many that beating their parts would turn ordinary affix pairs into names.
    if (word.origin.startsWith('enamdict') && word.surface.length <= 2) {
      return word.maxCost;
    }
    const boundaryCost = connectionCosts[connectionId * CONNECTION_ID_COUNT] + connectionCosts[connectionId];
    const breakEvenCost = findBestPath(word.surface).pathCost - boundaryCost;
    return Math.min(word.maxCost, Math.max(MIN_COST, breakEvenCost - COMPOUND_DISCOUNT));
  }

  function conjugate(word: NewWord, forms: LexiconRow[]): LexiconRow[] {
    const dictionaryForm = forms.find(form => form.conjugationForm === '基本形')!;
    const endingLength = word.posCode === 'vs-s' ? 2 : 1;
    if (!word.surface.endsWith(dictionaryForm.surface.slice(-endingLength))) {
      return [];
    }
    const cost = computeCost(word, dictionaryForm.connectionId);
    return forms.map(form => {
      const ending = form.surface.slice(form.lemma.length - endingLength);
      const surface = word.surface.slice(0, -endingLength) + ending;
      const reading = word.reading.slice(0, -endingLength) + ending;
      return { ...form, surface, reading, cost, lemma: word.surface, origin: word.origin };
    });
  }

  return {
    segment: surface => mapPath(findBestPath(surface), entry => base.entryRows[entry]),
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
          cost: computeCost(word, template.connectionId),
          lemma: surface,
          origin,
        },
      ];
    },
  };
}
