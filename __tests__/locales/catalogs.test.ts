import { expect, it } from 'vitest';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';

/** The catalog with each string replaced by its sorted placeholders. */
function extractPlaceholders(catalog) {
  return JSON.parse(JSON.stringify(catalog), (_key, value) =>
    typeof value === 'string' ? (value.match(/\{\{\w+\}\}/g) ?? []).sort().join() : value
  );
}

it.each(Object.entries({ es, fr }))(
  '%s has the keys and placeholders of English',
  (_language, catalog) => {
    expect(extractPlaceholders(catalog)).toEqual(extractPlaceholders(en));
  }
);
