import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import type { Draft } from '@/services/storage/schema';

const EMPTY_DRAFT: Draft = { id: '', body: '', nameShown: '' };

/** Text that is stored with the account as it is typed. */
export function useDraft(key: string) {
  const { accountStore } = useAccountScope();
  const draft = useStore(accountStore, (state) => state.drafts[key] ?? EMPTY_DRAFT);

  /** An edit makes a new id, because the server answers a known id with the text it already has. */
  function editDraft(changes: Partial<Draft>): void {
    const { [key]: storedDraft = EMPTY_DRAFT, ...otherDrafts } = accountStore.getState().drafts;
    const editedDraft = { ...storedDraft, ...changes, id: randomUUID() };
    const isEmpty = editedDraft.body === '' && editedDraft.nameShown === '';
    accountStore.setState({
      drafts: isEmpty ? otherDrafts : { ...otherDrafts, [key]: editedDraft },
    });
  }

  /** Keeps a draft that was edited after the one with `sentId` was sent. */
  function deleteDraft(sentId: string): void {
    if (accountStore.getState().drafts[key]?.id === sentId) editDraft(EMPTY_DRAFT);
  }

  return { draft, editDraft, deleteDraft };
}
