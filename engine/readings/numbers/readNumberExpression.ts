import affixes from '../../../data/numbers/affixes.json';
import lexiconOverrides from '../../../data/numbers/lexiconOverrides.json';
import { alignNumberRuby, alignNumeralRuby } from './alignNumberRuby';
import { matchCounter, toCounterKey } from './matchCounter';
import { readDigitSequence } from './readDigitSequence';
import { readFraction } from './readFraction';
import { scanNumeral } from './scanNumeral';
import { readSpelling } from './soundChanges';
import { spellNumeral } from './spellNumeral';
import type { BoundaryPredicate, CounterMatch, NumberExpression, Numeral } from './types';

const PREFIX_READINGS = new Map(Object.entries(affixes.prefixes));
const OVERRIDING_COUNTERS = new Set(lexiconOverrides.counters);
const LEXICON_WORDS = new Set(lexiconOverrides.exceptions);
/** The last characters of 第, of era names and of date parts, after which 二三 is 23. */
const EXACT_NUMBER_MARKERS = '第治正和成年月時';
/** Counters before which 二三 is 23. */
const EXACT_NUMBER_COUNTERS = '月条号位円';

function matchNumeral(text: string, start: number): Numeral | null {
  const surface = scanNumeral(text, start);
  if (!surface) {
    return null;
  }
  const end = start + surface.length;
  const isExact =
    surface.length === 2 &&
    (EXACT_NUMBER_MARKERS.includes(text[start - 1]) || EXACT_NUMBER_COUNTERS.includes(text[end]));
  const spelling = spellNumeral(surface, isExact);
  return { start, end, surface, spelling, reading: readSpelling(spelling) };
}

/** A counter makes a leading zero silent: 09時 is くじ. */
function dropLeadingZero(numeral: Numeral): Numeral {
  if (numeral.spelling.length !== 2 || !numeral.spelling.startsWith('〇')) {
    return numeral;
  }
  const spelling = numeral.spelling.slice(1);
  return { ...numeral, spelling, reading: readSpelling(spelling) };
}

function isSingleMorpheme(start: number, end: number, isBoundary: BoundaryPredicate): boolean {
  for (let offset = start + 1; offset < end; offset++) {
    if (isBoundary(offset)) {
      return false;
    }
  }
  return true;
}

/** Whether the lexicon has the whole match as a word that is not a quantity (九州, 一番, 三重). */
function isLexiconWord(
  text: string,
  start: number,
  match: CounterMatch,
  isBoundary: BoundaryPredicate,
): boolean {
  return (
    isSingleMorpheme(start, match.end, isBoundary) &&
    (match.isLexiconWord ||
      !OVERRIDING_COUNTERS.has(toCounterKey(match.counter.surface)) ||
      LEXICON_WORDS.has(text.slice(start, match.end)))
  );
}

function readBareNumeral(numeral: Numeral, isBoundary: BoundaryPredicate): NumberExpression | null {
  const { start, end, surface, reading } = numeral;
  // 何, 数, 七五三 and 九九 are words when no counter follows.
  const canBeWord = /^[^\d]$|^[一二三四五六七八九]+$/.test(surface) || LEXICON_WORDS.has(surface);
  if (!isBoundary(end) || (canBeWord && isSingleMorpheme(start, end, isBoundary))) {
    return null;
  }
  return { start, end, reading, ruby: alignNumeralRuby(numeral, reading), alternativeReadings: [] };
}

function readQuantity(
  text: string,
  numeral: Numeral,
  isBoundary: BoundaryPredicate,
): NumberExpression | null {
  const counted = dropLeadingZero(numeral);
  const match = matchCounter(text, counted, isBoundary);
  if (!match) {
    return readBareNumeral(numeral, isBoundary);
  }
  if (isLexiconWord(text, numeral.start, match, isBoundary)) {
    return null;
  }
  const [reading, ...alternativeReadings] = match.readings;
  const ruby = alignNumberRuby(counted, match);
  return { start: numeral.start, end: match.end, reading, ruby, alternativeReadings };
}

/** Reads 第一回 when the lexicon has fused the prefix and the numeral into one morpheme. */
function readPrefixedQuantity(
  text: string,
  start: number,
  isBoundary: BoundaryPredicate,
): NumberExpression | null {
  const prefix = PREFIX_READINGS.get(text[start]);
  const numeral = prefix && !isBoundary(start + 1) ? matchNumeral(text, start + 1) : null;
  const quantity = numeral && readQuantity(text, numeral, isBoundary);
  if (!quantity || quantity.ruby[0]?.start !== start + 1) {
    return null;
  }
  const [firstSpan, ...otherSpans] = quantity.ruby;
  return {
    start,
    end: quantity.end,
    reading: prefix + quantity.reading,
    ruby: [{ start, end: firstSpan.end, reading: prefix + firstSpan.reading }, ...otherSpans],
    alternativeReadings: quantity.alternativeReadings.map(reading => prefix + reading),
  };
}

/**
 * Reads the number, with its counter, that begins at the morpheme boundary `start` of normalized
 * `text`. The result ends on a boundary too. Returns null where the lexicon's own word should stand.
 */
export function readNumberExpression(
  text: string,
  start: number,
  isBoundary: BoundaryPredicate,
): NumberExpression | null {
  const numeral = matchNumeral(text, start);
  if (!numeral) {
    return readFraction(text, start, isBoundary) ?? readPrefixedQuantity(text, start, isBoundary);
  }
  return (
    readDigitSequence(text, start, isBoundary) ??
    readFraction(text, start, isBoundary) ??
    readQuantity(text, numeral, isBoundary)
  );
}
