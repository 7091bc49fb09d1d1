import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getPackageDirectory } from '../../tools/extension/paths';

/** Returns a temporary copy of a built package that the test file may modify. */
export function copyPackage(browserName: 'chrome' | 'safari') {
  const directory = mkdtempSync(join(tmpdir(), 'soegana-extension-'));
  cpSync(getPackageDirectory(browserName), directory, { recursive: true });
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
