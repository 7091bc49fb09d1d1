import type { FuriganaSettings } from '../../engine/furigana/gradeFilter';
import type { RubySpan } from '../../engine/token';
import { sendToBackground } from '../common/messages';
import { AnnotationRegistry } from './annotationRegistry';
import { insertSeparators, removeSeparators } from './blockSeparators';
import { findBlock, isInExcludedSubtree } from './elements';
import { isElement, isShadowRoot, isText } from './nodeTypes';
import { ParagraphQueue } from './paragraphQueue';
import { distributeSpans, type Paragraph } from './paragraphs';
import { getSelectedRange, preserveSelection } from './selection';
import { adoptRubyStyles } from './shadowStyles';
import { SubtreeScanner } from './subtreeScanner';
import { VolatileTextTracker } from './volatileTextTracker';
import { unwrapInto } from './wrapper';

const OBSERVER_OPTIONS: MutationObserverInit = {
  subtree: true,
  childList: true,
  characterDataOldValue: true,
  attributeFilter: ['contenteditable'],
};
const SCROLL_THROTTLE_MS = 100;
const RESTORE_BATCH_LENGTH = 2000;
/** A copied selection of more segments gets its ruby back in batches, not before the next paint. */
const MAX_SEGMENTS_PER_FRAME = 30;

/** Several batches can run between two frames, and their layout would add up to one long task. */
function flushLayout(): void {
  document.documentElement.getBoundingClientRect();
}

/** Keeps the ruby of one document in step with its text, in short tasks. */
export class PageAnnotator {
  private readonly registry = new AnnotationRegistry();
  private readonly queue = new ParagraphQueue(this.registry, () => this.scheduleStep());
  private readonly volatileText = new VolatileTextTracker(parent => this.markChanged(parent));
  private readonly observer = new MutationObserver(records => this.handleMutations(records));
  private readonly scanner = new SubtreeScanner({
    onKanjiText: parent => this.queue.addBlock(findBlock(parent)),
    onWrapper: wrapper => this.checkWrapper(wrapper),
    onShadowRoot: root => this.observer.observe(root, OBSERVER_OPTIONS),
    onUpgrade: element => this.markChanged(element),
  });
  /** Nodes whose text changed. Finding their blocks computes styles, so it waits for the next step. */
  private readonly changedParents = new Set<Element | ShadowRoot>();
  /** Null while furigana are off. */
  private settings: FuriganaSettings | null = null;
  private isStepPending = false;

  constructor(private readonly onFailure: (error: unknown) => void) {}

  /** Starts annotating, or applies a new grade filter to the annotated page. */
  start(settings: FuriganaSettings): void {
    if (settings.furiganaMinGrade === this.settings?.furiganaMinGrade) {
      return;
    }
    this.settings = settings;
    this.observer.observe(document, OBSERVER_OPTIONS);
    document.addEventListener('scroll', this.handleScroll, { capture: true, passive: true });
    window.addEventListener('copy', this.handleCopy, { capture: true });
    this.queue.clear();
    this.scanner.addSubtree(document.documentElement);
    this.scheduleStep();
  }

  /** Restores the page's markup. Mutations are still handled until the last run is restored. */
  stop(): void {
    if (this.settings !== null) {
      this.settings = null;
      this.scheduleStep();
    }
  }

  /** Intersection entries do not report scrolling within one tall block. */
  private readonly handleScroll = (): void => this.scheduleStep(SCROLL_THROTTLE_MS);

  /** Gives the clipboard the page's own markup by restoring the selected runs until the next frame. */
  private readonly handleCopy = (): void => {
    const { settings } = this;
    const range = getSelectedRange();
    if (range === null) {
      return;
    }
    const renderings = this.registry.listRenderings(range);
    const textNodes = renderings.map(({ segment }) => segment.run.nodes[0]);
    this.mutatePage(() => textNodes.forEach(node => this.registry.restoreNode(node)));
    requestAnimationFrame(() => {
      if (settings !== null && settings === this.settings && renderings.length <= MAX_SEGMENTS_PER_FRAME) {
        this.mutatePage(() =>
          renderings.forEach(({ segment, spans }) => this.registry.renderSegment(segment, spans)),
        );
      }
      // Also corrects the saved spans if adjacent text has changed since the copy.
      textNodes.forEach(node => this.markChanged(node.parentNode));
    });
  };

  private scheduleStep(delay = 0): void {
    if (!this.isStepPending) {
      this.isStepPending = true;
      setTimeout(() => this.runStep(), delay);
    }
  }

