import { isElement } from './nodeTypes';

/** An empty element that entrypoints/ruby.css makes a block while it follows a `<br>`. */
const SEPARATOR_TAG = 'soegana-separator';
const LINES_PER_SECTION = 16;

function hasTagName(node: Node | null, tagName: string): boolean {
  return isElement(node) && node.localName === tagName;
}

/**
 * After any change, a browser lays out all the inline content of a block again. Separators divide
 * a block of many `<br>` lines into sections that are laid out independently.
 */
export function insertSeparators(block: Element): void {
  // `removeSeparators` does not search shadow trees.
  if (!document.contains(block)) {
    return;
  }
  let lineCount = 0;
  for (let node = block.firstChild; node !== null; node = node.nextSibling) {
    if (hasTagName(node, SEPARATOR_TAG)) {
      lineCount = 0;
    } else if (hasTagName(node, 'br')) {
      lineCount += 1;
      if (lineCount >= LINES_PER_SECTION && !hasTagName(node.nextSibling, SEPARATOR_TAG)) {
        node.after(document.createElement(SEPARATOR_TAG));
      }
    }
  }
}

/** Includes the copies that the page has made with `cloneNode` or `innerHTML`. */
export function removeSeparators(): void {
  document.querySelectorAll(SEPARATOR_TAG).forEach(separator => separator.remove());
}
