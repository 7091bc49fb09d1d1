import {
  CONNECTION_ID_COUNT,
  ENTRY_COUNT_BITS,
  type Lexicon,
  TERMINAL_LABEL,
  UNKNOWN_RULE_LENGTH,
} from './lexiconFormat';

export type LatticeSections = Pick<
  Lexicon,
  | 'trieLabels'
  | 'trieBases'
  | 'trieChecks'
  | 'connectionCosts'
  | 'entryCosts'
  | 'characterCategories'
  | 'unknownWordRules'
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

/** Returns the end-of-text node; its `previous` chain is the best path, back to the start-of-text node. */
export type PathFinder = (text: string, adjustCost?: CostAdjuster) => LatticeNode;

const BOUNDARY_CONNECTION_ID = 0;
/** As in MeCab, a longer run of kana is not proposed as one unknown word. */
const MAX_KANA_GROUP_LENGTH = 25;

function createBoundaryNode(start: number): LatticeNode {
  return {
    entry: -1,
    start,
    connectionId: BOUNDARY_CONNECTION_ID,
    pathCost: 0,
    previous: null,
    sibling: null,
  };
}

/** Viterbi search with MeCab's cost model. Nodes are objects because interpreters read fields fastest. */
export function createPathFinder(lexicon: LatticeSections): PathFinder {
  const { trieLabels, trieBases, trieChecks, connectionCosts, entryCosts } = lexicon;
  const { characterCategories, unknownWordRules } = lexicon;
  const entryCountMask = (1 << ENTRY_COUNT_BITS) - 1;

  return (text, adjustCost) => {
    const textLength = text.length;
    const nodesByEnd = new Array<LatticeNode | null>(textLength + 1).fill(null);
    const codeUnits: number[] = [];
    for (let offset = 0; offset < textLength; offset++) {
      codeUnits[offset] = text.charCodeAt(offset);
    }
    let categoryRunEnd = 0;

    function addNodes(entryRange: number, start: number, end: number): void {
      const predecessors = nodesByEnd[start]!;
      const costs = connectionCosts;
      let sibling = nodesByEnd[end];
      let entry = entryRange >> ENTRY_COUNT_BITS;
      for (const entryEnd = entry + (entryRange & entryCountMask); entry < entryEnd; entry++) {
        const packedCost = entryCosts[entry];
        const connectionId = packedCost & 0xffff;
        const rowOffset = connectionId * CONNECTION_ID_COUNT;
        let previous = predecessors;
        let pathCost = previous.pathCost + costs[rowOffset + previous.connectionId];
        for (let node = previous.sibling; node !== null; node = node.sibling) {
          const cost = node.pathCost + costs[rowOffset + node.connectionId];
          if (cost < pathCost) {
            pathCost = cost;
            previous = node;
          }
        }
        pathCost += packedCost >> 16;
        if (adjustCost !== undefined) {
          pathCost += adjustCost(entry, start, end);
        }
        sibling = { entry, start, connectionId, pathCost, previous, sibling };
      }
      nodesByEnd[end] = sibling;
    }

    /** Returns whether any lexicon word starts at `start`. */
    function addKnownWords(start: number): boolean {
      let hasMatch = false;
      let base = trieBases[0];
      for (let end = start; end < textLength;) {
        const label = trieLabels[codeUnits[end++]];
        if (trieChecks[base + label] !== label) {
          break;
        }
        base = trieBases[base + label];
        if (base < 0) {
          addNodes(-base, start, end);
          return true;
        }
        if (trieChecks[base + TERMINAL_LABEL] === TERMINAL_LABEL) {
          addNodes(-trieBases[base + TERMINAL_LABEL], start, end);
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
        while (categoryRunEnd < textLength && characterCategories[codeUnits[categoryRunEnd]] === category) {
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

    nodesByEnd[0] = createBoundaryNode(0);
    for (let start = 0; start < textLength; start++) {
      if (nodesByEnd[start] !== null) {
        const category = characterCategories[codeUnits[start]];
        if (!addKnownWords(start) || unknownWordRules[category * UNKNOWN_RULE_LENGTH] === 1) {
          addUnknownWords(start, category);
        }
        // Releases the nodes that no later node chose as its predecessor.
        nodesByEnd[start] = null;
      }
    }

    const endNode = createBoundaryNode(textLength);
    for (let node = nodesByEnd[textLength]; node !== null; node = node.sibling) {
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
