import { analyzer, findToken, listRubyReadings, listSurfaces } from './support';

test('places ruby over the kanji of each word', () => {
  expect(analyzer.analyze('今日は新しい本を読みます').flatMap(token => token.ruby)).toEqual([
    { start: 0, end: 2, reading: 'きょう' },
    { start: 3, end: 4, reading: 'あたら' },
    { start: 6, end: 7, reading: 'ほん' },
    { start: 8, end: 9, reading: 'よ' },
  ]);
});

test('gives offsets into the passage in later sentences', () => {
  expect(findToken('雨だ。傘を持とう。', '傘').ruby).toEqual([{ start: 3, end: 4, reading: 'かさ' }]);
});

test.each([
  ['食べさせられなかった', '食べる', 'たべる', 'verb'],
  ['読んでいました', '読む', 'よむ', 'verb'],
  ['忘れてしまった', '忘れる', 'わすれる', 'verb'],
  ['飲んじゃった', '飲む', 'のむ', 'verb'],
  ['知りませんでした', '知る', 'しる', 'verb'],
  ['気に入ってます', '気に入る', 'きにいる', 'verb'],
  ['飛び出そう', '飛び出す', 'とびだす', 'verb'],
  ['入ろう', '入る', 'はいる', 'verb'],
  ['友達', '友達', 'ともだち', 'noun'],
  ['書けば', '書く', 'かく', 'verb'],
  ['来なかった', '来る', 'くる', 'verb'],
  ['勉強しています', '勉強する', 'べんきょうする', 'verb'],
  ['高くなかった', '高い', 'たかい', 'iAdjective'],
  ['痛ぇ', '痛い', 'いたい', 'iAdjective'],
  ['300円', '300円', 'さんびゃくえん', 'number'],
])('%s is one token of %s', (surface, lemma, lemmaReading, pos) => {
  expect(analyzer.analyze(surface)).toMatchObject([{ surface, lemma, lemmaReading, pos }]);
});

test('keeps particles and the copula apart from nouns', () => {
  expect(listSurfaces('兄は学生でした。')).toEqual(['兄', 'は', '学生', 'でした', '。']);
});

test('makes each line break a token', () => {
  expect(listSurfaces('雨。\r\n\n　雪')).toEqual(['雨', '。', '\r\n', '\n', '　', '雪']);
});

test('keeps a Latin word and an emoji sequence whole', () => {
  expect(listSurfaces('iPhoneと👨‍👩‍👧')).toEqual(['iPhone', 'と', '👨‍👩‍👧']);
});

test('reads the text after consecutive emoji', () => {
  expect(listRubyReadings('😀😀😀猫が好き')).toEqual(['ねこ', 'す']);
});

test('reads katakana as hiragana', () => {
  expect(analyzer.analyze('消しゴム')[0].reading).toBe('けしごむ');
});

test.each([
  ['山', 1],
  ['学習', 3],
  ['挨拶', 7],
  ['薔薇', 8],
  ['人々', 1],
  ['これ', 0],
])('%s has kanji grade %i', (text, kanjiGrade) => {
  expect(analyzer.analyze(text)).toMatchObject([{ kanjiGrade, hasKanji: kanjiGrade > 0 }]);
});

test('scores real text below its look-alike', () => {
  expect(analyzer.scoreText('カレーを食べる')).toBeLessThan(analyzer.scoreText('力レ一を食べる'));
});
