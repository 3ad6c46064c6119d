import type { Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
// The rules that describe the phone too. The others are about HTML documents.
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
];

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ exclude: ['[aria-hidden="true"]', '[aria-disabled="true"]'] }, { runOnly: ${JSON.stringify(AXE_RULES)}, iframes: false })`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

/** A control with the test id `timeScaled` is as large as its duration or its weekday's column. */
function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(minSize => {
    const controls = document.querySelectorAll(
      'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    );
    return [...controls]
      .filter(control => !control.closest('[aria-hidden="true"], [data-testid="timeScaled"]'))
      .map(control => ({
        name: control.ariaLabel ?? control.textContent,
        box: control.getBoundingClientRect(),
      }))
      .filter(({ box }) => box.width > 0 && Math.round(Math.min(box.width, box.height)) < minSize)
      .map(
        ({ name, box }) =>
          `target of ${Math.round(box.width)} × ${Math.round(box.height)}: ${name}`,
      );
  }, MIN_TARGET_SIZE);
}

/** Checks the front screen for unnamed or nested controls, low contrast and small targets. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
