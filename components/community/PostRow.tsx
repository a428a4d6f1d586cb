import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { defineStyles } from '@/contexts/ThemeContext';
import type { Post } from '@/lib/community/posts';
import { formatAge } from '@/services/language/format';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

const AVATAR_SIZE = 36;

interface PostRowProps {
  post: Post;
  isPending: boolean;
  onOpenMenu(): void;
  children: ReactNode;
}

export function PostRow({ post, isPending, onOpenMenu, children }: PostRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [initial = ''] = post.nameShown;
  return (
    <View testID="post" style={[styles.row, isPending && styles.pending]}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="label" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <Column fill gap="xs">
        <View style={styles.byline}>
          <Text variant="strong" numberOfLines={1}>
            {post.nameShown}
          </Text>
          <Text variant="caption" color="muted">
            {isPending ? t('posts.sending') : formatAge(post.createdAt)}
          </Text>
        </View>
        <Text>{post.body}</Text>
        {post.status !== 'visible' && (
          <Text variant="label" color="accent">
            {t(`posts.statuses.${post.status}`)}
          </Text>
        )}
        {children}
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        size={SIZES.smallIcon}
        label={t('posts.options', { name: post.nameShown })}
        disabled={isPending}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  pending: { pointerEvents: 'none' },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.line,
  },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingRight: SPACING.xxxl,
  },
  menuButton: { position: 'absolute', top: SPACING.xs, right: SPACING.sm },
}));
