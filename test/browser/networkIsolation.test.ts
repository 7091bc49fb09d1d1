import { join } from 'node:path';
import { PROJECT_ROOT } from '../../tools/paths';
import { startPreview } from '../../tools/preview/startPreview';
import { findText, openPassage, pressButton } from './support/app';
import { tapWord } from './support/ruby';
import { installRecordingVoice } from './support/voice';

const TIMEOUT_MS = 360_000;

async function pressButtons(page, names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

/** Uses every feature once and returns the origins of all requests, those of workers included. */
async function collectRequestOrigins(previewUrl: string) {
  const origins = new Set<string>();
  const page = await openPassage('今日は新しい本を読みます。', {
    previewUrl,
    async preparePage(newPage) {
      newPage.setDefaultTimeout(TIMEOUT_MS / 2);
      newPage.context().on('request', request => origins.add(new URL(request.url()).origin));
      await installRecordingVoice(newPage);
    },
  });
  await pressButtons(page, ['Translate', 'Download']);
  await findText(page, '[en]');
  await pressButtons(page, ['Speak', 'Stop', 'Favorite', 'Copy']);
  await tapWord(page, '本');
  await findText(page, 'in this sentence');

  await pressButtons(page, ['Back', 'History', 'Back', 'Settings', /^Browser extension/, 'Back', /^About/]);
  await pressButtons(page, ['Back', 'Back', 'Photo']);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Library')]);
  await fileChooser.setFiles(join(PROJECT_ROOT, 'dev/samples/photos/sign.jpg'));
  await pressButtons(page, ['Read this', 'Back to photo']);
  return [...origins];
}

test(
  "no request leaves the production build's origin",
  async () => {
    expect(await collectRequestOrigins(process.env.PREVIEW_URL)).toEqual([
      new URL(process.env.PREVIEW_URL).origin,
    ]);
  },
  TIMEOUT_MS,
);

test(
  "no request leaves the development server's origin",
  async () => {
    const server = await startPreview('development');
    const origins = await collectRequestOrigins(server.url).finally(server.stop);
    expect(origins).toEqual([new URL(server.url).origin]);
  },
  TIMEOUT_MS,
);
