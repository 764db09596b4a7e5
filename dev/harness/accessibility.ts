import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

const CONTROL_SELECTOR =
  ':is([role=button], [role=switch], [role=radio], [role=tab], [role=link], input):visible';

/** Lists axe's serious and critical violations, and each control with a touch target that is too small. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const axeViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));

  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
          .map((control) => `touch-target: ${control.ariaLabel ?? control.textContent}`),
      MIN_TOUCH_SIZE,
    );
  return [...axeViolations, ...smallTargets];
}
