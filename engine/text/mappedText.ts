import type { TextRange } from '../token';

/** An edited copy of a source text, with the source range of each of its code units. */
export interface MappedText {
  text: string;
  /** Null while every code unit is still at its source offset. */
  sourceRanges: { starts: number[]; ends: number[] } | null;
}

interface Shortening {
  offset: number;
  matchLength: number;
  replacementLength: number;
}

/** Turns the non-empty `range`, which is relative to `offset` of `mapped.text`, into its source range. */
export function moveToSource({ sourceRanges }: MappedText, range: TextRange, offset: number): void {
  range.start = sourceRanges === null ? offset + range.start : sourceRanges.starts[offset + range.start];
  range.end = sourceRanges === null ? offset + range.end : sourceRanges.ends[offset + range.end - 1];
}

function shortenRanges(mapped: MappedText, shortenings: Shortening[]): MappedText['sourceRanges'] {
  const starts: number[] = [];
  const ends: number[] = [];
  let copiedEnd = 0;
  const copyRanges = (end: number): void => {
    for (let offset = copiedEnd; offset < end; offset++) {
      starts.push(mapped.sourceRanges?.starts[offset] ?? offset);
      ends.push(mapped.sourceRanges?.ends[offset] ?? offset + 1);
    }
  };
  for (const { offset, matchLength, replacementLength } of shortenings) {
    copyRanges(offset + replacementLength);
    copiedEnd = offset + matchLength;
    if (replacementLength > 0) {
      ends[ends.length - 1] = mapped.sourceRanges?.ends[copiedEnd - 1] ?? copiedEnd;
    }
  }
  copyRanges(mapped.text.length);
  return { starts, ends };
}

/**
 * Replaces each match of the global `pattern`, which must have no capturing group, with a string
 * that is no longer. The last code unit of a replacement maps to the remainder of its match.
 */
export function replaceMatches(
  mapped: MappedText,
  pattern: RegExp,
  getReplacement: (match: string, offset: number) => string,
): MappedText {
  const shortenings: Shortening[] = [];
  const text = mapped.text.replace(pattern, (match: string, offset: number) => {
    const replacement = getReplacement(match, offset);
    if (replacement.length < match.length) {
      shortenings.push({ offset, matchLength: match.length, replacementLength: replacement.length });
    }
    return replacement;
  });
  return {
    text,
    sourceRanges: shortenings.length > 0 ? shortenRanges(mapped, shortenings) : mapped.sourceRanges,
  };
}
