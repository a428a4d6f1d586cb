import { expect, it } from 'vitest';
import { applyPostEdits, createPostOverlay } from '@/services/community/post-overlay';

const OLDER = { id: 'older', createdAt: '2027-01-01T00:00:00.000Z', prayedCount: 0 };
const NEWER = { id: 'newer', createdAt: '2027-01-02T00:00:00.000Z', prayedCount: 0 };

function applyOverlay(posts, overlay) {
  return applyPostEdits(posts, overlay.store.getState().edits);
}

it('lists a post once when it is both pushed and fetched', () => {
  const overlay = createPostOverlay();
  overlay.addPost(NEWER);
  expect(applyOverlay([NEWER, OLDER], overlay)).toEqual([NEWER, OLDER]);
});

it('puts a restored post back in date order', () => {
  const overlay = createPostOverlay();
  overlay.removePost(OLDER.id);
  overlay.addPost(OLDER);
  expect(applyOverlay([NEWER], overlay)).toEqual([NEWER, OLDER]);
});

it('keeps a removed post out of a response that was in flight', () => {
  const overlay = createPostOverlay();
  const editsAtRequest = overlay.store.getState().edits;
  overlay.removePost(NEWER.id);
  overlay.discardEdits(editsAtRequest);
  expect(applyOverlay([NEWER, OLDER], overlay)).toEqual([OLDER]);
});

it('lets a later response replace an earlier change', () => {
  const overlay = createPostOverlay();
  overlay.changePost(OLDER.id, { prayedCount: 1 });
  overlay.discardEdits(overlay.store.getState().edits);
  expect(applyOverlay([{ ...OLDER, prayedCount: 9 }], overlay)[0].prayedCount).toBe(9);
});
