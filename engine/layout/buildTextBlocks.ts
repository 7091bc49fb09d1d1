import type { TextScorer } from '../analyzer/types';
import { assignDirections } from './directions';
import { createInterval, enclosePoints, measureQuad } from './geometry';
import { findIncidentalSections } from './incidentalText';
import type { Fragment, LayoutLine } from './layoutLine';
import { joinTexts, normalizeLineText } from './lineText';
import { correctLookAlikes } from './lookAlikes';
import { continuesProse, divideIntoSections, type Section } from './paragraphs';
import { removePrintedFurigana } from './printedFurigana';
import { orderSections } from './readingOrder';
import { rectifyQuads } from './rectification';
import { groupIntoRegions } from './regions';
import { attachRowValues } from './rowValues';
import { mergeSplitLines } from './splitLines';
import { computeMedianBy } from './statistics';
import type { Quad, RecognizedLine, RecognizedPage, TextBlock } from './types';

type LocatedLine = RecognizedLine & { quad: Quad };

/** A paragraph's lines, grouped by the column or tier that they are in. */
type ParagraphParts = LayoutLine[][];

function hasGeometry(line: RecognizedLine): line is LocatedLine {
  if (line.quad === null) {
    return false;
  }
  const { width, height } = measureQuad(line.quad);
  return width * height > 0 && Number.isFinite(width * height);
}

function createFragments(lines: readonly LocatedLine[]): Fragment[] {
  // A canonical order makes every later tie-break independent of the recognizer's order.
  const sortedLines = [...lines].sort(
    (first, second) => first.quad[0][1] - second.quad[0][1] || first.quad[0][0] - second.quad[0][0],
  );
  return rectifyQuads(sortedLines.map(line => line.quad)).map((rectifiedQuad, index) => {
    const { text, confidence, quad } = sortedLines[index];
    const { center, width, height } = measureQuad(rectifiedQuad);
    const box = { x: createInterval(center[0], width), y: createInterval(center[1], height) };
    return { text, confidence, box, imageQuads: [quad] };
  });
}

function findSections(locatedLines: readonly LocatedLine[]): Section[] {
  const lines = removePrintedFurigana(assignDirections(createFragments(locatedLines)));
  const rows = attachRowValues(mergeSplitLines(lines));
  return groupIntoRegions(rows).flatMap(divideIntoSections);
}

function continuesSection(previous: Section, next: Section): boolean {
  const lastRow = previous.paragraphs.flat()[previous.rows.length - 1];
  const firstRow = next.paragraphs[0][0];
  return (
    previous.isProse &&
    previous.direction === next.direction &&
    Math.abs(Math.log(previous.characterSize / next.characterSize)) < 0.25 &&
    (firstRow.cross.start < lastRow.cross.end || (next.isProse && !/[。」]$/.test(lastRow.text))) &&
    continuesProse(lastRow, firstRow)
  );
}

function collectParagraphs(sections: readonly Section[]): ParagraphParts[] {
  const paragraphs: ParagraphParts[] = [];
  sections.forEach((section, sectionIndex) => {
    section.paragraphs.forEach((lines, paragraphIndex) => {
      if (paragraphIndex === 0 && sectionIndex > 0 && continuesSection(sections[sectionIndex - 1], section)) {
        paragraphs[paragraphs.length - 1].push(lines);
      } else {
        paragraphs.push([lines]);
      }
    });
  });
  return paragraphs;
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

function createBlock(parts: ParagraphParts, isSelectedByDefault: boolean): TextBlock {
  const lines = parts.flat();
  return {
    text: joinTexts(lines.map(line => line.text)),
    outlines: parts.map(computeOutline),
    direction: lines[0].direction,
    isSelectedByDefault,
  };
}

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
  const sections = findSections(lines.filter(hasGeometry));
  const incidentalSections = findIncidentalSections(sections);
  const mainSections = sections.filter(section => !incidentalSections.has(section));
  const blocks = [
    ...collectParagraphs(orderSections(mainSections)).map(parts => createBlock(parts, true)),
    ...lines.filter(line => !hasGeometry(line)).map(createUnlocatedBlock),
    ...collectParagraphs(orderSections(Array.from(incidentalSections))).map(parts =>
      createBlock(parts, false),
    ),
  ];
  return blocks.map(block => ({ ...block, text: correctLookAlikes(block.text, block.direction, scoreText) }));
}
