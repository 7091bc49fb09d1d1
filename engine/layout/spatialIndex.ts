import { getBoundingBox, getLength, getOverlap, type Box, type Interval } from './geometry';
import { clampValue, sumBy } from './statistics';

/** Returns the indexed items whose boxes intersect `searchBox`. */
export type BoxSearch<Item> = (searchBox: Box) => Item[];

const MAX_CELLS_PER_ITEM = 4;

function getCellIndex(position: number, extent: Interval, cellCount: number): number {
  return clampValue(
    Math.floor(((position - extent.start) / getLength(extent)) * cellCount),
    0,
    cellCount - 1,
  );
}

/** Indexes `items` in a grid of cells the size of an average item, so a local search takes constant time. */
export function createBoxSearch<Item extends { box: Box }>(items: readonly Item[]): BoxSearch<Item> {
  if (items.length === 0) {
    return () => [];
  }
  const bounds = getBoundingBox(items);
  const idealColumnCount = (getLength(bounds.x) * items.length) / sumBy(items, item => getLength(item.box.x));
  const idealRowCount = (getLength(bounds.y) * items.length) / sumBy(items, item => getLength(item.box.y));
  const scale = Math.min(
    1,
    Math.sqrt((MAX_CELLS_PER_ITEM * items.length) / (idealColumnCount * idealRowCount)),
  );
  const columnCount = Math.ceil(idealColumnCount * scale);
  const rowCount = Math.ceil(idealRowCount * scale);
  const cells = Array.from({ length: columnCount * rowCount }, (): Item[] => []);

  function visitCells(box: Box, visitCell: (cell: Item[]) => void): void {
    const firstColumn = getCellIndex(box.x.start, bounds.x, columnCount);
    const lastColumn = getCellIndex(box.x.end, bounds.x, columnCount);
    const lastRow = getCellIndex(box.y.end, bounds.y, rowCount);
    for (let row = getCellIndex(box.y.start, bounds.y, rowCount); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        visitCell(cells[row * columnCount + column]);
      }
    }
  }

  items.forEach(item => visitCells(item.box, cell => cell.push(item)));

  return searchBox => {
    const matches = new Set<Item>();
    visitCells(searchBox, cell => {
      for (const item of cell) {
        if (getOverlap(item.box.x, searchBox.x) >= 0 && getOverlap(item.box.y, searchBox.y) >= 0) {
          matches.add(item);
        }
      }
    });
    return Array.from(matches);
  };
}
