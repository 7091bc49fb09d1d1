import { containsKanji } from '../../engine/text/script';
import { isElement, isShadowRoot, isText } from './nodeTypes';
import { matchesSelector } from './selectors';
import { isWrapper } from './wrapper';

const SCAN_SLICE_MS = 4;
const UPGRADE_POLL_INTERVAL_MS = 1000;

interface ScanListener {
  /** `parent` has a text child that contains kanji. */
  onKanjiText(parent: Element | ShadowRoot): void;
  onWrapper(wrapper: Element): void;
  onShadowRoot(root: ShadowRoot): void;
  /** A custom element was defined after its scan, and is queued for another. */
  onUpgrade(element: Element): void;
}

/** Walks subtrees in document order, open shadow roots included, one time slice per call. */
export class SubtreeScanner {
  /** A stack, unlike a TreeWalker, stays valid when the page removes nodes between slices. */
  private stack: (Element | ShadowRoot)[] = [];
  /** Custom elements that are not upgraded yet. Attaching a shadow root fires no event. */
  private readonly undefinedElements = new Set<Element>();
  private pollTimer: number | undefined;

  constructor(private readonly listener: ScanListener) {}

  get isFinished(): boolean {
    return this.stack.length === 0;
  }

  addSubtree(root: Element): void {
    this.stack.push(root);
  }

  clear(): void {
    this.stack = [];
    this.undefinedElements.clear();
  }

  scanSlice(): void {
    const deadline = performance.now() + SCAN_SLICE_MS;
    do {
      const parent = this.stack.pop();
      if (parent?.isConnected) {
        this.visitParent(parent);
      }
    } while (!this.isFinished && performance.now() < deadline);
  }

  private visitParent(parent: Element | ShadowRoot): void {
    if (isShadowRoot(parent)) {
      this.listener.onShadowRoot(parent);
    } else if (isWrapper(parent)) {
      this.listener.onWrapper(parent);
      return;
    } else if (parent.shadowRoot !== null) {
      this.stack.push(parent.shadowRoot);
    } else if (!matchesSelector(parent, ':defined')) {
      this.undefinedElements.add(parent);
      this.pollTimer ??= window.setInterval(() => this.addUpgradedElements(), UPGRADE_POLL_INTERVAL_MS);
    }

    let hasKanjiText = false;
    for (let child = parent.lastChild; child !== null; child = child.previousSibling) {
      if (isElement(child)) {
        this.stack.push(child);
      } else if (isText(child)) {
        hasKanjiText ||= containsKanji(child.data);
      }
    }
    if (hasKanjiText) {
      this.listener.onKanjiText(parent);
    }
  }

  private addUpgradedElements(): void {
    for (const element of this.undefinedElements) {
      if (!element.isConnected || matchesSelector(element, ':defined')) {
        this.undefinedElements.delete(element);
        this.addSubtree(element);
        this.listener.onUpgrade(element);
      }
    }
    if (this.undefinedElements.size === 0) {
      clearInterval(this.pollTimer);
      this.pollTimer = undefined;
    }
  }
}
