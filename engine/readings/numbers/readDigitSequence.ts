import type { RubySpan } from '../../token';
import { KANJI_DIGITS } from './numeralCharacters';
import { toDecimalString } from './scanNumeral';
import { readSpelling } from './soundChanges';
import { spellDigits } from './spellNumeral';
import type { BoundaryPredicate, NumberExpression } from './types';

const MAX_SEQUENCE_LENGTH = 16;
const DIGIT = `[\\d${KANJI_DIGITS}]`;
const SEPARATOR = /[-‐−–―ー]/;
const NEXT_GROUP = `${SEPARATOR.source}${DIGIT}`;
const PHONE_NUMBER = new RegExp(`^[0〇]${DIGIT}{1,4}${NEXT_GROUP}{1,4}${NEXT_GROUP}{3,4}(?!${DIGIT})`);
const POSTAL_CODE = new RegExp(`^${DIGIT}{3}${NEXT_GROUP}{4}(?!${DIGIT})`);

function selectPattern(text: string, start: number): RegExp | null {
  if (text[start - 1] === '〒' || text[start - 2] === '〒') {
    return POSTAL_CODE;
  }
  return '0〇'.includes(text[start]) ? PHONE_NUMBER : null;
}

/** Reads a phone number or a postal code at `start` digit by digit, with の for each hyphen. */
export function readDigitSequence(
  text: string,
  start: number,
  isBoundary: BoundaryPredicate,
): NumberExpression | null {
  const surface = selectPattern(text, start)?.exec(text.slice(start, start + MAX_SEQUENCE_LENGTH))?.[0];
  if (!surface || !isBoundary(start + surface.length)) {
    return null;
  }

  const groups: RubySpan[] = [];
  let groupStart = start;
  for (const digits of surface.split(SEPARATOR)) {
    const reading = Array.from(spellDigits(toDecimalString(digits)), digit => readSpelling(digit)).join('');
    groups.push({ start: groupStart, end: groupStart + digits.length, reading });
    groupStart += digits.length + 1;
  }
  return {
    start,
    end: start + surface.length,
    reading: groups.map(group => group.reading).join('の'),
    ruby: groups.filter(group => /\D/.test(text.slice(group.start, group.end))),
    alternativeReadings: [],
  };
}
