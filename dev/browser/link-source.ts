import type { LinkSource } from '@/services/links/link-source';

/** A phone delivers a link once, so the address is reset and a reload does not repeat it. */
function consumeUrl(): string {
  const url = location.href;
  history.replaceState(null, '', '/');
  return url;
}

export const browserLinkSource: LinkSource = {
  getInitialUrl: async () => consumeUrl(),
  subscribe: (listener) => addEventListener('popstate', () => listener(consumeUrl())),
};
