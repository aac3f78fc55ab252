import type { Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from './config';
import { auditLayout } from './layoutAudit';

const MAX_PAGE_HEIGHT = 4000;
const SETTLE_MS = 400;

/** Runs in the page. Returns the hidden height of the scroll view that the user can touch. */
function measureOverflow(): number {
  const overflows = Array.from(document.querySelectorAll('div'))
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    })
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function capturePage(page: Page, filePath: string): Promise<void> {
  await page.evaluate(async () => {
    // The element that measures the safe area overflows the document, which a click can scroll.
    window.scrollTo(0, 0);
    await document.fonts.ready;
  });
  // Animations that JavaScript drives expose no state to wait for.
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: filePath, animations: 'disabled' });
}

/** Writes `screenshots/<variant>/<name>.png`, and `<name>.full.png` when the screen scrolls. */
export async function captureScreen(page: Page, variant: string, name: string): Promise<void> {
  const basePath = path.join(ROOT_DIRECTORY, 'screenshots', variant, name);
  await capturePage(page, `${basePath}.png`);
  await auditLayout(page, name);

  const viewport = page.viewportSize();
  if (!viewport) throw new Error('The page has no fixed viewport.');
  let height = viewport.height;
  // Content that is sized from the window grows with it, so one resize may not be enough.
  while (height < MAX_PAGE_HEIGHT) {
    const overflow = await page.evaluate(measureOverflow);
    if (overflow <= 1) break;
    height = Math.min(height + overflow, MAX_PAGE_HEIGHT);
    await page.setViewportSize({ width: viewport.width, height });
    await page.waitForTimeout(SETTLE_MS / 4);
  }
  if (height === viewport.height) return;
  await capturePage(page, `${basePath}.full.png`);
  await page.setViewportSize(viewport);
}
