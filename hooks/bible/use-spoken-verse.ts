import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import { TRANSLATIONS } from '@/lib/bible/translations';
import { formatCitation, type Verse } from '@/lib/bible/verse';
import { markRedSpans } from '@/lib/bible/verse-lines';

/** Props that make a verse one element for screen readers, with the words of Jesus called out. */
export function useSpokenVerse(verse: Verse): AccessibilityProps {
  const { t } = useTranslation();
  const text = markRedSpans(verse, (words) => t('feed.wordsOfJesus', { words }));
  return {
    accessible: true,
    role: 'article',
    'aria-label': [verse.title, text, formatCitation(verse)].filter(Boolean).join(' '),
    accessibilityLanguage: TRANSLATIONS[verse.translationId].language,
  };
}
