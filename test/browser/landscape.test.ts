import { getButton, openPassage, pressButton } from './support/app';
import { getSamplePath, measureElement, openPhoto } from './support/photo';

const VIEWPORT = { width: 800, height: 360 };
const INSETS = { top: 24, left: 32, right: 48 };

async function applyInsets(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
}

test('the title bar covers the side insets and its buttons avoid them', async () => {
  const page = await openPassage('本を読む', { viewport: VIEWPORT, preparePage: applyInsets });
  expect(await measureElement(page, 'title-bar')).toMatchObject({ x: 0, width: VIEWPORT.width });
  expect((await getButton(page, 'Back').boundingBox()).x).toBeGreaterThanOrEqual(INSETS.left);
});

test('the crop area extends to the bottom of the screen', async () => {
  const page = await openPhoto(getSamplePath('sign.jpg'), { viewport: VIEWPORT, preparePage: applyInsets });
  await pressButton(page, 'Crop');
  const { y, height } = await measureElement(page, 'crop-editor');
  expect(y + height).toBe(VIEWPORT.height);
});
