/** A picture as SVG markup in a coordinate system of `width` by `height` pixels. */
export interface Scene {
  width: number;
  height: number;
  markup: string;
}

export const SANS = "'Noto Sans CJK JP'";
export const SERIF = "'Noto Serif CJK JP'";

interface TextOptions {
  x: number;
  y: number;
  /** A CSS `font` shorthand. */
  font: string;
  color: string;
  anchor?: 'start' | 'middle' | 'end';
  isVertical?: boolean;
}

export function drawText(text: string, options: TextOptions): string {
  const { x, y, font, color, anchor = 'start', isVertical = false } = options;
  const style = `font: ${font}; writing-mode: ${isVertical ? 'vertical-rl' : 'horizontal-tb'}`;
  return `<text x="${x}" y="${y}" fill="${color}" text-anchor="${anchor}" style="${style}">${text}</text>`;
}

export function drawWoodSurface(color: string): string {
  return `<rect width="100%" height="100%" fill="${color}"/>
    <rect width="100%" height="100%" filter="url(#wood-grain)"/>`;
}

const SHARED_DEFINITIONS = `
  <filter id="wood-grain">
    <feTurbulence type="fractalNoise" baseFrequency="0.002 0.07" numOctaves="3" seed="7"/>
    <feColorMatrix values="0 0 0 0 0.1  0 0 0 0 0.04  0 0 0 0 0  0 0 0 1.1 -0.3"/>
  </filter>
  <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
    <feDropShadow dx="5" dy="9" stdDeviation="9" flood-opacity="0.4"/>
  </filter>
  <filter id="defocus"><feGaussianBlur stdDeviation="9"/></filter>
  <radialGradient id="vignette" cx="42%" cy="38%" r="85%">
    <stop offset="45%" stop-opacity="0"/><stop offset="100%" stop-opacity="0.32"/>
  </radialGradient>`;

export function createSceneDocument({ width, height, markup }: Scene): string {
  return `<!doctype html><html lang="ja"><body style="margin: 0">
    <svg width="${width}" height="${height}" style="display: block">
      <defs>${SHARED_DEFINITIONS}</defs>
      ${markup}
      <rect width="100%" height="100%" fill="url(#vignette)"/>
    </svg>`;
}
