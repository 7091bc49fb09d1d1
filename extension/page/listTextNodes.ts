import { isText } from './nodeTypes';

/** Returns the text nodes of the subtree `root`, itself included, in document order. */
export function listTextNodes(root: Node): Text[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes = isText(root) ? [root] : [];
  while (walker.nextNode()) {
    nodes.push(walker.currentNode as Text);
  }
  return nodes;
}
