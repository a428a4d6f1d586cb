import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberGate } from '@/components/account/MemberGate';
import { PostBoard } from '@/components/community/PostBoard';
import { QuotedVerse } from '@/components/scripture/QuotedVerse';
import { StackScreen } from '@/components/ui/Screen';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';
import { usePostFeed } from '@/hooks/community/use-post-feed';
import type { Verse } from '@/lib/bible/verse';
import { createVoiceSource } from '@/services/community/post-sources';
import { invalidateCounts } from '@/services/community/verse-counts';
import { SPACING } from '@/theme/tokens';

function Voices({ verse }: { verse: Verse }) {
  const { queryClient } = useAccountScope();
  const feed = usePostFeed(createVoiceSource(verse));
  // Posts added or removed here change the feed's count.
  useEffect(() => () => invalidateCounts(queryClient), [queryClient]);
  return (
    <PostBoard
      feed={feed}
      emptyIcon="chatbubbles-outline"
      header={
        <View style={styles.quote}>
          <QuotedVerse verse={verse} />
        </View>
      }
    />
  );
}

export function VoicesScreen({ route }: ScreenProps<'Voices'>) {
  const { t } = useTranslation();
  const { verse } = route.params;
  return (
    <StackScreen title={t('voices.title')}>
      <MemberGate message={t('voices.invitation')} header={<QuotedVerse verse={verse} />}>
        <Voices verse={verse} />
      </MemberGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  quote: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
