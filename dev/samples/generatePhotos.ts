// Regenerates dev/samples/photos/. Requires Chromium and the Noto Sans and Noto Serif CJK JP fonts.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, type Page } from 'playwright-core';
import sharp, { type Sharp } from 'sharp';
import { getLaunchOptions } from '../../tools/chromium';
import { drawBookPage } from './scenes/bookPage';
import { drawMangaPage } from './scenes/mangaPage';
import { drawHorizontalMenu, drawVerticalMenu } from './scenes/menus';
import { createSceneDocument, type Scene } from './scenes/scene';
import { drawBlankPaper, drawDoorNotice, drawRoadSign } from './scenes/signs';

const OUTPUT_DIRECTORY = join(__dirname, 'photos');
/** The EXIF orientation of a portrait photo from a phone: viewers rotate it 90 degrees clockwise. */
const EXIF_ROTATE_CLOCKWISE = 6;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

const UPRIGHT_SCENES: Record<string, Scene> = {
  'sign.jpg': drawRoadSign(),
  'menu-horizontal.jpg': drawHorizontalMenu(),
  'menu-vertical.jpg': drawVerticalMenu(),
  'book-page.jpg': drawBookPage(),
  'manga-page.jpg': drawMangaPage(),
  'blank.jpg': drawBlankPaper(),
};

async function renderScene(page: Page, scene: Scene): Promise<Sharp> {
  await page.setViewportSize({ width: scene.width, height: scene.height });
  await page.setContent(createSceneDocument(scene));
  return sharp(await page.screenshot());
}

async function writeJpeg(fileName: string, image: Sharp): Promise<void> {
  await image.jpeg({ quality: 80, mozjpeg: true }).toFile(join(OUTPUT_DIRECTORY, fileName));
}

async function generatePhotos(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const [fileName, scene] of Object.entries(UPRIGHT_SCENES)) {
      await writeJpeg(fileName, await renderScene(page, scene));
    }
    const notice = await renderScene(page, drawDoorNotice());
    await writeJpeg(
      'exif-rotated.jpg',
      notice.rotate(-90).withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE }),
    );
    await writeFile(
      join(OUTPUT_DIRECTORY, 'corrupt.jpg'),
      Buffer.concat([Buffer.from(JPEG_SIGNATURE), Buffer.alloc(60)]),
    );
  } finally {
    await browser.close();
  }
}

generatePhotos();
