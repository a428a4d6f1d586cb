import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionNotice } from '@/components/ui/ConnectionNotice';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Touchable } from '@/components/ui/Touchable';
import { useBufferedPosts } from '@/hooks/community/use-buffered-posts';
import { useComposer } from '@/hooks/community/use-composer';
import type { PostFeed } from '@/hooks/community/use-post-feed';
import type { Prayer, Voice } from '@/lib/community/posts';
import { Composer } from './Composer';
import { PagedList } from './PagedList';
import { PostMenu } from './PostMenu';
import { PostRow } from './PostRow';

interface PostBoardProps<Item extends Voice | Prayer> {
  feed: PostFeed<Item>;
  emptyIcon: IconName;
  header?: ReactElement;
  renderPostActions?(post: Item): ReactNode;
}

/** A live list of posts above its composer. Voices and the prayer wall are both one of these. */
export function PostBoard<Item extends Voice | Prayer>({
  feed,
  emptyIcon,
  header,
  renderPostActions,
}: PostBoardProps<Item>) {
  const { t } = useTranslation();
  const { type } = feed.source;
  const listRef = useRef<FlashListRef<Item>>(null);
  const [menuPost, setMenuPost] = useState<Item>();
  const { pendingPost, ...composer } = useComposer(feed);
  const { visiblePosts, bufferedCount, flushBufferedPosts } = useBufferedPosts(feed.posts ?? []);
  const posts = pendingPost
    ? [pendingPost, ...visiblePosts.filter(({ id }) => id !== pendingPost.id)]
    : visiblePosts;

  function showNewest(): void {
    flushBufferedPosts();
    // The new rows must be laid out first, or the list keeps the old first row in view.
    requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }));
  }

  function renderPost(post: Item) {
    const isPending = post === pendingPost;
    return (
      <PostRow post={post} isPending={isPending} onOpenMenu={() => setMenuPost(post)}>
        {renderPostActions?.(post)}
      </PostRow>
    );
  }

  return (
    <>
      <Column fill>
        <PagedList
          ref={listRef}
          query={feed.query}
          items={posts}
          header={header}
          emptyState={
            <StatusMessage
              icon={emptyIcon}
              title={t(`posts.${type}.emptyTitle`)}
              message={t(`posts.${type}.emptyMessage`)}
            />
          }
          offlineTitle={t(`posts.${type}.offline`)}
          getKey={(post) => post.id}
          renderItem={renderPost}
          onRefresh={() => feed.refreshPosts().then(showNewest)}
        />
        {bufferedCount > 0 && (
          <View style={styles.arrivals}>
            <Touchable onPress={showNewest}>
              <Pill
                isFilled
                icon="arrow-up"
                label={t(`posts.${type}.arrivals`, { total: bufferedCount })}
              />
            </Touchable>
          </View>
        )}
      </Column>
      {feed.posts && !feed.isLive && !composer.error && (
        <ConnectionNotice message={t(`posts.${type}.offline`)} onRefresh={feed.refreshPosts} />
      )}
      <Composer type={type} composer={composer} onSubmitted={showNewest} />
      {menuPost && <PostMenu feed={feed} post={menuPost} onClose={() => setMenuPost(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  arrivals: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
