import { parseConjugation } from '../../../engine/dictionary/conjugation/parseConjugation';
import { listWordClasses } from '../../../engine/dictionary/conjugation/wordClasses';

function listLabels(surface, lemma, code) {
  return parseConjugation(surface, lemma, listWordClasses(lemma, [code]))
    ?.map(step => step.label)
    .join(', ');
}

test.each([
  ['読む', '読む', 'v5m', ''],
  ['食べさせられなかった', '食べる', 'v1', 'causative, passive, negative, past'],
  ['食べられる', '食べる', 'v1', 'passive or potential'],
  ['食べれる', '食べる', 'v1', 'potential'],
  ['読めません', '読む', 'v5m', 'potential, polite, negative'],
  ['読みませんでした', '読む', 'v5m', 'polite, negative, past'],
  ['待たされた', '待つ', 'v5t', 'causative, passive, past'],
  ['泳いだら', '泳ぐ', 'v5g', 'conditional'],
  ['行った', '行く', 'v5k-s', 'past'],
  ['行きましょう', '行く', 'v5k-s', 'polite, volitional'],
  ['買わなければ', '買う', 'v5u', 'negative, conditional'],
  ['帰りたくない', '帰る', 'v5r', 'want to, negative'],
  ['来い', '来る', 'vk', 'imperative'],
  ['こなかった', 'くる', 'vk', 'negative, past'],
  ['せず', 'する', 'vs-i', 'negative'],
  ['勉強しています', '勉強', 'vs', 'verb form, ongoing, polite'],
  ['いらっしゃいます', 'いらっしゃる', 'v5aru', 'polite'],
  ['高くなかったです', '高い', 'adj-i', 'negative, past, polite'],
  ['でした', 'です', 'exp', 'past'],
])('explains %s', (surface, lemma, code, expected) => {
  expect(listLabels(surface, lemma, code)).toBe(expected);
});

test.each([
  ['忘れちゃった', '忘れる', 'v1', 'completion, past'],
  ['死んじゃう', '死ぬ', 'v5n', 'completion'],
  ['見てる', '見る', 'v1', 'ongoing'],
  ['行かなきゃ', '行く', 'v5k-s', 'must'],
  ['買っといて', '買う', 'v5u', 'in advance, te-form'],
  ['分かんない', '分かる', 'v5r', 'negative'],
  ['知らねえ', '知る', 'v5r', 'negative'],
])('explains the spoken form %s', (surface, lemma, code, expected) => {
  expect(listLabels(surface, lemma, code)).toBe(expected);
});

test('rejects a form of another conjugation class', () => {
  expect(listLabels('いります', 'いる', 'v1')).toBeUndefined();
});

test('gives up on an endless chain of suffixes', () => {
  expect(listLabels(`食べ${'させ'.repeat(2000)}る`, '食べる', 'v1')).toBeUndefined();
});
