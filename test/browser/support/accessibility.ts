import axe from 'axe-core';
import type { Page } from 'playwright-core';

export async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(violation => violation.impact === 'serious' || violation.impact === 'critical')
    .flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.html.slice(0, 300)}`));
}
