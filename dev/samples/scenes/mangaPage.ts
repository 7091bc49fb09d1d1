import { drawText, drawWoodSurface, SANS, type Scene } from './scene';

const INK = '#1b1b1b';
const PAPER = '#f7f5ef';
const FONT_SIZE = 36;
const COLUMN_PITCH = 50;
const LINE_STYLE = `stroke="${INK}" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"`;

/** Draws a speech bubble centered on `x` and `y`, with `columns` from right to left. */
function drawBubble(x: number, y: number, columns: string[], tailDirection: 1 | -1): string {
  const textHeight = Math.max(...columns.map(column => column.length)) * FONT_SIZE;
  const radiusX = (columns.length * COLUMN_PITCH) / 2 + 42;
  const tail = `M${x} ${y}l${tailDirection * (radiusX + 38)} 70L${x} ${y + 70}z`;
  const shape = `<path d="${tail}"/><ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${textHeight / 2 + 52}"/>`;
  const text = columns.map((column, index) =>
    drawText(column, {
      x: x + ((columns.length - 1) / 2 - index) * COLUMN_PITCH,
      y: y - textHeight / 2,
      font: `400 ${FONT_SIZE}px ${SANS}`,
      color: INK,
      isVertical: true,
    }),
  );
  return `<g stroke="${INK}" stroke-width="7">${shape}</g><g fill="#fff">${shape}</g>${text.join('')}`;
}

function drawGirl(x: number, y: number, scale: number, mouthPath: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" ${LINE_STYLE}>
    <path d="M-92 70C-120-150 120-150 92 70z" fill="${INK}"/>
    <path d="M-105 240C-100 60 100 60 105 240z" fill="#8d8d8d"/>
    <path d="M-16 70v40l16 22 16-22V70" fill="#fff"/>
    <path d="M-70-30C-78 110 78 110 70-30L38-14 22-52-6-16-30-52z" fill="#fff"/>
    <path d="M-30 8v16M30 8v16" stroke-width="15"/>
    <path d="${mouthPath}" fill="none"/>
  </g>`;
}

function drawCat(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="#fff" ${LINE_STYLE}>
    <path d="M-72 190C-95 10 95 10 72 190z"/>
    <path d="M-72-18l2-76 48 38h44l48-38 2 76C105 85-105 85-72-18z"/>
    <path d="M22-56l48-38 2 76C50-16 26-30 22-56z" fill="#8d8d8d"/>
    <path d="M-46 4q13-16 26 0M20 4q13-16 26 0M-18 26q9 14 18 0q9 14 18 0M-20 190v-60M20 190v-60" fill="none"/>
  </g>`;
}

function drawPanel(x: number, y: number, width: number, height: number, content: string): string {
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="url(#tone)"/>
    ${content}
    <rect width="100%" height="100%" fill="none" stroke="${INK}" stroke-width="9"/>
  </svg>`;
}

export function drawMangaPage(): Scene {
  const openMouth = 'M-11 56a11 10 0 1 0 22 0a11 10 0 1 0-22 0';
  const smile = 'M-17 50q17 16 34 0';
  const panels = [
    drawPanel(
      530,
      90,
      420,
      520,
      drawGirl(105, 370, 0.88, openMouth) + drawBubble(305, 200, ['机の上の魚が', '消えている！'], -1),
    ),
    drawPanel(90, 90, 420, 520, drawCat(315, 385, 1) + drawBubble(118, 200, ['ぼくは何も', '知らないよ'], 1)),
    drawPanel(
      90,
      640,
      860,
      610,
      drawGirl(500, 410, 1.1, smile) +
        drawCat(285, 460, 0.9) +
        drawBubble(725, 225, ['口のまわりに', '何かついて', 'いるけど？'], -1) +
        drawBubble(125, 260, ['とても新鮮で', '最高でした'], 1),
    ),
  ];
  const markup = `${drawWoodSurface('#4d4a48')}
    <linearGradient id="tone" x2="0" y2="1">
      <stop stop-color="#c9c8c3"/><stop offset="100%" stop-color="${PAPER}"/>
    </linearGradient>
    <g transform="rotate(0.8 520 670)">
      <rect x="40" y="36" width="960" height="1268" fill="${PAPER}" filter="url(#shadow)"/>
      ${panels.join('')}
    </g>`;
  return { width: 1040, height: 1340, markup };
}
