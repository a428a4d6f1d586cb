import type { Page } from '@playwright/test';

/** Delivers a link to the running app. */
export function deliverLink(page: Page, path: string): Promise<void> {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
