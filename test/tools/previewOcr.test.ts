import { measureContrast } from '../../dev/ocr/ink';
import { fitBoxToInk } from '../../dev/ocr/inkBounds';
import { containsPoint, type LineBox } from '../../dev/ocr/lineBox';
import { findLineBoxes } from '../../dev/ocr/probabilityMap';
import { cleanTesseractText } from '../../dev/ocr/tesseractText';

const IMAGE_SIDE = 400;

function createBox(center, length, thickness, tilt = 0, direction = 'horizontal'): LineBox {
  return { center, length, thickness, tilt, direction };
}

function drawBoxes(boxes, background = 0, foreground = 1) {
  const values = Float32Array.from({ length: IMAGE_SIDE * IMAGE_SIDE }, (_, index) => {
    const pixelCenter = [(index % IMAGE_SIDE) + 0.5, Math.floor(index / IMAGE_SIDE) + 0.5];
    return boxes.some(box => containsPoint(box, pixelCenter)) ? foreground : background;
  });
  return { width: IMAGE_SIDE, height: IMAGE_SIDE, values };
}

describe('findLineBoxes', () => {
  test.each(['horizontal', 'vertical'])('recovers the direction and tilt of a %s line', direction => {
    const boxes = findLineBoxes(drawBoxes([createBox([200, 200], 240, 12, 0.2, direction)]), 1);
    expect(boxes).toMatchObject([{ direction, tilt: expect.closeTo(0.2) }]);
  });

  test('ignores a faint response', () => {
    expect(findLineBoxes(drawBoxes([createBox([200, 200], 240, 12)], 0, 0.35), 1)).toEqual([]);
  });
});

describe('fitBoxToInk', () => {
  const characters = [140, 180, 220, 260].map(x => createBox([x, 200], 32, 32));
  const furigana = createBox([140, 174], 32, 12);
  const leaderDots = Array.from({ length: 9 }, (_, index) => createBox([286 + 12 * index, 200], 4, 4));
  const frame = createBox([290, 200], 4, 300);

  test.each([
    ['dark text', drawBoxes(characters, 1, 0)],
    ['light text on a dark ground', drawBoxes(characters, 0.1, 0.9)],
    ['faint text', drawBoxes(characters, 0.6, 0.5)],
    ['text without its furigana', drawBoxes([...characters, furigana])],
    ['text without the leader dots after it', drawBoxes([...characters, ...leaderDots])],
    ['text without the frame around it', drawBoxes([...characters, frame])],
  ])('fits %s', (_description, luminance) => {
    const box = createBox([200, 198.5], 170, 48);
    expect(fitBoxToInk(luminance, box, measureContrast(luminance, box), [box])).toMatchObject({
      center: [200, 200],
      length: 152,
      thickness: 32,
    });
  });
});

test.each([
  ['本 当 な の ?\n', 'horizontal', '本当なの？'],
  ['消え て いる Il', 'vertical', '消えている！'],
  ['雨天 (小雨 を 除く ) O', 'vertical', '雨天（小雨を除く）。'],
  ['Really?', 'horizontal', 'Really?'],
])('cleanTesseractText turns %j in a %s line into %s', (rawText, direction, expected) => {
  expect(cleanTesseractText(rawText, direction)).toBe(expected);
});
