import { expect, test } from 'vitest';
import { createTestOpener, requireTranslations } from '@/__tests__/support/sqlite';
import { TRANSLATION_IDS } from '@/lib/bible/translations';
import { isKnownLocation } from '@/server/position/known-location';

test.for(TRANSLATION_IDS)(
  'every verse of %s is a known location',
  async (translationId, context) => {
    requireTranslations(context, translationId);
    const database = await createTestOpener().openBibleDatabase(translationId);
    const addresses = await database.getAllAsync('select book, chapter, verse from verse');

    expect(addresses.length).toBeGreaterThan(31_000);
    expect(addresses.filter((address) => !isKnownLocation({ translationId, ...address }))).toEqual(
      []
    );
  }
);
