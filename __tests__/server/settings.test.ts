import { expect, test } from 'vitest';
import { parseSettings, releaseSettingsSchema } from '@/server/settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://db.example/wicklight',
  SMTP_URL: 'smtps://user:secret@mail.example',
  MAIL_FROM: 'signin@wicklight.example',
  PUBLIC_URL: 'https://wicklight.example',
};

function parseWithOverrides(overrides) {
  return parseSettings(releaseSettingsSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

test('the defaults trust no proxy and no web origin', () => {
  expect(parseWithOverrides({ PORT: '' })).toMatchObject({
    PORT: 3000,
    TRUSTED_PROXIES: [],
    WEB_ORIGINS: [],
  });
});

test('a list may be separated by commas or spaces', () => {
  const { TRUSTED_PROXIES } = parseWithOverrides({
    TRUSTED_PROXIES: ' 10.0.0.0/8, ::1 192.0.2.1,',
  });
  expect(TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1', '192.0.2.1']);
});

test.each(Object.keys(REQUIRED_SETTINGS))('a blank %s is named', (name) => {
  expect(() => parseWithOverrides({ [name]: ' ' })).toThrow(new Error(`${name} is not set`));
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@db.example'],
  ['SMTP_URL', 'user:secret@mail.example'],
  ['MAIL_FROM', 'Wicklight'],
  ['PUBLIC_URL', 'wicklight.example'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['WEB_ORIGINS', '*'],
  ['APPLE_APP_IDS', 'app.wicklight'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ['LOG_LEVEL', 'loud'],
])('an invalid %s is named without its value', (name, value) => {
  const parseInvalid = () => parseWithOverrides({ [name]: value });
  expect(parseInvalid).toThrow(`${name} is invalid`);
  expect(parseInvalid).not.toThrow(value);
});
