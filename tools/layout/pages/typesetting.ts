import { createBox, createInterval, getBoundingBox, type Box } from '../../../engine/layout/geometry';
import { measureAdvance } from '../../../engine/layout/layoutLine';
import type { TextDirection } from '../../../engine/layout/types';
import type { Random } from './random';

/** A line on the flat page. Distances are in body characters, on the inline and cross axes of `direction`. */
export interface PrintedLine {
  text: string;
  direction: TextDirection;
  inlineStart: number;
  crossStart: number;
  size: number;
}

export interface PrintedPage {
  lines: PrintedLine[];
  /** The text of the blocks that should start selected, in reading order. */
  expectedBlocks: string[];
}

type LinePrinter = (text: string, inlineStart: number, crossStart: number, size?: number) => PrintedLine;

export function createPrinter(direction: TextDirection): LinePrinter {
  return (text, inlineStart, crossStart, size = 1) => ({ text, direction, inlineStart, crossStart, size });
}

export const printRow = createPrinter('horizontal');
export const printColumn = createPrinter('vertical');

export function getPrintedBox({ text, direction, inlineStart, crossStart, size }: PrintedLine): Box {
  const inline = { start: inlineStart, end: inlineStart + measureAdvance(text) * size };
  return createBox(inline, createInterval(crossStart + size / 2, size), direction);
}

export function getPrintedBounds(lines: readonly PrintedLine[]): Box {
  return getBoundingBox(lines.map(line => ({ box: getPrintedBox(line) })));
}

export function combinePages(pages: readonly PrintedPage[]): PrintedPage {
  return {
    lines: pages.flatMap(page => page.lines),
    expectedBlocks: pages.flatMap(page => page.expectedBlocks),
  };
}

export function createBlock(lines: PrintedLine[], separator = ''): PrintedPage {
  return { lines, expectedBlocks: [lines.map(line => line.text).join(separator)] };
}

/** Sets placeholder kana beside about `probability` of the kanji words. */
export function addFurigana(page: PrintedPage, probability: number, random: Random): PrintedPage {
  const furigana = page.lines.flatMap(line =>
    Array.from(line.text.matchAll(/\p{Script=Han}+/gu))
      .filter(() => random.drawBoolean(probability))
      .map(({ 0: word, index }) => ({
        ...line,
        text: 'かな'.repeat(word.length),
        inlineStart: line.inlineStart + index * line.size,
        crossStart: line.crossStart - 0.52 * line.size,
        size: line.size / 2,
      })),
  );
  return { ...page, lines: [...page.lines, ...furigana] };
}

/** Breaks `text` every `measure` characters, and lets closing punctuation hang in the margin. */
export function wrapText(text: string, measure: number): string[] {
  return text.match(new RegExp(`.{1,${measure}}[、。」]?`, 'g')) ?? [];
}
