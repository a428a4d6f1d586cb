import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createUserTextSchema } from '@/server/http/schemas';

const schema = z.compile(createUserTextSchema(30));

test('overlong text is rejected without being normalized', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  const { error } = schema.safeParse(`a${'\u0301\u0323'.repeat(8000)}`);
  expect(normalize).not.toHaveBeenCalled();
  expect(error.issues).toMatchObject([{ message: 'must have at most 30 characters' }]);
});

test('decomposed and padded text of the maximum length is accepted', () => {
  const text = 'ᾂ'.repeat(30);
  expect(schema.parse(text.normalize('NFD') + ' '.repeat(1000))).toBe(text);
});
