import { type Lexicon, TERMINAL_LABEL } from '../../engine/analyzer/lexiconFormat';

type Trie = Pick<Lexicon, 'trieLabels' | 'trieBases' | 'trieChecks'>;

interface TrieNode {
  labels: number[];
  /** By label index: a child node, or the value of a key that ends there. */
  targets: (TrieNode | number)[];
  base: number;
}

const MAX_SLOT_COUNT = 1 << 22;
const FREE_SLOT = 0xffff;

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
function placeNodes(nodes: TrieNode[]): Uint16Array<ArrayBuffer> {
  const checks = new Uint16Array(MAX_SLOT_COUNT).fill(FREE_SLOT);
  const usedBases = new Uint8Array(MAX_SLOT_COUNT);
  const fitsAt = (base: number, labels: number[]): boolean =>
    usedBases[base] === 0 && labels.every(label => checks[base + label] === FREE_SLOT);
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
      checks[base + label] = label;
    }
  }
  return checks.slice(0, checks.findLastIndex(check => check !== FREE_SLOT) + 1);
}

/** `sortedKeys` are unique, non-empty and in code unit order; `values` are positive. */
export function buildDoubleArray(sortedKeys: string[], values: number[]): Trie {
  const trieLabels = assignLabels(sortedKeys);
  const nodes = buildNodes(sortedKeys, values, trieLabels);
  const trieChecks = placeNodes(nodes);
  const trieBases = new Int32Array(trieChecks.length);
  trieBases[0] = nodes[0].base;
  for (const { base, labels, targets } of nodes) {
    targets.forEach((target, index) => {
      trieBases[base + labels[index]] = typeof target === 'number' ? -target : target.base;
    });
  }
  return { trieLabels, trieBases, trieChecks };
}
