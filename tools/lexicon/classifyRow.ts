import type { Role, SuffixRule, WordClass } from '../../engine/analyzer/wordClass';
import { toHiragana } from '../../engine/text/kana';
import type { PartOfSpeech } from '../../engine/token';
import type { LexiconRow } from './ipadic';

/** The first tag prefix that matches applies. */
const POS_BY_TAG_PREFIX: [string, PartOfSpeech][] = [
  ['名詞,固有名詞', 'properNoun'],
  ['名詞,代名詞', 'pronoun'],
  ['名詞,数', 'number'],
  ['名詞,接尾', 'suffix'],
  ['名詞,形容動詞語幹', 'naAdjective'],
  ['名詞', 'noun'],
  ['動詞', 'verb'],
  ['形容詞', 'iAdjective'],
  ['副詞', 'adverb'],
  ['連体詞', 'adnominal'],
  ['接続詞', 'conjunction'],
  ['助詞', 'particle'],
  ['助動詞', 'auxiliary'],
  ['接頭詞', 'prefix'],
  ['記号,空白', 'whitespace'],
  ['記号', 'symbol'],
  ['', 'interjection'],
];

const INFLECTION_LEMMAS = new Set('た たい ない ぬ ん ます う まい へん ひん り き けり'.split(' '));
const ASPECT_VERB_LEMMAS = new Set('いる ある おる おく しまう みる いく ゆく くる'.split(' '));
const CONTRACTED_VERB_LEMMAS = new Set(
  'てる でる とる どる とく どく てく でく ちゃう じゃう ちまう じまう る く なさる'.split(' '),
);
const TE_PARTICLES = new Set(['て', 'で']);
const ENDING_PARTICLES = new Set('ば たり だり ちゃ じゃ ちゃあ ながら つつ たって'.split(' '));

function findAuxiliaryRole(row: LexiconRow): Role {
  if (row.conjugationType === '特殊・タ' || INFLECTION_LEMMAS.has(row.lemma) || row.lemma === 'ある') {
    return 'inflection';
  }
  return row.surface === 'です' || row.surface === 'でし' ? 'politeCopula' : 'copula';
}

function findVerbRole(row: LexiconRow): Role {
  if (row.tag === '動詞,接尾') {
    return 'inflection';
  }
  if (row.tag === '動詞,非自立' && ASPECT_VERB_LEMMAS.has(row.lemma)) {
    return 'aspectVerb';
  }
  if (row.tag === '動詞,非自立' && CONTRACTED_VERB_LEMMAS.has(row.lemma)) {
    return 'contractedVerb';
  }
  return row.conjugationType === 'サ変・スル' ? 'suruVerb' : 'verb';
}

function findRole(row: LexiconRow): Role {
  const { tag, surface } = row;
  if (tag === '助動詞') {
    return findAuxiliaryRole(row);
  }
  if (tag.startsWith('動詞')) {
    return findVerbRole(row);
  }
  if (tag.startsWith('形容詞')) {
    return 'adjective';
  }
  if (tag === '助詞,接続助詞' && TE_PARTICLES.has(surface)) {
    return 'teParticle';
  }
  const isEndingParticle =
    (tag === '助詞,接続助詞' || tag === '助詞,並立助詞') && ENDING_PARTICLES.has(surface);
  if (isEndingParticle || tag === '名詞,接尾,助動詞語幹' || (tag === '名詞,接尾,特殊' && surface === 'さ')) {
    return 'ending';
  }
  return tag === '名詞,サ変接続' ? 'suruNoun' : 'standalone';
}

function deriveSuffixRule(from: string, to: string): SuffixRule {
  let stemLength = 0;
  while (stemLength < from.length && from[stemLength] === to[stemLength]) {
    stemLength++;
  }
  return { removedLength: from.length - stemLength, suffix: to.slice(stemLength) };
}

function deriveLemmaReadingRule(row: LexiconRow, { removedLength, suffix }: SuffixRule): SuffixRule {
  if (row.lemmaReading !== undefined) {
    return deriveSuffixRule(row.reading, row.lemmaReading);
  }
  // The kanji of 来る changes its reading with the conjugation form.
  return row.conjugationType === 'カ変・来ル'
    ? { removedLength: removedLength + 1, suffix: `く${suffix}` }
    : { removedLength, suffix: toHiragana(suffix) };
}

export function classifyRow(row: LexiconRow): WordClass {
  const lemmaRule = deriveSuffixRule(row.surface, row.conjugationType === '*' ? row.surface : row.lemma);
  return {
    pos: row.origin.startsWith('own-title')
      ? 'noun'
      : POS_BY_TAG_PREFIX.find(([prefix]) => row.tag.startsWith(prefix))![1],
    role: findRole(row),
    // An unknown word has an empty surface here and any characters in a text.
    hasKatakana: row.surface === '' || /[ァ-ヶ]/.test(row.surface),
    lemmaRule,
    lemmaReadingRule: deriveLemmaReadingRule(row, lemmaRule),
  };
}
