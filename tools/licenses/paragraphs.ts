import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy } from '../../engine/groupBy';
import { PROJECT_ROOT } from '../paths';
import { PACKAGES_NOTICE_ID, type Notice } from './notices';
import { listPackageLicenses } from './packages';

interface Paragraph {
  text: string;
  isHeading: boolean;
}

/** Removes hard line wraps and rules, so that the text reflows on a narrow screen. */
function splitParagraphs(text: string): Paragraph[] {
  return text
    .replace(/^\s*[-=*]{3,}\s*$/gm, '')
    .split(/\n\s*\n|\n(?=\s*(?:\*|[a-z]\.|i+\.) )/)
    .map(paragraph => ({ text: paragraph.replace(/\s+/g, ' ').trim(), isHeading: false }))
    .filter(paragraph => paragraph.text !== '');
}

/** Packages with the same license text share one heading. */
function listPackageParagraphs(): Paragraph[] {
  const packagesByText = groupBy(listPackageLicenses(), ({ text }) => text);
  return [...packagesByText].flatMap(([text, packages]) => [
    { text: packages.map(({ name }) => name).join(', '), isHeading: true },
    ...splitParagraphs(text),
  ]);
}

export function listParagraphs(notice: Notice): Paragraph[] {
  if (notice.id === PACKAGES_NOTICE_ID) {
    return listPackageParagraphs();
  }
  return notice.paths.flatMap(path => splitParagraphs(readFileSync(join(PROJECT_ROOT, path), 'utf8')));
}
