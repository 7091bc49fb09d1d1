import { containsKanji } from '../text/script';
import { KANA, KANJI } from './characterClasses';
import { expandBox, getCenter, getLength, getOverlap } from './geometry';
import { getSizeRatio, type LayoutLine } from './layoutLine';
import type { Row } from './rowValues';
import type { Section } from './sections';
import { createBoxSearch } from './spatialIndex';
import { clampValue } from './statistics';
import { endsSentence } from './textCues';

/** Maps each line of furigana to the lines that it annotates. */
type BasesByFurigana = Map<LayoutLine, LayoutLine[]>;

/** Furigana is half the size of its base text; padded boxes make it look larger. */
const MAX_SIZE_RATIO = 0.7;
/** The distance between the centre lines of furigana and base, in base characters, is nominally 0.75. */
const MIN_CENTER_DISTANCE = 0.3;
const MAX_CENTER_DISTANCE = 1.15;
/** Allows for overhanging furigana and for the error in locating a character from its index. */
const POSITION_TOLERANCE = 1;
const MAX_MISREAD_LENGTH = 3;
const MISREAD_CONFIDENCE_RATIO = 0.1;

const KANA_CHARACTERS = new RegExp(`[${KANA}]`, 'g');
const KANJI_CHARACTERS = new RegExp(`[${KANJI}]`, 'g');
/** These occur in a small line of running text, but not in a word's reading. */
const SENTENCE_MARKER = /[を。！？]|(?:です|ます|ません|ください)$/;

function looksLikeReading(text: string): boolean {
  const kanaCount = text.match(KANA_CHARACTERS)?.length ?? 0;
  const kanjiCount = text.match(KANJI_CHARACTERS)?.length ?? 0;
  // Type this small is often misread, so a few other characters are tolerated.
  return kanaCount * 2 >= text.length && kanjiCount * 5 < text.length && !SENTENCE_MARKER.test(text);
}

function hasKanjiNear(base: LayoutLine, position: number): boolean {
  const index = clampValue((position - base.inline.start) / getLength(base.inline), 0, 1) * base.text.length;
  const startIndex = Math.max(0, Math.floor(index - POSITION_TOLERANCE));
  return containsKanji(base.text.slice(startIndex, Math.ceil(index + POSITION_TOLERANCE)));
}

/** A lone symbol, or a short reading far less certain than that of its base, is furigana that was misread. */
function isMisread(line: LayoutLine, base: LayoutLine): boolean {
  return (
    (line.text.length === 1 && !containsKanji(line.text)) ||
    (line.text.length <= MAX_MISREAD_LENGTH && line.confidence < MISREAD_CONFIDENCE_RATIO * base.confidence)
  );
}

function isAnnotationOf(line: LayoutLine, base: LayoutLine): boolean {
  const centerDistance = (getCenter(base.cross) - getCenter(line.cross)) / base.characterSize;
  return (
    line.direction === base.direction &&
    getSizeRatio(line, base) <= MAX_SIZE_RATIO &&
    centerDistance >= MIN_CENTER_DISTANCE &&
    centerDistance <= MAX_CENTER_DISTANCE &&
    getOverlap(line.inline, base.inline) > 0 &&
    (looksLikeReading(line.text) || isMisread(line, base))
  );
}

/** Finds the small kana lines that sit above, or to the right of, kanji. */
export function findPrintedFurigana(lines: readonly LayoutLine[]): BasesByFurigana {
  const searchLines = createBoxSearch(lines);
  const basesByFurigana: BasesByFurigana = new Map();
  for (const line of lines) {
    const bases = searchLines(expandBox(line.box, 2 * line.characterSize)).filter(base =>
      isAnnotationOf(line, base),
    );
    const endPositions = [line.inline.start + line.characterSize, line.inline.end - line.characterSize];
    if (endPositions.every(position => bases.some(base => hasKanjiNear(base, position)))) {
      basesByFurigana.set(line, bases);
    }
  }
  return basesByFurigana;
}

function isHeading([firstRow, ...otherRows]: readonly Row[]): boolean {
  return !endsSentence(firstRow.text) && otherRows.every(row => row.role === 'value');
}

/** Returns the supposed furigana of headings and dishes, which can also be a label: おすすめ above 天丼. */
export function findPossibleLabels(
  basesByFurigana: BasesByFurigana,
  sections: readonly Section[],
): LayoutLine[] {
  // A line's quads identify it after it has been merged into a row.
  const headingQuads = new Set(
    sections
      .flatMap(section => (section.isProse ? [] : section.paragraphs.filter(isHeading)))
      .flatMap(([row]) => row.imageQuads),
  );
  return Array.from(basesByFurigana)
    .filter(([, bases]) => bases.some(base => headingQuads.has(base.imageQuads[0])))
    .map(([line]) => line);
}
