import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** What axe rates serious or critical, one line for each element. */
export async function seriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"], iframes: false })',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`.replace(
          /\s+/g,
          ' ',
        ),
      ),
    );
}
