import { placeBadges } from '../../../src/screens/photo/geometry/badgeLayout';
import { createBlockBoxes, findNearestBox } from '../../../src/screens/photo/geometry/blockBoxes';
import { createBlock, createQuad } from './fixtures';

const TILTED_QUAD = [
  [100, 0],
  [500, 300],
  [470, 340],
  [70, 40],
];

function createBoxes(...quads) {
  return createBlockBoxes(quads.map(quad => createBlock({ outlines: [quad] })));
}

describe('createBlockBoxes', () => {
  test('converts a tilted outline to a rotated rectangle', () => {
    expect(createBoxes(TILTED_QUAD)[0]).toMatchObject({
      center: { x: expect.closeTo(285), y: expect.closeTo(170) },
      width: expect.closeTo(500),
      height: expect.closeTo(50),
      angle: expect.closeTo(Math.atan2(3, 4)),
    });
  });

  test('keeps block indexes across blocks with no outline or several', () => {
    const outlines = [createQuad(0, 0, 10, 10), createQuad(50, 0, 10, 10)];
    expect(createBlockBoxes([createBlock({ outlines: [] }), createBlock({ outlines })])).toMatchObject([
      { blockIndex: 1, isContinuation: false },
      { blockIndex: 1, isContinuation: true },
    ]);
  });
});

describe('findNearestBox', () => {
  test('picks the nearer box for a tap between two', () => {
    const boxes = createBoxes(createQuad(0, 0, 100, 20), createQuad(0, 40, 100, 20));
    expect(findNearestBox(boxes, { x: 50, y: 32 }, 20)?.blockIndex).toBe(1);
  });

  test('picks the inner of two nested boxes', () => {
    const boxes = createBoxes(createQuad(0, 0, 500, 500), createQuad(100, 100, 50, 50));
    expect(findNearestBox(boxes, { x: 120, y: 120 }, 20)?.blockIndex).toBe(1);
  });

  test('follows the tilt of a box', () => {
    const boxes = createBoxes(TILTED_QUAD);
    expect(findNearestBox(boxes, { x: 470, y: 310 }, 0)).toBe(boxes[0]);
    expect(findNearestBox(boxes, { x: 470, y: 170 }, 20)).toBeUndefined();
  });
});

describe('placeBadges', () => {
  const IMAGE = { width: 1000, height: 1000 };
  const BADGE = { width: 20, height: 20 };

  test.each([
    ['horizontal', 78, 100],
    ['vertical', 280, 78],
  ])('numbers %s text before its first character', (direction, left, top) => {
    const boxes = createBlockBoxes([createBlock({ outlines: [createQuad(100, 100, 200, 200)], direction })]);
    expect(placeBadges(boxes, new Set(), IMAGE, 1, BADGE)).toEqual([{ blockIndex: 0, left, top }]);
  });

  test('keeps a badge inside the image', () => {
    expect(placeBadges(createBoxes(createQuad(0, 0, 100, 50)), new Set(), IMAGE, 1, BADGE)).toEqual([
      { blockIndex: 0, left: 0, top: 0 },
    ]);
  });

  test('omits overlapping badges until zooming separates them', () => {
    const boxes = createBoxes(...[100, 130, 160].map(top => createQuad(100, top, 300, 25)));
    expect(placeBadges(boxes, new Set(), IMAGE, 0.4, BADGE).map(badge => badge.blockIndex)).toEqual([0, 2]);
    expect(placeBadges(boxes, new Set(), IMAGE, 1, BADGE).map(badge => badge.blockIndex)).toEqual([0, 1, 2]);
  });

  test('numbers only a small selection while badges would hide a dense page', () => {
    const boxes = createBoxes(
      ...Array.from({ length: 30 }, (_, index) => createQuad(300, index * 30, 300, 25)),
    );
    expect(placeBadges(boxes, new Set(boxes.keys()), IMAGE, 0.2, BADGE)).toEqual([]);
    expect(placeBadges(boxes, new Set([17]), IMAGE, 0.2, BADGE)).toMatchObject([{ blockIndex: 17 }]);
  });
});
