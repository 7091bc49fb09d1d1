import { buildTextBlocks } from '../../../engine/layout/buildTextBlocks';
import { scanLines } from '../../../tools/layout/pages/camera';
import { createPrinter, type PrintedLine } from '../../../tools/layout/pages/typesetting';
import { getSelectedText } from '../../../tools/layout/selectedText';
import { loadAnalyzer } from '../../../tools/lexicon/loadAnalyzer';

export const { scoreText } = loadAnalyzer();

/** Three lines of one paragraph, the first one indented. */
export const PARAGRAPH_LINES = ['　島へ渡る船は一日に三本し', 'かないので、朝早く宿を出る', 'ことにした。'];
export const PARAGRAPH = PARAGRAPH_LINES.join('').trim();

/** Prints consecutive lines. Each leading full-width space indents its line by one character. */
export function printStack(
  direction,
  texts: string[],
  { inlineStart = 0, crossStart = 0, pitch = 1.7 } = {},
) {
  return texts.map((text, index) =>
    createPrinter(direction)(text.trim(), inlineStart + text.search(/\S/), crossStart + index * pitch),
  );
}

export function buildBlocks(lines: PrintedLine[]) {
  return buildTextBlocks(scanLines(lines), scoreText);
}

export function readSelected(lines: PrintedLine[]) {
  return getSelectedText(scanLines(lines), scoreText).split('\n');
}
