import i18next from 'i18next';
import { afterEach, expect, it, vi } from 'vitest';
import en from '@/locales/en.json';
import { formatAge, formatCount, formatDate } from '@/services/language/format';

await i18next.init({ lng: 'en', resources: { en: { translation: en } } });
afterEach(() => vi.unstubAllEnvs());

it.each([
  [999, '999'],
  [1000, '1k'],
  [1299, '1.2k'],
  [999_999, '999k'],
  [1_250_000, '1.2M'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

it.each([
  ['2027-01-08T12:05:00', 'Now'],
  ['2027-01-08T11:58:00', '2 min'],
  ['2027-01-08T10:30:00', '1 h'],
  ['2027-01-07T08:00:00', 'Yesterday'],
  ['2027-01-03T08:00:00', 'Jan 3'],
  ['2026-12-25T08:00:00', 'Dec 25, 2026'],
])('formats the age of %s as %s', (createdAt, expected) => {
  expect(formatAge(createdAt, Date.parse('2027-01-08T12:00:00'))).toBe(expected);
});

it('keeps a retrieval date on its day west of Greenwich', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(formatDate('2027-01-07', 'long')).toBe('January 7, 2027');
});
