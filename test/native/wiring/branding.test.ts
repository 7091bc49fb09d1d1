import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { COLORS, FONTS } from '../../../src/theme/tokens';
import { findCaptures, listFiles, readJson, resolvePath } from './projectFiles';

const ASSET_CATALOG = 'ios/Soegana/Images.xcassets';

test.each(Object.values(FONTS))('the family %s names a font file and appears in its name table', family => {
  const utf16BigEndianName = Buffer.from(family, 'utf16le').swap16();
  expect(readFileSync(resolvePath(`assets/fonts/${family}.otf`)).includes(utf16BigEndianName)).toBe(true);
});

test.each([
  ['ios/Soegana/SceneDelegate.swift', /withModuleName: "(.+)"/g],
  ['android/app/src/main/java/app/soegana/MainActivity.kt', /getMainComponentName.+"(.+)"/g],
])('%s starts the component that index.js registers', (path, pattern) => {
  expect(findCaptures(path, pattern)).toEqual([readJson('app.json').name]);
});

describe.each([
  { role: 'accent', colorSet: 'AccentColor' },
  { role: 'ground', colorSet: 'Ground' },
])('the native $role color', ({ role, colorSet }) => {
  const expectedColors = [COLORS.light[role], COLORS.dark[role]];

  test('equals the design tokens on iOS', () => {
    const colors = readJson(`${ASSET_CATALOG}/${colorSet}.colorset/Contents.json`).colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });
    expect(colors).toEqual(expectedColors);
  });

  test('equals the design tokens on Android', () => {
    const colors = ['values', 'values-night'].flatMap(directory =>
      findCaptures(`android/app/src/main/res/${directory}/colors.xml`, new RegExp(`"${role}">(.+)<`, 'g')),
    );
    expect(colors).toEqual(expectedColors);
  });
});

test.each(['AppIcon.appiconset', 'BootSplashLogo.imageset'])('%s lists exactly its image files', imageSet => {
  const directory = join(ASSET_CATALOG, imageSet);
  const listedNames = readJson(join(directory, 'Contents.json')).images.flatMap(
    image => image.filename ?? [],
  );
  expect(listedNames.sort()).toEqual(listFiles(directory, /\.png$/).map(path => basename(path)));
});

test('the App Store icon is 1024 pixels square without an alpha channel', async () => {
  const metadata = await sharp(resolvePath(`${ASSET_CATALOG}/AppIcon.appiconset/light.png`)).metadata();
  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
