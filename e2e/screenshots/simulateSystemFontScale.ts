import type { Page } from 'playwright-core';

/**
 * Runs in the page. `text-size-adjust` multiplies font sizes and line heights, and nested text
 * inherits it. react-native-web writes neither `allowFontScaling` nor `maxFontSizeMultiplier` to the
 * DOM, so both are read from the props of the component that rendered each element.
 */
const createPageScript = (systemFontScale: number) => `(() => {
  function findMaximumScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }
  function scaleText() {
    for (const element of document.querySelectorAll('[dir=auto], input, textarea')) {
      const scale = Math.min(${systemFontScale}, findMaximumScale(element));
      element.style.textSizeAdjust = scale * 100 + '%';
    }
  }
  new MutationObserver(scaleText).observe(document, { childList: true, subtree: true });
  scaleText();
})()`;

/**
 * Enlarges text as the phone's font size setting does, now and after every restart of the app.
 * The page must be opened with `isMobile`, since desktop Chromium ignores `text-size-adjust`.
 */
export async function simulateSystemFontScale(page: Page, systemFontScale: number) {
  const pageScript = createPageScript(systemFontScale);
  await page.addInitScript(pageScript);
  await page.evaluate(pageScript);
}
