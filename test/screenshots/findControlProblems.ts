import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 44;
// react-native-web gives every Pressable a tabindex.
const CONTROL_SELECTOR =
  ':is([tabindex], input, textarea, select):not([aria-hidden="true"], [aria-hidden="true"] *)';

/** Returns a message for each visible control without a role, a name or a 44-point target. */
export async function findControlProblems(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        hasRole: element.matches('[role], input, textarea, select'),
        name: (element.ariaLabel ?? element.innerText).trim(),
        // WCAG exempts a link inside a sentence from the target size.
        isInline: getComputedStyle(element).display === 'inline',
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.flatMap(({ hasRole, name, isInline, width, height }) =>
    [
      !hasRole && 'has no role',
      !name && 'has no name',
      !isInline &&
        Math.min(width, height) < MIN_TARGET_SIZE &&
        `is smaller than ${MIN_TARGET_SIZE} points`,
    ]
      .filter(Boolean)
      .map(problem => `control "${name}" (${width}×${height}) ${problem}`),
  );
}
