import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NOTICES, PACKAGES_NOTICE_ID } from '../../tools/licenses/notices';
import { formatNoticesDocument, NOTICES_DOCUMENT_PATH } from '../../tools/licenses/noticesDocument';
import { listParagraphs } from '../../tools/licenses/paragraphs';
import { PROJECT_ROOT } from '../../tools/paths';

function listWords(texts: string[]) {
  return texts.join(' ').match(/\w+/g);
}

test('THIRD_PARTY_NOTICES.md equals the output of npm run generate:notices', () => {
  expect(readFileSync(NOTICES_DOCUMENT_PATH, 'utf8')).toBe(formatNoticesDocument());
});

test.each(NOTICES.filter(({ id }) => id !== PACKAGES_NOTICE_ID))(
  'the app shows every word of the $title notice',
  notice => {
    const fileTexts = notice.paths.map(path => readFileSync(join(PROJECT_ROOT, path), 'utf8'));
    expect(listWords(listParagraphs(notice).map(({ text }) => text))).toEqual(listWords(fileTexts));
  },
);
