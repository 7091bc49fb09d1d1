import { buildChains, type Link } from './chains';
import { createBox, getBoundingBox, getCenter, getOverlapRatio } from './geometry';
import { createLine, mergeLines, type LayoutLine } from './layoutLine';
import { createBoxSearch, type BoxSearch } from './spatialIndex';
import { findMinimumBy } from './statistics';

const DIGITS = '[0-9０-９][0-9０-９,，.]*';
const NUMBER = `(?:${DIGITS}|[〇○一二三四五六七八九十百千万壱弐参][〇○一二三四五六七八九十百千万、,]*)`;
const PRICE = `(?:[¥￥\\\\] ?${DIGITS}|${NUMBER} ?(?:円|yen))`;
const PRICE_PREFIX = '(?:[各大中小並SML+＋△▲-]|税込|税抜)? ?';
const PRICE_SUFFIX = '[-~〜～※*軽外内]? ?(?:[(（][^()（）]*[)）]|[+＋]税|税込|税抜|税別|より|から)?';
const CLOCK_TIME = '[0-9]{1,2}(?:[:：][0-9]{2}|時(?:[0-9]{1,2}分|半)?)';
const QUANTITY = `(?:[×x] ?${DIGITS}|${DIGITS} ?[点個本枚杯])`;
const VALUE = new RegExp(
  `^(?:(?:${PRICE_PREFIX}${PRICE}${PRICE_SUFFIX}[ /／]*){1,3}|${CLOCK_TIME} ?[-~〜～] ?${CLOCK_TIME}|${QUANTITY}|時価)$`,
);
const TRAILING_PRICE = new RegExp(`${PRICE}${PRICE_SUFFIX}$`);
const BARE_AMOUNT = new RegExp(`^${PRICE_PREFIX}${NUMBER}${PRICE_SUFFIX}$`);
/** Bounds the cost of the patterns above on long lines. */
const MAX_VALUE_LENGTH = 30;

/** With fewer numbers than this on a page, one without a currency sign may be a page number. */
const MIN_BARE_AMOUNT_COUNT = 3;
const MIN_ROW_OVERLAP_RATIO = 0.3;
const LEADERS_AT_EDGES = /^[.・･·…‥⋯:：_─―—\s]+|[.・･·…‥⋯_─―—\s]+$/g;

export interface Row extends LayoutLine {
  /** True when the row ends in a price or another value, and so is complete. */
  hasValue: boolean;
}

function trimLeaders(text: string): string {
  return text.replace(LEADERS_AT_EDGES, '');
}

function matchesValuePattern(text: string, pattern: RegExp): boolean {
  const trimmedText = trimLeaders(text);
  return trimmedText.length <= MAX_VALUE_LENGTH && pattern.test(trimmedText);
}

/** Tests for a price, a quantity or opening hours, with nothing else but leader dots. */
export function isValueText(text: string): boolean {
  return matchesValuePattern(text, VALUE);
}

function findValues(lines: readonly LayoutLine[]): Set<LayoutLine> {
  const values = lines.filter(line => isValueText(line.text));
  const bareAmounts = lines.filter(line => matchesValuePattern(line.text, BARE_AMOUNT));
  return new Set(
    values.length + bareAmounts.length >= MIN_BARE_AMOUNT_COUNT ? [...values, ...bareAmounts] : values,
  );
}

/** Returns the line that precedes `value` in its row. */
function findLabel(
  value: LayoutLine,
  pageStart: number,
  searchLines: BoxSearch<LayoutLine>,
): LayoutLine | undefined {
  const rowBox = createBox({ start: pageStart, end: value.inline.start }, value.cross, value.direction);
  const candidates = searchLines(rowBox).filter(
    line =>
      line.direction === value.direction &&
      line.inline.end < getCenter(value.inline) &&
      getOverlapRatio(line.cross, value.cross) >= MIN_ROW_OVERLAP_RATIO,
  );
  const nearest = findMinimumBy(candidates, line => -line.inline.end);
  return findMinimumBy(
    candidates.filter(line => nearest !== undefined && line.inline.end > nearest.inline.start),
    line => Math.abs(getCenter(line.cross) - getCenter(value.cross)),
  );
}

function createRow(cells: readonly LayoutLine[]): Row {
  const [label] = cells;
  if (cells.length === 1) {
    return { ...label, hasValue: TRAILING_PRICE.test(label.text.slice(-MAX_VALUE_LENGTH)) };
  }
  const text = cells.map(cell => trimLeaders(cell.text)).join(' ');
  return {
    ...mergeLines(cells, text),
    cross: label.cross,
    characterSize: label.characterSize,
    hasValue: true,
  };
}

/** Joins each price to the dish in its row or column, however far apart the two are printed. */
export function attachRowValues(allLines: readonly LayoutLine[]): Row[] {
  const values = findValues(allLines);
  const lines = values.size === 0 ? allLines : allLines.filter(line => trimLeaders(line.text) !== '');
  const searchLines = createBoxSearch(lines);
  const links: Link<LayoutLine>[] = [];
  if (values.size > 0) {
    const { x, y } = getBoundingBox(lines);
    for (const value of values) {
      // Under a vertical dish name, the price is often set horizontally.
      const columnLabel = findLabel(createLine(value, 'vertical'), y.start, searchLines);
      const rowLabel = value.direction === 'horizontal' ? findLabel(value, x.start, searchLines) : undefined;
      const label =
        rowLabel === undefined || (values.has(rowLabel) && columnLabel !== undefined)
          ? columnLabel
          : rowLabel;
      if (label !== undefined) {
        const { cross } = createLine(value, label.direction);
        links.push({
          source: label,
          target: value,
          cost: Math.abs(getCenter(label.cross) - getCenter(cross)),
        });
      }
    }
  }
  return buildChains(lines, links).map(createRow);
}
