import {
  expandBox,
  getCenter,
  getCorners,
  getLength,
  mapQuad,
  rotatePoint,
} from '../../../engine/layout/geometry';
import type { Point, RecognizedPage } from '../../../engine/layout/types';
import type { Random } from './random';
import { getPrintedBounds, getPrintedBox, type PrintedLine } from './typesetting';

const SCAN_CHARACTER_SIZE = 20;
const MAX_TILT = 0.2;
/** How much nearer to the camera one edge of the page can be than its centre. */
const MAX_PERSPECTIVE = 0.12;
const MAX_PADDING = 0.15;
const MAX_CORNER_ERROR = 0.05;
const SPLIT_PROBABILITY = 0.06;

function splitLine(line: PrintedLine, random: Random): PrintedLine[] {
  if (!/^[^ -~…]{6,}$/.test(line.text) || !random.drawBoolean(SPLIT_PROBABILITY)) {
    return [line];
  }
  const index = random.drawInteger(2, line.text.length - 2);
  return [
    { ...line, text: line.text.slice(0, index) },
    { ...line, text: line.text.slice(index), inlineStart: line.inlineStart + index * line.size },
  ];
}

/** Returns the exact lines of a flat, upright page. */
export function scanLines(printedLines: readonly PrintedLine[]): RecognizedPage {
  const { x, y } = getPrintedBounds(printedLines);
  const toPixels = (point: Point): Point => [
    (point[0] - x.start) * SCAN_CHARACTER_SIZE,
    (point[1] - y.start) * SCAN_CHARACTER_SIZE,
  ];
  const [width, height] = toPixels([x.end, y.end]);
  const lines = printedLines.map(line => ({
    text: line.text,
    quad: mapQuad(getCorners(getPrintedBox(line)), toPixels),
    confidence: 1,
  }));
  return { width, height, lines };
}

/** Returns what a recognizer that misreads nothing would report for a hand-held photo of `printedLines`. */
export function photographLines(printedLines: readonly PrintedLine[], random: Random): RecognizedPage {
  const bounds = getPrintedBounds(printedLines);
  const radius = Math.hypot(getLength(bounds.x), getLength(bounds.y)) / 2;
  const imageSize = random.drawInteger(1000, 2500);
  const tilt = random.drawNumber(-MAX_TILT, MAX_TILT);
  const [depthX, depthY] = [0, 1].map(() => random.drawNumber(-MAX_PERSPECTIVE, MAX_PERSPECTIVE));
  const padding = random.drawNumber(-0.05, MAX_PADDING);

  function projectPoint(point: Point, maxError: number): Point {
    const x = (point[0] + random.drawNumber(-maxError, maxError) - getCenter(bounds.x)) / radius;
    const y = (point[1] + random.drawNumber(-maxError, maxError) - getCenter(bounds.y)) / radius;
    const depth = 1 + depthX * x + depthY * y;
    const rotated = rotatePoint([x / depth, y / depth], tilt);
    return [(0.5 + 0.4 * rotated[0]) * imageSize, (0.5 + 0.4 * rotated[1]) * imageSize];
  }

  const lines = printedLines
    .flatMap(line => splitLine(line, random))
    .map(line => {
      const corners = getCorners(expandBox(getPrintedBox(line), padding * line.size));
      const quad = mapQuad(corners, corner => projectPoint(corner, MAX_CORNER_ERROR * line.size));
      return { text: line.text, quad, confidence: random.drawNumber(0.7, 1) };
    });
  return { width: imageSize, height: imageSize, lines };
}
