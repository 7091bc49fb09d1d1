import { findToken, listSurfaces } from '../analyzer/support';

test.each([
  ['毎日本を借りる。', '毎日'],
  ['昨日本屋へ寄った。', '昨日'],
  ['最近海で釣りをした。', '最近'],
  ['多分家で寝ている。', '多分'],
  ['一番頭が固い。', '一番'],
])('%s starts with the adverb %s', (text, adverb) => {
  expect(listSurfaces(text)[0]).toBe(adverb);
});

test('a noun does not take the stem of the verb after it', () => {
  expect(listSurfaces('夜来た')).toEqual(['夜', '来た']);
});

test.each(['暇と金', '目と口'])('the particle of %s is not part of a noun', text => {
  expect(listSurfaces(text)).toEqual([...text]);
});

test.each([
  ['誰も罰しない。', '罰', 'ばっしない'],
  ['名家に列した。', '列', 'れっした'],
  ['水を欲している。', '欲', 'ほっしている'],
])('the one-kanji する verb in %s is geminated', (text, word, reading) => {
  expect(findToken(text, word).reading).toBe(reading);
});

test.each([
  ['刀を研いだ。', '研', '研ぐ'],
  ['芋を炊いた。', '炊', '炊く'],
])('the ending in %s identifies the verb', (text, word, lemma) => {
  expect(findToken(text, word).lemma).toBe(lemma);
});

test.each([
  ['上は目指せない。', '目指', 'めざせない'],
  ['誰でも変われる。', '変', 'かわれる'],
  ['後ろへ下がれない。', '下', 'さがれない'],
])('the potential form in %s is one word although IPADIC lacks it', (text, word, reading) => {
  expect(findToken(text, word).reading).toBe(reading);
});

test.each(['ハーモニカ', 'ピッキング', 'デスクトップ', 'カルボナーラ'])(
  'the loanword %s is one token',
  word => {
    expect(listSurfaces(`${word}の話`)[0]).toBe(word);
  },
);
