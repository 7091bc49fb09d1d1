import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { PREVIEW_TEXT } from '../../extension/popup/previewText';
import { PROJECT_ROOT } from '../paths';

function createCharacterRange(first: string, last: string): string {
  const length = last.charCodeAt(0) - first.charCodeAt(0) + 1;
  return String.fromCharCode(...Array.from({ length }, (_, index) => first.charCodeAt(0) + index));
}

const POPUP_CHARACTERS = [
  createCharacterRange(' ', '~'),
  '’',
  createCharacterRange('ぁ', 'ん'),
  PREVIEW_TEXT,
].join('');

// The Open Font License forbids the reserved name on a modified font. Equal lengths keep table offsets valid.
const RESERVED_FONT_NAME = 'Pretendard';
const SUBSET_FONT_NAME = 'SoeganaExt';

/** A font stores its names both in ASCII and in big-endian UTF-16. */
function renameFont(font: Buffer): Buffer {
  const toUtf16 = (name: string): string => name.replace(/./g, '\0$&');
  const renamed = font
    .toString('latin1')
    .replaceAll(RESERVED_FONT_NAME, SUBSET_FONT_NAME)
    .replaceAll(toUtf16(RESERVED_FONT_NAME), toUtf16(SUBSET_FONT_NAME));
  return Buffer.from(renamed, 'latin1');
}

/** Returns a WOFF2 font with the glyphs of the app font `fontName` that the popup displays. */
export async function createPopupFont(fontName: string): Promise<Buffer> {
  const font = readFileSync(join(PROJECT_ROOT, 'assets', 'fonts', `${fontName}.otf`));
  const subset = await subsetFont(font, POPUP_CHARACTERS, { targetFormat: 'sfnt' });
  return subsetFont(renameFont(subset), POPUP_CHARACTERS, { targetFormat: 'woff2' });
}
