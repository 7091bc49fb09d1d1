import {
  AMBIGUOUS_FLAG,
  CONNECTION_ID_COUNT,
  ENTRY_COUNT_BITS,
  type Lexicon,
  TERMINAL_LABEL,
  UNKNOWN_RULE_LENGTH,
} from './lexiconFormat';

export type LatticeSections = Pick<
  Lexicon,
  'trieLabels' | 'trieSlots' | 'connectionCosts' | 'entryCosts' | 'characterCategories' | 'unknownWordRules'
>;

/** A lexicon entry at a text range, linked to the cheapest path that reaches it. */
export interface LatticeNode {
  entry: number;
  start: number;
  connectionId: number;
  pathCost: number;
  previous: LatticeNode | null;
  /** The next node in the list of those that end at the same offset. */
  sibling: LatticeNode | null;
}

/** Returns a cost to add to `entry` at a text range. Training uses it to constrain the path. */
export type CostAdjuster = (entry: number, start: number, end: number) => number;

/**
 * Returns the end-of-text node. Its `previous` chain is the best path, back to the start-of-text node,
 * and is valid until the next call.
 */
export type PathFinder = (text: string, adjustCost?: CostAdjuster) => LatticeNode;

export const BOUNDARY_CONNECTION_ID = 0;
/** A node this much dearer than the best one that ends at its offset practically never recovers. */
const BEAM_WIDTH = 10_000;
const NO_COST_LIMIT = 0x3fffffff;
/** As in MeCab, a longer run of kana is not proposed as one unknown word. */
const MAX_KANA_GROUP_LENGTH = 25;

function createNode(start: number): LatticeNode {
  return {
    entry: -1,
    start,
    connectionId: BOUNDARY_CONNECTION_ID,
    pathCost: 0,
    previous: null,
    sibling: null,
  };
}

/** Unlinks the nodes of a list that cost `costLimit` or more, and returns its new head. */
function pruneNodes(head: LatticeNode, costLimit: number): LatticeNode {
  let kept: LatticeNode | null = null;
  for (let node: LatticeNode | null = head; node !== null;) {
    const sibling: LatticeNode | null = node.sibling;
    if (node.pathCost < costLimit) {
      node.sibling = kept;
      kept = node;
    }
    node = sibling;
  }
  return kept!;
}

