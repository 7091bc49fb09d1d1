import fc from 'fast-check';
import {
  dragCropRegion,
  findCropHandle,
  getFullRegion,
  rotateRegion,
} from '../../../src/screens/photo/geometry/cropRegion';

const IMAGE = { width: 1000, height: 800 };
const REGION = { x: 100, y: 200, width: 400, height: 300 };
const TOUCH_RADIUS = 30;
const MIN_LENGTH = 49.5;

function dragRegion(region, position, translation) {
  const handle = findCropHandle(region, position, TOUCH_RADIUS);
  return handle === null ? region : dragCropRegion(region, handle, translation, IMAGE, MIN_LENGTH);
}

test('a corner moves its two sides', () => {
  expect(dragRegion(REGION, { x: 90, y: 210 }, { x: 40, y: -50 })).toEqual({
    x: 140,
    y: 150,
    width: 360,
    height: 350,
  });
});

test('a side moves alone', () => {
  expect(dragRegion(REGION, { x: 505, y: 350 }, { x: 60, y: 70 })).toEqual({ ...REGION, width: 460 });
});

test('the interior moves the frame up to the image edge', () => {
  expect(dragRegion(REGION, { x: 300, y: 350 }, { x: 900, y: -20 })).toEqual({ ...REGION, x: 600, y: 180 });
});

test('a frame smaller than its touch targets can still be moved', () => {
  const small = { x: 100, y: 100, width: 50, height: 50 };
  expect(dragRegion(small, { x: 125, y: 125 }, { x: 10, y: 10 })).toEqual({ ...small, x: 110, y: 110 });
});

test('a drag that starts away from the frame has no handle', () => {
  expect(findCropHandle(REGION, { x: 100, y: 100 }, TOUCH_RADIUS)).toBeNull();
});

test('a corner stops at the minimum size', () => {
  expect(dragRegion(REGION, { x: 500, y: 500 }, { x: -900, y: -900 })).toEqual({
    ...REGION,
    width: 50,
    height: 50,
  });
});

test('any sequence of drags leaves whole pixels inside the image', () => {
  const fraction = fc.constantFrom(0, 0.5, 1);
  const distance = fc.integer({ min: -15000, max: 15000 }).map(tenths => tenths / 10);
  const property = fc.property(fc.array(fc.tuple(fraction, fraction, distance, distance)), drags => {
    let region = getFullRegion(IMAGE);
    for (const [fractionX, fractionY, x, y] of drags) {
      const position = { x: region.x + region.width * fractionX, y: region.y + region.height * fractionY };
      region = dragRegion(region, position, { x, y });
    }
    expect(Object.values(region).every(value => Number.isInteger(value) && value >= 0)).toBe(true);
    expect(Math.min(region.width, region.height)).toBeGreaterThanOrEqual(MIN_LENGTH);
    expect(region.x + region.width).toBeLessThanOrEqual(IMAGE.width);
    expect(region.y + region.height).toBeLessThanOrEqual(IMAGE.height);
  });
  fc.assert(property, { seed: 1 });
});

test('a clockwise rotation moves a top-left region to the top right', () => {
  expect(rotateRegion({ x: 0, y: 0, width: 300, height: 100 }, IMAGE)).toEqual({
    x: 700,
    y: 0,
    width: 100,
    height: 300,
  });
});
