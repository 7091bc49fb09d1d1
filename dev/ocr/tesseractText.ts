import { FULL_WIDTH, HIRAGANA } from '../../engine/layout/characterClasses';
import { normalizeLineText } from '../../engine/layout/lineText';
import type { TextDirection } from '../../engine/layout/types';

const FULL_WIDTH_OFFSET = 0xfee0;
const MARKS_AFTER_JAPANESE = new RegExp(`(?<=[${FULL_WIDTH}][0-9]?)[!?]+`, 'g');
const STROKES_AT_END = new RegExp(`(?<=[${HIRAGANA}]) ?[Il|]+$`);

/** Restores the Japanese punctuation that Tesseract's models lack or confuse with Latin letters. */
export function cleanTesseractText(rawText: string, direction: TextDirection): string {
  const text = normalizeLineText(rawText);
  return (direction === 'vertical' ? text.replace(STROKES_AT_END, '!') : text).replace(
    MARKS_AFTER_JAPANESE,
    marks => Array.from(marks, mark => String.fromCharCode(mark.charCodeAt(0) + FULL_WIDTH_OFFSET)).join(''),
  );
}
