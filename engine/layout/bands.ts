import { getLength, type Interval } from './geometry';
import { sumBy } from './statistics';

/** Items whose projections on one axis form an unbroken interval. */
interface Band<Item> extends Interval {
  items: Item[];
}

export type Projection<Item> = (item: Item) => Interval;

/** Returns the bands in ascending order. A gap of at most `maxGap` does not break a band. */
export function splitIntoBands<Item>(
  items: readonly Item[],
  project: Projection<Item>,
  maxGap = 0,
): Band<Item>[] {
  const projections = items
    .map(item => ({ item, interval: project(item) }))
    .sort((first, second) => first.interval.start - second.interval.start);
  const bands: Band<Item>[] = [];
  for (const { item, interval } of projections) {
    const band = bands[bands.length - 1];
    if (band !== undefined && interval.start - band.end <= maxGap) {
      band.end = Math.max(band.end, interval.end);
      band.items.push(item);
    } else {
      bands.push({ start: interval.start, end: interval.end, items: [item] });
    }
  }
  return bands;
}

export function groupByBand<Item>(items: readonly Item[], project: Projection<Item>, maxGap = 0): Item[][] {
  return splitIntoBands(items, project, maxGap).map(band => band.items);
}

export function findGaps<Item>(items: readonly Item[], project: Projection<Item>): Interval[] {
  const bands = splitIntoBands(items, project);
  return bands.slice(1).map((band, index) => ({ start: bands[index].end, end: band.start }));
}

/** Returns the total length that the projections cover. */
export function measureCoverage<Item>(items: readonly Item[], project: Projection<Item>): number {
  return sumBy(splitIntoBands(items, project), getLength);
}
