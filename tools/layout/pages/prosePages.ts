import type { TextDirection } from '../../../engine/layout/types';
import type { Random } from './random';
import { HEADINGS, QUOTES, SENTENCES } from './sampleText';
import {
  addFurigana,
  combinePages,
  createBlock,
  createPrinter,
  printRow,
  wrapText,
  type PrintedPage,
} from './typesetting';

interface Body extends PrintedPage {
  inlineEnd: number;
  crossEnd: number;
}

function writeParagraph(random: Random): string {
  if (random.drawBoolean(0.25)) {
    return random.pickItem(QUOTES);
  }
  return Array.from({ length: random.drawInteger(1, 4) }, () => random.pickItem(SENTENCES)).join('');
}

/** Flows paragraphs through `columnCount` columns or tiers. */
function printBody(
  direction: TextDirection,
  columnCount: number,
  paragraphCount: number,
  random: Random,
): Body {
  const printLine = createPrinter(direction);
  const measure = random.drawInteger(11, 12 + Math.floor(28 / columnCount));
  const columnPitch = measure + random.drawNumber(2, 3.5);
  const linePitch = random.drawNumber(1.35, 2.1);
  const paragraphs = Array.from({ length: paragraphCount }, () => writeParagraph(random));
  const texts = paragraphs.flatMap(text => wrapText(text.startsWith('「') ? text : `\u3000${text}`, measure));
  const linesPerColumn = Math.ceil(texts.length / columnCount);
  const lines = texts.map((text, index) => {
    const inlineStart = Math.floor(index / linesPerColumn) * columnPitch + text.search(/\S/);
    return printLine(text.trim(), inlineStart, (index % linesPerColumn) * linePitch);
  });
  return {
    ...addFurigana({ lines, expectedBlocks: paragraphs }, linePitch > 1.7 ? 0.3 : 0, random),
    inlineEnd: (columnCount - 1) * columnPitch + measure,
    crossEnd: linesPerColumn * linePitch,
  };
}

export function printBookPage(direction: TextDirection, random: Random): PrintedPage {
  const columnCount = random.drawInteger(1, 4);
  const body = printBody(direction, columnCount, 4 + 2 * columnCount, random);
  const heading = createPrinter(direction)(
    random.pickItem(HEADINGS),
    random.drawNumber(0, 8),
    -4,
    random.drawNumber(1.3, 2.2),
  );
  const [left, bottom] = direction === 'vertical' ? [-body.crossEnd, body.inlineEnd] : [0, body.crossEnd];
  const runningHead = printRow(random.pickItem(HEADINGS), left, direction === 'vertical' ? -3 : -7, 0.7);
  const pageNumber = printRow(String(random.drawInteger(1, 400)), left, bottom + 2.5, 0.7);
  return combinePages([
    createBlock([heading]),
    body,
    { lines: [runningHead, pageNumber], expectedBlocks: [] },
  ]);
}

/** A horizontal headline, vertical tiers and a horizontal note. */
export function printMagazinePage(random: Random): PrintedPage {
  const body = printBody('vertical', random.drawInteger(1, 3), 8, random);
  const headline = printRow(random.pickItem(HEADINGS), -body.crossEnd, -4.5, random.drawNumber(1.6, 3));
  const note = wrapText(random.pickItem(SENTENCES), 16).map((text, index) =>
    printRow(text, -body.crossEnd, body.inlineEnd + 3 + 1.2 * index, 0.8),
  );
  return combinePages([createBlock([headline]), body, createBlock(note)]);
}
