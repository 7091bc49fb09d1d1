import {
  createReview,
  describeSelection,
  getSelectedText,
  listSelectedIndexes,
  reduceReview,
} from '../../../src/screens/photo/capture/review';
import { createBlock } from './fixtures';

const BLOCKS = [
  createBlock({ text: '焼き鳥', direction: 'vertical' }),
  createBlock({ text: '枝豆', direction: 'vertical' }),
  createBlock({ text: '日本酒', direction: 'vertical' }),
  createBlock({ text: '17', isSelectedByDefault: false }),
];

const tapBlock = blockIndex => ({ type: 'tapBlock', blockIndex });
const editBlock = (blockIndex, text) => ({ type: 'editBlock', blockIndex, text });
const START_EDITING = { type: 'setMode', mode: 'editing' };

function applyActions(...actions) {
  return actions.reduce(reduceReview, createReview({ blocks: BLOCKS }));
}

test.each([
  ['blocks start selected, except page numbers', [], [0, 1, 2]],
  ['the first tap selects only that block', [tapBlock(1)], [1]],
  ['a later tap adds a block', [tapBlock(1), tapBlock(3)], [1, 3]],
  ['a later tap removes a block', [tapBlock(1), tapBlock(2), tapBlock(1)], [2]],
  ['a row toggles only its own block', [{ type: 'toggleBlock', blockIndex: 1 }], [0, 2]],
  ['Select all includes page numbers', [tapBlock(1), { type: 'selectAll' }], [0, 1, 2, 3]],
  ['a tap after Select all selects only that block', [tapBlock(1), { type: 'selectAll' }, tapBlock(2)], [2]],
  ['reading keeps the selection', [tapBlock(1), { type: 'readSelection' }], [1]],
  ['a tap after reading selects only that block', [tapBlock(1), { type: 'readSelection' }, tapBlock(2)], [2]],
  [
    'a tap adds to rows ticked after Deselect all',
    [{ type: 'deselectAll' }, { type: 'toggleBlock', blockIndex: 0 }, tapBlock(2)],
    [0, 2],
  ],
  ['a tap while editing changes nothing', [START_EDITING, tapBlock(1)], [0, 1, 2]],
  ['editing with no selection edits every block', [{ type: 'deselectAll' }, START_EDITING], [0, 1, 2, 3]],
])('%s', (_title, actions, expectedIndexes) => {
  expect(listSelectedIndexes(applyActions(...actions))).toEqual(expectedIndexes);
});

test('the text is in reading order, whatever the order of taps', () => {
  expect(getSelectedText(applyActions(tapBlock(2), tapBlock(0)))).toBe('焼き鳥\n日本酒');
});

test('an edit survives a change of selection', () => {
  expect(getSelectedText(applyActions(editBlock(1, '冷奴'), tapBlock(0), tapBlock(1)))).toBe('焼き鳥\n冷奴');
});

test('an emptied block leaves no blank line', () => {
  expect(getSelectedText(applyActions(editBlock(1, '\u3000\n')))).toBe('焼き鳥\n日本酒');
});

test('restoring the recognized text clears the edit', () => {
  expect(applyActions(editBlock(1, '枝'), editBlock(1, '枝豆')).edits.size).toBe(0);
});

test('the summary names the direction that the selected blocks share', () => {
  expect(describeSelection(applyActions())).toBe('3 of 4 blocks · vertical');
});

test('the summary omits mixed directions', () => {
  expect(describeSelection(applyActions({ type: 'selectAll' }))).toBe('4 of 4 blocks');
});

test('the summary omits the direction of text without outlines', () => {
  expect(describeSelection(createReview({ blocks: [createBlock({ outlines: [] })] }))).toBe('1 of 1 block');
});
