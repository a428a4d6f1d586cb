import type { Ref } from '@/lib/bible/ref';
import type { Verse } from '@/lib/bible/verse';
import type { AccountState } from '@/services/storage/schema';
import type { AccountStore } from '@/services/storage/stored-state';
import type { VerseCounts } from './verse-counts';

export interface AmenState {
  /** The verse's refs that have this reader's Amen. The flame is lit if there are any. */
  amenRefs: Ref[];
  count: number;
}

/** Overlays the reader's unconfirmed intents on the server's counts, which may be absent. */
export function computeAmenState(
  verse: Verse,
  counts: readonly VerseCounts[],
  { pendingAmens, confirmedAmens }: Pick<AccountState, 'pendingAmens' | 'confirmedAmens'>
): AmenState {
  const state: AmenState = { amenRefs: [], count: 0 };
  for (const ref of verse.refs) {
    const server = counts.find((item) => item.ref === ref);
    const hasAmen = pendingAmens[ref] ?? server?.amen ?? confirmedAmens.includes(ref);
    const othersCount = server ? server.amenCount - Number(server.amen) : 0;
    state.count += othersCount + Number(hasAmen);
    if (hasAmen) state.amenRefs.push(ref);
  }
  return state;
}

/** Records the intended state, not a toggle, so that sending it twice is harmless. */
export function toggleAmen(
  accountStore: AccountStore,
  verse: Verse,
  counts: readonly VerseCounts[]
): void {
  const state = accountStore.getState();
  const { amenRefs } = computeAmenState(verse, counts, state);
  const intents = amenRefs.length > 0 ? amenRefs.map((ref) => [ref, false]) : [[verse.ref, true]];
  accountStore.setState({
    pendingAmens: { ...state.pendingAmens, ...Object.fromEntries(intents) },
  });
}
