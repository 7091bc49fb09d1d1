import affixes from '../../../data/numbers/affixes.json';
import counters from '../../../data/numbers/counters.json';
import irregularReadings from '../../../data/numbers/irregularReadings.json';
import { findContextRule } from './contextRules';
import { getCounterReading, getIrregularReadings, readWithCounter } from './soundChanges';
import type { Affix, BoundaryPredicate, CounterMatch, Numeral } from './types';

const NO_SUFFIX: Affix = { surface: '', reading: '' };
const SUFFIXES = new Map<string, { reading: string; counters?: string[] }>(Object.entries(affixes.suffixes));
const KA_SPELLINGS = 'かカヵケヶ';
const SUFFIX_LENGTHS = indexMaxLengths([...SUFFIXES.keys()]);
const COUNTER_LENGTHS = indexMaxLengths([
  ...Object.values(counters).flatMap(Object.keys),
  ...Object.keys(irregularReadings.wholeExpressions).map(key =>
    key.replace(/^[一二三四五六七八九十百何数幾]+/, ''),
  ),
]);

/** Maps each initial code unit to the length of its longest word, which bounds the lookups per numeral. */
function indexMaxLengths(words: readonly string[]): Map<number, number> {
  const lengths = new Map<number, number>();
  for (const word of words) {
    for (const initial of word[0] === '箇' ? `箇${KA_SPELLINGS}` : word[0]) {
      lengths.set(initial.charCodeAt(0), Math.max(word.length, lengths.get(initial.charCodeAt(0)) ?? 0));
    }
  }
  return lengths;
}

function getMaxEnd(lengths: ReadonlyMap<number, number>, text: string, start: number): number {
  return start < text.length
    ? Math.min(text.length, start + (lengths.get(text.charCodeAt(start)) ?? 0))
    : start;
}

/** The data spells か月, カ月, ヵ月, ケ月 and ヶ月 as 箇月, and likewise the other words with that prefix. */
export function toCounterKey(surface: string): string {
  return KA_SPELLINGS.includes(surface[0]) && surface[1] >= '一' ? `箇${surface.slice(1)}` : surface;
}

/** Returns the longest suffix at `start`, possibly the empty one, that ends on a morpheme boundary. */
function matchSuffix(
  text: string,
  start: number,
  counter: string,
  isBoundary: BoundaryPredicate,
): Affix | null {
  for (let end = getMaxEnd(SUFFIX_LENGTHS, text, start); end > start; end--) {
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
  const regularReadings = readWithCounter(numeral, toCounterKey(surface));
  if (!regularReadings) {
    return null;
  }
  const rule = findContextRule(text, numeral, surface);
  const counter = rule?.counter ?? toCounterKey(surface);
  const suffix = matchSuffix(text, numeral.end + surface.length, counter, isBoundary);
  if (!suffix || rule?.isVerbStem) {
    return null;
  }

  const contextReadings = rule?.reading ? [rule.reading] : rule && readWithCounter(numeral, counter);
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
  for (let end = getMaxEnd(COUNTER_LENGTHS, text, numeral.end); end > numeral.end; end--) {
    const match = readCounter(text, numeral, text.slice(numeral.end, end), isBoundary);
    if (match) {
      return match;
    }
  }
  return null;
}
