import { drawText, drawWoodSurface, SANS, SERIF, type Scene } from './scene';

type Dish = readonly [name: string, price: string];

const INK = '#2a211a';
const RED_INK = '#9c2018';

const LUNCH_DISHES: Dish[] = [
  ['刺身定食', '1,200円'],
  ['天ぷらそば', '980円'],
  ['親子丼', '850円'],
  ['焼き魚定食', '950円'],
  ['カレーライス', '780円'],
  ['味噌汁', '200円'],
];

const TAVERN_DISHES: Dish[] = [
  ['焼き鳥', '三百円'],
  ['枝豆', '四百円'],
  ['刺身定食', '九百円'],
  ['生ビール', '五百円'],
  ['日本酒', '六百円'],
];

function drawMenuRow([name, price]: Dish, index: number): string {
  const style = { y: 420 + index * 118, font: `400 50px ${SANS}`, color: INK };
  return drawText(name, { ...style, x: 190 }) + drawText(price, { ...style, x: 810, anchor: 'end' });
}

export function drawHorizontalMenu(): Scene {
  const markup = `${drawWoodSurface('#a67c50')}
    <g transform="rotate(2 500 600)">
      <rect x="110" y="80" width="780" height="1050" fill="#faf4e4" filter="url(#shadow)"/>
      <rect x="136" y="106" width="728" height="998" fill="none" stroke="${RED_INK}" stroke-width="3"/>
      ${drawText('お品書き', { x: 500, y: 260, anchor: 'middle', font: `700 84px ${SERIF}`, color: RED_INK })}
      ${LUNCH_DISHES.map(drawMenuRow).join('')}
    </g>`;
  return { width: 1000, height: 1220, markup };
}

function drawMenuTag([name, price]: Dish, index: number): string {
  const x = 1040 - index * 220;
  const column = { x, isVertical: true };
  return `<rect x="${x - 82}" y="70" width="164" height="760" rx="4" fill="#f1e4c8" filter="url(#shadow)"/>
    ${drawText(name, { ...column, y: 130, font: `700 84px ${SERIF}`, color: INK })}
    ${drawText(price, { ...column, y: 785, anchor: 'end', font: `700 62px ${SERIF}`, color: RED_INK })}`;
}

export function drawVerticalMenu(): Scene {
  const markup = `${drawWoodSurface('#5b3c24')}
    <rect y="40" width="100%" height="46" fill="#35210f" filter="url(#shadow)"/>
    ${TAVERN_DISHES.map(drawMenuTag).join('')}`;
  return { width: 1200, height: 900, markup };
}
