import sharp from 'sharp';
import { findText, getButton, pressButton } from './support/app';
import { getSamplePath, locateOutline, openPhoto, readSelectedTexts } from './support/photo';
import { readRuby } from './support/ruby';

// The preview's OCR misreads some characters, so each block is matched by a phrase.
test.each([
  ['sign.jpg', ['通行止め', 'この先は工事中のため通り抜けできません', '道路管理課'], ['先', 'さき']],
  [
    'menu-horizontal.jpg',
    [
      'お品書き',
      '刺身定食.*200',
      '天ぷらそば.*980',
      '親子丼.*850',
      '焼き魚定食.*950',
      'カレーライス.*780',
      '味噌.*200',
    ],
    ['定食', 'ていしょく'],
  ],
  [
    'menu-vertical.jpg',
    ['焼き鳥.三百円', '枝豆.四百円', '刺身定食.九百円', '生ビール.五百円', '日本酒.六百円'],
    ['三百円', 'さんびゃくえん'],
  ],
  [
    'book-page.jpg',
    ['^港の近くに.*店の主人は毎朝六時に起きて', '^ある雨の日.*抱えて入ってきました', '^主人は静かに笑って'],
    ['港', 'みなと'],
  ],
  [
    'manga-page.jpg',
    ['机の上の魚が消えている', 'ぼくは何も知らないよ', 'まわりに何かついている', 'とても新鮮で最高でした'],
    ['新鮮', 'しんせん'],
  ],
  ['exif-rotated.jpg', ['時休業', '本日は都合によりお休みいたします'], ['都合', 'つごう']],
])(
  '%s is listed in reading order and opens with furigana',
  async (fileName, expectedPatterns, expectedRuby) => {
    const page = await openPhoto(getSamplePath(fileName));
    expect(await readSelectedTexts(page, expectedPatterns.length)).toEqual(
      expectedPatterns.map(pattern => expect.stringMatching(pattern)),
    );
    await pressButton(page, 'Read this');
    await page.getByTestId('passage').getByTestId('ruby-row').first().waitFor();
    expect(await readRuby(page)).toContainEqual(expectedRuby);
  },
);

test.each([
  ['blank.jpg', 'No Japanese text found'],
  ['corrupt.jpg', "Couldn't open this photo"],
])('%s shows "%s" and offers a retake', async (fileName, expectedTitle) => {
  const page = await openPhoto(getSamplePath(fileName));
  expect(await findText(page, expectedTitle)).toBe(expectedTitle);
  expect(await getButton(page, 'Retake').isEnabled()).toBe(true);
});

test('a 48-megapixel EXIF-rotated photo is scaled, with its outlines on the upright text', async () => {
  const buffer = await sharp(getSamplePath('exif-rotated.jpg'))
    .resize(7700, 6300)
    .withMetadata()
    .jpeg()
    .toBuffer();
  const page = await openPhoto({ name: 'large.jpg', mimeType: 'image/jpeg', buffer });
  expect((await readSelectedTexts(page, 2))[1]).toContain('本日は都合により');
  expect(await locateOutline(page, 1)).toEqual([expect.closeTo(0.5, 1), expect.closeTo(0.41, 1)]);
});
