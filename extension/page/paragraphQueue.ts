import type { AnnotationRegistry } from './annotationRegistry';
import { collectParagraphs, type Paragraph } from './paragraphs';

/** Only a batch of one paragraph exceeds this many characters, which bounds each task and layout. */
const BATCH_LENGTH = 500;
/** Text within this many viewport sizes of the viewport is annotated ahead of scrolling. */
const LOOKAHEAD_VIEWPORTS = 2;
/** Text farther away is annotated only while fewer than this many characters are. */
const EAGER_LENGTH = 20_000;
/** Exceeded by a book that is one element with line breaks. */
const LONG_BLOCK_PARAGRAPH_COUNT = 200;

/** Returns the gap between `rect` and the viewport in viewport sizes; Infinity if it is not rendered. */
function getViewportDistance(rect: DOMRect): number {
  if (rect.width === 0 && rect.height === 0) {
    return Infinity;
  }
  const { innerWidth, innerHeight } = window;
  return Math.max(
    0,
    rect.top / innerHeight - 1,
    -rect.bottom / innerHeight,
    rect.left / innerWidth - 1,
    -rect.right / innerWidth,
  );
}

/** Blocks awaiting ruby. Their paragraphs are taken nearest to the viewport first. */
export class ParagraphQueue {
  /** The value is null until the block's paragraphs are first needed. */
  private readonly pendingBlocks = new Map<Element, Set<Paragraph> | null>();
  /** The pending blocks whose paragraphs are worth measuring. */
  private readonly nearbyBlocks = new Set<Element>();
  private readonly observer: IntersectionObserver;
  /** Reused, because every live range slows each DOM mutation until it is garbage-collected. */
  private readonly range = new Range();

  constructor(
    private readonly registry: AnnotationRegistry,
    onVisibilityChange: () => void,
  ) {
    const margin = `${LOOKAHEAD_VIEWPORTS * 100}%`;
    this.observer = new IntersectionObserver(
      entries => {
        entries.forEach(entry => this.updateNearbyBlocks(entry));
        onVisibilityChange();
      },
      { rootMargin: margin, scrollMargin: margin },
    );
  }

  addBlock(block: Element): void {
    if (!this.pendingBlocks.has(block)) {
      this.pendingBlocks.set(block, null);
      this.observer.observe(block);
    }
  }

  /** Queues all of `block` anew, without the frame's delay of its first intersection entry. */
  addChangedBlock(block: Element): void {
    this.pendingBlocks.delete(block);
    this.addBlock(block);
    this.nearbyBlocks.add(block);
  }

  removeDetachedBlocks(): void {
    for (const block of this.pendingBlocks.keys()) {
      if (!block.isConnected) {
        this.removeBlock(block);
      }
    }
  }

  clear(): void {
    this.observer.disconnect();
    this.pendingBlocks.clear();
    this.nearbyBlocks.clear();
  }

  takeBatch(): Paragraph[] {
    const batch: Paragraph[] = [];
    let batchLength = 0;
    for (const paragraph of this.iterateByPriority()) {
      batchLength += paragraph.text.length;
      if (batch.length > 0 && batchLength > BATCH_LENGTH) {
        break;
      }
      const { block } = paragraph;
      const paragraphs = this.getParagraphs(block);
      paragraphs.delete(paragraph);
      if (paragraphs.size === 0) {
        this.removeBlock(block);
      }
      batch.push(paragraph);
    }
    return batch;
  }

  private *iterateByPriority(): Generator<Paragraph> {
    yield* [...this.nearbyBlocks]
      .flatMap(block => this.narrowToViewport(this.listParagraphs(block)))
      .map(paragraph => ({ paragraph, distance: this.measureDistance(paragraph) }))
      .filter(({ distance }) => distance <= LOOKAHEAD_VIEWPORTS)
      .sort((left, right) => left.distance - right.distance)
      .map(({ paragraph }) => paragraph);
    if (this.registry.textLength >= EAGER_LENGTH) {
      return;
    }
    for (const block of this.pendingBlocks.keys()) {
      const paragraphs = this.listParagraphs(block);
      // Each change to a block lays all of it out again, so a long block is never done eagerly.
      if (paragraphs.length <= LONG_BLOCK_PARAGRAPH_COUNT) {
        yield* paragraphs;
      }
    }
  }

  /** Also dequeues `block` if it has no paragraphs. */
  private listParagraphs(block: Element): Paragraph[] {
    const paragraphs = this.getParagraphs(block);
    if (paragraphs.size === 0) {
      this.removeBlock(block);
    }
    return [...paragraphs];
  }

  /** Samples the `paragraphs` of a long block, and keeps those around the sample nearest to the viewport. */
  private narrowToViewport(paragraphs: Paragraph[]): Paragraph[] {
    if (paragraphs.length <= LONG_BLOCK_PARAGRAPH_COUNT) {
      return paragraphs;
    }
    const stride = Math.ceil(Math.sqrt(paragraphs.length));
    const distances = paragraphs
      .filter((_, index) => index % stride === 0)
      .map(paragraph => this.measureDistance(paragraph));
    const nearestIndex = stride * distances.indexOf(Math.min(...distances));
    return paragraphs.slice(Math.max(0, nearestIndex - stride), nearestIndex + stride);
  }

  private getParagraphs(block: Element): Set<Paragraph> {
    const paragraphs = this.pendingBlocks.get(block) ?? new Set(collectParagraphs(block, this.registry));
    this.pendingBlocks.set(block, paragraphs);
    return paragraphs;
  }

  private measureDistance({ parts }: Paragraph): number {
    const distances = parts.map(({ segment }) => {
      this.registry.selectSegment(this.range, segment);
      return getViewportDistance(this.range.getBoundingClientRect());
    });
    return Math.min(...distances);
  }

  private updateNearbyBlocks({ target, isIntersecting }: IntersectionObserverEntry): void {
    // The paragraphs of a long block can overflow its box, as in a body with `height: 100%`.
    const canOverflow = (this.pendingBlocks.get(target)?.size ?? 0) > 1;
    if (isIntersecting && this.pendingBlocks.has(target)) {
      this.nearbyBlocks.add(target);
    } else if (!canOverflow) {
      this.nearbyBlocks.delete(target);
    }
  }

  private removeBlock(block: Element): void {
    this.observer.unobserve(block);
    this.pendingBlocks.delete(block);
    this.nearbyBlocks.delete(block);
  }
}
