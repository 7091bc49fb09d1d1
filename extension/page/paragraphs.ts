import { containsKanji } from '../../engine/text/script';
import type { RubySpan } from '../../engine/token';
import type { AnnotationRegistry } from './annotationRegistry';
import { isExcluded, isInExcludedSubtree, isInline } from './elements';
import { isElement, isText } from './nodeTypes';
import { findClosest } from './selectors';
import { MAX_SEGMENT_LENGTH, splitIntoSegments, type Segment } from './textRun';
import { isWrapper } from './wrapper';

const MAX_PARAGRAPH_LENGTH = 2 * MAX_SEGMENT_LENGTH;
const SENTENCE_END_PATTERN = /[。！？\n]$/;

/** Inline text that is analyzed as one unit, across links and other inline elements. */
export interface Paragraph {
  block: Element;
  text: string;
  /** The segments that may receive ruby, each with its offset in `text`. */
  parts: { segment: Segment; offset: number }[];
}

/** Returns the paragraphs with kanji or added ruby that `block` itself lays out, excluding nested blocks. */
export function collectParagraphs(block: Element, registry: AnnotationRegistry): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let current: Paragraph = { block, text: '', parts: [] };

  function endParagraph(): void {
    const hasRuby = current.parts.some(({ segment }) => registry.hasNode(segment.run.nodes[0]));
    if (hasRuby || (current.parts.length > 0 && containsKanji(current.text))) {
      paragraphs.push(current);
    }
    current = { block, text: '', parts: [] };
  }

  function appendSegment(segment: Segment, hasPageRuby: boolean): void {
    const maxLength = SENTENCE_END_PATTERN.test(current.text) ? MAX_SEGMENT_LENGTH : MAX_PARAGRAPH_LENGTH;
    if (current.text.length + segment.end - segment.start > maxLength) {
      endParagraph();
    }
    // The base of the page's own ruby is context for its neighbours and receives no ruby.
    if (!hasPageRuby) {
      current.parts.push({ segment, offset: current.text.length });
    }
    current.text += segment.run.text.slice(segment.start, segment.end);
  }

  function visitChildren(parent: Element | ShadowRoot, hasPageRuby: boolean): void {
    if (isElement(parent) && parent.shadowRoot !== null) {
      visitChildren(parent.shadowRoot, hasPageRuby);
      endParagraph();
    }
    let isInRun = false;
    for (let node = parent.firstChild; node !== null; node = node.nextSibling) {
      if (isText(node) && !isInRun) {
        splitIntoSegments(registry.readRun(node)).forEach(segment => appendSegment(segment, hasPageRuby));
        isInRun = true;
      } else if (isElement(node) && !registry.hasNode(node)) {
        visitElement(node, hasPageRuby);
        isInRun = false;
      }
    }
  }

  function visitElement(element: Element, hasPageRuby: boolean): void {
    const { localName } = element;
    if (localName === 'rt' || localName === 'rp') {
      return;
    }
    if (localName === 'br' || !isInline(element) || isExcluded(element) || isWrapper(element)) {
      endParagraph();
    } else {
      visitChildren(element, hasPageRuby || localName === 'ruby');
    }
  }

  if (!isInExcludedSubtree(block)) {
    visitChildren(block, findClosest(block, 'ruby') !== null);
    endParagraph();
  }
  return paragraphs;
}

/**
 * Converts `spans` (offsets into the paragraph) to run offsets, one list per part. A ruby cannot
 * cross an element boundary, so a split kanji run has its reading over its longest piece.
 */
export function distributeSpans({ parts }: Paragraph, spans: readonly RubySpan[]): RubySpan[][] {
  const spansByPart = parts.map((): RubySpan[] => []);
  for (const span of spans) {
    const pieces = parts.map(({ segment, offset }) => ({
      start: Math.max(segment.start, segment.start + span.start - offset),
      end: Math.min(segment.end, segment.start + span.end - offset),
      reading: span.reading,
    }));
    const lengths = pieces.map(piece => Math.max(0, piece.end - piece.start));
    const overlapsPageRuby = lengths.reduce((sum, length) => sum + length) < span.end - span.start;
    if (!overlapsPageRuby) {
      const partIndex = lengths.indexOf(Math.max(...lengths));
      spansByPart[partIndex].push(pieces[partIndex]);
    }
  }
  return spansByPart;
}
