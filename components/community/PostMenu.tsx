import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '@/components/ui/Confirmation';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import type { PostFeed } from '@/hooks/community/use-post-feed';
import type { Prayer, Voice } from '@/lib/community/posts';
import { createBlock } from '@/services/api/generated';
import { showToast } from '@/services/toast/toasts';
import { ReportForm } from './ReportForm';

interface PostMenuProps<Item extends Voice | Prayer> {
  feed: PostFeed<Item>;
  post: Item;
  onClose(): void;
}

/** Its steps share one sheet, because iOS cannot present a modal while another is leaving. */
export function PostMenu<Item extends Voice | Prayer>({
  feed,
  post,
  onClose,
}: PostMenuProps<Item>) {
  const { t } = useTranslation();
  const { client, queryClient } = useAccountScope();
  const [step, setStep] = useState<'menu' | 'report' | 'block' | 'delete'>('menu');
  const target = { targetType: feed.source.type, targetId: post.id };
  const name = post.nameShown;
  const titles = {
    menu: name,
    report: t('report.title'),
    block: t('blocks.block', { name }),
    delete: t('posts.delete'),
  };

  async function blockAuthor(): Promise<void> {
    await createBlock({ client, body: target });
    feed.overlay.removePost(post.id);
    // A block changes every list and count of the account.
    void queryClient.invalidateQueries();
    await feed.refreshPosts();
    showToast(t('blocks.blocked', { name }));
  }

  async function deletePost(): Promise<void> {
    await feed.source.deletePost(client, post.id);
    feed.overlay.removePost(post.id);
  }

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && post.isMine && (
        <ListRow icon="trash-outline" label={titles.delete} onPress={() => setStep('delete')} />
      )}
      {step === 'menu' && !post.isMine && (
        <>
          <ListRow icon="flag-outline" label={titles.report} onPress={() => setStep('report')} />
          <ListRow icon="ban-outline" label={titles.block} onPress={() => setStep('block')} />
        </>
      )}
      {step === 'report' && <ReportForm {...target} />}
      {step === 'block' && (
        <Confirmation
          message={t('blocks.warning')}
          confirmLabel={t('blocks.confirm')}
          onConfirm={blockAuthor}
        />
      )}
      {step === 'delete' && (
        <Confirmation
          message={t('posts.deleteWarning')}
          confirmLabel={t('common.delete')}
          onConfirm={deletePost}
        />
      )}
    </Sheet>
  );
}
