import { TEXT_RELEASED_EVENT } from '../common/textNodeEvents';

/**
 * What an emptied node reads as: invisible, but not blank to `trim()`. Returning its text instead would
 * make a script that visits every text node read that text twice, here and in the wrapper.
 */
const PLACEHOLDER = '\u2060';
const ACCESSOR_NAMES = ['data', 'nodeValue', 'textContent'] as const;
const METHOD_NAMES = ['appendData', 'insertData'] as const;

/**
 * Makes an edit that builds on the data of the emptied `node` (`data +=`, `appendData`) build on
 * `originalText`. The overrides are own properties of `node`, and last until it is edited or released.
 */
export function interceptTextEdits(node: Text, originalText: string): void {
  let wasRead = false;

  function removeOverrides(): void {
    [...ACCESSOR_NAMES, ...METHOD_NAMES].forEach(name => Reflect.deleteProperty(node, name));
  }

  function readData(): string {
    wasRead = true;
    return Reflect.get(Text.prototype, 'data', node) || PLACEHOLDER;
  }

  function writeData(name: string, value: unknown): void {
    const isDerived = wasRead && typeof value === 'string';
    if (isDerived && value === PLACEHOLDER) {
      return;
    }
    removeOverrides();
    Reflect.set(node, name, isDerived ? value.split(PLACEHOLDER).join(originalText) : value);
  }

  function callMethod(name: (typeof METHOD_NAMES)[number], parameters: unknown[]): void {
    removeOverrides();
    node.data ||= originalText;
    Reflect.apply(node[name], node, parameters);
  }

  for (const name of ACCESSOR_NAMES) {
    Reflect.defineProperty(node, name, {
      configurable: true,
      get: readData,
      set: value => writeData(name, value),
    });
  }
  for (const name of METHOD_NAMES) {
    Reflect.defineProperty(node, name, {
      configurable: true,
      value: (...parameters: unknown[]) => callMethod(name, parameters),
    });
  }
  node.addEventListener(TEXT_RELEASED_EVENT, removeOverrides, { once: true });
}
