import { join } from 'node:path';
import { test, type Page } from '@playwright/test';
import { setColorScheme } from '../support/colorScheme';

// A scene continues in the last viewport and color scheme.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_PAGE_COUNT = 4;

/** Scrolls the current screen or sheet. Returns false if it has no such page. */
function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate(index => {
    const scrollView = Array.from(
      document.querySelectorAll('main div:not([aria-hidden="true"] *)')
    ).findLast(
      element =>
        element.scrollHeight > element.clientHeight &&
        ['auto', 'scroll'].includes(getComputedStyle(element).overflowY)
    );
    if (!scrollView) return index === 0;
    const previousOffset = scrollView.scrollTop;
    // Consecutive pages overlap by a tenth.
    scrollView.scrollTop = index * scrollView.clientHeight * 0.9;
    return index === 0 || scrollView.scrollTop > previousOffset;
  }, pageIndex);
}

/** Writes `<width>x<height>-<color scheme>/<name>-<page number>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = test.info().project.outputDir;
  const fileName = name.toLowerCase().replace(/\W+/g, '-');
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
      for (let index = 0; index < MAX_PAGE_COUNT; index++) {
        if (!(await scrollToPage(page, index))) break;
        await page.screenshot({
          path: join(outputDirectory, variant, `${fileName}-${index + 1}.png`),
          animations: 'disabled',
        });
      }
      await scrollToPage(page, 0);
    }
  }
}
