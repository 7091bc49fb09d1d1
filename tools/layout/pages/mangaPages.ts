import { getLength, type Interval } from '../../../engine/layout/geometry';
import type { Random } from './random';
import { BUBBLES } from './sampleText';
import { addFurigana, combinePages, createBlock, printColumn, type PrintedPage } from './typesetting';

/** `inline` runs down the page and `cross` from right to left. */
interface Panel {
  inline: Interval;
  cross: Interval;
}

const PAGE_WIDTH = 42;
const PAGE_HEIGHT = 62;
const FOLD_WIDTH = 4;
/** From the text of a bubble to the middle of the gutter. */
const BUBBLE_MARGIN = 1.5;
const MIN_BUBBLE_SPACE = 10;

function divideInterval(interval: Interval, maxCount: number, random: Random): Interval[] {
  const count = Math.max(1, Math.min(maxCount, Math.floor(getLength(interval) / MIN_BUBBLE_SPACE)));
  const slack = getLength(interval) - count * MIN_BUBBLE_SPACE;
  const offsets = Array.from({ length: count - 1 }, () => random.drawNumber(0, slack)).sort(
    (first, second) => first - second,
  );
  const edges = [0, ...offsets, slack].map(
    (offset, index) => interval.start + offset + index * MIN_BUBBLE_SPACE,
  );
  return edges.slice(1).map((end, index) => ({ start: edges[index], end }));
}

/** Tiers of unequal height, each with panels of unequal width, some of which are stacked in pairs. */
function drawPanels(crossStart: number, random: Random): Panel[] {
  const pageCross = { start: crossStart, end: crossStart + PAGE_WIDTH };
  return divideInterval({ start: 0, end: PAGE_HEIGHT }, random.drawInteger(3, 4), random).flatMap(tier =>
    divideInterval(pageCross, random.drawInteger(1, 3), random).flatMap(cross =>
      divideInterval(tier, random.drawBoolean(0.3) ? 2 : 1, random).map(inline => ({ inline, cross })),
    ),
  );
}

function printBubble({ inline, cross }: Panel, linePitch: number, random: Random): PrintedPage {
  const texts = random.pickItem(BUBBLES);
  const size = random.drawNumber(0.85, 1.15);
  const height = size * Math.max(...texts.map(text => text.length));
  const width = size * (1 + (texts.length - 1) * linePitch);
  // Squaring favours the top of the panel, where artists put most bubbles.
  const top =
    inline.start +
    BUBBLE_MARGIN +
    random.drawNumber(0, 1) ** 2 * (getLength(inline) - 2 * BUBBLE_MARGIN - height);
  const right = random.drawNumber(cross.start + BUBBLE_MARGIN, cross.end - BUBBLE_MARGIN - width);
  return createBlock(
    texts.map((text, index) => printColumn(text, top, right + index * linePitch * size, size)),
  );
}

export function printMangaPages(pageCount: number, random: Random): PrintedPage {
  const linePitch = random.drawNumber(1.1, 1.7);
  const bubbles = Array.from({ length: pageCount }, (_, index) =>
    drawPanels(index * (PAGE_WIDTH + FOLD_WIDTH), random),
  )
    .flat()
    .flatMap(({ inline, cross }) =>
      divideInterval(cross, random.drawInteger(1, 2), random).map(part =>
        printBubble({ inline, cross: part }, linePitch, random),
      ),
    );
  return addFurigana(combinePages(bubbles), linePitch > 1.5 ? 1 : 0, random);
}
