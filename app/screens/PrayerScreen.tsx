import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { PostBoard } from '@/components/community/PostBoard';
import { PrayerActions } from '@/components/community/PrayerActions';
import { TabScreen } from '@/components/ui/Screen';
import { usePostFeed } from '@/hooks/community/use-post-feed';
import { PRAYER_SOURCE } from '@/services/community/post-sources';

function PrayerWall() {
  const feed = usePostFeed(PRAYER_SOURCE);
  return (
    <PostBoard
      feed={feed}
      emptyIcon="heart-outline"
      renderPostActions={(prayer) => <PrayerActions prayer={prayer} overlay={feed.overlay} />}
    />
  );
}

export function PrayerScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('prayers.title')}>
      <MemberGate message={t('prayers.invitation')}>
        <PrayerWall />
      </MemberGate>
    </TabScreen>
  );
}
