// The preview styles through CSS. These tests run NativeWind's phone runtime instead.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform, StyleSheet } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { COLORS } from '../../src/theme/tokens';
import { pressButton, renderApp, renderPassage } from './support/renderApp';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

const getButtonStyle = (name: string) => StyleSheet.flatten(screen.getByRole('button', { name }).props.style);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test('class names resolve to the design tokens', async () => {
  await renderApp();
  expect(getButtonStyle('Photo')).toMatchObject({
    backgroundColor: COLORS.light.accent,
    borderRadius: 16,
  });
  expect(getButtonStyle('History')).toMatchObject({ minHeight: 44, minWidth: 44 });
});

test('the Appearance setting changes the colors of class names', async () => {
  await renderApp();
  await pressButton('Settings');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Dark' })));
  await pressButton('Back');
  expect(getButtonStyle('Photo').backgroundColor).toBe(COLORS.dark.accent);
});

test('every screen uses only classes that phones support', async () => {
  await renderPassage('本を読む');
  for (const name of [
    'Translate',
    'Reading settings',
    'Close',
    'Back',
    'History',
    'Back',
    'Settings',
    'About',
    'Back',
    'Back',
    'Photo',
    'Library',
    'Crop',
  ]) {
    await pressButton(name);
    const unresolvedNodes = screen.root.findAll(
      node => ['View', 'Text', 'TextInput'].includes(node.type) && node.props.className,
    );
    expect(unresolvedNodes.map(node => node.props.className)).toEqual([]);
  }
  expect([...getWarnings()]).toEqual([]);
});
