import {
  disableLongTimers,
  getButton,
  openApp,
  openPassage,
  pressButton,
  waitForDoubleTapTimeout,
} from './support/app';
import { getSamplePath, openPhoto } from './support/photo';

const getTitle = page => page.getByRole('heading').first().textContent();

async function doubleTapButton(page, name) {
  await waitForDoubleTapTimeout(page);
  await disableLongTimers(page);
  await getButton(page, name).dblclick();
}

test('a double tap on Back leaves one screen', async () => {
  const page = await openApp();
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: /^About/ }).click();
  await doubleTapButton(page, 'Back');
  expect(await getTitle(page)).toBe('Settings');
});

test('a double tap leaves the sheet that it opened open', async () => {
  const page = await openPassage('本を読む');
  await doubleTapButton(page, 'Reading settings');
  const largeOption = page.getByRole('radio', { name: 'Large' });
  await largeOption.click();
  expect(await largeOption.isChecked()).toBe(true);
});

test('a double tap on Favorite toggles it once', async () => {
  const page = await openPassage('本を読む');
  await doubleTapButton(page, 'Favorite');
  expect(await getButton(page, 'Remove Favorite').count()).toBe(1);
});

test('a double tap on Read this does not reach the Reading toolbar', async () => {
  const page = await openPhoto(getSamplePath('sign.jpg'));
  await doubleTapButton(page, 'Read this');
  await page.getByTestId('passage').waitFor();
  expect(await getButton(page, 'Favorite').count()).toBe(1);
});

test('a double tap on Apply does not press the button that replaces it', async () => {
  const page = await openPhoto(getSamplePath('sign.jpg'));
  await pressButton(page, 'Crop');
  await doubleTapButton(page, 'Apply');
  expect(await getTitle(page)).toBe('Check the text');
});
