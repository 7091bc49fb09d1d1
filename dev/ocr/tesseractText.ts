import { HIRAGANA } from '../../engine/layout/characterClasses';
import { normalizeLineText } from '../../engine/layout/lineText';
import type { TextDirection } from '../../engine/layout/types';
import { containsJapanese } from '../../engine/text/script';

const FULL_WIDTH_OFFSET = 0xfee0;
const STROKES_AT_END = new RegExp(`(?<=[${HIRAGANA}])[Il|]+$`);
const CIRCLE_AT_END = new RegExp(`(?<=[${HIRAGANA})]) ?[Oo]$`);

function toFullWidth(mark: string): string {
  return String.fromCharCode(mark.charCodeAt(0) + FULL_WIDTH_OFFSET);
}

/** Restores the Japanese punctuation that Tesseract's models lack or confuse with Latin letters. */
export function cleanTesseractText(rawText: string, direction: TextDirection): string {
  const lineText = normalizeLineText(rawText);
  const text =
    direction === 'vertical' ? lineText.replace(STROKES_AT_END, '!').replace(CIRCLE_AT_END, '。') : lineText;
  return containsJapanese(text)
    ? text.replace(/ ?([!?()]) ?/g, (_, mark: string) => toFullWidth(mark))
    : text;
}
