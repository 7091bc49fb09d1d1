import { splitSequence } from '../../../engine/layout/chains';
import type { Segment } from './segments';

const PROHIBITED_AT_LINE_START =
  /^[\s、。，．・：；！？‼⁉」』）〕］｝〉》】”’ー〜～…‥々ゝゞヽヾぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶ｡｣､･ｧ-ｰ％%,.:;!?)\]}]/;
const PROHIBITED_AT_LINE_END = /[「『（〔［｛〈《【“‘｢¥￥([{]$/;

/** Japanese line breaking (kinsoku). Whitespace never starts a wrapped line. */
export function canBreakBetweenCharacters(previous: Segment, next: Segment): boolean {
  return (
    next.text !== '' &&
    !PROHIBITED_AT_LINE_START.test(next.text) &&
    !PROHIBITED_AT_LINE_END.test(previous.text)
  );
}

function isLineBreak(segment: Segment): boolean {
  return segment.hasLineBreak && segment.text.trim() === '';
}

export function canBreakBetweenWords(previous: Segment, next: Segment): boolean {
  return (
    previous.tokenIndex !== next.tokenIndex &&
    (isLineBreak(previous) || canBreakBetweenCharacters(previous, next))
  );
}

/** Groups `segments` into clusters that stay on one row. */
export function groupIntoClusters(
  segments: Segment[],
  canBreakBetween: (previous: Segment, next: Segment) => boolean,
): Segment[][] {
  return splitSequence(segments, (previous, next) => !canBreakBetween(previous, next));
}
