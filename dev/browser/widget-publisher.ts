import type { WidgetPublisher } from '@/services/widgets/widget-publisher';
import { buildTimeline } from '@/services/widgets/widget-timeline';

/** A browser has no widgets, so their timeline goes to localStorage, where it can be inspected. */
export const browserWidgetPublisher: WidgetPublisher = {
  async publish(content) {
    const entries = await buildTimeline(content);
    localStorage.setItem('wicklight-dev/widget', JSON.stringify({ theme: content.theme, entries }));
  },
};
