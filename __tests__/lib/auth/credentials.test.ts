import { expect, test } from 'vitest';
import {
  isValidEmail,
  isValidSignInCode,
  normalizeEmail,
  normalizeSignInCode,
} from '@/lib/auth/credentials';

test.each([
  ' Ana@Example.org ',
  'ana@example.org\n',
  '\u00a0ana@example.org',
  '\u202aana@example.org\u202c',
  'ａｎａ＠example.org',
])('normalizes the address %j', (input) => {
  expect(normalizeEmail(input)).toBe('ana@example.org');
});

test.each(["o'neil+bible@mail.example.org", 'a@b.example', `${'a'.repeat(242)}@example.org`])(
  'accepts the address %s',
  (email) => {
    expect(isValidEmail(email)).toBe(true);
  }
);

test.each([
  '',
  'ana',
  'ana@example',
  'ana@example..org',
  'ana @example.org',
  'ana@example.org,eve@example.org',
  'ana@example.org\nbcc: eve@example.org',
  `${'a'.repeat(243)}@example.org`,
])('rejects the address %j', (email) => {
  expect(isValidEmail(email)).toBe(false);
});

test.each(['012 345', '012-345', ' 012345.\n', '012\u202f345', '０１２３４５', '\u200e012345'])(
  'normalizes the code %j',
  (input) => {
    expect(normalizeSignInCode(input)).toBe('012345');
  }
);

test.each(['', '12345', '1234567', '12345a'])('rejects the code %j', (code) => {
  expect(isValidSignInCode(code)).toBe(false);
});
