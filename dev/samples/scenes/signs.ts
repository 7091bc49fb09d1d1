import { drawText, drawWoodSurface, SANS, SERIF, type Scene } from './scene';

function drawStreet(): string {
  const trees = [40, 230, 520, 900, 1130].map(
    (x, index) =>
      `<circle cx="${x}" cy="${330 + (index % 2) * 90}" r="${190 + (index % 3) * 25}"
        fill="${index % 2 === 0 ? '#4c7a3f' : '#6b9650'}"/>`,
  );
  return `<rect width="100%" height="100%" fill="#bcd9ec"/>
    <g filter="url(#defocus)">
      <rect x="640" y="30" width="260" height="600" fill="#d8d2c6"/>
      <rect x="930" y="-20" width="300" height="650" fill="#aab2ba"/>
      ${trees.join('')}
      <rect x="-40" y="590" width="1280" height="120" fill="#b9b2a4"/>
      <rect x="-40" y="700" width="1280" height="260" fill="#6f7277"/>
      <path d="M1040 850l45-230h24l45 230z" fill="#e8622a"/>
      <path d="M1064 730l10-52h46l10 52z" fill="#f4f1ea"/>
    </g>`;
}

export function drawRoadSign(): Scene {
  const centered = { x: 580, anchor: 'middle' } as const;
  const message = { x: 228, font: `700 70px ${SANS}`, color: '#17347a' };
  const markup = `${drawStreet()}
    <g transform="rotate(-3 580 420)">
      <path d="M270 690v260M890 690v260" stroke="#9aa0a6" stroke-width="30"/>
      <rect x="170" y="110" width="820" height="600" rx="26" fill="#f7f7f2" filter="url(#shadow)"/>
      <rect x="192" y="132" width="776" height="176" rx="12" fill="#c8281e"/>
      ${drawText('通行止め', { ...centered, y: 264, font: `700 120px ${SANS}`, color: '#fff' })}
      ${drawText('この先は工事中のため', { ...message, y: 424 })}
      ${drawText('通り抜けできません。', { ...message, y: 524 })}
      ${drawText('青葉市道路管理課', { ...centered, y: 654, font: `400 40px ${SANS}`, color: '#26282b' })}
    </g>`;
  return { width: 1200, height: 900, markup };
}

export function drawDoorNotice(): Scene {
  const message = { x: 190, font: `700 52px ${SERIF}`, color: '#24201c' };
  const markup = `${drawWoodSurface('#8a6240')}
    <g transform="rotate(1.5 450 560)">
      <path d="M250 300L450 130l200 170" fill="none" stroke="#e3d3b0" stroke-width="7"/>
      <circle cx="450" cy="130" r="15" fill="#3a3632"/>
      <rect x="120" y="290" width="660" height="600" rx="10" fill="#f8f3e6" filter="url(#shadow)"/>
      ${drawText('臨時休業', { x: 450, y: 490, anchor: 'middle', font: `700 116px ${SERIF}`, color: '#9c2018' })}
      ${drawText('本日は都合によりお休', { ...message, y: 650 })}
      ${drawText('みいたします。', { ...message, y: 730 })}
    </g>`;
  return { width: 900, height: 1100, markup };
}

export function drawBlankPaper(): Scene {
  const markup = `${drawWoodSurface('#b08a5e')}
    <rect x="170" y="90" width="560" height="490" fill="#f6f4ee" transform="rotate(4 450 335)" filter="url(#shadow)"/>`;
  return { width: 900, height: 675, markup };
}
