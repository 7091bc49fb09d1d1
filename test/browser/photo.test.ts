import sharp from 'sharp';
import { findSeriousViolations } from './support/accessibility';
import { findText, getButton, openApp, pressButton, setSwitches } from './support/app';
import {
  dragPointer,
  getSamplePath,
  locateOutline,
  measureElement,
  openPhoto,
  pickFile,
  readSelectedTexts,
  tapPhoto,
  waitForRecognition,
} from './support/photo';
import { readRuby } from './support/ruby';

async function readSelection(page) {
  await pressButton(page, 'Read this');
  const runs = page.getByTestId('passage').getByTestId('ruby-base');
  await runs.first().waitFor();
  return (await runs.allTextContents()).join('');
}

test('Acceptance check 8: Photo text', async () => {
  const page = await openApp({ switches: { camera: 'denied' } });
  await pressButton(page, 'Photo');
  await pressButton(page, 'Camera');
  expect(await findText(page, /permission/)).toBe('Camera permission is off');
  expect(await getButton(page, 'Open settings').isEnabled()).toBe(true);

  await pickFile(page, getSamplePath('sign.jpg'));
  await waitForRecognition(page);
  await pressButton(page, 'Edit text');
  const field = page.getByLabel('Text of block 1');
  expect(await field.inputValue()).toBe('通行止め');
  await field.fill('車両通行止め');
  expect(await readSelection(page)).toMatch(/^車両通行止めこの先は工事中/);
});

test('a menu lists each dish with furigana, its meaning and its price in digits', async () => {
  const page = await openPhoto(getSamplePath('menu-vertical.jpg'));
  expect(await findText(page, /sashimi/)).toBe('sashimi · set meal · ¥900');
  expect(await readRuby(page)).toContainEqual(['枝豆', 'えだまめ']);
});

test('a manga page is read bubble by bubble, with one tap each', async () => {
  const page = await openPhoto(getSamplePath('manga-page.jpg'));
  await tapPhoto(page, 0.2, 0.22);
  await readSelectedTexts(page, 1);
  expect(await readSelection(page)).toBe('ぼくは何も知らないよ');

  await pressButton(page, 'Back to photo');
  await tapPhoto(page, 0.2, 0.67);
  await page.getByRole('checkbox', { name: /新鮮/, checked: true }).waitFor();
  expect(await readSelection(page)).toBe('とても新鮮で最高でした');
});

test('outlines and taps stay on their text after zooming and panning', async () => {
  const page = await openPhoto(getSamplePath('menu-vertical.jpg'), { reducedMotion: 'reduce' });
  await pressButton(page, 'Zoom in');
  const zoomed = await measureElement(page, 'zoomable-photo');
  await dragPointer(page, { x: 300, y: 150 }, -200, 0);
  const panned = await measureElement(page, 'zoomable-photo');
  expect(panned.x).toBeLessThan(zoomed.x - 100);

  expect(await locateOutline(page, 2)).toEqual([expect.closeTo(0.68, 1), expect.closeTo(0.51, 1)]);
  await tapPhoto(page, 0.68, 0.51);
  expect(await readSelectedTexts(page, 1)).toEqual([expect.stringContaining('枝豆')]);
});

test('Crop reads only the framed part', async () => {
  const page = await openPhoto(getSamplePath('manga-page.jpg'));
  await pressButton(page, 'Crop');
  const { x, y, width, height } = await measureElement(page, 'crop-frame');
  await dragPointer(page, { x: x + width, y: y + height }, -width / 2, -height * 0.55);
  await pressButton(page, 'Apply');
  await waitForRecognition(page);
  expect(await readSelectedTexts(page, 1)).toEqual([expect.stringContaining('知らない')]);
  expect(await locateOutline(page, 1)).toEqual([expect.closeTo(0.41, 1), expect.closeTo(0.47, 1)]);
});

test('Rotate reads a sideways photo upright', async () => {
  const buffer = await sharp(getSamplePath('sign.jpg')).rotate(-90).toBuffer();
  const page = await openPhoto({ name: 'sideways.jpg', mimeType: 'image/jpeg', buffer });
  await pressButton(page, 'Rotate');
  await waitForRecognition(page);
  expect((await readSelectedTexts(page, 3))[0]).toBe('通行止め');
  expect(await locateOutline(page, 1)).toEqual([expect.closeTo(0.47, 1), expect.closeTo(0.24, 1)]);
});

test('IME composition survives the keyboard resizing the screen', async () => {
  const page = await openPhoto(getSamplePath('sign.jpg'));
  const devTools = await page.context().newCDPSession(page);
  await pressButton(page, 'Edit text');
  const field = page.getByLabel('Text of block 3');
  await field.fill('');
  await devTools.send('Input.imeSetComposition', { text: 'しや', selectionStart: 2, selectionEnd: 2 });
  await page.setViewportSize({ width: 390, height: 320 });
  await page.getByTestId('zoomable-photo').waitFor({ state: 'detached' });
  await devTools.send('Input.imeSetComposition', { text: 'しやくしょ', selectionStart: 5, selectionEnd: 5 });
  await devTools.send('Input.insertText', { text: '市役所' });
  expect(await field.inputValue()).toBe('市役所');
  expect(await readSelection(page)).toMatch(/市役所$/);
});

test('text without boxes is selected in the list', async () => {
  const page = await openPhoto(getSamplePath('sign.jpg'), { switches: { recognizer: 'noBoxes' } });
  expect(await getButton(page, 'Crop photo').isVisible()).toBe(true);
  await pressButton(page, 'Deselect all');
  await page.getByRole('checkbox', { name: /工事中/ }).click();
  const text = await readSelection(page);
  expect(text).toContain('工事中');
  expect(text).not.toContain('管理課');
});

test.each(['light', 'dark'] as const)(
  'no Photo state has a serious accessibility violation (%s)',
  async colorScheme => {
    const page = await openApp({ colorScheme, switches: { camera: 'denied', recognizer: 'failing' } });
    async function expectAccessibleState(text: string) {
      await findText(page, text);
      expect(await findSeriousViolations(page)).toEqual([]);
    }

    await pressButton(page, 'Photo');
    await expectAccessibleState('Horizontal or vertical text');
    await pressButton(page, 'Camera');
    await expectAccessibleState('Camera permission is off');
    await pickFile(page, getSamplePath('sign.jpg'));
    await expectAccessibleState("Couldn't read the text");
    await setSwitches(page, { recognizer: 'normal' });
    // Delaying the OCR worker's script keeps the progress state on screen.
    const workerRoute = new Promise(resolve => page.context().route(/ocrWorker/, resolve));
    await pressButton(page, 'Try again');
    await expectAccessibleState('Reading photo');
    await (await workerRoute).continue();
    await waitForRecognition(page);
    await page.getByRole('checkbox').last().click();
    await expectAccessibleState('Select all');
    await pressButton(page, 'Edit text');
    await page.getByLabel('Text of block 1').fill('工事中');
    await expectAccessibleState('Done');
    await pressButton(page, 'Crop');
    await expectAccessibleState('Drag the corners');
    await pressButton(page, 'Back');
    await pressButton(page, 'Rotate');
    await expectAccessibleState('Discard your edits?');
  },
);
