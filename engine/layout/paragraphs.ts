import type { TextScorer } from '../analyzer/types';
import { getOverlap } from './geometry';
import { reachesMargin } from './margins';
import { continuesProse } from './prose';
import type { Row } from './rowValues';
import type { Section } from './sections';
import { endsSentence } from './textCues';

/** A paragraph's lines, grouped by the column or tier that they are in. */
export type Paragraph = Row[][];

const MAX_SIZE_CONTRAST = 1.35;

function continuesSection(previous: Section, next: Section, scoreText: TextScorer): boolean {
  const lastRow = previous.rows[previous.rows.length - 1];
  const [firstRow] = next.rows;
  const sizes = [previous.characterSize, next.characterSize];
  const opensColumn =
    firstRow.cross.start < lastRow.cross.end && getOverlap(firstRow.inline, lastRow.inline) < 0;
  const isMidSentence = reachesMargin(lastRow) && !endsSentence(lastRow.text);
  return (
    previous.isProse &&
    previous.direction === next.direction &&
    Math.max(...sizes) <= MAX_SIZE_CONTRAST * Math.min(...sizes) &&
    (opensColumn || (next.isProse && isMidSentence)) &&
    continuesProse(lastRow, firstRow, scoreText)
  );
}

/** Lists the paragraphs of the ordered `sections`, and joins those that run on into the next one. */
export function collectParagraphs(sections: readonly Section[], scoreText: TextScorer): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  sections.forEach((section, index) => {
    const [firstLines, ...otherLines] = section.paragraphs;
    if (index > 0 && continuesSection(sections[index - 1], section, scoreText)) {
      paragraphs[paragraphs.length - 1].push(firstLines);
    } else {
      paragraphs.push([firstLines]);
    }
    otherLines.forEach(lines => paragraphs.push([lines]));
  });
  return paragraphs;
}
