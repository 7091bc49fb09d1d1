import { buildTextBlocks } from '../../../engine/layout/buildTextBlocks';
import { scanLines } from '../../../tools/layout/pages/camera';
import { printColumn, printRow } from '../../../tools/layout/pages/typesetting';
import { buildBlocks, PARAGRAPH, PARAGRAPH_LINES, printStack, scoreText } from './support';

const BODY = printStack('vertical', PARAGRAPH_LINES);

function getSelection(blocks) {
  return blocks.map(block => [block.text, block.isSelectedByDefault]);
}

function buildWithConfidence(lines, getConfidence) {
  const page = scanLines(lines);
  return buildTextBlocks(
    { ...page, lines: page.lines.map(line => ({ ...line, confidence: getConfidence(line.text) })) },
    scoreText,
  );
}

test.each([
  ['a page number', printRow('128', -1.5, 15, 0.7)],
  ['a running head', printRow('島の暮らし', -4, -3, 0.7)],
])('lists %s last and unselected', (_description, line) => {
  expect(getSelection(buildBlocks([line, ...BODY]))).toEqual([
    [PARAGRAPH, true],
    [line.text, false],
  ]);
});

test('leaves the time beside a chat message unselected', () => {
  const blocks = buildBlocks([printRow('今どこにいる？', 0, 0), printRow('18:05', 7.8, 0.4, 0.65)]);
  expect(getSelection(blocks)).toEqual([
    ['今どこにいる？', true],
    ['18:05', false],
  ]);
});

test('selects the small print of a sign', () => {
  const blocks = buildBlocks([printRow('立入禁止', 0, 0, 3), printRow('公園管理課', 3, 6)]);
  expect(getSelection(blocks)).toContainEqual(['公園管理課', true]);
});

test.each(['ノ1ル', '、皿'])(
  'leaves the scrap %s, with far lower confidence than the page, unselected',
  scrapText => {
    const blocks = buildWithConfidence([...BODY, printColumn(scrapText, 3, 12)], text =>
      text === scrapText ? 0.3 : 0.9,
    );
    expect(getSelection(blocks)).toContainEqual([scrapText, false]);
  },
);

test.each(['え？', 'ぎゃー', '鰻', '天丼', '2階', '3番線'])(
  'selects %s despite low confidence, since it reads as Japanese',
  shortText => {
    const blocks = buildWithConfidence([...BODY, printColumn(shortText, 3, 12)], text =>
      text === shortText ? 0.09 : 0.72,
    );
    expect(getSelection(blocks)).toContainEqual([shortText, true]);
  },
);

test('selects everything when the whole page has low confidence', () => {
  const blocks = buildWithConfidence([...BODY, printColumn('完', 3, 12)], () => 0.1);
  expect(getSelection(blocks)).toEqual([
    [PARAGRAPH, true],
    ['完', true],
  ]);
});

test('selects a number that is all the photo shows', () => {
  expect(getSelection(buildBlocks([printRow('128', 0, 0)]))).toEqual([['128', true]]);
});
