import { alignReading } from '../../../engine/furigana/alignReading';

test.each([
  ['食べる', 'たべる', '食:た'],
  ['取り扱い', 'とりあつかい', '取:と 扱:あつか'],
  ['可愛い', 'かわいい', '可愛:かわい'],
  ['お問い合わせ', 'おといあわせ', '問:と 合:あ'],
  ['消しゴム', 'けしごむ', '消:け'],
  ['言い合い', 'いいあい', '言:い 合:あ'],
  ['五つ子', 'いつつご', '五:いつ 子:ご'],
  ['物の怪', 'もののけ', '物:もの 怪:け'],
  ['霞ヶ関', 'かすみがせき', '霞ヶ関:かすみがせき'],
  ['霞ケ関', 'かすみがせき', '霞ケ関:かすみがせき'],
  ['ひらがな', 'ひらがな', ''],
])('aligns %s with %s', (surface, reading, expected) => {
  const pairs = alignReading(surface, reading).map(
    span => `${surface.slice(span.start, span.end)}:${span.reading}`,
  );
  expect(pairs.join(' ')).toBe(expected);
});
