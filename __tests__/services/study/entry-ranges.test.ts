import { expect, it } from 'vitest';
import { requireTranslations } from '@/__tests__/support/sqlite';
import { launchRuntime } from '@/__tests__/support/test-device';
import { labelEntryRanges } from '@/services/study/entry-ranges';

const { library } = await launchRuntime();

it.for([
  ['kjv', '43.3.1', '43.3.21', 'John 3:1–21'],
  ['kjv', '3.5.14', '3.6.7', 'Leviticus 5:14–6:7'],
  ['kjv', '19.51.0', '19.51.0', 'Psalm 51:1'],
  ['rv1909', '32.1.13', '32.1.17', 'Jonás 1:13–2:1'],
  ['dra', '19.51.1', '19.51.6', 'Psalm 50:3–8'],
  ['dra', '75.3.24', '75.3.24', 'Daniel 3:24'],
  ['bsb', '50.1.16', '50.1.17', 'Philippians 1:16–17'],
])('in %s, labels %s to %s as %s', async ([translationId, startRef, endRef, expected], context) => {
  requireTranslations(context, translationId);
  const [entry] = await labelEntryRanges(await library.getBible(translationId), [
    { startRef, endRef },
  ]);
  expect(entry.rangeLabel).toBe(expected);
});
