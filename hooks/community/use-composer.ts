import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { Prayer, Voice } from '@/lib/community/posts';
import { findTextProblem, normalizeUserText, TEXT_LIMITS } from '@/lib/text/user-text';
import { hasErrorCode } from '@/services/api/request-error';
import type { Draft } from '@/services/storage/schema';
import { showToast } from '@/services/toast/toasts';
import { useDraft } from './use-draft';
import type { PostFeed } from './use-post-feed';

export type ComposerState = Omit<ReturnType<typeof useComposer>, 'pendingPost'>;

/** The stored draft of a feed, and its delivery. The draft stays until the server confirms it. */
export function useComposer<Item extends Voice | Prayer>({ source, overlay }: PostFeed<Item>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceStore, runSync } = useRuntime();
  const { client } = useAccountScope();
  const { draft, editDraft, deleteDraft } = useDraft(source.draftKey);

  async function sendPost({ id, body, nameShown }: Item): Promise<Item> {
    const createPost = () => source.createPost(client, { id, body, nameShown });
    const { data } = await createPost().catch((error: unknown) => {
      if (!hasErrorCode(error, 'plan_required')) throw error;
      // A purchase or renewal may not have reached the server yet.
      return runSync().then(createPost);
    });
    return data;
  }

  const delivery = useMutation({
    mutationFn: sendPost,
    onSuccess(post) {
      overlay.addPost(post);
      deleteDraft(post.id);
    },
    onError(error) {
      if (!navigation.isFocused()) showToast(t('posts.notSent'));
      // The id belongs to a post that was delivered and then deleted.
      if (hasErrorCode(error, 'conflict')) editDraft({});
    },
  });

  return {
    draft,
    error: delivery.error,
    isSending: delivery.isPending,
    pendingPost: delivery.isPending ? delivery.variables : undefined,
    canSubmit:
      !delivery.isPending &&
      findTextProblem(draft.body, TEXT_LIMITS.post) === undefined &&
      findTextProblem(draft.nameShown, TEXT_LIMITS.name) !== 'too_long',

    changeDraft(changes: Partial<Draft>): void {
      editDraft(changes);
      if (delivery.isError) delivery.reset();
    },

    submitDraft(): void {
      const displayName = deviceStore.getState().account?.displayName ?? '';
      delivery.mutate(
        source.createPendingPost({
          id: draft.id,
          body: normalizeUserText(draft.body),
          nameShown: normalizeUserText(draft.nameShown) || displayName,
          createdAt: new Date().toISOString(),
          isMine: true,
          status: 'visible',
        })
      );
    },
  };
}
