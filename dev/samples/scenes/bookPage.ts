import { drawText, drawWoodSurface, SERIF, type Scene } from './scene';

const INK = '#26221e';

/** `[base|reading]` marks printed furigana. */
const PARAGRAPHS = [
  '[港|みなと]の近くに、小さな時計[屋|や]がありました。店の[主人|しゅじん]は毎朝六時に起きて、[窓|まど]を開け、海の色を[確|たし]かめてから仕事を始めます。',
  'ある雨の日、一人の少女が古い時計を[抱|かか]えて入ってきました。[祖父|そふ]の[形見|かたみ]だというその時計は、十年前から止まったままでした。',
  '主人は[静|しず]かに[笑|わら]って、[机|つくえ]の明かりをつけました。外ではまだ雨が降っています。',
];

function drawParagraph(paragraph: string): string {
  const content = paragraph.replace(/\[(.+?)\|(.+?)\]/g, '<ruby>$1<rt>$2</rt></ruby>');
  return `<p style="margin: 0; text-indent: 1em">${content}</p>`;
}

export function drawBookPage(): Scene {
  const marginStyle = { font: `400 26px ${SERIF}`, color: INK };
  const markup = `${drawWoodSurface('#6d5138')}
    <linearGradient id="gutter">
      <stop offset="88%" stop-color="#f6efdc"/><stop offset="100%" stop-color="#bfb49a"/>
    </linearGradient>
    <g transform="rotate(-1 520 660)">
      <rect x="48" y="56" width="1100" height="1220" fill="#e6dcc3" filter="url(#shadow)"/>
      <rect x="60" y="50" width="940" height="1220" fill="url(#gutter)"/>
      ${drawText('第一章　港の時計屋', { ...marginStyle, x: 130, y: 120 })}
      <foreignObject x="110" y="200" width="790" height="940">
        <div style="width: 790px; height: 930px; writing-mode: vertical-rl; font: 42px/2 ${SERIF}; color: ${INK}">
          ${PARAGRAPHS.map(drawParagraph).join('')}
        </div>
      </foreignObject>
      ${drawText('17', { ...marginStyle, x: 130, y: 1220 })}
    </g>`;
  return { width: 1040, height: 1320, markup };
}
