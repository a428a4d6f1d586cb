import { CURRENT_PAGE_SELECTOR } from './pager-input';

/** A browser's screen reader follows keyboard focus, so that moves on if a page has it. */
export function focusScreenReader(): void {
  if (!document.activeElement?.closest('[data-slot]')) return;
  document.querySelector<HTMLElement>(CURRENT_PAGE_SELECTOR)?.focus({ preventScroll: true });
}
