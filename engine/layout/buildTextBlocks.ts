import type { TextScorer } from '../analyzer/types';
import { assignDirections } from './directions';
import { createFragments, hasGeometry, type LocatedLine } from './fragments';
import { enclosePoints, measureQuad } from './geometry';
import { findIncidentalSections } from './incidentalText';
import { createLine, type LayoutLine } from './layoutLine';
import { joinTexts, normalizeLineText } from './lineText';
import { correctLookAlikes } from './lookAlikes';
import { correctMisreadMarks } from './misreadMarks';
import { collectParagraphs, type Paragraph } from './paragraphs';
import { findPossibleLabels, findPrintedFurigana } from './printedFurigana';
import { orderSections } from './readingOrder';
import { groupIntoRegions } from './regions';
import { attachRowValues } from './rowValues';
import { divideIntoSections, type Section } from './sections';
import { mergeSplitLines } from './splitLines';
import { computeMedianBy } from './statistics';
import type { Quad, RecognizedLine, RecognizedPage, TextBlock } from './types';

function groupIntoSections(lines: readonly LayoutLine[], scoreText: TextScorer): Section[] {
  const rows = attachRowValues(mergeSplitLines(lines));
  return groupIntoRegions(rows).flatMap(region => divideIntoSections(region, scoreText));
}

function findSections(
  locatedLines: readonly LocatedLine[],
  scoreText: TextScorer,
): Record<'selected' | 'unselected', Section[]> {
  const lines = assignDirections(createFragments(locatedLines)).map(line =>
    createLine({ ...line, text: correctMisreadMarks(line.text, line.direction) }, line.direction),
  );
  const furigana = findPrintedFurigana(lines);
  const sections = groupIntoSections(
    lines.filter(line => !furigana.has(line)),
    scoreText,
  );
  const incidentalSections = findIncidentalSections(sections, scoreText);
  return {
    selected: sections.filter(section => !incidentalSections.has(section)),
    unselected: [
      ...incidentalSections,
      ...groupIntoSections(findPossibleLabels(furigana, sections), scoreText),
    ],
  };
}

function computeOutline(lines: readonly LayoutLine[]): Quad {
  const quads = lines.flatMap(line => line.imageQuads);
  const tilt = computeMedianBy(
    quads.map(measureQuad),
    metrics => metrics.tilt,
    ({ width, height }) => Math.abs(width - height),
  );
  return enclosePoints(quads.flat(), tilt);
}

function createBlock(paragraph: Paragraph, isSelectedByDefault: boolean): TextBlock {
  const lines = paragraph.flat();
  return {
    text: joinTexts(
      lines.map(({ text, role }, index) => (index > 0 && role === 'value' ? ` ${text}` : text)),
    ),
    outlines: paragraph.map(computeOutline),
    direction: lines[0].direction,
    isSelectedByDefault,
  };
}

/** Recognizers omit geometry only for vertical text. */
function createUnlocatedBlock({ text }: RecognizedLine): TextBlock {
  return { text, outlines: [], direction: 'vertical', isSelectedByDefault: true };
}

/**
 * Turns recognized lines, in any order, into blocks in reading order. Lines without geometry follow
 * in their given order, one block each, and the blocks that start unselected come last.
 */
export function buildTextBlocks(page: RecognizedPage, scoreText: TextScorer): TextBlock[] {
  const lines = page.lines
    .map(line => ({ ...line, text: normalizeLineText(line.text) }))
    .filter(line => line.text !== '');
  const { selected, unselected } = findSections(lines.filter(hasGeometry), scoreText);
  const createBlocks = (sections: Section[], isSelectedByDefault: boolean): TextBlock[] =>
    collectParagraphs(orderSections(sections), scoreText).map(paragraph =>
      createBlock(paragraph, isSelectedByDefault),
    );
  const unlocatedBlocks = lines.filter(line => !hasGeometry(line)).map(createUnlocatedBlock);
  const blocks = [...createBlocks(selected, true), ...unlocatedBlocks, ...createBlocks(unselected, false)];
  return blocks.map(block => ({ ...block, text: correctLookAlikes(block.text, block.direction, scoreText) }));
}
