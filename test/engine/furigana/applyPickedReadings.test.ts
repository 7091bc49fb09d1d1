import { applyPickedReadings } from '../../../engine/furigana/applyPickedReadings';
import { analyzer, findToken } from '../analyzer/support';

function pickReading(text: string, word: string, reading: string) {
  const token = findToken(text, word);
  return applyPickedReadings([token], [{ start: token.start, end: token.end, reading }])[0];
}

test('the reading, lemma reading, ruby and alternatives follow a pick', () => {
  expect(pickReading('カレーが辛かった', '辛', 'つらかった')).toMatchObject({
    reading: 'つらかった',
    lemmaReading: 'つらい',
    ruby: [{ start: 4, end: 5, reading: 'つら' }],
    alternativeReadings: ['からかった'],
  });
});

test('a reading of another verb changes the lemma', () => {
  expect(pickReading('学校に行った', '行', 'おこなった')).toMatchObject({
    lemma: '行う',
    lemmaReading: 'おこなう',
  });
});

test('the ruby of a wrapped word keeps its source range', () => {
  expect(pickReading('株式の市\n場が開く。', '市', 'いちば').ruby).toEqual([
    { start: 3, end: 6, reading: 'いちば' },
  ]);
});

test('a pick on a number covers its digits and counter', () => {
  expect(pickReading('4月1日', '1', 'いちにち').ruby).toEqual([{ start: 2, end: 4, reading: 'いちにち' }]);
});

test('other tokens keep their identity', () => {
  const tokens = analyzer.analyze('カレーが辛い');
  expect(applyPickedReadings(tokens, [{ start: 4, end: 6, reading: 'つらい' }])[0]).toBe(tokens[0]);
});

test.each([
  ['range', { start: 4, end: 5, reading: 'つらい' }],
  ['reading', { start: 4, end: 6, reading: 'あまい' }],
])('a pick with a stale %s is ignored', (_, pick) => {
  const tokens = analyzer.analyze('カレーが辛い');
  expect(applyPickedReadings(tokens, [pick])).toEqual(tokens);
});
