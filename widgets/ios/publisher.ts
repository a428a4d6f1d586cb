import { createWidget } from 'expo-widgets';
import { t } from 'i18next';
import type { WidgetPublisher } from '@/services/widgets/widget-publisher';
import { buildTimeline } from '@/services/widgets/widget-timeline';
import { selectPalettes } from '@/widgets/widget-colors';
import { WIDGET_NAME } from '@/widgets/widget-name';
import { DailyVerseWidget } from './DailyVerseWidget';

/** The extension only replays stored entries, so each day's verse is written in advance. */
export const iosWidgetPublisher: WidgetPublisher = {
  async publish(content) {
    const entries = await buildTimeline(content);
    const defaultProps = {
      heading: t('today.dailyVerse'),
      text: t('widget.openApp'),
      palettes: selectPalettes(content.theme),
    };
    createWidget(WIDGET_NAME, DailyVerseWidget).updateTimeline(
      entries.map(({ date, verse }) => ({ date, props: { ...defaultProps, ...verse } }))
    );
  },
};
