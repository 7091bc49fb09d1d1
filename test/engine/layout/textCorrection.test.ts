import { printColumn, printRow } from '../../../tools/layout/pages/typesetting';
import { readSelected } from './support';

test.each([
  ['今日 は 晴れ です 。', '今日は晴れです。'],
  ['𠮷 野 家 の 𩸽', '𠮷野家の𩸽'],
  ['ｵ ﾆ ｷﾞ ﾘ', 'ｵﾆｷﾞﾘ'],
  ['天丼 980 円', '天丼 980円'],
  ['朝 の 9 時 から', '朝の9時から'],
  ['Free  Wi-Fi あり ます', 'Free Wi-Fiあります'],
  ['新しい ATM 利用', '新しいATM利用'],
  ['東口 East Exit', '東口 East Exit'],
  ['\ufeff入口\r\n', '入口'],
  ['ございます'.normalize('NFD'), 'ございます'],
])('normalizes %j to %s', (text, expected) => {
  expect(readSelected([printRow(text, 0, 0)])).toEqual([expected]);
});

test.each([
  ['ラ一メン', 'ラーメン'],
  ['ガパオチャ一ハン', 'ガパオチャーハン'],
  ['コ-ヒ-', 'コーヒー'],
  ['力レ一ライス', 'カレーライス'],
  ['メ二ュ一', 'メニュー'],
  ['工レベ一夕一', 'エレベーター'],
  ['口ボット', 'ロボット'],
  ['非常ロ', '非常口'],
  ['エ事中', '工事中'],
  ['タ方から雨', '夕方から雨'],
  ['ご協カください', 'ご協力ください'],
  ['ニ階へどうぞ', '二階へどうぞ'],
  ['もうー度', 'もう一度'],
  ['\\980', '¥980'],
  ['1.200円', '1,200円'],
])('corrects %s to %s', (text, expected) => {
  expect(readSelected([printRow(text, 0, 0)])).toEqual([expected]);
});

test.each([
  ['生ビ|ル', '生ビール'],
  ['生ビ1ル', '生ビール'],
  ['ーニOO円', '一二〇〇円'],
  ['そうですけど:・', 'そうですけど…'],
  ['il|困ります', '困ります'],
  ['本当なの7?', '本当なの?'],
  ['急いで/', '急いで！'],
])('corrects vertical %s to %s', (text, expected) => {
  expect(readSelected([printColumn(text, 0, 0)])).toEqual([expected]);
});

test.each([
  'コミュニケーション力',
  'ビール一杯',
  'ガス工事',
  '一口カツ',
  'ユーザ一覧',
  'モニタ1台',
  '3カ月',
  'ハ長調',
  'エ字形',
  '教育ニ関スル',
  'もー嫌',
  'ホテルへ行く',
  '答えは2?',
  '残り1！',
  'その2？',
  'ここから1！',
  '第一章　港',
])('leaves %s unchanged', text => {
  expect([printRow, printColumn].flatMap(printLine => readSelected([printLine(text, 0, 0)]))).toEqual([
    text,
    text,
  ]);
});
