import { t } from 'i18next';
import { TRANSLATIONS } from '@/lib/bible/translations';
import { parseVerseLink } from '@/lib/bible/verse-link';
import type { Library } from '@/services/bible/library';
import type { Reading } from '@/services/reading/reading';
import { showToast } from '@/services/toast/toasts';
import type { LinkSource } from './link-source';

/**
 * Opens verse links as jumps. A link changes only the reading state, so one that arrives behind
 * the paywall is on screen when the feed opens. Returns a function that opens the launch link.
 */
export function watchVerseLinks(
  links: LinkSource,
  library: Library,
  reading: Reading
): () => Promise<void> {
  async function openLink(url: string): Promise<void> {
    const link = parseVerseLink(url);
    if (!link) return;
    const { translationId } = reading.store.getState().position;
    const verse = await library.findVerse(link.ref, translationId);
    if (!verse) return showToast(t('feed.linkInvalid'));
    await reading.jumpToVerse(verse, link.origin);
    if (verse.translationId !== translationId) {
      showToast(t('feed.shownInOtherTranslation', { code: TRANSLATIONS[translationId].code }));
    }
  }

  links.subscribe(openLink);
  return async () => openLink((await links.getInitialUrl()) ?? '');
}
