import { analyzer, findToken, listRubyReadings, listSurfaces } from '../analyzer/support';

const CLEAN_TEXT = 'ガイドが日本語で長い歴史を説明した。';

function listWordReadings(text: string) {
  return analyzer.analyze(text).flatMap(token => (token.pos === 'whitespace' ? [] : [token.reading]));
}

test.each([
  ['half-width kana', 'ｶﾞｲﾄﾞが日本語で長い歴史を説明した｡'],
  ['NFD', CLEAN_TEXT.normalize('NFD')],
  ['radicals from a PDF', 'ガイドが⽇本語で⻑い歴史を説明した。'],
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['zero-width spaces', [...CLEAN_TEXT].join('\u200b')],
  ['a variation selector', 'ガイドが日本語で長い歴\u{e0100}史を説明した。'],
  ['a space between all characters', [...CLEAN_TEXT].join(' ')],
  ['old kanji', 'ガイドが日本語で長い歷史を說明した。'],
])('text with %s reads as clean text', (_, text) => {
  expect(listWordReadings(text)).toEqual(listWordReadings(CLEAN_TEXT));
});

test.each(['\n', '\r\n', ' ', '　'])('%j at any offset of a sentence changes no reading', gap => {
  for (let offset = 1; offset < CLEAN_TEXT.length; offset++) {
    const text = CLEAN_TEXT.slice(0, offset) + gap + CLEAN_TEXT.slice(offset);
    expect([text, listRubyReadings(text).join('')]).toEqual([text, listRubyReadings(CLEAN_TEXT).join('')]);
  }
});

test.each([5, 6, 7, 12])('a column %i characters wide reads as clean text', width => {
  const text = '市立図書館の新しい閲覧室は二人用の机が多い。';
  const column = text.replace(new RegExp(`.{${width}}`, 'g'), '$&\n');
  expect(listRubyReadings(column)).toEqual(listRubyReadings(text));
});

test('a wrapped word is one token that keeps its line break', () => {
  expect(findToken('明日は図書\n館に行く。', '図')).toMatchObject({
    surface: '図書\n館',
    normalizedSurface: '図書館',
    ruby: [{ start: 3, end: 7, reading: 'としょかん' }],
  });
});

test.each(['東京\n大学\n牛\n肉', '焼き\n鳥', '山 川 海', '牛　肉　魚', '本日の魚\n\n市場へ行く。'])(
  'the items of %j stay apart',
  text => {
    expect(listSurfaces(text).filter(surface => /\S\s|\s\S/.test(surface))).toEqual([]);
  },
);

test('a spaced-out word on a sign is one word', () => {
  expect(listRubyReadings('非　常　口')).toEqual(['ひじょうぐち']);
});

test('the lemma of a word in old kanji is its modern spelling', () => {
  expect(analyzer.analyze('學校')).toMatchObject([{ surface: '學校', lemma: '学校' }]);
});

test.each([
  ['長ーい', 'なが'],
  ['大ーきい', 'おお'],
  ['大ー好き', 'だいす'],
  ['嬉しー！', 'うれ'],
  ['寒っ！', 'さむ'],
  ['凄ぇ', 'すげ'],
  ['〆切', 'しめきり'],
  ['国々', 'くにぐに'],
  ['関ヶ原', 'せきがはら'],
])('%s has the ruby %s', (text, reading) => {
  expect(listRubyReadings(text)).toEqual([reading]);
});

test.each([
  ['𠮟られた', 'しか'],
  ['鑠罅', 'しゃっか'],
])('%s, which no dictionary word covers, is guessed as %s', (text, reading) => {
  expect(analyzer.analyze(text)[0]).toMatchObject({ ruby: [{ reading }], isReadingGuessed: true });
});

test('a dictionary word is not marked as a guess', () => {
  expect(analyzer.analyze('学校')[0].isReadingGuessed).toBe(false);
});
