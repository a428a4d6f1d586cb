import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createWindow } from '@/lib/feed/pager-window';

const windows = fc
  .integer({ min: 1, max: 36_000 })
  .chain((pageCount) =>
    fc.nat(pageCount - 1).map((pageIndex) => createWindow(pageIndex, pageCount))
  );

describe('createWindow', () => {
  it('has no slot before the first page or after the last', () => {
    fc.assert(
      fc.property(windows, ({ slot, slotCount, pageIndex, pageCount }) => {
        expect(slot).toBeLessThanOrEqual(pageIndex);
        expect(slotCount - slot).toBeLessThanOrEqual(pageCount - pageIndex);
      }),
      { numRuns: 1000 }
    );
  });

  it('leaves room for 49 swipes each way, or for as many pages as remain', () => {
    fc.assert(
      fc.property(windows, ({ slot, slotCount, pageIndex, pageCount }) => {
        expect(slot).toBeGreaterThanOrEqual(Math.min(pageIndex, 49));
        expect(slotCount - 1 - slot).toBeGreaterThanOrEqual(
          Math.min(pageCount - 1 - pageIndex, 49)
        );
      }),
      { numRuns: 1000 }
    );
  });
});
