import type { Page } from '@playwright/test';

/** Resolves when the app has rendered in `colorScheme` and no fade is running. */
export async function setColorScheme(
  page: Page,
  colorScheme: 'light' | 'dark'
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    // A media query reports its change with the next frame.
    await new Promise(requestAnimationFrame);
    // Without a timeout, Chromium can defer the callback until the next frame.
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 1000 })
    );
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
}
