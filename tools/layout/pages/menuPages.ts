import { measureAdvance } from '../../../engine/layout/layoutLine';
import type { Random } from './random';
import { DISH_NOTES, DISHES, KANJI_PRICES, MENU_HEADINGS } from './sampleText';
import { combinePages, createBlock, printColumn, printRow, type PrintedPage } from './typesetting';

const PRICE_FORMATS = ['#円', '¥#', '#', '#円(税込)', '¥#-'];

function drawPrice(format: string, random: Random): string {
  return format.replace('#', (10 * random.drawInteger(15, 180)).toLocaleString('en'));
}

function printPricedRow(label: string, price: string, left: number, right: number, top: number): PrintedPage {
  return createBlock([printRow(label, left, top), printRow(price, right - measureAdvance(price), top)], ' ');
}

/** Up to three columns of dishes, with or without leader dots and notes in small type. */
export function printHorizontalMenu(random: Random): PrintedPage {
  const columnCount = random.drawInteger(1, 3);
  const columnWidth = random.drawNumber(17, 24);
  const columnPitch = columnWidth + random.drawNumber(2, 4);
  const linePitch = random.drawNumber(1.4, 2.4);
  const priceFormat = random.pickItem(PRICE_FORMATS);
  const hasLeaders = random.drawBoolean(0.5);
  const noteProbability = random.pickItem([0, 0.4]);
  const parts = [createBlock([printRow('お品書き', (columnCount * columnPitch) / 2 - 5, -4, 2)])];
  for (let column = 0; column < columnCount; column++) {
    const left = column * columnPitch;
    let top = 0;
    for (let groupCount = random.drawInteger(1, 2); groupCount > 0; groupCount--) {
      parts.push(createBlock([printRow(random.pickItem(MENU_HEADINGS), left, top, 1.3)]));
      top += linePitch + 0.6;
      for (let dishCount = random.drawInteger(3, 6); dishCount > 0; dishCount--) {
        const dish = random.pickItem(DISHES);
        const row = printPricedRow(dish, drawPrice(priceFormat, random), left, left + columnWidth, top);
        row.lines[0].text = hasLeaders ? dish.padEnd(10, '…') : dish;
        parts.push(row);
        if (random.drawBoolean(noteProbability)) {
          parts.push(createBlock([printRow(random.pickItem(DISH_NOTES), left, top + 1.25, 0.6)]));
          top += 1.1;
        }
        top += linePitch;
      }
      top += 1.5;
    }
  }
  return combinePages(parts);
}

/** One or two tiers of dishes, priced in kanji, in horizontal digits or not at all. */
export function printVerticalMenu(random: Random): PrintedPage {
  const priceStyle = random.pickItem(['kanji', 'kanji', 'digits', 'none']);
  const linePitch = random.drawNumber(priceStyle === 'digits' ? 2.4 : 1.5, 3);
  const dishesPerTier = random.drawInteger(5, 10);
  const dishes = Array.from({ length: dishesPerTier * random.drawInteger(1, 2) }, (_, index) => {
    const top = 17 * Math.floor(index / dishesPerTier);
    const right = linePitch * (index % dishesPerTier);
    const lines = [printColumn(random.pickItem(DISHES), top, right)];
    if (priceStyle === 'kanji') {
      const price = random.pickItem(KANJI_PRICES);
      lines.push(printColumn(price, top + 14 - 0.8 * price.length, right + 0.1, 0.8));
    } else if (priceStyle === 'digits') {
      lines.push(printRow(`${10 * random.drawInteger(15, 99)}円`, -right - 1.4, top + 9, 0.7));
    }
    return createBlock(lines, ' ');
  });
  return combinePages(dishes);
}

/** A grid of pictures or ticket-machine buttons, each with its price under its name. */
export function printMenuGrid(random: Random): PrintedPage {
  const columnCount = random.drawInteger(2, 4);
  const rowPitch = random.drawNumber(5, 12);
  const priceFormat = random.pickItem(PRICE_FORMATS);
  const cells = Array.from({ length: columnCount * random.drawInteger(2, 4) }, (_, index) => {
    const texts = [random.pickItem(DISHES), drawPrice(priceFormat, random)];
    const top = rowPitch * Math.floor(index / columnCount);
    const lines = texts.map((text, row) =>
      printRow(text, 10 * (index % columnCount) - measureAdvance(text) / 2, top + 1.5 * row),
    );
    return createBlock(lines, ' ');
  });
  return combinePages(cells);
}

export function printReceipt(random: Random): PrintedPage {
  const width = random.drawNumber(14, 20);
  const linePitch = random.drawNumber(1.15, 1.5);
  const labels = [
    ...Array.from({ length: random.drawInteger(2, 10) }, () => random.pickItem(DISHES)),
    '小計',
    '消費税',
    '合計',
    'お釣り',
  ];
  return combinePages([
    createBlock([printRow('港食堂', width / 2 - 3, -6, 2)]),
    createBlock([printRow('2026年5月3日 12:41', 0, -2.5)]),
    ...labels.map((label, index) =>
      printPricedRow(label, drawPrice('¥#', random), 0, width, index * linePitch),
    ),
    createBlock([printRow('またお越しください', width / 2 - 4.5, labels.length * linePitch + 1)]),
  ]);
}
