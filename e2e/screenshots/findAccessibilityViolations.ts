import axe from 'axe-core';
import type { Page } from 'playwright-core';

const RUN_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // Keyboard scrolling of a region has no counterpart on a phone.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

/** Returns one line for each WCAG AA rule that the page violates. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(RUN_OPTIONS)})`,
  );
  return violations.map(({ id, nodes }) => {
    const html = nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
    const summary = nodes[0]?.failureSummary?.split('\n')[1]?.trim();
    return `${id} (nodeCount=${nodes.length}): ${summary} ${html}`;
  });
}
