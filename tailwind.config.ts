import type { Config } from 'tailwindcss';
import { COLORS, RADII, SIZES } from './src/theme/tokens';

function convertToPixels(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));
}

const config: Config = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { preflight: false },
  theme: {
    // ThemeProvider assigns these variables for the active scheme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(COLORS.light).map(role => [role, `var(--${role})`])),
    },
    extend: { borderRadius: convertToPixels(RADII), spacing: convertToPixels(SIZES) },
  },
};

export default config;
