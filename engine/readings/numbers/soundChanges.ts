import counters from '../../../data/numbers/counters.json';
import irregularReadings from '../../../data/numbers/irregularReadings.json';
import numerals from '../../../data/numbers/numerals.json';
import { LARGE_UNITS, SMALL_UNITS } from './numeralCharacters';
import type { Numeral } from './types';

const NUMERAL_READINGS: Readonly<Record<string, string>> = numerals;
const GEMINATING_COUNTERS = new Map(Object.entries(counters.geminating));
const COUNTERS_GEMINATING_AFTER_TEN = new Map(Object.entries(counters.geminatingAfterTen));
const READINGS_AFTER_NASAL = new Map(Object.entries(irregularReadings.afterNasal));
const IRREGULAR_ENDINGS = new Map(Object.entries(irregularReadings.endings));
const IRREGULAR_EXPRESSIONS = new Map(Object.entries(irregularReadings.wholeExpressions));

/** An element changes its sound only after an earlier one in this order or a digit: 三百, but not 千百. */
const ELEMENT_ORDER = `${SMALL_UNITS}${LARGE_UNITS}点`;
/** よん is absent because it replaced し, which caused no sound change. */
const NASAL_NUMERALS = '三千万何';
const H_ROW = 'はひふへほ';
const P_ROW = 'ぱぴぷぺぽ';
const K_H_P_ROWS = `かきくけこ${H_ROW}${P_ROW}`;

/** Returns the numerals whose last kana becomes っ before `initialKana`. */
function getGeminatingNumerals(initialKana: string): string {
  if (K_H_P_ROWS.includes(initialKana)) {
    return '一六八十百';
  }
  return 'さしすせそたちつてと'.includes(initialKana) ? '一八十' : '';
}

function toPlosive(reading: string): string {
  const index = H_ROW.indexOf(reading[0]);
  return index < 0 ? reading : P_ROW[index] + reading.slice(1);
}

function joinGeminated(numeralReading: string, lastNumeral: string, reading: string): string[] {
  const ending = `っ${toPlosive(reading)}`;
  const geminated = numeralReading.slice(0, -1) + ending;
  if (lastNumeral === '十') {
    return [geminated, numeralReading.slice(0, -2) + ending];
  }
  const isOptional = lastNumeral === '八' && getGeminatingNumerals(reading[0]).includes('六');
  return isOptional ? [geminated, numeralReading + reading] : [geminated];
}

/** Appends a counter or a unit to a numeral that ends in `lastNumeral`; the usual reading is first. */
function joinReadings(numeralReading: string, lastNumeral: string, word: string, reading: string): string[] {
  const endings = IRREGULAR_ENDINGS.get(lastNumeral + word);
  if (endings) {
    const stemLength = numeralReading.length - NUMERAL_READINGS[lastNumeral].length;
    // A unit keeps the initial that its multiplier gave it: 三千羽 is さんぜんば.
    const keptLength = SMALL_UNITS.includes(lastNumeral) ? 1 : 0;
    return endings.map(ending => numeralReading.slice(0, stemLength + keptLength) + ending.slice(keptLength));
  }
  const canGeminate = getGeminatingNumerals(reading[0]).includes(lastNumeral);
  if (COUNTERS_GEMINATING_AFTER_TEN.has(word)) {
    const isGeminated = canGeminate && lastNumeral === '十' && !H_ROW.includes(reading[0]);
    return isGeminated ? joinGeminated(numeralReading, lastNumeral, reading) : [numeralReading + reading];
  }
  if (canGeminate) {
    return joinGeminated(numeralReading, lastNumeral, reading);
  }
  if (NASAL_NUMERALS.includes(lastNumeral)) {
    return [numeralReading + (READINGS_AFTER_NASAL.get(word) ?? toPlosive(reading))];
  }
  return [numeralReading + reading];
}

/** Reads the output of `spellNumeral`. */
export function readSpelling(spelling: string): string {
  let reading = NUMERAL_READINGS[spelling[0]];
  for (let index = 1; index < spelling.length; index++) {
    const previous = spelling[index - 1];
    const element = spelling[index];
    const changesSound =
      ELEMENT_ORDER.indexOf(element) > ELEMENT_ORDER.indexOf(previous) ||
      IRREGULAR_ENDINGS.has(previous + element);
    reading = changesSound
      ? joinReadings(reading, previous, element, NUMERAL_READINGS[element])[0]
      : reading + NUMERAL_READINGS[element];
  }
  return reading;
}

/** Returns the reading of `counter` before any sound change, if it combines with every number. */
export function getCounterReading(counter: string): string | undefined {
  return GEMINATING_COUNTERS.get(counter) ?? COUNTERS_GEMINATING_AFTER_TEN.get(counter);
}

/** Returns the readings of a spelled expression that no rule derives (二十日), the usual one first. */
export function getIrregularReadings(expression: string): readonly string[] | undefined {
  return IRREGULAR_EXPRESSIONS.get(expression);
}

/** Returns the readings of a numeral with `counter`, the usual one first, if the two combine. */
export function readWithCounter(
  { spelling, reading }: Numeral,
  counter: string,
): readonly string[] | undefined {
  const irregular = getIrregularReadings(spelling + counter);
  const counterReading = getCounterReading(counter);
  if (irregular || !counterReading) {
    return irregular;
  }
  return joinReadings(reading, spelling[spelling.length - 1], counter, counterReading);
}
