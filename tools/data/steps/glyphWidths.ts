import { openSync, type Font } from 'fontkit';
import { join } from 'node:path';
import { FONTS } from '../../../src/theme/tokens';
import { GENERATED_DIRECTORY, PROJECT_ROOT } from '../../paths';
import { buildIfStale } from '../buildIfStale';

const FONT_PATH = `assets/fonts/${FONTS.regular}.otf`;
const LAST_BMP_CODE_POINT = 0xffff;
const MISSING_GLYPH_WIDTH = -1;

/** Run-length encodes the advance width, in em, of every BMP code point. */
function buildGlyphWidths(): string {
  const font = openSync(join(PROJECT_ROOT, FONT_PATH)) as Font;
  const runStarts: number[] = [];
  const runWidths: number[] = [];
  for (let codePoint = 0; codePoint <= LAST_BMP_CODE_POINT; codePoint++) {
    const width = font.hasGlyphForCodePoint(codePoint)
      ? Number((font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm).toFixed(4))
      : MISSING_GLYPH_WIDTH;
    if (width !== runWidths.at(-1)) {
      runStarts.push(codePoint);
      runWidths.push(width);
    }
  }
  return JSON.stringify({ runStarts, runWidths });
}

buildIfStale({
  outputPath: join(GENERATED_DIRECTORY, 'glyphWidths.json'),
  inputPaths: [FONT_PATH, __filename],
  build: buildGlyphWidths,
});
