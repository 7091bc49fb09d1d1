import { PLACEHOLDER } from '../common/placeholder';
import { TEXT_RELEASED_EVENT } from '../common/textNodeEvents';
import { listTextNodes } from '../page/listTextNodes';

// Saved before the page's scripts run, because they can declare globals with these names.
const { Node, Text } = globalThis;

const ACCESSOR_NAMES = ['data', 'nodeValue', 'textContent'] as const;
const EDIT_METHOD_NAMES = ['appendData', 'insertData', 'deleteData', 'replaceData', 'splitText'] as const;

interface EmptiedNode {
  text: string;
  parent: Node | null;
  /** The lengths that scripts have been given, through `length` or the placeholder. */
  reportedLengths: Set<unknown>;
}

const emptiedNodes = new WeakMap<Text, EmptiedNode>();
/** The text behind the placeholder that a script last read from each node, and may write back later. */
const placeholderTexts = new WeakMap<Text, string>();

function readData(node: Text): string {
  const data: string = Reflect.get(Text.prototype, 'data', node);
  const original = emptiedNodes.get(node);
  if (data !== '' || original === undefined) {
    return data;
  }
  placeholderTexts.set(node, original.text);
  original.reportedLengths.add(PLACEHOLDER.length);
  return PLACEHOLDER;
}

function readLength(node: Text): number {
  const length: number = Reflect.get(Text.prototype, 'length', node);
  emptiedNodes.get(node)?.reportedLengths.add(length);
  return length;
}

function writeData(node: Text, name: string, value: unknown): void {
  const text = placeholderTexts.get(node);
  const data = typeof value === 'string' && text !== undefined ? value.split(PLACEHOLDER).join(text) : value;
  if (value !== PLACEHOLDER || data !== emptiedNodes.get(node)?.text) {
    releaseNode(node);
    Reflect.set(Text.prototype, name, data, node);
  }
}

function getPageText(node: Text): string {
  return Reflect.get(Text.prototype, 'data', node) || (emptiedNodes.get(node)?.text ?? '');
}

function restoreText(node: Text): void {
  if (emptiedNodes.has(node)) {
    writeData(node, 'data', getPageText(node));
  }
}

function callEditMethod(
  node: Text,
  name: (typeof EDIT_METHOD_NAMES)[number],
  parameters: unknown[],
): unknown {
  // A script that passes the length that it read from an emptied node means all of its text.
  const [offset, count] = parameters;
  if (offset === 0 && emptiedNodes.get(node)?.reportedLengths.has(count)) {
    releaseNode(node);
  } else {
    restoreText(node);
  }
  return Reflect.apply(Text.prototype[name], node, parameters);
}

function defineMethod(node: Text, name: string, value: (...parameters: never[]) => unknown): void {
  Reflect.defineProperty(node, name, { configurable: true, value });
}

/** The overrides stay on a node whose placeholder a script has read. */
function releaseNode(node: Text): void {
  emptiedNodes.delete(node);
  if (!placeholderTexts.has(node)) {
    for (const name of [...ACCESSOR_NAMES, ...EDIT_METHOD_NAMES, 'length', 'substringData', 'cloneNode']) {
      Reflect.deleteProperty(node, name);
    }
  }
}

/**
 * Makes an edit that builds on the data of the emptied `node` (`data +=`, `splitText`) build on
 * `originalText`. The overrides are own properties of `node`.
 */
export function interceptTextEdits(node: Text, originalText: string): void {
  emptiedNodes.set(node, { text: originalText, parent: node.parentNode, reportedLengths: new Set() });
  Reflect.defineProperty(node, 'length', { configurable: true, get: () => readLength(node) });
  for (const name of ACCESSOR_NAMES) {
    Reflect.defineProperty(node, name, {
      configurable: true,
      get: () => readData(node),
      set: value => writeData(node, name, value),
    });
  }
  for (const name of EDIT_METHOD_NAMES) {
    defineMethod(node, name, (...parameters) => callEditMethod(node, name, parameters));
  }
  defineMethod(node, 'substringData', (offset, count) =>
    new Text(getPageText(node)).substringData(offset, count),
  );
  defineMethod(node, 'cloneNode', () => new Text(readData(node)));
  node.addEventListener(TEXT_RELEASED_EVENT, () => releaseNode(node), { once: true });
}

/** `normalize()` deletes empty text nodes, and one that has just been moved has left its wrapper behind. */
export function interceptNormalize(): void {
  const nativeNormalize = Node.prototype.normalize;
  Node.prototype.normalize = function normalize(): void {
    listTextNodes(this)
      .filter(node => node.parentNode !== emptiedNodes.get(node)?.parent)
      .forEach(restoreText);
    nativeNormalize.call(this);
  };
}
