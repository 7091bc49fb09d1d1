import { join } from 'node:path';
import type { FileChooser, Page } from 'playwright-core';
import { PROJECT_ROOT } from '../../../tools/paths';
import { getButton, openApp, pressButton, waitForDoubleTapTimeout } from './app';

type ImageFile = Parameters<FileChooser['setFiles']>[0];

export function getSamplePath(fileName: string) {
  return join(PROJECT_ROOT, 'dev', 'samples', 'photos', fileName);
}

export async function pickFile(page: Page, file: ImageFile, buttonName = 'Library') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(file);
}

/** Every outcome of recognition offers Retake. */
export function waitForRecognition(page: Page) {
  return getButton(page, 'Retake').waitFor();
}

/** Opens the app, takes `file` as a photo and waits until it is recognized. */
export async function openPhoto(file: ImageFile, options?: Parameters<typeof openApp>[0]) {
  const page = await openApp(options);
  await pressButton(page, 'Photo');
  await pickFile(page, file, 'Camera');
  await waitForRecognition(page);
  return page;
}

/** Waits until `count` selected rows are mounted and resolves with the text of all selected rows. */
export async function readSelectedTexts(page: Page, count: number) {
  const rows = page.getByRole('checkbox', { checked: true });
  await page.getByText(new RegExp(`^${count} of \\d+ block`)).waitFor();
  await rows.nth(count - 1).waitFor();
  return rows.evaluateAll(elements => elements.map(element => element.getAttribute('aria-label')));
}

export async function dragPointer(
  page: Page,
  from: { x: number; y: number },
  distanceX: number,
  distanceY: number,
) {
  await waitForDoubleTapTimeout(page);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + distanceX, from.y + distanceY, { steps: 10 });
  await page.mouse.up();
}

/** Returns the element's bounding box once its animation has ended. */
export async function measureElement(page: Page, testId: string) {
  const element = await page.getByTestId(testId).elementHandle();
  await element.waitForElementState('stable');
  return element.boundingBox();
}

/** Taps the photo at fractions of its width and height. */
export async function tapPhoto(page: Page, fractionX: number, fractionY: number) {
  const { x, y, width, height } = await measureElement(page, 'zoomable-photo');
  await page.mouse.click(x + width * fractionX, y + height * fractionY);
}

/** Returns the center of a block's outline in fractions of the photo's width and height. */
export function locateOutline(page: Page, blockNumber: number) {
  return page.getByTestId(`block-outline-${blockNumber}`).evaluate(element => {
    const outline = element.getBoundingClientRect();
    const photo = element.closest('[data-testid="zoomable-photo"]').getBoundingClientRect();
    return [
      (outline.x + outline.width / 2 - photo.x) / photo.width,
      (outline.y + outline.height / 2 - photo.y) / photo.height,
    ];
  });
}
