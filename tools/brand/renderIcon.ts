import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { PROJECT_ROOT } from '../paths';

const ICON_PATH = join(PROJECT_ROOT, 'assets', 'brand', 'icon.svg');
const TRANSPARENT = '#00000000';

interface IconLayout {
  width: number;
  /** Defaults to `width`. */
  height?: number;
  /** Side of the centred artwork as a fraction of `height`. Defaults to 1. */
  scale?: number;
  /** False omits the rounded square behind the characters. */
  hasTile: boolean;
  /** Makes the image opaque, without an alpha channel, as the App Store requires. */
  background?: string;
}

export async function renderIcon(layout: IconLayout): Promise<Sharp> {
  const { width, height = width, scale = 1, hasTile, background } = layout;
  const artwork = await sharp(ICON_PATH, { svg: { stylesheet: `#tile { opacity: ${hasTile ? 1 : 0} }` } })
    .resize(Math.round(height * scale))
    .toBuffer();
  const canvas = sharp({ create: { width, height, channels: 4, background: TRANSPARENT } });
  const image = sharp(
    await canvas
      .composite([{ input: artwork }])
      .png()
      .toBuffer(),
  );
  return background === undefined ? image : image.flatten({ background });
}

export async function renderRoundIcon(diameter: number, scale: number, background: string): Promise<Sharp> {
  const radius = diameter / 2;
  const circle = `<svg width="${diameter}" height="${diameter}"><circle cx="${radius}" cy="${radius}" r="${radius}"/></svg>`;
  const square = await renderIcon({ width: diameter, scale, hasTile: false, background });
  return square.composite([{ input: Buffer.from(circle), blend: 'dest-in' }]);
}
