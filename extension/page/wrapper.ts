import type { RubySpan, TextRange } from '../../engine/token';
import { isElement, isText } from './nodeTypes';
import { findClosest } from './selectors';

/** The element that displays an annotated copy of page text. Styled by entrypoints/ruby.css. */
const WRAPPER_TAG = 'soegana-text';

export function createWrapper(children: Node[]): Element {
  const wrapper = document.createElement(WRAPPER_TAG);
  // `normalize()` deletes the page's emptied text nodes. It also deletes this empty node, which
  // distinguishes it from the page removing its text.
  wrapper.append('', ...children);
  return wrapper;
}

function createRubyElement(base: string, reading: string): Element {
  const rubyText = document.createElement('rt');
  rubyText.dataset.reading = reading;
  // Keeps the accessible names of links and buttons as the page wrote them.
  rubyText.ariaHidden = 'true';
  const ruby = document.createElement('ruby');
  ruby.append(base, rubyText);
  return ruby;
}

/** Builds the nodes for `range` of `text`. `spans` are ordered and lie within `range`. */
export function createRubyNodes(text: string, range: TextRange, spans: readonly RubySpan[]): ChildNode[] {
  const nodes: ChildNode[] = [];
  let offset = range.start;
  for (const span of spans) {
    if (offset < span.start) {
      nodes.push(new Text(text.slice(offset, span.start)));
    }
    nodes.push(createRubyElement(text.slice(span.start, span.end), span.reading));
    offset = span.end;
  }
  if (offset < range.end) {
    nodes.push(new Text(text.slice(offset, range.end)));
  }
  return nodes;
}

export function isWrapper(node: Node | null): boolean {
  return isElement(node) && node.localName === WRAPPER_TAG;
}

export function findEnclosingWrapper(node: Node): Element | null {
  const element = isElement(node) ? node : node.parentElement;
  return element && findClosest(element, WRAPPER_TAG);
}

/**
 * Replaces `wrapper` with its contents minus the ruby, keeping elements that the page put in it.
 * The leading text goes to `textNode`, which is inserted if it has no parent.
 */
export function unwrapInto(wrapper: Element, textNode: Text): void {
  wrapper.querySelectorAll('rt').forEach(rubyText => rubyText.remove());
  wrapper.querySelectorAll('ruby').forEach(ruby => ruby.replaceWith(...ruby.childNodes));
  wrapper.normalize();
  if (isText(wrapper.firstChild)) {
    textNode.data = wrapper.firstChild.data;
    wrapper.firstChild.remove();
  }
  if (textNode.parentNode === null) {
    wrapper.before(textNode);
  }
  wrapper.replaceWith(...wrapper.childNodes);
}
