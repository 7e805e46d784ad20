import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { SCENES } from './scenes';
import { setColorScheme } from './support/colorScheme';
import { expect, test } from './support/fixtures';

async function findSeriousViolations(page: Page) {
  const { passes, violations } = await new AxeBuilder({ page })
    // The page has no frames, so axe needs no second page to merge results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  // axe skips text that any element overlaps, and text on a gradient, whose
  // contrast src/theme/colors.test.ts checks.
  const evaluatedRuleIds = [...passes, ...violations].map(({ id }) => id);
  expect(evaluatedRuleIds).toContain('color-contrast');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary }))
    );
}

async function inspectScreen(name: string, content: Locator) {
  const page = content.page();
  await expect(content).toBeVisible();
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    expect
      .soft(await findSeriousViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
}

for (const [name, runScene] of Object.entries(SCENES)) {
  test(`${name} has no serious axe violation, light or dark`, async ({
    backend,
    devConsole,
    openPhone,
    owner,
  }) => {
    await runScene({ backend, devConsole, inspectScreen, openPhone, owner });
  });
}
