import { describe, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { computeAmenState, toggleAmen } from '@/services/community/amens';
import { DEFAULT_ACCOUNT_STATE } from '@/services/storage/schema';

describe('a verse that covers several refs', () => {
  const verse = { ref: '19.53.1', refs: ['19.53.0', '19.53.1'] };
  const counts = [
    { ref: '19.53.0', amenCount: 2, amen: true },
    { ref: '19.53.1', amenCount: 5, amen: false },
  ];

  it('shows the Amens of all of them', () => {
    expect(computeAmenState(verse, counts, DEFAULT_ACCOUNT_STATE)).toEqual({
      count: 7,
      amenRefs: ['19.53.0'],
    });
  });

  it('removes an Amen from whichever ref has it', () => {
    const store = createStore(() => DEFAULT_ACCOUNT_STATE);
    toggleAmen(store, verse, counts);
    expect(store.getState().pendingAmens).toEqual({ '19.53.0': false });
  });

  it('adds an Amen to the first ref that is not a title', () => {
    const store = createStore(() => DEFAULT_ACCOUNT_STATE);
    toggleAmen(store, verse, []);
    expect(store.getState().pendingAmens).toEqual({ '19.53.1': true });
  });
});
