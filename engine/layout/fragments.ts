import { createInterval, measureQuad } from './geometry';
import type { Fragment } from './layoutLine';
import { rectifyQuads } from './rectification';
import type { Quad, RecognizedLine } from './types';

export type LocatedLine = RecognizedLine & { quad: Quad };

/** A quad that is thinner than this many pixels locates nothing. */
const MIN_THICKNESS = 0.001;

export function hasGeometry(line: RecognizedLine): line is LocatedLine {
  if (line.quad === null) {
    return false;
  }
  const { width, height } = measureQuad(line.quad);
  return Math.min(width, height) >= MIN_THICKNESS && Number.isFinite(width * height);
}

export function createFragments(lines: readonly LocatedLine[]): Fragment[] {
  // A canonical order makes every later tie-break independent of the recognizer's order.
  const sortedLines = [...lines].sort(
    (first, second) => first.quad[0][1] - second.quad[0][1] || first.quad[0][0] - second.quad[0][0],
  );
  return rectifyQuads(sortedLines.map(line => line.quad)).map((rectifiedQuad, index) => {
    const { text, confidence, quad } = sortedLines[index];
    const { center, width, height } = measureQuad(rectifiedQuad);
    const box = { x: createInterval(center[0], width), y: createInterval(center[1], height) };
    return { text, confidence, box, imageQuads: [quad] };
  });
}
