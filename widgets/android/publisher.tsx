import i18next, { t } from 'i18next';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { selectDailyRef } from '@/lib/daily/daily-verse';
import { formatLocalDate } from '@/lib/dates/local-date';
import { initializeI18n } from '@/services/language/i18n';
import type { WidgetPublisher } from '@/services/widgets/widget-publisher';
import { selectPalettes } from '@/widgets/widget-colors';
import { WIDGET_NAME } from '@/widgets/widget-name';
import { DailyVerseWidget } from './DailyVerseWidget';
import { loadStoredContent, type StoredContent, storeContent } from './stored-content';

function renderDailyVerse(
  content: StoredContent | undefined,
  { width, height }: WidgetInfo
): WidgetRepresentation {
  const palettes = selectPalettes(content?.theme ?? 'system');
  const props = {
    heading: t('today.dailyVerse'),
    emptyText: t('widget.openApp'),
    verse: content?.versesByRef[selectDailyRef(formatLocalDate(Date.now()))],
    width,
    height,
  };
  return {
    light: <DailyVerseWidget {...props} colors={palettes.light} />,
    dark: <DailyVerseWidget {...props} colors={palettes.dark} />,
  };
}

export const androidWidgetPublisher: WidgetPublisher = {
  async publish(content) {
    const storedContent = await storeContent(content);
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderDailyVerse(storedContent, widgetInfo),
    });
  },
};

export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    if (!i18next.isInitialized) initializeI18n();
    renderWidget(renderDailyVerse(await loadStoredContent(), widgetInfo));
  });
}
