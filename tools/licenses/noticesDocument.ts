import { basename, join } from 'node:path';
import { PROJECT_ROOT } from '../paths';
import { NOTICES, PACKAGES_NOTICE_ID, type Notice } from './notices';
import { listPackageLicenses } from './packages';

export const NOTICES_DOCUMENT_PATH = join(PROJECT_ROOT, 'THIRD_PARTY_NOTICES.md');

const HEADER = `# Third-party notices

Soegana contains the works below. The app shows the same credits, with the license texts, under
Settings › About. This file is generated from \`tools/licenses/\` by \`npm run generate:notices\`.`;

function formatPackageTable(): string {
  const rows = listPackageLicenses().map(({ name, license }) => `| ${name} | ${license} |`);
  return ['| Package | License |', '| --- | --- |', ...rows].join('\n');
}

function formatNotice({ id, title, credit, license, platform, paths }: Notice): string {
  const links = paths.map(path => `[${basename(path)}](${path})`).join(', ');
  const platformSuffix = platform ? ` (${{ ios: 'iOS', android: 'Android' }[platform]} only)` : '';
  const details = id === PACKAGES_NOTICE_ID ? formatPackageTable() : `${license}: ${links}`;
  return `## ${title}${platformSuffix}\n\n${credit}.\n\n${details}`;
}

export function formatNoticesDocument(): string {
  return `${[HEADER, ...NOTICES.map(formatNotice)].join('\n\n')}\n`;
}
