import { buildChains, type Link } from './chains';
import { createBox, expandInterval, getCenter, getCrossInterval, getOverlapRatio } from './geometry';
import { createLine, getSizeContrast, mergeLines, type LayoutLine } from './layoutLine';
import { createBoxSearch, type BoxSearch } from './spatialIndex';
import { findMinimumBy } from './statistics';
import { collapseLeaders, endsWithValue, isBareAmount, isValueText, trimLeaders } from './valueText';

export interface Row extends LayoutLine {
  /** `labeled` is a complete row, such as a dish with its price; `value` is a price without a dish. */
  role: 'text' | 'labeled' | 'value';
}

/** With fewer numbers than this on a page, one without a currency sign may be a page number. */
const MIN_BARE_AMOUNT_COUNT = 3;
const MIN_ROW_OVERLAP_RATIO = 0.2;
// Distances are in characters.
const MAX_LABEL_DISTANCE = 60;
const MAX_TABLE_ROW_GAP = 2;
const MAX_ALIGNED_OFFSET = 0.6;
const MAX_TABLE_SIZE_CONTRAST = 1.25;

function findValues(lines: readonly LayoutLine[]): Set<LayoutLine> {
  const values = lines.filter(line => isValueText(line.text));
  const bareAmounts = lines.filter(line => isBareAmount(line.text));
  return new Set(
    values.length + bareAmounts.length >= MIN_BARE_AMOUNT_COUNT ? [...values, ...bareAmounts] : values,
  );
}

function linkCells(label: LayoutLine, value: LayoutLine): Link<LayoutLine> {
  const offset = getCenter(label.cross) - getCenter(getCrossInterval(value.box, label.direction));
  return { source: label, target: value, cost: Math.abs(offset) };
}

/** Returns the line that precedes `value` in its row. */
function findPrecedingCell(value: LayoutLine, searchLines: BoxSearch<LayoutLine>): LayoutLine | undefined {
  const inline = {
    start: value.inline.start - MAX_LABEL_DISTANCE * value.characterSize,
    end: value.inline.start,
  };
  const candidates = searchLines(createBox(inline, value.cross, value.direction)).filter(
    line =>
      line.direction === value.direction &&
      line.inline.end < getCenter(value.inline) &&
      getOverlapRatio(line.cross, value.cross) >= MIN_ROW_OVERLAP_RATIO,
  );
  const nearestStart = Math.max(...candidates.map(line => line.inline.start));
  return findMinimumBy(
    candidates.filter(line => line.inline.end > nearestStart),
    line => linkCells(line, value).cost,
  );
}

function findLabel(
  value: LayoutLine,
  values: ReadonlySet<LayoutLine>,
  searchLines: BoxSearch<LayoutLine>,
): LayoutLine | undefined {
  const label = findPrecedingCell(value, searchLines);
  if (value.direction === 'vertical' || (label !== undefined && !values.has(label))) {
    return label;
  }
  // Under a vertical dish name, the price is often set horizontally.
  return findPrecedingCell(createLine(value, 'vertical'), searchLines) ?? label;
}

/** Finds the adjacent rows of a table, whose values may be words: 定休日 水曜日 under 営業時間 9:00〜17:00. */
function findAdjacentPairs(
  { source: label, target: value }: Link<LayoutLine>,
  searchLines: BoxSearch<LayoutLine>,
): Link<LayoutLine>[] {
  const isAligned = (line: LayoutLine, reference: LayoutLine): boolean =>
    line.direction === reference.direction &&
    getSizeContrast(line, reference) <= MAX_TABLE_SIZE_CONTRAST &&
    Math.min(
      Math.abs(line.inline.start - reference.inline.start),
      Math.abs(line.inline.end - reference.inline.end),
    ) <=
      MAX_ALIGNED_OFFSET * reference.characterSize;
  const cross = expandInterval(value.cross, MAX_TABLE_ROW_GAP * value.characterSize);
  return searchLines(createBox(value.inline, cross, value.direction))
    .filter(line => line !== value && isAligned(line, value))
    .flatMap(adjacentValue => {
      const adjacentLabel = findPrecedingCell(adjacentValue, searchLines);
      return adjacentLabel !== undefined && isAligned(adjacentLabel, label)
        ? [linkCells(adjacentLabel, adjacentValue)]
        : [];
    });
}

function linkValues(lines: readonly LayoutLine[], values: ReadonlySet<LayoutLine>): Link<LayoutLine>[] {
  const searchLines = createBoxSearch(lines);
  const linksByValue = new Map<LayoutLine, Link<LayoutLine>>();
  for (const value of values) {
    const label = findLabel(value, values, searchLines);
    if (label !== undefined) {
      linksByValue.set(value, linkCells(label, value));
    }
  }
  // The iteration also visits the entries that it adds, and so follows a table to its ends.
  linksByValue.forEach(link => {
    const adjacentLinks = values.has(link.source) ? [] : findAdjacentPairs(link, searchLines);
    for (const adjacentLink of adjacentLinks) {
      if (!linksByValue.has(adjacentLink.target)) {
        linksByValue.set(adjacentLink.target, adjacentLink);
      }
    }
  });
  return Array.from(linksByValue.values());
}

function createRows(cells: readonly LayoutLine[], values: ReadonlySet<LayoutLine>): Row[] {
  const [label] = cells;
  if (cells.every(cell => values.has(cell))) {
    return cells.map(cell => ({ ...cell, role: 'value' }));
  }
  if (cells.length === 1) {
    return [
      endsWithValue(label.text)
        ? { ...label, text: collapseLeaders(label.text), role: 'labeled' }
        : { ...label, role: 'text' },
    ];
  }
  const text = cells.map(cell => trimLeaders(cell.text)).join(' ');
  return [
    { ...mergeLines(cells, text), cross: label.cross, characterSize: label.characterSize, role: 'labeled' },
  ];
}

/** Joins each price to the dish in its row or column, however far apart the two are printed. */
export function attachRowValues(allLines: readonly LayoutLine[]): Row[] {
  const values = findValues(allLines);
  const lines = values.size === 0 ? allLines : allLines.filter(line => trimLeaders(line.text) !== '');
  return buildChains(lines, linkValues(lines, values)).flatMap(cells => createRows(cells, values));
}
