import fc from 'fast-check';
import { orderCorners } from '../../../native/adapters/orderCorners';

function createTiltedRectangle(width: number, height: number, degrees: number) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const corners = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
  return corners.map(([x, y]) => [2000 + x * cosine - y * sine, 2000 + x * sine + y * cosine]);
}

test('any start corner and winding of a line tilted under 45 degrees gives the visual order', () => {
  const sideLength = fc.integer({ min: 5, max: 2000 });
  const line = fc.record({
    width: sideLength,
    height: sideLength,
    degrees: fc.integer({ min: -44, max: 44 }),
    startIndex: fc.nat(3),
    isCounterclockwise: fc.boolean(),
  });
  fc.assert(
    fc.property(line, ({ width, height, degrees, startIndex, isCounterclockwise }) => {
      const expected = createTiltedRectangle(width, height, degrees);
      const corners = [...expected.slice(startIndex), ...expected.slice(0, startIndex)].map(([x, y]) => ({
        x,
        y,
      }));
      const [topLeft, topRight, bottomRight, bottomLeft] = isCounterclockwise ? corners.reverse() : corners;
      expect(orderCorners({ topLeft, topRight, bottomRight, bottomLeft })).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
