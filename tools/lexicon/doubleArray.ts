import { type Lexicon, TERMINAL_LABEL } from '../../engine/analyzer/lexiconFormat';

type Trie = Pick<Lexicon, 'trieLabels' | 'trieSlots'>;

interface TrieNode {
  labels: number[];
  /** By label index: a child node, or the value of a key that ends there. */
  targets: (TrieNode | number)[];
  base: number;
}

const MAX_SLOT_COUNT = 1 << 22;
const FREE_SLOT = -1;

/** Frequent characters get small labels, which keeps the children of a node close together. */
function assignLabels(keys: string[]): Uint16Array<ArrayBuffer> {
  const counts = new Uint32Array(0x10000);
  for (const key of keys) {
    for (let offset = 0; offset < key.length; offset++) {
      counts[key.charCodeAt(offset)]++;
    }
  }
  const labels = new Uint16Array(0x10000);
  [...counts.keys()]
    .filter(code => counts[code] > 0)
    .sort((left, right) => counts[right] - counts[left])
    .forEach((code, rank) => (labels[code] = TERMINAL_LABEL + 1 + rank));
  return labels;
}

/** Returns all inner nodes, the root first. */
function buildNodes(sortedKeys: string[], values: number[], labels: Uint16Array): TrieNode[] {
  const nodes: TrieNode[] = [];
  function buildNode(startIndex: number, endIndex: number, depth: number): TrieNode {
    const node: TrieNode = { labels: [], targets: [], base: 0 };
    nodes.push(node);
    for (let index = startIndex; index < endIndex;) {
      const key = sortedKeys[index];
      let groupEnd = index + 1;
      while (groupEnd < endIndex && sortedKeys[groupEnd].charCodeAt(depth) === key.charCodeAt(depth)) {
        groupEnd++;
      }
      const isLeaf = groupEnd === index + 1 && key.length <= depth + 1;
      node.labels.push(key.length === depth ? TERMINAL_LABEL : labels[key.charCodeAt(depth)]);
      node.targets.push(isLeaf ? values[index] : buildNode(index, groupEnd, depth + 1));
      index = groupEnd;
    }
    return node;
  }
  buildNode(0, sortedKeys.length, 0);
  return nodes;
}

/**
 * First-fit placement, widest nodes first. Bases are unique, so a slot's label identifies its parent.
 * The search restarts only when the width halves, which keeps the total work near linear.
 */
function assignBases(nodes: TrieNode[]): void {
  const usedSlots = new Uint8Array(MAX_SLOT_COUNT);
  const usedBases = new Uint8Array(MAX_SLOT_COUNT);
  const fitsAt = (base: number, labels: number[]): boolean =>
    usedBases[base] === 0 && labels.every(label => usedSlots[base + label] === 0);
  let base = 1;
  let restartWidth = Infinity;
  for (const node of nodes.toSorted((left, right) => right.labels.length - left.labels.length)) {
    if (node.labels.length <= restartWidth) {
      restartWidth = node.labels.length / 2;
      base = 1;
    }
    while (!fitsAt(base, node.labels)) {
      base++;
    }
    node.base = base;
    usedBases[base] = 1;
    for (const label of node.labels) {
      usedSlots[base + label] = 1;
    }
  }
}

/** `sortedKeys` are unique, non-empty and in code unit order; `values` are positive. */
export function buildDoubleArray(sortedKeys: string[], values: number[]): Trie {
  const trieLabels = assignLabels(sortedKeys);
  const nodes = buildNodes(sortedKeys, values, trieLabels);
  assignBases(nodes);
  // The array extends past the last base by the largest label, so that no lookup is out of bounds.
  const lastBase = nodes.reduce((maximum, node) => Math.max(maximum, node.base), 0);
  const lastLabel = trieLabels.reduce((maximum, label) => Math.max(maximum, label));
  const trieSlots = new Int32Array(2 * (lastBase + lastLabel + 1)).fill(FREE_SLOT);
  trieSlots[1] = nodes[0].base;
  for (const { base, labels, targets } of nodes) {
    targets.forEach((target, index) => {
      const slotOffset = 2 * (base + labels[index]);
      const isLeaf = typeof target === 'number';
      trieSlots[slotOffset] = (labels[index] << 1) | Number(!isLeaf && target.labels[0] === TERMINAL_LABEL);
      trieSlots[slotOffset + 1] = isLeaf ? -target : target.base;
    });
  }
  return { trieLabels, trieSlots };
}
