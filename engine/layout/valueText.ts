const DIGITS = '[0-9０-９][0-9０-９,，.]*';
const NUMBER = `(?:${DIGITS}|[一二三四五六七八九十百千万壱弐参][〇○一二三四五六七八九十百千万、,]*)`;
const PRICE = `(?:[¥￥] ?${DIGITS}|${NUMBER} ?(?:円|yen))`;
const PRICE_PREFIX = '(?:[各大中小並SML+＋△▲-]|税込|税抜)? ?';
const PRICE_SUFFIX = '[-~〜～※*軽外内]? ?(?:[(（][^()（）]*[)）]|[+＋]税|税込|税抜|税別|より|から)?';
const CLOCK_TIME = '[0-9]{1,2}(?:[:：][0-9]{2}|時(?:[0-9]{1,2}分|半)?)';
const OPENING_HOURS = `${CLOCK_TIME} ?[^0-9 ]{1,2} ?${CLOCK_TIME}`;
const QUANTITY = `(?:[×x] ?${DIGITS}|${DIGITS} ?[点個本枚杯])`;
/** A price in which some digits were misread as Latin letters or symbols. */
const DAMAGED_PRICE = '[!-~〇○一二三四五六七八九十百千ーニ]{2,7}円';

const VALUE = new RegExp(
  `^(?:(?:${PRICE_PREFIX}${PRICE}${PRICE_SUFFIX}[ /／]*){1,3}|${DAMAGED_PRICE}|${OPENING_HOURS}|${QUANTITY}|時価)$`,
);
const TRAILING_VALUE = new RegExp(`(?:${PRICE}${PRICE_SUFFIX}|${OPENING_HOURS})$`);
const BARE_AMOUNT = new RegExp(`^${PRICE_PREFIX}${NUMBER}${PRICE_SUFFIX}$`);
/** Bounds the cost of these patterns on long lines. */
const MAX_VALUE_LENGTH = 30;

const LEADER = '[.・･·…‥⋯_─―—\\s]';
const LEADER_RUNS = new RegExp(`${LEADER}+`, 'g');

/** Removes the leader dots at both ends of `text`. */
export function trimLeaders(text: string): string {
  return text.replace(LEADER_RUNS, (run: string, offset: number) =>
    offset === 0 || offset + run.length === text.length ? '' : run,
  );
}

function matchesWholeText(text: string, pattern: RegExp): boolean {
  const trimmedText = trimLeaders(text);
  return trimmedText.length <= MAX_VALUE_LENGTH && pattern.test(trimmedText);
}

/** Tests for a price, a quantity or opening hours, with nothing else but leader dots. */
export function isValueText(text: string): boolean {
  return matchesWholeText(text, VALUE);
}

/** Tests for a number without a currency sign. */
export function isBareAmount(text: string): boolean {
  return matchesWholeText(text, BARE_AMOUNT);
}

export function endsWithValue(text: string): boolean {
  return TRAILING_VALUE.test(text.slice(-MAX_VALUE_LENGTH));
}

/** Replaces the leader dots between a dish and its price with a space. */
export function collapseLeaders(text: string): string {
  return text.replace(LEADER_RUNS, (run: string, offset: number) => {
    const end = offset + run.length;
    const isLeader =
      offset > 0 && run.length > 1 && text.length - end <= MAX_VALUE_LENGTH && isValueText(text.slice(end));
    return isLeader ? ' ' : run;
  });
}
