import { findToken, listRubyReadings } from '../analyzer/support';

test.each([
  ['日本に行く', '日本', 'にほん'],
  ['豚骨ラーメン', '豚骨', 'とんこつ'],
  ['令和の時代', '令和', 'れいわ'],
  ['山手線に乗る', '山手線', 'やまのてせん'],
  ['金子さんに会う', '金子', 'かねこ'],
  ['このスープは辛いね。', '辛', 'から'],
  ['別れはいつも辛いね。', '辛', 'つら'],
  ['妹と動物園へ行った。', '行', 'い'],
  ['水質の検査を行った。', '行', 'おこな'],
  ['ご予約の方はこちらへ。', '方', 'かた'],
  ['歩いた方が早い。', '方', 'ほう'],
  ['朝の市場で野菜を買う。', '市場', 'いちば'],
  ['海外の市場に参入する。', '市場', 'しじょう'],
  ['昨日会社を休んだ。', '会社', 'かいしゃ'],
  ['ゲーム会社に勤める。', '会社', 'がいしゃ'],
  ['ケニア人の友達', '人', 'じん'],
])('in %s, the ruby of %s ends in %s', (text, word, reading) => {
  expect(findToken(text, word).ruby[0].reading).toMatch(new RegExp(`${reading}$`));
});

test.each([
  ['林健太が話す', 'はやしけんた'],
  ['森誠さんが話す', 'もりまこと'],
  ['平野陽子が話す', 'ひらのようこ'],
  ['佐藤清が話す', 'さとうきよし'],
])('the kanji of the full name in %s take their name readings', (text, reading) => {
  expect(listRubyReadings(text).join('')).toBe(`${reading}はな`);
});

test('a listed full name does not match the start of a longer one', () => {
  expect(listRubyReadings('鈴木健太さん').join('')).toBe('すずきけんた');
});

test('a suffix after a surname is not read as a given name', () => {
  expect(listRubyReadings('田中達も').join('')).toBe('たなかたち');
});

test.each([
  ['今机を拭いた。', '机', 'つくえ'],
  ['出張中犬を頼む。', '犬', 'いぬ'],
])('in %s, %s forms no compound with the time before it', (text, word, reading) => {
  expect(findToken(text, word).ruby[0].reading).toBe(reading);
});

test.each([
  ['左踵が痛む。', ['ひだり', 'かかと']],
  ['紙枠を外す。', ['かみ', 'わく']],
])('the native nouns in %s keep their kun readings', (text, readings) => {
  expect(listRubyReadings(text).slice(0, 2)).toEqual(readings);
});

test.each([
  ['水約2トンを運ぶ。', 'みず'],
  ['船三隻が戻った。', 'ふね'],
])('the first noun of %s forms no compound with its quantity', (text, reading) => {
  expect(listRubyReadings(text)[0]).toBe(reading);
});

test('a noun keeps its own reading before 等', () => {
  expect(listRubyReadings('子や孫等に贈る')[1]).toBe('まご');
});

test.each(['〇メモをとる', '〇〇さんへ'])('the circle in %s is not read as a digit', text => {
  expect(listRubyReadings(text)).not.toContain('れい');
});

test('a sentence reads the same alone and inside a passage', () => {
  const sentences = ['株式と為替の話をした。', '市場で魚を買った。'];
  expect(listRubyReadings(sentences.join(''))).toEqual(sentences.flatMap(listRubyReadings));
});

test('alternative readings carry the inflection', () => {
  expect(findToken('カレーが辛かった。', '辛').alternativeReadings).toEqual(['つらかった']);
});

test('a potential form is offered as an alternative reading', () => {
  expect(findToken('砂糖を入れる。', '入').alternativeReadings).toEqual(['はいれる']);
});

test.each(['学校', '来なかった', '人間'])('%s has no alternative reading', text => {
  expect(findToken(text, text).alternativeReadings).toEqual([]);
});
