import { groupBy } from '../../engine/groupBy';
import { PLACEHOLDER } from '../common/placeholder';
import { listTextNodes } from './listTextNodes';

/** A replacement is one record that both removes and adds nodes, or all the other records of one parent. */
function groupByReplacement(records: readonly MutationRecord[]): Iterable<MutationRecord[]> {
  return groupBy(records, record =>
    record.addedNodes.length > 0 && record.removedNodes.length > 0 ? record : record.target,
  ).values();
}

/** Where the page replaced emptied nodes with copies of their data, gives the copies the `originalTexts`. */
export function expandPlaceholders(
  records: readonly MutationRecord[],
  originalTexts: ReadonlyMap<Node, string>,
): void {
  if (originalTexts.size === 0) {
    return;
  }
  for (const group of groupByReplacement(records)) {
    const texts = group
      .flatMap(record => [...record.removedNodes])
      .flatMap(node => originalTexts.get(node) || []);
    if (texts.length === 0) {
      continue;
    }
    const addedNodes = group.flatMap(record => [...record.addedNodes]).flatMap(listTextNodes);
    const addedText = addedNodes.map(node => node.data).join('');
    const wasWrapperCopied = texts.every(text => addedText.includes(text.trim()));
    for (const node of addedNodes.filter(({ data }) => data.includes(PLACEHOLDER))) {
      node.data = node.data.replaceAll(PLACEHOLDER, () => (wasWrapperCopied ? '' : (texts.shift() ?? '')));
    }
  }
}
