import { printColumn, printRow } from '../../../tools/layout/pages/typesetting';
import { PARAGRAPH, PARAGRAPH_LINES, printStack, readSelected } from './support';

/** Each page lists its lines in reading order, and each line is a block. */
test.each([
  [
    'manga tiers, each from the right',
    [
      printColumn('おはよう', 2, 0),
      printColumn('遅いよ', 0, 20),
      printColumn('ごめん', 15, 3),
      printColumn('行こう', 14, 22),
    ],
  ],
  [
    'a tall panel, then the stacked panels beside it',
    [
      printColumn('ずっと前から探していたんだ', 2, 0),
      printColumn('何を？', 0, 26),
      printColumn('これだよ', 14, 20),
    ],
  ],
  [
    'the right page of a spread before the left',
    [
      printColumn('おはよう', 0, 0),
      printColumn('遅いよ', 30, 28),
      printColumn('ごめん', 0, 45),
      printColumn('行こう', 30, 75),
    ],
  ],
  [
    'alternating chat messages from the top',
    [
      printRow('今どこ？', 0, 0),
      printRow('駅だよ', 14, 3),
      printRow('了解', 0, 6),
      printRow('急ぐね', 14, 9),
    ],
  ],
  [
    'captions under a grid of pictures row by row',
    [printRow('天丼', 0, 0), printRow('餃子', 10, 0), printRow('梅酒', 0, 8), printRow('おでん', 10, 8)],
  ],
])('reads %s', (_description, lines) => {
  expect(readSelected([...lines].reverse())).toEqual(lines.map(line => line.text));
});

test('reads a title that is centred over the middle column first', () => {
  const columns = [
    ['天丼', '餃子'],
    ['梅酒', '焼酎'],
    ['団子', '大福'],
  ];
  const lines = columns.flatMap((texts, index) =>
    printStack('horizontal', texts, { inlineStart: 10 * index, pitch: 2 }),
  );
  expect(readSelected([...lines, printRow('献立', 9, -4, 2)])).toEqual(['献立', ...columns.flat()]);
});

test('reads a horizontal headline before the vertical text under it', () => {
  const lines = [...printStack('vertical', PARAGRAPH_LINES), printRow('島の暮らし', -10, -4, 2)];
  expect(readSelected(lines)).toEqual(['島の暮らし', PARAGRAPH]);
});