/** Viterbi search with MeCab's cost model. Nodes are pooled objects, since interpreters read fields fastest. */
export function createPathFinder(lexicon: LatticeSections): PathFinder {
  const { trieLabels, trieSlots, connectionCosts, entryCosts } = lexicon;
  const { characterCategories, unknownWordRules } = lexicon;
  const connectionIdMask = AMBIGUOUS_FLAG - 1;
  const entryCountMask = (1 << ENTRY_COUNT_BITS) - 1;

  // The state of the current search.
  const nodePool: LatticeNode[] = [];
  const codeUnits: number[] = [];
  const nodesByEnd: (LatticeNode | null)[] = [];
  const costLimitsByEnd: number[] = [];
  let nodeCount = 0;
  let text = '';
  let categoryRunEnd = 0;
  let adjustCost: CostAdjuster | undefined;

  function startSearch(searchText: string, searchAdjuster: CostAdjuster | undefined): void {
    text = searchText;
    adjustCost = searchAdjuster;
    nodeCount = 0;
    categoryRunEnd = 0;
    nodesByEnd[0] = createNode(0);
    costLimitsByEnd[0] = NO_COST_LIMIT;
    for (let offset = 0; offset < searchText.length; offset++) {
      codeUnits[offset] = searchText.charCodeAt(offset);
      nodesByEnd[offset + 1] = null;
      costLimitsByEnd[offset + 1] = NO_COST_LIMIT;
    }
  }

  function addNodes(entryRange: number, start: number, end: number): void {
    const predecessors = nodesByEnd[start]!;
    const costs = connectionCosts;
    let costLimit = costLimitsByEnd[end];
    let entry = entryRange >> ENTRY_COUNT_BITS;
    for (const entryEnd = entry + (entryRange & entryCountMask); entry < entryEnd; entry++) {
      const packedCost = entryCosts[entry];
      const connectionId = packedCost & connectionIdMask;
      const rowOffset = connectionId * CONNECTION_ID_COUNT;
      let previous = predecessors;
      let pathCost = previous.pathCost + costs[rowOffset + previous.connectionId];
      for (let other = previous.sibling; other !== null; other = other.sibling) {
        const cost = other.pathCost + costs[rowOffset + other.connectionId];
        if (cost <= pathCost) {
          pathCost = cost;
          previous = other;
        }
      }
      pathCost += packedCost >> 16;
      if (adjustCost !== undefined) {
        pathCost += adjustCost(entry, start, end);
      }
      if (pathCost < costLimit) {
        if (nodeCount === nodePool.length) {
          nodePool.push(createNode(0));
        }
        const node = nodePool[nodeCount++];
        node.entry = entry;
        node.start = start;
        node.connectionId = connectionId;
        node.pathCost = pathCost;
        node.previous = previous;
        node.sibling = nodesByEnd[end];
        nodesByEnd[end] = node;
        costLimit = pathCost + BEAM_WIDTH < costLimit ? pathCost + BEAM_WIDTH : costLimit;
      }
    }
    costLimitsByEnd[end] = costLimit;
  }

  /** Returns whether any lexicon word starts at `start`. */
  function addKnownWords(start: number): boolean {
    const textLength = text.length;
    let hasMatch = false;
    let base = trieSlots[1];
    for (let end = start; end < textLength;) {
      const label = trieLabels[codeUnits[end++]];
      const slotOffset = 2 * (base + label);
      const edge = trieSlots[slotOffset];
      if (edge >> 1 !== label) {
        break;
      }
      base = trieSlots[slotOffset + 1];
      if (base < 0) {
        addNodes(-base, start, end);
        return true;
      }
      if ((edge & 1) === 1) {
        addNodes(-trieSlots[2 * (base + TERMINAL_LABEL) + 1], start, end);
        hasMatch = true;
      }
    }
    return hasMatch;
  }

  function findCharacterEnd(start: number): number {
    return codeUnits[start] >= 0xd800 && text.codePointAt(start)! > 0xffff ? start + 2 : start + 1;
  }

  function addUnknownWords(start: number, category: number): void {
    // The run end is reused by later offsets of the run, which keeps long runs linear.
    if (categoryRunEnd <= start) {
      categoryRunEnd = start;
      while (categoryRunEnd < text.length && characterCategories[codeUnits[categoryRunEnd]] === category) {
        categoryRunEnd = findCharacterEnd(categoryRunEnd);
      }
    }
    const ruleOffset = category * UNKNOWN_RULE_LENGTH;
    const maxLength = unknownWordRules[ruleOffset + 2];
    const entryRange = unknownWordRules[ruleOffset + 3];
    const isGrouped =
      unknownWordRules[ruleOffset + 1] === 1 &&
      (maxLength === 0 || categoryRunEnd - start <= MAX_KANA_GROUP_LENGTH);
    if (isGrouped) {
      addNodes(entryRange, start, categoryRunEnd);
    }
    for (let length = 1, end = start; length <= maxLength && end < categoryRunEnd; length++) {
      end = findCharacterEnd(end);
      if (!isGrouped || end < categoryRunEnd) {
        addNodes(entryRange, start, end);
      }
    }
  }

  return (searchText, searchAdjuster) => {
    startSearch(searchText, searchAdjuster);
    for (let start = 0; start < searchText.length; start++) {
      const predecessors = nodesByEnd[start];
      if (predecessors !== null) {
        nodesByEnd[start] = pruneNodes(predecessors, costLimitsByEnd[start]);
        const category = characterCategories[codeUnits[start]];
        if (!addKnownWords(start) || unknownWordRules[category * UNKNOWN_RULE_LENGTH] === 1) {
          addUnknownWords(start, category);
        }
      }
    }

    const endNode = createNode(searchText.length);
    for (let node = nodesByEnd[searchText.length]; node !== null; node = node.sibling) {
      const pathCost = node.pathCost + connectionCosts[node.connectionId];
      if (endNode.previous === null || pathCost < endNode.pathCost) {
        endNode.pathCost = pathCost;
        endNode.previous = node;
      }
    }
    return endNode;
  };
}

/** Maps each step of the path that leads to `endNode`, in text order. */
export function mapPath<Step>(
  endNode: LatticeNode,
  createStep: (entry: number, start: number, end: number) => Step,
): Step[] {
  const steps: Step[] = [];
  let end = endNode.start;
  for (let node = endNode.previous!; node.previous !== null; node = node.previous) {
    steps.push(createStep(node.entry, node.start, end));
    end = node.start;
  }
  return steps.reverse();
}