  private runStep(): void {
    this.isStepPending = false;
    // The scan finds the page's copies of wrappers, so it also runs while the page is being restored.
    this.mutatePage(() => this.scanner.scanSlice());
    if (this.settings === null) {
      this.restoreBatch();
      return;
    }
    for (const parent of this.changedParents) {
      if (parent.isConnected) {
        this.queue.addChangedBlock(findBlock(parent));
      }
    }
    this.changedParents.clear();
    const batch = this.queue.takeBatch();
    if (batch.length > 0) {
      this.isStepPending = true;
      this.annotateBatch(batch, this.settings)
        .catch(this.onFailure)
        .finally(() => {
          this.isStepPending = false;
          this.scheduleStep();
        });
    } else if (!this.scanner.isFinished) {
      this.scheduleStep();
    }
  }

  private restoreBatch(): void {
    this.mutatePage(() => this.registry.restoreOldest(RESTORE_BATCH_LENGTH));
    flushLayout();
    if (this.registry.textLength > 0 || !this.scanner.isFinished) {
      this.scheduleStep();
      return;
    }
    this.observer.disconnect();
    removeSeparators();
    document.removeEventListener('scroll', this.handleScroll, { capture: true });
    window.removeEventListener('copy', this.handleCopy, { capture: true });
    this.scanner.clear();
    this.queue.clear();
    this.changedParents.clear();
  }

  private async annotateBatch(batch: Paragraph[], settings: FuriganaSettings): Promise<void> {
    const texts = batch.map(paragraph => paragraph.text);
    const spansByParagraph = await sendToBackground({ type: 'getRuby', texts, settings });
    if (settings !== this.settings) {
      return;
    }
    this.mutatePage(() => {
      new Set(batch.map(paragraph => paragraph.block)).forEach(insertSeparators);
      batch.forEach((paragraph, index) => this.renderParagraph(paragraph, spansByParagraph[index]));
    });
    flushLayout();

    const annotatedRuns = batch
      .flatMap(paragraph => paragraph.parts.map(part => part.segment.run))
      .filter(run => this.registry.hasNode(run.nodes[0]));
    // The page's mutation observers run before this continuation, so these changes are their reaction.
    await Promise.resolve();
    this.handleMutations(this.observer.takeRecords());
    this.volatileText.recordReverts(annotatedRuns.filter(run => !this.registry.hasNode(run.nodes[0])));
  }

  private renderParagraph(paragraph: Paragraph, spans: RubySpan[]): void {
    const spansByPart = distributeSpans(paragraph, spans);
    paragraph.parts.forEach(({ segment }, index) => {
      if (this.volatileText.isVolatile(segment.run)) {
        return;
      }
      const root = segment.run.nodes[0].getRootNode();
      if (isShadowRoot(root)) {
        this.observer.observe(root, OBSERVER_OPTIONS);
        adoptRubyStyles(root);
      }
      this.registry.renderSegment(segment, spansByPart[index]);
    });
  }

  /** Runs `mutate` after the page's pending mutations are handled, and discards its own records. */
  private mutatePage(mutate: () => void): void {
    this.handleMutations(this.observer.takeRecords());
    preserveSelection(mutate);
    this.observer.takeRecords();
  }

  /** Runs before the next paint, so text that the page changed is never displayed stale or twice. */
  private handleMutations(records: MutationRecord[]): void {
    if (records.length === 0) {
      return;
    }
    for (const { type, target, addedNodes, oldValue } of records) {
      if (isText(target)) {
        this.volatileText.recordEdit(target, this.registry.getOriginalText(target) ?? oldValue ?? '');
      }
      this.markChanged(type === 'characterData' ? target.parentNode : target);
      for (const node of type === 'attributes' ? [target] : addedNodes) {
        if (isElement(node)) {
          this.scanner.addSubtree(node);
        }
      }
    }
    // An element may have become editable, and an editor would save the separators.
    if (records.some(record => record.type === 'attributes')) {
      removeSeparators();
    }
    this.registry.restoreMutated(records).forEach(parent => this.markChanged(parent));
    this.observer.takeRecords();
    this.queue.removeDetachedBlocks();
  }

  private markChanged(parent: Node | null): void {
    if (isElement(parent) || isShadowRoot(parent)) {
      this.changedParents.add(parent);
      this.scheduleStep();
    }
  }

  private checkWrapper(wrapper: Element): void {
    const { parentNode, previousSibling } = wrapper;
    if (!this.registry.hasNode(wrapper)) {
      // A copy that the page made with `cloneNode` or `innerHTML`.
      const hasEmptiedNode = isText(previousSibling) && previousSibling.length === 0;
      unwrapInto(wrapper, hasEmptiedNode ? previousSibling : new Text());
      this.markChanged(parentNode);
    } else if (isInExcludedSubtree(wrapper)) {
      this.registry.restoreNode(wrapper);
    } else {
      this.queue.addBlock(findBlock(wrapper));
    }
  }
}
