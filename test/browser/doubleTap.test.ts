import { getButton, openApp, openPassage, pressButton } from './support/app';
import { getSamplePath, openPhoto } from './support/photo';

const getTitle = page => page.getByRole('heading').first().textContent();

test('a double tap on Back leaves one screen', async () => {
  const page = await openApp();
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: /^About/ }).click();
  await getButton(page, 'Back').dblclick();
  expect(await getTitle(page)).toBe('Settings');
});

test('a double tap leaves the sheet that it opened open', async () => {
  const page = await openPassage('本を読む');
  await getButton(page, 'Reading settings').dblclick();
  const largeOption = page.getByRole('radio', { name: 'Large' });
  await largeOption.click();
  expect(await largeOption.isChecked()).toBe(true);
});

test('a double tap on Favorite toggles it once', async () => {
  const page = await openPassage('本を読む');
  await getButton(page, 'Favorite').dblclick();
  expect(await getButton(page, 'Remove Favorite').count()).toBe(1);
});

test('a double tap on Read this does not reach the Reading toolbar', async () => {
  const page = await openPhoto(getSamplePath('sign.jpg'));
  await getButton(page, 'Read this').dblclick();
  await page.getByTestId('passage').waitFor();
  expect(await getButton(page, 'Favorite').count()).toBe(1);
});

test('a double tap on Apply does not press the button that replaces it', async () => {
  const page = await openPhoto(getSamplePath('sign.jpg'));
  await pressButton(page, 'Crop');
  await getButton(page, 'Apply').dblclick();
  expect(await getTitle(page)).toBe('Check the text');
});
