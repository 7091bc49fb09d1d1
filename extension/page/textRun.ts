import type { TextRange } from '../../engine/token';

/** Upper bound on the UTF-16 length of a segment. */
export const MAX_SEGMENT_LENGTH = 600;

/** Preferred characters to end a segment with, best first. */
const SEGMENT_TERMINATORS = ['\n', '。', '、', ' '];

/**
 * Sibling text nodes separated by nothing but comments. CSS makes them one flex or grid item, so
 * they share one wrapper.
 */
export interface TextRun {
  nodes: Text[];
  /** The page's text for each of `nodes`, whose own `data` is empty while the run is annotated. */
  nodeTexts: string[];
  text: string;
}

/** A range of a run that is rendered in one task. */
export interface Segment extends TextRange {
  run: TextRun;
  index: number;
}

export function isSameRun(left: TextRun, right: TextRun): boolean {
  return (
    left.nodes.length === right.nodes.length &&
    left.nodes.every(
      (node, index) => node === right.nodes[index] && left.nodeTexts[index] === right.nodeTexts[index],
    )
  );
}

function findSegmentEnd(text: string, start: number): number {
  if (text.length - start <= MAX_SEGMENT_LENGTH) {
    return text.length;
  }
  const candidate = text.slice(start, start + MAX_SEGMENT_LENGTH);
  const terminator = SEGMENT_TERMINATORS.find(character => candidate.includes(character));
  if (terminator !== undefined) {
    return start + candidate.lastIndexOf(terminator) + 1;
  }
  // Ending before the last character keeps a surrogate pair or a combining sequence whole.
  return start + Math.max(1, candidate.search(/\P{M}\p{M}*$/u));
}

export function splitIntoSegments(run: TextRun): Segment[] {
  const segments: Segment[] = [];
  for (let start = 0; start < run.text.length;) {
    const end = findSegmentEnd(run.text, start);
    segments.push({ run, index: segments.length, start, end });
    start = end;
  }
  return segments;
}

/** Converts `offset` in the concatenated data of `nodes` to a DOM boundary point. */
export function findBoundaryPoint(nodes: readonly Text[], offset: number): [Text, number] {
  let nodeIndex = 0;
  let remaining = offset;
  while (nodeIndex < nodes.length - 1 && remaining > nodes[nodeIndex].length) {
    remaining -= nodes[nodeIndex++].length;
  }
  return [nodes[nodeIndex], Math.min(remaining, nodes[nodeIndex].length)];
}
