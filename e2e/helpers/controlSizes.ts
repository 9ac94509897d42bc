import type { Page } from '@playwright/test';

import { CHART_TEST_ID } from '../../tests/helpers/chartPoints';

const MIN_CONTROL_SIZE_POINTS = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const ROLE_SELECTOR = CONTROL_ROLES.map((role) => `[role="${role}"]`).join(', ');
/** Sixteen teeth cannot each be 44 points wide on a phone. */
const EXEMPT_SELECTOR = `[data-testid="${CHART_TEST_ID}"] *, [aria-hidden="true"] *`;

/** Describes each visible control whose measured width or height is below 44 points. */
export async function listUndersizedControls(page: Page): Promise<string[]> {
  const controls = await page
    .locator(`:is(input, ${ROLE_SELECTOR}):not(${EXEMPT_SELECTOR})`)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        label: element.ariaLabel,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_CONTROL_SIZE_POINTS)
    .map(({ label, width, height }) => `"${label}" measures ${width} x ${height} points`);
}
