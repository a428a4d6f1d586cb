import { Mutex } from 'async-mutex';
import type { Ref } from '@/lib/bible/ref';
import { TRANSLATIONS, type TranslationId } from '@/lib/bible/translations';
import { formatLocationLabel } from '@/lib/bible/verse';
import { formatVerseLink } from '@/lib/bible/verse-link';
import { formatLocalDate } from '@/lib/dates/local-date';
import type { Library } from '@/services/bible/library';
import type { DeviceStatusStore } from '@/services/device/device-status';
import type { Reading } from '@/services/reading/reading';
import type { DeviceStore } from '@/services/storage/stored-state';
import type { WidgetPublisher, WidgetVerse } from './widget-publisher';

interface WidgetDependencies {
  library: Library;
  reading: Reading;
  deviceStore: DeviceStore;
  deviceStatus: DeviceStatusStore;
  widgets: WidgetPublisher;
}

async function loadWidgetVerse(
  library: Library,
  translationId: TranslationId,
  ref: Ref
): Promise<WidgetVerse> {
  const verse = await library.findVerse(ref, translationId);
  if (!verse) throw new Error(`No bundled translation has the daily ref ${ref}`);
  return {
    text: verse.text,
    label: formatLocationLabel(verse),
    translationCode: TRANSLATIONS[verse.translationId].code,
    url: formatVerseLink(ref, 'widget'),
  };
}

/** Publishes now, and again when the local day, the translation or the theme has changed. */
export function startWidgetUpdates(dependencies: WidgetDependencies): void {
  const { library, reading, deviceStore, deviceStatus, widgets } = dependencies;
  const mutex = new Mutex();
  let requestedKey: string | undefined;
  let hasFailed = false;

  function publishIfChanged(): void {
    // A jump can show a verse of another translation. The position has the reader's own.
    const { translationId } = reading.store.getState().position;
    const { theme } = deviceStore.getState();
    const now = new Date();
    const key = [formatLocalDate(now), now.getTimezoneOffset(), translationId, theme].join();
    if (key === requestedKey) return;
    requestedKey = key;
    hasFailed = false;

    const loadVerse = (ref: Ref) => loadWidgetVerse(library, translationId, ref);
    mutex
      .runExclusive(() => widgets.publish({ translationId, theme, loadVerse }))
      .catch(() => {
        hasFailed = true;
      });
  }

  publishIfChanged();
  reading.store.subscribe(publishIfChanged);
  deviceStore.subscribe(publishIfChanged);
  deviceStatus.subscribe(() => {
    // A failure is retried here, and not on every swipe. The widgets keep their last content.
    if (hasFailed) requestedKey = undefined;
    publishIfChanged();
  });
}
