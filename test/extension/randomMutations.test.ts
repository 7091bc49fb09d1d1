import fc from 'fast-check';
import { createHtml, getSiteSwitch, setUpBrowser, waitForValue } from './harness';

const TEXTS = ['本を読む。', '水を飲む。', 'はい。'];
const TREE = '<p>本を読む。<!---->水を飲む。</p><p>はい。<b>水を飲む。</b>本を読む。</p>';

/** Applies each operation to `main` and to its twin in `pre`, which the extension skips. */
const PAGE_SCRIPT = `
  const trees = [...document.querySelectorAll('main, pre')].map(root => {
    const elements = [...root.querySelectorAll('*')];
    const nodes = elements.flatMap(element => [...element.childNodes].filter(node => node instanceof Text));
    return { root, elements, nodes };
  });
  const operations = {
    edit: ({ node, text }) => (node.data = text),
    remove: ({ node }) => node.remove(),
    append: ({ node, element }) => element.append(node),
    prepend: ({ node, element }) => element.prepend(node),
    before: ({ node, other }) => other.before(node),
    after: ({ node, other }) => other.after(node),
    moveParagraph: ({ root }) => root.append(root.firstChild),
  };
  function applyOperations(steps) {
    for (const { root, elements, nodes } of trees) {
      for (const { name, text, nodeIndex, otherIndex, elementIndex } of steps) {
        operations[name]({ root, text, node: nodes[nodeIndex], other: nodes[otherIndex], element: elements[elementIndex] });
      }
    }
  }
`;

const operationArbitrary = fc.record({
  name: fc.constantFrom('edit', 'remove', 'append', 'prepend', 'before', 'after', 'moveParagraph'),
  text: fc.constantFrom(...TEXTS),
  nodeIndex: fc.nat(4),
  otherIndex: fc.nat(4),
  elementIndex: fc.nat(2),
});

const browser = setUpBrowser();

test('random operations on held text nodes give the same result as without the extension', async () => {
  const page = await browser.openPage(
    createHtml(`<main>${TREE}</main><pre>${TREE}</pre><script>${PAGE_SCRIPT}</script>`),
  );

  for (const steps of fc.sample(fc.array(operationArbitrary, { minLength: 1, maxLength: 3 }), {
    seed: 3,
    numRuns: 150,
  })) {
    await page.evaluate(nextSteps => applyOperations(nextSteps), steps);
    const [actual, expected] = await page.evaluate('trees.map(tree => tree.root.textContent)');
    expect(actual).toBe(expected);
    await waitForValue(
      () => page.locator('ruby').allTextContents(),
      expected.match(/\p{Script=Han}/gu) ?? [],
    );
  }

  await getSiteSwitch(await browser.openPopup(page)).uncheck();
  await waitForValue(() => page.locator('main').innerHTML(), await page.locator('pre').innerHTML());
});
