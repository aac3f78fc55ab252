import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Runs in the page. Returns one description for each defect of the top screen or sheet. */
function findLayoutDefects(minTargetSize: number): string[] {
  const tolerance = 0.5;
  const controlRoles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const controlSelector = ['input', 'textarea', 'button', 'a[href]']
    .concat(controlRoles.map((role) => `[role="${role}"]`))
    .join(',');
  const root = Array.from(document.querySelectorAll('[aria-modal="true"]')).at(-1) ?? document.body;

  const isExposed = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');
  const getName = (element: Element) =>
    (element.getAttribute('aria-label') ?? element.textContent)
      // Icons are glyphs in the Private Use Area.
      .replace(/\p{Co}/gu, '')
      .trim();

  function findControlDefects(control: Element): string[] {
    const name = getName(control);
    const { width, height } = control.getBoundingClientRect();
    if (!name) return [`A control has no accessible name: ${control.outerHTML.slice(0, 120)}`];
    if (Math.min(width, height) >= minTargetSize - tolerance) return [];
    return [`The target of "${name}" is ${width.toFixed(1)}x${height.toFixed(1)}.`];
  }

  function findOverflowDefects(element: Element): string[] {
    const { left, right } = element.getBoundingClientRect();
    let bounds = { left: 0, right: document.documentElement.clientWidth };
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (/auto|scroll/.test(overflowX)) return [];
      if (overflowX === 'hidden') {
        bounds = parent.getBoundingClientRect();
        break;
      }
    }
    const overflow = Math.max(bounds.left - left, right - bounds.right);
    if (overflow <= tolerance) return [];
    return [`"${getName(element)}" overflows horizontally by ${overflow.toFixed(1)}.`];
  }

  const controls = Array.from(root.querySelectorAll(controlSelector)).filter(isExposed);
  const texts = Array.from(root.querySelectorAll('[dir="auto"]')).filter(isExposed);
  return [
    ...controls.flatMap(findControlDefects),
    ...[...controls, ...texts].flatMap(findOverflowDefects),
  ];
}

/**
 * Fails the test, without stopping it, on a visible control that has no accessible name or a
 * target under `MIN_TARGET_SIZE`, and on a control or text that is clipped horizontally.
 */
export async function auditLayout(page: Page, screenName: string): Promise<void> {
  const defects = await page.evaluate(findLayoutDefects, MIN_TARGET_SIZE);
  expect.soft(defects, `layout defects of ${screenName}`).toEqual([]);
}
