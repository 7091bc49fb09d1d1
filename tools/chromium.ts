import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'chromium.exe'];
const INSTALL_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/snap/bin/chromium',
  join(process.env.LOCALAPPDATA ?? '', 'Chromium', 'Application', 'chrome.exe'),
];

function findChromium(): string {
  const searchPaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? [...searchPaths, ...INSTALL_PATHS].find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium was not found on PATH. Install it or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', ...extraArguments],
  };
}
