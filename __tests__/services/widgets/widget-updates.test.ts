import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { requireTranslations } from '@/__tests__/support/sqlite';
import { launchRuntime } from '@/__tests__/support/test-device';
import { parseVerseLink } from '@/lib/bible/verse-link';
import { selectDailyRef } from '@/lib/daily/daily-verse';
import { formatLocalDate } from '@/lib/dates/local-date';
import { buildTimeline } from '@/services/widgets/widget-timeline';
import { startWidgetUpdates } from '@/services/widgets/widget-updates';

beforeEach(() => {
  vi.stubEnv('TZ', 'America/Moncton');
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-10-30T21:54:00-03:00') });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

async function setUpWidgets(publish = vi.fn(async () => {})) {
  const services = await launchRuntime();
  await services.reading.switchTranslation('kjv', { isReading: false });
  startWidgetUpdates({ ...services, widgets: { publish } });
  async function listPublished() {
    await new Promise((resolve) => setImmediate(resolve));
    return publish.mock.calls.map(([content]) => content);
  }
  return { ...services, listPublished };
}

describe('publishing', () => {
  test('is not repeated for a swipe, another setting or a return on the same day', async () => {
    const { reading, deviceStore, deviceStatus, listPublished } = await setUpWidgets();
    await reading.stepToIndex(1);
    deviceStore.setState({ textSize: 'XL' });
    deviceStatus.setState({ isForeground: true });
    expect(await listPublished()).toMatchObject([{ translationId: 'kjv', theme: 'system' }]);
  });

  test('follows the theme and the translation', async () => {
    const { reading, deviceStore, listPublished } = await setUpWidgets();
    deviceStore.setState({ theme: 'dark' });
    await reading.switchTranslation('web', { isReading: false });
    expect((await listPublished()).slice(1)).toMatchObject([
      { translationId: 'kjv', theme: 'dark' },
      { translationId: 'web', theme: 'dark' },
    ]);
  });

  test('ignores a jump into another translation', async () => {
    const { reading, library, listPublished } = await setUpWidgets();
    await reading.jumpToVerse(await library.findVerse('43.3.16', ['web']), 'saved');
    expect(await listPublished()).toHaveLength(1);
  });

  test('is repeated on a return on the next day', async () => {
    const { deviceStatus, listPublished } = await setUpWidgets();
    vi.setSystemTime(new Date('2027-10-31T00:01:00-03:00'));
    deviceStatus.setState({ isForeground: true });
    expect(await listPublished()).toHaveLength(2);
  });

  test('is retried on the next return after a failure', async () => {
    const publish = vi.fn().mockRejectedValueOnce(new Error('Disk full'));
    const { deviceStatus, listPublished } = await setUpWidgets(publish);
    await listPublished();
    deviceStatus.setState({ isForeground: true });
    expect(await listPublished()).toHaveLength(2);
  });

  test("labels a verse in its translation's numbering, and links to its ref", async (context) => {
    requireTranslations(context, 'dra');
    const { reading, listPublished } = await setUpWidgets();
    await reading.switchTranslation('dra', { isReading: false });
    const [, content] = await listPublished();
    expect(await content.loadVerse('19.119.105')).toEqual({
      text: expect.stringContaining('Thy word is a lamp to my feet'),
      label: 'Psalm 118:105',
      translationCode: 'DRA',
      url: 'wicklight://verse/19.119.105?origin=widget',
    });
  });
});

describe('the timeline', () => {
  async function loadTimeline() {
    const { listPublished } = await setUpWidgets();
    const [content] = await listPublished();
    return buildTimeline(content);
  }

  test('starts each entry at local midnight, across a change of clocks', async () => {
    const entries = await loadTimeline();
    expect(entries[0].date).toEqual(new Date('2027-10-30T00:00:00-03:00'));
    expect(entries[9].date).toEqual(new Date('2027-11-08T00:00:00-04:00'));
  });

  test('links each day to its own daily verse', async () => {
    const entries = (await loadTimeline()).slice(0, -1);
    expect(entries.map(({ verse }) => parseVerseLink(verse.url))).toEqual(
      entries.map(({ date }) => ({ ref: selectDailyRef(formatLocalDate(date)), origin: 'widget' }))
    );
  });

  test('ends after 60 days with an entry that has no verse', async () => {
    expect((await loadTimeline()).at(-1)).toEqual({ date: new Date('2027-12-29T00:00:00-04:00') });
  });
});
