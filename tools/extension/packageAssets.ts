import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ResolvedPublicFile } from 'wxt';
import { LEXICON_PATH, PROJECT_ROOT } from '../paths';
import { createThemeCss } from './themeCss';

const ICON_SIZES = [16, 32, 48, 96, 128];

/** Paths are relative to the project root. */
const LICENSE_PATHS = {
  'IPADIC (lexicon)': 'assets/licenses/IPADIC.txt',
  'EDRDG dictionaries (lexicon)': 'data/edrdg/LICENSE.txt',
  'Training corpora (lexicon)': 'assets/licenses/Corpora.txt',
  'Pretendard JP (the popup font is a renamed subset)': 'assets/licenses/PretendardJP-OFL.txt',
  'WXT (extension runtime)': 'node_modules/wxt/LICENSE',
};

/** Browsers open a packaged text file as UTF-8 only when it starts with a byte order mark. */
function createLicenseText(): string {
  const sections = Object.entries(LICENSE_PATHS).map(
    ([title, path]) =>
      `${title}\n${'='.repeat(title.length)}\n\n${readFileSync(join(PROJECT_ROOT, path), 'utf8')}`,
  );
  return `\uFEFF${sections.join('\n\n')}`;
}

/** Lists the files of an extension package that the bundler does not produce. */
export async function listPackageAssets(): Promise<ResolvedPublicFile[]> {
  return [
    { relativeDest: 'lexicon.bin', absoluteSrc: LEXICON_PATH },
    { relativeDest: 'theme.css', contents: await createThemeCss() },
    { relativeDest: 'LICENSES.txt', contents: createLicenseText() },
    ...ICON_SIZES.map(size => ({
      relativeDest: `icons/${size}.png`,
      absoluteSrc: join(PROJECT_ROOT, 'assets', 'brand', 'extension', `icon-${size}.png`),
    })),
  ];
}
