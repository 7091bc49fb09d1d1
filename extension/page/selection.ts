import { listTextNodes } from './listTextNodes';
import { isText } from './nodeTypes';
import { findBoundaryPoint } from './textRun';
import { findEnclosingWrapper } from './wrapper';

type BoundaryPoint = [Node, number];

/**
 * Returns a function that finds the same text position after ruby is added or removed. The position
 * is kept as an offset into the text of the page's own element, which annotation never changes.
 */
function saveBoundaryPoint(node: Node, offset: number): () => BoundaryPoint {
  const replaceableNode = findEnclosingWrapper(node) ?? (isText(node) ? node : null);
  const container = replaceableNode?.parentNode ?? node;
  const range = new Range();
  range.setStart(container, 0);
  range.setEnd(node, offset);
  const textOffset = range.toString().length;
  return () => (textOffset === 0 ? [container, 0] : findBoundaryPoint(listTextNodes(container), textOffset));
}

/** Returns the user's selection, unless it is empty. */
export function getSelectedRange(): Range | null {
  const selection = document.getSelection();
  return selection?.isCollapsed === false ? selection.getRangeAt(0) : null;
}

/** Runs `mutate`, then reselects the same text if it displaced an end of the user's selection. */
export function preserveSelection(mutate: () => void): void {
  const selection = document.getSelection();
  const selectedText = getSelectedRange()?.toString();
  if (!selectedText || !selection?.anchorNode || !selection.focusNode) {
    mutate();
    return;
  }
  const findAnchor = saveBoundaryPoint(selection.anchorNode, selection.anchorOffset);
  const findFocus = saveBoundaryPoint(selection.focusNode, selection.focusOffset);
  mutate();
  if (getSelectedRange()?.toString() !== selectedText) {
    selection.setBaseAndExtent(...findAnchor(), ...findFocus());
  }
}
