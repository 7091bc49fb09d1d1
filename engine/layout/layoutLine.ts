import {
  getBoundingBox,
  getCrossInterval,
  getInlineInterval,
  getLength,
  type Box,
  type Interval,
} from './geometry';
import { clampValue, sumBy } from './statistics';
import type { Quad, TextDirection } from './types';

/** Recognized text on the rectified page, before its direction is known. */
export interface Fragment {
  text: string;
  confidence: number;
  box: Box;
  /** The recognizer's own outlines, in image coordinates. */
  imageQuads: Quad[];
}

export interface LayoutLine extends Fragment {
  direction: TextDirection;
  inline: Interval;
  cross: Interval;
  /** The side of a full-width character: the unit of every layout rule. */
  characterSize: number;
}

const HALF_WIDTH_CHARACTERS = /[ -~\uff61-\uff9f]/g;
const HALF_WIDTH_ADVANCE = 0.55;
/** Character size over line thickness: some recognizers pad a box, others fit the ink. */
const MIN_FILL_RATIO = 0.6;
const MAX_FILL_RATIO = 1.15;
const TYPICAL_FILL_RATIO = 0.85;

function countHalfWidthCharacters(text: string): number {
  return text.match(HALF_WIDTH_CHARACTERS)?.length ?? 0;
}

/** Returns the length of `text` in full-width characters. */
export function measureAdvance(text: string): number {
  return text.length - countHalfWidthCharacters(text) * (1 - HALF_WIDTH_ADVANCE);
}

function estimateCharacterSize(text: string, length: number, thickness: number): number {
  const advance = measureAdvance(text);
  if (advance < 2) {
    return thickness * TYPICAL_FILL_RATIO;
  }
  // The padding adds equally to length and thickness, so it cancels out of their difference.
  return clampValue(
    (length - thickness) / (advance - 1),
    thickness * MIN_FILL_RATIO,
    thickness * MAX_FILL_RATIO,
  );
}

export function createLine(
  { text, confidence, box, imageQuads }: Fragment,
  direction: TextDirection,
): LayoutLine {
  const inline = getInlineInterval(box, direction);
  const cross = getCrossInterval(box, direction);
  const characterSize = estimateCharacterSize(text, getLength(inline), getLength(cross));
  return { text, confidence, box, imageQuads, direction, inline, cross, characterSize };
}

export function countCharacters(fragments: readonly Fragment[]): number {
  return sumBy(fragments, fragment => fragment.text.length);
}

/** Returns the mean of a value over `lines`, weighted by character count. */
export function averageByCharacter(
  lines: readonly LayoutLine[],
  getValue: (line: LayoutLine) => number,
): number {
  return sumBy(lines, line => getValue(line) * line.text.length) / countCharacters(lines);
}

/** Combines collinear `parts` into one line that reads `text`. */
export function mergeLines(parts: readonly LayoutLine[], text: string): LayoutLine {
  const { direction } = parts[0];
  const box = getBoundingBox(parts);
  return {
    text,
    confidence: averageByCharacter(parts, part => part.confidence),
    box,
    imageQuads: parts.flatMap(part => part.imageQuads),
    direction,
    inline: getInlineInterval(box, direction),
    cross: {
      start: averageByCharacter(parts, part => part.cross.start),
      end: averageByCharacter(parts, part => part.cross.end),
    },
    characterSize: averageByCharacter(parts, part => part.characterSize),
  };
}

/**
 * Returns the type size of `line` as a multiple of that of `reference`. Misread characters distort
 * the character size and loose boxes the thickness, so this is the geometric mean of both ratios.
 */
export function getSizeRatio(line: LayoutLine, reference: LayoutLine): number {
  const thicknessRatio = getLength(line.cross) / getLength(reference.cross);
  return Math.sqrt((thicknessRatio * line.characterSize) / reference.characterSize);
}

/** Returns the larger type size as a multiple of the smaller. */
export function getSizeContrast(first: LayoutLine, second: LayoutLine): number {
  const ratio = getSizeRatio(first, second);
  return Math.max(ratio, 1 / ratio);
}

/** Only Japanese counts, because prices and Latin text are horizontal on vertical pages too. */
export function getPrevailingDirection(lines: readonly LayoutLine[]): TextDirection {
  const verticalExcess = sumBy(
    lines,
    ({ text, direction }) =>
      (direction === 'vertical' ? 1 : -1) * (text.length - countHalfWidthCharacters(text)),
  );
  return verticalExcess > 0 ? 'vertical' : 'horizontal';
}
