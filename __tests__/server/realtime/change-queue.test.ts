import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createChangeQueue } from '@/server/realtime/change-queue';

const createChange = (id, topic = 'prayers') => ({ id, topic, previousStatus: 'visible' });

test('a slow change delays its own topic only', () => {
  const handleChange = vi.fn(() => new Promise(() => {}));
  const changes = [createChange('a'), createChange('b'), createChange('c', '1.1.1')];
  changes.forEach(createChangeQueue(handleChange));
  expect(handleChange.mock.calls.map(([{ id }]) => id)).toEqual(['a', 'c']);
});

test('equal changes collapse while waiting, but not into the one that is running', async () => {
  const handleChange = vi.fn(async () => {});
  const changes = ['a', 'a', 'b', 'a', 'b'].map((id) => createChange(id));
  changes.forEach(createChangeQueue(handleChange));
  await setImmediate();
  expect(handleChange.mock.calls.map(([{ id }]) => id)).toEqual(['a', 'a', 'b']);
});
