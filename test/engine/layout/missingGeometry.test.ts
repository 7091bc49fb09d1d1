import { buildTextBlocks } from '../../../engine/layout/buildTextBlocks';
import { scanLines } from '../../../tools/layout/pages/camera';
import { printRow } from '../../../tools/layout/pages/typesetting';
import { scoreText } from './support';

function createLine(text, quad = null) {
  return { text, quad, confidence: 1 };
}

function buildFromLines(lines) {
  return buildTextBlocks({ width: 800, height: 600, lines }, scoreText);
}

test('returns no block for a page without text', () => {
  expect(buildFromLines([createLine(' ')])).toEqual([]);
});

test('keeps lines without geometry in order, one selected block each', () => {
  expect(buildFromLines([createLine('島へ渡る船は'), createLine('一日に三本')])).toMatchObject([
    { text: '島へ渡る船は', outlines: [], isSelectedByDefault: true },
    { text: '一日に三本', outlines: [], isSelectedByDefault: true },
  ]);
});

test('corrects the text of a line without geometry', () => {
  expect(buildFromLines([createLine('生 ビ|ル')])[0].text).toBe('生ビール');
});

test('lists lines without geometry after those with it', () => {
  const lines = [createLine('本日休業'), ...scanLines([printRow('お知らせ', 0, 0)]).lines];
  expect(buildFromLines(lines).map(block => block.text)).toEqual(['お知らせ', '本日休業']);
});

test.each([0, NaN, Infinity])('keeps the text of a line whose corners are all %d', coordinate => {
  const line = createLine('本日休業', Array(4).fill([coordinate, coordinate]));
  expect(buildFromLines([line])).toMatchObject([{ text: '本日休業', outlines: [] }]);
});
