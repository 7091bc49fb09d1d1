import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { NOTICES } from '../../licenses/notices';
import { listParagraphs } from '../../licenses/paragraphs';
import { GENERATED_DIRECTORY, PROJECT_ROOT } from '../../paths';
import { buildIfStale } from '../buildIfStale';

const ICON_PATH = 'assets/brand/icon.svg';

function buildAbout(): string {
  return JSON.stringify({
    version,
    iconSvg: readFileSync(join(PROJECT_ROOT, ICON_PATH), 'utf8'),
    notices: NOTICES.map(notice => ({ ...notice, paragraphs: listParagraphs(notice) })),
  });
}

buildIfStale({
  outputPath: join(GENERATED_DIRECTORY, 'about.json'),
  inputPaths: ['package.json', 'package-lock.json', 'engine/groupBy.ts', 'tools/licenses', ...NOTICES.flatMap(notice => notice.paths), ICON_PATH, __filename],
  build: buildAbout,
});
