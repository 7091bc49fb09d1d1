import fc from 'fast-check';
import { buildTextBlocks } from '../../../engine/layout/buildTextBlocks';
import { mapQuad, measureQuad, rotatePoint } from '../../../engine/layout/geometry';
import { generatePages, PAGE_KINDS } from '../../../tools/layout/pages/generatePages';
import { scoreLayout } from '../../../tools/layout/scoreLayout';
import { getSelectedText } from '../../../tools/layout/selectedText';
import { scoreText } from './support';

fc.configureGlobal({ seed: 20260503, numRuns: 100 });

function createPageArbitrary(kinds = PAGE_KINDS) {
  return fc
    .tuple(fc.constantFrom(...kinds), fc.nat(1_000_000))
    .map(([kind, seed]) => generatePages(kind, seed, 1)[0]);
}

function expectSameText(page, lines) {
  expect(getSelectedText({ ...page, lines }, scoreText)).toBe(getSelectedText(page, scoreText));
}

function transformLines(page, transformPoint) {
  return page.lines.map(line => ({ ...line, quad: mapQuad(line.quad, transformPoint) }));
}

function containsPoint(quad, [x, y]) {
  return quad.every(([startX, startY], index) => {
    const [endX, endY] = quad[(index + 1) % 4];
    return (endX - startX) * (y - startY) >= (endY - startY) * (x - startX);
  });
}

test.each(PAGE_KINDS)('reads generated %s pages, photographed with tilt and perspective', kind => {
  // Without panel borders, the order of irregular manga panels is sometimes ambiguous.
  const maxErrorRate = kind.startsWith('manga') ? 0.12 : 0.005;
  expect(scoreLayout(generatePages(kind, 0, 30), scoreText).characterErrorRate).toBeLessThan(maxErrorRate);
});

test('shuffling the lines leaves the text the same', () => {
  const shuffledPages = createPageArbitrary().chain(page =>
    fc.tuple(fc.constant(page), fc.shuffledSubarray([...page.lines], { minLength: page.lines.length })),
  );
  fc.assert(fc.property(shuffledPages, ([page, lines]) => expectSameText(page, lines)));
});

test('scaling the lines leaves the text the same', () => {
  fc.assert(
    fc.property(createPageArbitrary(), fc.integer({ min: 20, max: 500 }), (page, percentage) =>
      expectSameText(
        page,
        transformLines(page, point => point.map(coordinate => (coordinate * percentage) / 100)),
      ),
    ),
  );
});

test('rotating the lines by up to 15 degrees leaves the text the same', () => {
  fc.assert(
    fc.property(createPageArbitrary(), fc.integer({ min: -15, max: 15 }), (page, degrees) =>
      expectSameText(
        page,
        transformLines(page, point => rotatePoint(point, (degrees * Math.PI) / 180)),
      ),
    ),
  );
});

test('every line lies within an outline of a block that holds its text', () => {
  fc.assert(
    fc.property(createPageArbitrary(['sign', 'chat', 'receipt', 'menu-vertical']), page => {
      const blocks = buildTextBlocks(page, scoreText);
      return page.lines.every(({ text, quad }) =>
        blocks.some(
          block =>
            block.text.includes(text) &&
            block.outlines.some(outline => containsPoint(outline, measureQuad(quad).center)),
        ),
      );
    }),
  );
});

test('arbitrary quads neither lose nor repeat a character', () => {
  const point = fc.tuple(fc.nat(500), fc.nat(500));
  const line = fc.record({
    text: fc.constantFrom(
      '山',
      '天丼',
      '980円',
      '400',
      '18:05',
      '本日休業',
      '島へ渡る船は一日に三本しかない。',
    ),
    quad: fc.tuple(point, point, point, point),
    confidence: fc.constant(1),
  });
  const sortCharacters = items =>
    [
      ...items
        .map(item => item.text)
        .join('')
        .replaceAll(' ', ''),
    ].sort();
  fc.assert(
    fc.property(fc.uniqueArray(line, { selector: ({ text }) => text, size: 'max', maxLength: 7 }), lines => {
      expect(sortCharacters(buildTextBlocks({ width: 500, height: 500, lines }, scoreText))).toEqual(
        sortCharacters(lines),
      );
    }),
    { numRuns: 300 },
  );
});
