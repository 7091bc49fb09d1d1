import { isText } from './nodeTypes';
import { findBoundaryPoint } from './textRun';
import { findEnclosingWrapper } from './wrapper';

type BoundaryPoint = [Node, number];

function listTextNodes(root: Node): Text[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) {
    nodes.push(walker.currentNode as Text);
  }
  return nodes;
}

/**
 * Returns a function that finds the same text position after ruby is added or removed. The position
 * is kept as an offset into the text of the page's own element, which annotation never changes.
 */
function saveBoundaryPoint([node, offset]: BoundaryPoint): (() => BoundaryPoint) | null {
  const container = (findEnclosingWrapper(node) ?? (isText(node) ? node : null))?.parentNode;
  if (!container) {
    return null;
  }
  const range = new Range();
  range.setStart(container, 0);
  range.setEnd(node, offset);
  const textOffset = range.toString().length;
  return () => findBoundaryPoint(listTextNodes(container), textOffset);
}

function getBoundaryPoints({ anchorNode, anchorOffset, focusNode, focusOffset }: Selection): BoundaryPoint[] {
  return anchorNode && focusNode
    ? [
        [anchorNode, anchorOffset],
        [focusNode, focusOffset],
      ]
    : [];
}

/** Runs `mutate`, then reselects the same text if it displaced an end of the user's selection. */
export function preserveSelection(mutate: () => void): void {
  const selection = document.getSelection();
  if (selection?.type !== 'Range') {
    mutate();
    return;
  }
  const pointsBefore = getBoundaryPoints(selection);
  const savedPoints = pointsBefore.map(saveBoundaryPoint);
  mutate();
  const pointsAfter = getBoundaryPoints(selection);
  const isDisplaced = pointsAfter.some(
    ([node, offset], index) =>
      savedPoints[index] && (node !== pointsBefore[index][0] || offset !== pointsBefore[index][1]),
  );
  if (isDisplaced) {
    const [anchor, focus] = pointsAfter.map((point, index) => savedPoints[index]?.() ?? point);
    selection.setBaseAndExtent(...anchor, ...focus);
  }
}
