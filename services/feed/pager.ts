import type { ReactNode, Ref } from 'react';

export interface PagerHandle {
  setPage(slot: number): void;
  setPageWithoutAnimation(slot: number): void;
}

/** A vertical pager with a fixed number of slots. Events may be late, repeated or missing. */
export interface PagerProps {
  ref: Ref<PagerHandle>;
  slotCount: number;
  initialSlot: number;
  renderSlot(slot: number): ReactNode;
  /** Reports the slot that covers most of the screen. */
  onSlotChange(slot: number): void;
  onMoveStart(): void;
  onIdle(): void;
}
