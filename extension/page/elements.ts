import { isShadowRoot } from './nodeTypes';
import { findClosest, matchesSelector } from './selectors';
import { isWrapper } from './wrapper';

const EXCLUDED_SELECTOR = [
  'head, title, script, style, noscript, iframe, object, canvas, audio, video, svg, math, rt, rp',
  'code, pre, kbd, samp',
  'textarea, select, datalist, option, [role="textbox"], [contenteditable]:not([contenteditable="false" i])',
  // Code editors that draw their text outside the editable element.
  '.monaco-editor, .CodeMirror, .ace_editor',
  // The `lang` of html and body is left to page-level detection, because it is often wrong.
  'body [lang|="zh" i], body [lang|="ko" i]',
].join(', ');

const INLINE_DISPLAY_VALUES = new Set(['inline', 'contents', 'ruby', 'ruby-base']);

/** Returns the parent element of `node`, or the host when its parent is a shadow root. */
function getComposedParent({ parentNode, parentElement }: Node): Element | null {
  return isShadowRoot(parentNode) ? parentNode.host : parentElement;
}

/** True for an element whose whole subtree is left alone. */
export function isExcluded(element: Element): boolean {
  return matchesSelector(element, EXCLUDED_SELECTOR);
}

export function isInExcludedSubtree(element: Element): boolean {
  if (document.designMode === 'on' || findClosest(element, EXCLUDED_SELECTOR) !== null) {
    return true;
  }
  const root = element.getRootNode();
  return isShadowRoot(root) && isInExcludedSubtree(root.host);
}

/** True when `node` is in the document, in an element that may receive a wrapper. */
export function canAnnotate(node: Text): boolean {
  const parent = getComposedParent(node);
  // A host that assigns its slots manually would not display the wrapper.
  const isManuallySlotted = node.parentElement?.shadowRoot?.slotAssignment === 'manual';
  return node.isConnected && parent !== null && !isManuallySlotted && !isInExcludedSubtree(parent);
}

/** A wrapper counts as inline even where a flex or grid parent makes its `display` block. */
export function isInline(element: Element): boolean {
  return isWrapper(element) || INLINE_DISPLAY_VALUES.has(getComputedStyle(element).display);
}

/** Returns the nearest inclusive ancestor element of `node` that is not inline. */
export function findBlock(node: Element | ShadowRoot): Element {
  const element = isShadowRoot(node) ? node.host : node;
  const parent = getComposedParent(element);
  return parent !== null && isInline(element) ? findBlock(parent) : element;
}
