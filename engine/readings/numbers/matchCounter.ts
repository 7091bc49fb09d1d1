import affixes from '../../../data/numbers/affixes.json';
import { findContextRule } from './contextRules';
import { getCounterReading, getIrregularReadings, readWithCounter } from './soundChanges';
import type { Affix, BoundaryPredicate, CounterMatch, Numeral } from './types';

const MAX_COUNTER_LENGTH = 7;
const MAX_SUFFIX_LENGTH = 3;
const NO_SUFFIX: Affix = { surface: '', reading: '' };
const SUFFIXES = new Map<string, { reading: string; counters?: string[] }>(Object.entries(affixes.suffixes));

/** The data spells か月, カ月, ヵ月, ケ月 and ヶ月 as 箇月, and likewise the other words with that prefix. */
export function toCounterKey(surface: string): string {
  return 'かカヵケヶ'.includes(surface[0]) && surface[1] >= '一' ? `箇${surface.slice(1)}` : surface;
}

/** Returns the longest suffix at `start`, possibly the empty one, that ends on a morpheme boundary. */
function matchSuffix(
  text: string,
  start: number,
  counter: string,
  isBoundary: BoundaryPredicate,
): Affix | null {
  for (let end = Math.min(text.length, start + MAX_SUFFIX_LENGTH); end > start; end--) {
    const surface = text.slice(start, end);
    const suffix = SUFFIXES.get(surface);
    if (suffix && isBoundary(end) && (suffix.counters?.includes(counter) ?? true)) {
      return { surface, reading: suffix.reading };
    }
  }
  return isBoundary(start) ? NO_SUFFIX : null;
}

function readCounter(
  text: string,
  numeral: Numeral,
  surface: string,
  isBoundary: BoundaryPredicate,
): CounterMatch | null {
  const regularReadings = readWithCounter(numeral.spelling, toCounterKey(surface));
  if (!regularReadings) {
    return null;
  }
  const rule = findContextRule(text, numeral, surface);
  const counter = rule?.counter ?? toCounterKey(surface);
  const suffix = matchSuffix(text, numeral.end + surface.length, counter, isBoundary);
  if (!suffix) {
    return null;
  }

  const contextReadings = rule?.reading ? [rule.reading] : rule && readWithCounter(numeral.spelling, counter);
  const readings = contextReadings ? [...new Set([...contextReadings, ...regularReadings])] : regularReadings;
  const fusedReadings = suffix.surface && getIrregularReadings(numeral.spelling + counter + suffix.surface);
  return {
    end: numeral.end + surface.length + suffix.surface.length,
    counter: { surface, reading: getCounterReading(counter) ?? surface },
    suffix,
    readings: fusedReadings || readings.map(reading => reading + suffix.reading),
    isLexiconWord: rule?.isLexiconWord ?? false,
  };
}

/** Matches the longest counter after `numeral` that ends, with its suffix, on a morpheme boundary. */
export function matchCounter(
  text: string,
  numeral: Numeral,
  isBoundary: BoundaryPredicate,
): CounterMatch | null {
  for (let end = Math.min(text.length, numeral.end + MAX_COUNTER_LENGTH); end > numeral.end; end--) {
    const match = readCounter(text, numeral, text.slice(numeral.end, end), isBoundary);
    if (match) {
      return match;
    }
  }
  return null;
}
