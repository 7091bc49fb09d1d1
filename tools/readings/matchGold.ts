import type { RubySpan } from '../../engine/token';
import { findMisreadSpans, type GoldSpan } from './scoreReadings';
import type { LabelledText } from './trainingData';

type Verdict = 'correct' | 'wrong' | 'unlabelled';

/** Whether `span`, which lies within `gold`, can be its part of one of the gold readings. */
function fitsWithin(span: RubySpan, gold: GoldSpan): boolean {
  const leadingCount = span.start - gold.start;
  const trailingCount = gold.end - span.end;
  return gold.readings.some(reading => {
    // Each other kanji of the gold span takes at least one kana.
    const available = reading.slice(leadingCount, reading.length - trailingCount);
    if (leadingCount === 0) {
      return trailingCount === 0 ? available === span.reading : available.startsWith(span.reading);
    }
    return trailingCount === 0 ? available.endsWith(span.reading) : available.includes(span.reading);
  });
}

/** Judges the `ruby` of one word at offset `start` of `sentence`, without regard to its neighbours. */
export function judgeRuby(sentence: LabelledText, ruby: readonly RubySpan[], start: number): Verdict {
  let verdict: Verdict = 'unlabelled';
  for (const relativeSpan of ruby) {
    const span = {
      start: start + relativeSpan.start,
      end: start + relativeSpan.end,
      reading: relativeSpan.reading,
    };
    const overlapping = sentence.gold.filter(gold => gold.start < span.end && span.start < gold.end);
    if (overlapping.length === 0) {
      continue;
    }
    const [first] = overlapping;
    const isCorrect =
      first.start <= span.start && span.end <= first.end
        ? fitsWithin(span, first)
        : findMisreadSpans(sentence.text, overlapping, [span]).length === 0;
    if (!isCorrect) {
      return 'wrong';
    }
    verdict = 'correct';
  }
  return verdict;
}
