import { alignReading } from '../../furigana/alignReading';
import { containsKana, containsKanji } from '../../text/script';
import type { RubySpan } from '../../token';
import { readSpelling } from './soundChanges';
import { spellNumeral } from './spellNumeral';
import type { Affix, CounterMatch, Numeral } from './types';

/** A longer ruby over digits would be several times as wide as the digits are. */
const MAX_DIGIT_RUBY_LENGTH = 11;

/** Aligns ruby around the kana of `surface`, which starts at `start`. */
function splitAroundKana(start: number, surface: string, reading: string): RubySpan[] {
  if (!containsKana(surface)) {
    return surface ? [{ start, end: start + surface.length, reading }] : [];
  }
  // Digits and the ケ of 3ケ月 take ruby here, so they are aligned as if they were kanji.
  return alignReading(surface.replace(/[\dケ]/g, '〇'), reading).map(span => ({
    start: start + span.start,
    end: start + span.end,
    reading: span.reading,
  }));
}

/** Joins adjacent spans, leaving one span per run. */
function mergeSpans(spans: readonly RubySpan[]): RubySpan[] {
  const merged: RubySpan[] = [];
  for (const span of spans) {
    const previous = merged[merged.length - 1];
    if (previous?.end === span.start) {
      previous.end = span.end;
      previous.reading += span.reading;
    } else {
      merged.push(span);
    }
  }
  return merged;
}

/** Aligns ruby with the units of a numeral whose digits stay bare: the 万 of 123万4567. */
function alignUnitRuby({ start, surface }: Numeral): RubySpan[] {
  const spans: RubySpan[] = [];
  for (let index = 0; index < surface.length; index++) {
    if (containsKanji(surface[index])) {
      const readingSoFar = readSpelling(spellNumeral(surface.slice(0, index + 1), true));
      const reading = readingSoFar.slice(-readSpelling(surface[index]).length);
      spans.push({ start: start + index, end: start + index + 1, reading });
    }
  }
  return spans;
}

function hasBareDigits(numeral: Numeral, counter: string): boolean {
  const isYear = counter === '年' && /^\d{4}$/.test(numeral.surface);
  return isYear || (numeral.reading.length > MAX_DIGIT_RUBY_LENGTH && /\d/.test(numeral.surface));
}

/** Aligns the ruby of a numeral that has no counter, or a counter without kanji. */
export function alignNumeralRuby(numeral: Numeral, reading: string): RubySpan[] {
  if (!containsKanji(numeral.surface)) {
    return [];
  }
  const { start, end } = numeral;
  return hasBareDigits(numeral, '') ? mergeSpans(alignUnitRuby(numeral)) : [{ start, end, reading }];
}

function alignCounterRuby(numeral: Numeral, counter: Affix, reading: string): RubySpan[] {
  // Sound changes preserve the length of a counter's reading, except for the か of よっか.
  if (!containsKanji(counter.surface)) {
    return alignNumeralRuby(numeral, reading.slice(0, -counter.reading.length));
  }
  if (hasBareDigits(numeral, counter.surface)) {
    const counterReading = reading.slice(-counter.reading.length).replace(/^っ/, '');
    return [...alignUnitRuby(numeral), ...splitAroundKana(numeral.end, counter.surface, counterReading)];
  }
  return splitAroundKana(numeral.start, numeral.surface + counter.surface, reading);
}

/** Aligns the ruby of a numeral with its counter and suffix. */
export function alignNumberRuby(numeral: Numeral, match: CounterMatch): RubySpan[] {
  const { end, suffix, readings } = match;
  const readingWithoutSuffix = readings[0].slice(0, readings[0].length - suffix.reading.length);
  const suffixReading = readings[0].slice(readingWithoutSuffix.length);
  return mergeSpans([
    ...alignCounterRuby(numeral, match.counter, readingWithoutSuffix),
    ...splitAroundKana(end - suffix.surface.length, suffix.surface, suffixReading),
  ]);
}
