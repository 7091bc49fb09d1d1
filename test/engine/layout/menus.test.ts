import { printColumn, printRow } from '../../../tools/layout/pages/typesetting';
import { printStack, readSelected } from './support';

test.each(['980円', '¥1,200', '￥980-', '980円(税込)', '各500円', '800円〜', '九八〇円', '時価'])(
  'keeps a dish with the price %s',
  price => {
    expect(readSelected([printRow('天丼', 0, 0), printRow(price, 20, 0)])).toEqual([`天丼 ${price}`]);
  },
);

test('keeps a vertical dish with the price at the foot of its column', () => {
  const lines = [
    ...printStack('vertical', ['天丼', 'おでん']),
    ...printStack('vertical', ['九百円', '五八〇円'], { inlineStart: 10 }),
  ];
  expect(readSelected(lines)).toEqual(['天丼 九百円', 'おでん 五八〇円']);
});

test('keeps a vertical dish with a horizontal price under it', () => {
  expect(readSelected([printColumn('ざるそば', 0, 0), printRow('700円', -1.8, 6)])).toEqual([
    'ざるそば 700円',
  ]);
});

test('keeps a dish with the price on the next line', () => {
  expect(readSelected(printStack('horizontal', ['天丼', '980円', '餃子', '400円']))).toEqual([
    '天丼 980円',
    '餃子 400円',
  ]);
});

test('keeps a dish with the prices of all its sizes', () => {
  expect(
    readSelected([printRow('牛丼', 0, 0), printRow('並500円', 8, 0), printRow('大650円', 14, 0)]),
  ).toEqual(['牛丼 並500円 大650円']);
});

test('takes a column of bare numbers for prices', () => {
  const lines = [
    ...printStack('horizontal', ['天丼', '餃子', '梅酒']),
    ...printStack('horizontal', ['980', '400', '550'], { inlineStart: 12 }),
  ];
  expect(readSelected(lines)).toEqual(['天丼 980', '餃子 400', '梅酒 550']);
});

test.each([
  ['after the dish', [printRow('天丼………', 0, 0), printRow('980円', 12, 0)]],
  ['as a line of their own', [printRow('天丼', 0, 0), printRow('・・・・', 5, 0), printRow('980円', 12, 0)]],
  ['within one line', [printRow('天丼......980円', 0, 0)]],
])('removes leader dots %s', (_description, lines) => {
  expect(readSelected(lines)).toEqual(['天丼 980円']);
});

test('pairs the other rows of a table that has one numeric value', () => {
  const lines = [
    ...printStack('horizontal', ['営業時間', '定休日', '駐車場']),
    ...printStack('horizontal', ['9:00〜17:00', '水曜日', 'なし'], { inlineStart: 8 }),
  ];
  expect(readSelected(lines)).toEqual(['営業時間 9:00〜17:00', '定休日 水曜日', '駐車場 なし']);
});
