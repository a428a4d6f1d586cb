import { describe, expect, it } from 'vitest';
import { launchRuntime } from '@/__tests__/support/test-device';

describe('the timestamp of the position', () => {
  it('is absent until something is read, even after a relaunch', async () => {
    const runtime = await (await launchRuntime()).relaunch();
    expect(runtime.getPosition()).toMatchObject({ book: 1, chapter: 1, verse: 1, readAt: null });
  });

  it('is not set by choosing a translation outside the feed', async () => {
    const runtime = await launchRuntime();
    await runtime.reading.switchTranslation('rv1909', { isReading: false });
    expect((await runtime.relaunch()).getPosition()).toMatchObject({
      translationId: 'rv1909',
      readAt: null,
    });
  });

  it('is set by a step, and unchanged by a relaunch', async () => {
    const runtime = await launchRuntime();
    await runtime.reading.stepToIndex(1);
    expect(runtime.getPosition().readAt).toBeTypeOf('number');
    expect((await runtime.relaunch()).getPosition()).toEqual(runtime.getPosition());
  });
});

describe('stepToIndex', () => {
  it('shows a loaded verse without waiting for a query', async () => {
    const runtime = await launchRuntime();
    await runtime.reading.stepToIndex(1);
    void runtime.reading.stepToIndex(40);
    expect(runtime.getVerseLabel()).toBe('Genesis 2:10');
  });

  it('ends at the last step when steps outrun the database', async () => {
    const { reading } = await launchRuntime();
    await Promise.all(Array.from({ length: 300 }, (_, index) => reading.stepToIndex(index + 1)));
    expect(reading.store.getState().verse.index).toBe(300);
  });
});

describe('a jump', () => {
  async function launchOnJump() {
    const runtime = await launchRuntime();
    await runtime.goToVerse('Jonah 1:17');
    await runtime.reading.jumpToVerse(await runtime.findVerse('John 3:16'), 'link');
    return runtime;
  }

  it('leaves the position where it was while the reader steps on', async () => {
    const runtime = await launchOnJump();
    const position = runtime.getPosition();
    await runtime.reading.stepToIndex(runtime.reading.store.getState().verse.index + 1);
    expect(runtime.getPosition()).toBe(position);
  });

  it('returns to the same verse after a change of translation', async () => {
    const runtime = await launchOnJump();
    await runtime.reading.switchTranslation('rv1909', { isReading: true });
    await runtime.reading.returnFromJump();
    expect(runtime.getVerseLabel()).toBe('Jonás 2:1');
  });
});
