import fc from 'fast-check';
import { enableAnalysisEvents } from './analysisEvents';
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

const stepsArbitrary = fc.array(operationArbitrary, { minLength: 1, maxLength: 3 });

const browser = setUpBrowser();

async function openTwinTrees() {
  const page = await browser.openPage(
    createHtml(`<main>${TREE}</main><pre>${TREE}</pre><script>${PAGE_SCRIPT}</script>`),
  );
  await expectAnnotatedTwin(page);
  return page;
}

/** Waits until each kanji in `main` has ruby, and checks that it has the text of its twin. */
async function expectAnnotatedTwin(page) {
  await page.waitForFunction(() => {
    const kanji = trees[0].root.textContent.match(/\p{Script=Han}/gu) ?? [];
    const rubyBases = [...document.querySelectorAll('ruby')].map(ruby => ruby.textContent);
    return rubyBases.join() === kanji.join();
  });
  await expectSameText(page);
}

async function expectSameText(page) {
  const [actual, expected] = await page.evaluate('trees.map(tree => tree.root.textContent)');
  expect(actual).toBe(expected);
}

async function expectSameMarkupWhenOff(page) {
  await getSiteSwitch(await browser.openPopup(page)).uncheck();
  await waitForValue(() => page.locator('soegana-text').count(), 0);
  const [actual, expected] = await page.evaluate('trees.map(tree => tree.root.innerHTML)');
  expect(actual).toBe(expected);
}

test('random operations on held text nodes give the same result as without the extension', async () => {
  const page = await openTwinTrees();

  for (const steps of fc.sample(stepsArbitrary, { seed: 3, numRuns: 150 })) {
    await page.evaluate(nextSteps => applyOperations(nextSteps), steps);
    await expectSameText(page);
    await expectAnnotatedTwin(page);
  }

  await expectSameMarkupWhenOff(page);
});

test('random operations during an analysis give the same result as without the extension', async () => {
  const page = await openTwinTrees();
  await enableAnalysisEvents(page);

  for (const stepLists of fc.sample(fc.tuple(stepsArbitrary, stepsArbitrary), { seed: 5, numRuns: 150 })) {
    await page.evaluate(([firstSteps, concurrentSteps]) => {
      applyOperations(firstSteps);
      document.addEventListener('analysis-response', () => applyOperations(concurrentSteps), { once: true });
    }, stepLists);
    await expectAnnotatedTwin(page);
  }

  await expectSameMarkupWhenOff(page);
});
