import { expect, it, vi } from 'vitest';
import { launchRuntime } from '@/__tests__/support/test-device';

it('loses no position, saved verse or read day to failed writes', async () => {
  const reportFailure = vi.spyOn(console, 'error').mockImplementation(() => {});
  const runtime = await launchRuntime();
  const database = await runtime.device.databases.openReaderDatabase();
  await database.execAsync('PRAGMA query_only = ON');
  await runtime.goToVerse('Ruth 1:16');
  runtime.savedVerses.addVerse({ ...runtime.getPosition(), ref: '8.1.16', createdAt: 1 });
  runtime.readingLog.recordVerseRead();
  await runtime.storage.writeQueue.flush();
  expect(reportFailure).toHaveBeenCalledOnce();

  await database.execAsync('PRAGMA query_only = OFF');
  const relaunched = await runtime.relaunch();
  expect(relaunched.getVerseLabel()).toBe('Ruth 1:16');
  expect([...relaunched.savedVerses.store.getState().byRef.keys()]).toEqual(['8.1.16']);
  expect(relaunched.readingLog.store.getState().readDays).toHaveLength(1);
});
