import fc from 'fast-check';
import affixes from '../../../data/numbers/affixes.json';
import counters from '../../../data/numbers/counters.json';
import { readNumberExpression } from '../../../engine/readings/numbers/readNumberExpression';
import { containsKanji } from '../../../engine/text/script';

const readSplitText = (text: string) => readNumberExpression(text, 0, () => true);
const readSingleMorpheme = (text: string) => readNumberExpression(text, 0, offset => offset === text.length);

function parseCases(cases: string) {
  return cases
    .trim()
    .split(/\s+/)
    .map(pair => pair.split('='));
}

function formatRuby(text: string) {
  return readSplitText(text)!.ruby.map(span => `${text.slice(span.start, span.end)}=${span.reading}`);
}

describe.each([
  [
    'numerals',
    `三百=さんびゃく 600=ろっぴゃく 八百=はっぴゃく 3000=さんぜん 八千=はっせん 1100=せんひゃく 10000=いちまん
    1000万=いっせんまん 千万=せんまん 1兆=いっちょう 1万2千=いちまんにせん 1,200=せんにひゃく 八〇〇=はっぴゃく
    1.5=いってんご 0.05=れいてんぜろご 007=ぜろぜろなな 何百=なんびゃく 数千=すうせん 〇・五=れいてんご`,
  ],
  [
    'sound changes',
    `一杯=いっぱい 三本=さんぼん 4本=よんほん 6匹=ろっぴき 8個=はっこ 10冊=じゅっさつ 6冊=ろくさつ 100回=ひゃっかい
    300本=さんびゃっぽん 1000本=せんぼん 3分=さんぷん 4分=よんぷん 何杯=なんばい 3階=さんがい 三軒=さんげん
    三千羽=さんぜんば 1か月=いっかげつ 六ヶ所=ろっかしょ 1キロ=いちきろ 10キロ=じゅっきろ 3平方=さんへいほう
    一ぴき=いっぴき 八さい=はっさい 1000形=せんがた`,
  ],
  [
    'native forms',
    `一人=ひとり 2人=ふたり 11人=じゅういちにん 14人=じゅうよにん 三つ=みっつ 20歳=はたち 一晩=ひとばん 2切れ=ふたきれ`,
  ],
  [
    'dates and times',
    `4月=しがつ 7月=しちがつ 9月=くがつ 一二月=じゅうにがつ 二日=ふつか 10日=とおか 14日=じゅうよっか 20日=はつか
    29日=にじゅうくにち 30日=さんじゅうにち 4年=よねん 4時=よじ 九時=くじ 0時=れいじ 09時=くじ 00分=れいふん`,
  ],
  [
    'suffixes',
    `3日間=みっかかん 2人目=ふたりめ 4時間半=よじかんはん 一日中=いちにちじゅう 3月中=さんがつちゅう
    2人前=ににんまえ 1000円札=せんえんさつ 八つ当たり=やつあたり`,
  ],
  [
    'approximations',
    `二三日=にさんにち 四五人=しごにん 十数年=じゅうすうねん 数日=すうじつ 五六百円=ごろっぴゃくえん`,
  ],
  [
    'fractions',
    `1/2個=にぶんのいっこ 1/4本=よんぶんのいっぽん 2/3カップ=さんぶんのにかっぷ 1/2玉=にぶんのいちたま 1/2個分=にぶんのいっこぶん
    ½個=にぶんのいっこ ¾本=よんぶんのさんぼん`,
  ],
  ['phone numbers', `03-1234-5678=ぜろさんのいちにさんよんのごろくななはち`],
])('%s', (_kind, cases) => {
  test.each(parseCases(cases))('reads %s as %s', (text, reading) => {
    expect(readSplitText(text)).toMatchObject({ start: 0, end: text.length, reading });
  });
});

test.each([
  ['2人', ['2人=ふたり']],
  ['800円', ['800円=はっぴゃくえん']],
  ['2つ', []],
  ['120', []],
  ['3キロ', []],
  ['十キロ', ['十=じゅっ']],
  ['五つ目', ['五=いつ', '目=め']],
  ['3か月間', ['3=さん', '月間=げつかん']],
  ['1.5か月', ['1.5=いってんご', '月=げつ']],
  ['3ケ月', ['3ケ月=さんかげつ']],
  ['2階建て', ['2階建=にかいだ']],
  ['1/2個', ['1/2個=にぶんのいっこ']],
  ['½個', ['½個=にぶんのいっこ']],
  ['2/3カップ', []],
  ['2000年', ['年=ねん']],
  ['1980年代', ['年代=ねんだい']],
  ['二〇二六年', ['二〇二六年=にせんにじゅうろくねん']],
  ['1,983本', ['本=ぼん']],
  ['123万4567円', ['万=まん', '円=えん']],
  ['1987万円', ['万円=まんえん']],
])('aligns the ruby of %s', (text, expected) => {
  expect(formatRuby(text)).toEqual(expected);
});

test.each([
  ['10本', ['じっぽん']],
  ['8回', ['はちかい']],
  ['一日', ['ついたち']],
  ['7人目', ['しちにんめ']],
  ['5枚', []],
])('offers the other readings of %s', (text, expected) => {
  expect(readSplitText(text)?.alternativeReadings).toEqual(expected);
});

test.each([
  '一番',
  '一般',
  '九州',
  '八百屋',
  '千葉',
  '一緒',
  '一方',
  '三重',
  '千歳',
  '七五三',
  '万一',
  '幾分',
  '何',
  '数',
])('leaves the lexicon word %s alone', text => {
  expect(readSingleMorpheme(text)).toBeNull();
});

test.each(['1/2日', '1/4号', '3/2本', '1/25個'])('does not read %s as a fraction', text => {
  expect(readSplitText(text)?.end).toBe(1);
});

test('overrides a lexicon word that is a number with an everyday counter', () => {
  expect(readSingleMorpheme('三本')?.reading).toBe('さんぼん');
});

test('does not take a counter out of the next word', () => {
  expect(readNumberExpression('3本屋', 0, offset => offset !== 2)).toMatchObject({ end: 1, ruby: [] });
});

test('reads a numeral that the lexicon fused with its prefix', () => {
  expect(readNumberExpression('第一回', 0, offset => offset !== 1)?.ruby).toEqual([
    { start: 0, end: 3, reading: 'だいいっかい' },
  ]);
});

test('gives any expression a kana reading and ordered ruby over all of its kanji', () => {
  const numerals = fc.string({
    unit: fc.constantFrom(...'0123456789,.〇○一二三四五六七八九十百千万億兆何数幾零、・点'),
    minLength: 1,
    maxLength: 6,
  });
  const counterNames = fc.constantFrom(...Object.values(counters).flatMap(Object.keys));
  const suffixes = fc.constantFrom('', ...Object.keys(affixes.suffixes));

  fc.assert(
    fc.property(numerals, counterNames, suffixes, (numeral, counter, suffix) => {
      const text = numeral + counter + suffix;
      const expression = readSplitText(text);
      fc.pre(expression !== null);

      let bareText = '';
      let offset = 0;
      for (const span of expression.ruby) {
        expect(span.start).toBeGreaterThanOrEqual(offset);
        expect(span.reading).toMatch(/^[ぁ-ゔー]+$/);
        bareText += text.slice(offset, span.start);
        offset = span.end;
      }
      expect(containsKanji(bareText + text.slice(offset, expression.end))).toBe(false);
      expect(expression.reading).toMatch(/^[ぁ-ゔー]+$/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
