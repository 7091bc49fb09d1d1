import { COLORS, FONTS, RADII, SIZES, TEXT_STYLES } from '../../src/theme/tokens';
import { createPopupFont } from './popupFont';

function formatProperties<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name}: ${formatValue(value)};`)
    .join(' ');
}

async function createFontFace(fontName: string): Promise<string> {
  const font = await createPopupFont(fontName);
  return `@font-face { font-family: ${fontName}; src: url(data:font/woff2;base64,${font.toString('base64')}); }`;
}

/** Returns the app's design tokens as font faces and CSS custom properties for the popup. */
export async function createThemeCss(): Promise<string> {
  const formatPixels = (value: number): string => `${value}px`;
  return [
    ...(await Promise.all(Object.values(FONTS).map(createFontFace))),
    ':root {',
    formatProperties('color', COLORS.light, String),
    formatProperties('radius', RADII, formatPixels),
    formatProperties('size', SIZES, formatPixels),
    formatProperties(
      'text',
      TEXT_STYLES,
      text => `${text.fontSize}px/${text.lineHeight}px ${text.fontFamily}, system-ui`,
    ),
    '}',
    `@media (prefers-color-scheme: dark) { :root { ${formatProperties('color', COLORS.dark, String)} } }`,
  ].join('\n');
}
