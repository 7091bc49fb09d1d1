import { alignNumberRuby } from './alignNumberRuby';
import { matchCounter } from './matchCounter';
import { VULGAR_FRACTIONS } from './numeralCharacters';
import { getIrregularReadings, readSpelling } from './soundChanges';
import { spellDigits } from './spellNumeral';
import type { BoundaryPredicate, NumberExpression } from './types';

/** A date (1/2日, 1/4号) has the same form, so the units of time are excluded. */
const FRACTION = /^([1-3])\/([2-8])(?![年月日時分号])/;
const FRACTION_LENGTH = 3;

/** Reads a recipe's fraction with its counter at `start`: 1/2個 and ½個 are にぶんのいっこ. */
export function readFraction(
  text: string,
  start: number,
  isBoundary: BoundaryPredicate,
): NumberExpression | null {
  const vulgarFraction: string | undefined = VULGAR_FRACTIONS[text[start]];
  const digits = FRACTION.exec(vulgarFraction ?? text.slice(start, start + FRACTION_LENGTH + 1));
  if (!digits || digits[1] >= digits[2]) {
    return null;
  }
  const end = start + (vulgarFraction === undefined ? FRACTION_LENGTH : 1);
  const spelling = spellDigits(digits[1]);
  // The numerator is spoken last, so it stands in for the denominator before the counter.
  const numerator = { start: end - 1, end, surface: digits[1], spelling, reading: readSpelling(spelling) };
  const match = matchCounter(text, numerator, isBoundary);
  if (!match) {
    return null;
  }
  const { counter, suffix } = match;
  // Native numerals count only whole things: 1玉 is ひとたま, but 1/2玉 is にぶんのいちたま.
  const hasNativeNumeral = getIrregularReadings(spelling + counter.surface) !== undefined;
  const quantityReading = hasNativeNumeral
    ? numerator.reading + counter.reading + suffix.reading
    : match.readings[0];
  const denominatorReading = `${readSpelling(spellDigits(digits[2]))}ぶんの`;
  const ruby = alignNumberRuby(numerator, { ...match, readings: [quantityReading] }).map(span =>
    span.start === numerator.start
      ? { start, end: span.end, reading: denominatorReading + span.reading }
      : span,
  );
  return {
    start,
    end: match.end,
    reading: denominatorReading + quantityReading,
    ruby,
    alternativeReadings: [],
  };
}
