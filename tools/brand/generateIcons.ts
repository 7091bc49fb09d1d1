import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Sharp } from 'sharp';
import { COLORS } from '../../src/theme/tokens';
import { PROJECT_ROOT } from '../paths';
import { renderIcon, renderRoundIcon } from './renderIcon';

const ACCENT = COLORS.light.accent;
const EXTENSION_ICON_SIZES = [16, 32, 48, 96, 128];
const SPLASH_LOGO_POINTS = 104;

const IOS_ASSET_CATALOG = 'ios/Soegana/Images.xcassets';
const IOS_SCREEN_SCALES = [2, 3];

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
const ADAPTIVE_SAFE_ZONE_DP = 66;
const SPLASH_CANVAS_DP = 288;
const LEGACY_ICON_SCALE = 0.9;

async function writePng(relativePath: string, image: Promise<Sharp>): Promise<void> {
  const path = join(PROJECT_ROOT, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  await (await image).png({ compressionLevel: 9 }).toFile(path);
  console.log(relativePath);
}

async function writeExtensionIcons(): Promise<void> {
  for (const width of EXTENSION_ICON_SIZES) {
    await writePng(`assets/brand/extension/icon-${width}.png`, renderIcon({ width, hasTile: true }));
  }
}

async function writePlayStoreImages(): Promise<void> {
  const icon = renderIcon({ width: 512, hasTile: false, background: ACCENT });
  // Google Play requires a 32-bit icon and a 24-bit feature graphic.
  await writePng(
    'assets/brand/play-store/icon.png',
    icon.then(image => image.ensureAlpha()),
  );
  await writePng(
    'assets/brand/play-store/feature-graphic.png',
    renderIcon({ width: 1024, height: 500, scale: 0.8, hasTile: false, background: ACCENT }),
  );
}

/** Xcode derives every smaller app icon from the 1024-pixel images. */
async function writeIosImages(): Promise<void> {
  const iconSet = `${IOS_ASSET_CATALOG}/AppIcon.appiconset`;
  const layout = { width: 1024, hasTile: false };
  await writePng(`${iconSet}/light.png`, renderIcon({ ...layout, background: ACCENT }));
  await writePng(`${iconSet}/dark.png`, renderIcon(layout));
  await writePng(
    `${iconSet}/tinted.png`,
    renderIcon({ ...layout, background: 'black' }).then(image => image.greyscale()),
  );
  for (const screenScale of IOS_SCREEN_SCALES) {
    await writePng(
      `${IOS_ASSET_CATALOG}/BootSplashLogo.imageset/logo@${screenScale}x.png`,
      renderIcon({ width: SPLASH_LOGO_POINTS * screenScale, hasTile: true }),
    );
  }
}

async function writeAndroidImages(densityName: string, pixelsPerDp: number): Promise<void> {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${densityName}`;
  await writePng(
    `${mipmapDirectory}/ic_launcher.png`,
    renderIcon({ width: LEGACY_ICON_DP * pixelsPerDp, scale: LEGACY_ICON_SCALE, hasTile: true }),
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_round.png`,
    renderRoundIcon(LEGACY_ICON_DP * pixelsPerDp, LEGACY_ICON_SCALE, ACCENT),
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    renderIcon({
      width: ADAPTIVE_ICON_DP * pixelsPerDp,
      scale: ADAPTIVE_SAFE_ZONE_DP / ADAPTIVE_ICON_DP,
      hasTile: false,
    }),
  );
  await writePng(
    `${ANDROID_RESOURCES}/drawable-${densityName}/bootsplash_logo.png`,
    renderIcon({
      width: SPLASH_CANVAS_DP * pixelsPerDp,
      scale: SPLASH_LOGO_POINTS / SPLASH_CANVAS_DP,
      hasTile: true,
    }),
  );
}

async function generateIcons(): Promise<void> {
  await writeExtensionIcons();
  await writePlayStoreImages();
  await writeIosImages();
  for (const [densityName, pixelsPerDp] of Object.entries(ANDROID_DENSITIES)) {
    await writeAndroidImages(densityName, pixelsPerDp);
  }
}

generateIcons();
