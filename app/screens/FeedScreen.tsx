import { AccountQueries } from '@/components/account/AccountQueries';
import { ActionBar } from '@/components/feed/ActionBar';
import { ChapterProgress } from '@/components/feed/ChapterProgress';
import { FeedHeader } from '@/components/feed/FeedHeader';
import { PositionBanner } from '@/components/feed/PositionBanner';
import { VersePager } from '@/components/feed/VersePager';
import { ListenBar } from '@/components/listen/ListenBar';
import { ScreenFrame } from '@/components/ui/Screen';
import { useReadTracking } from '@/hooks/streak/use-read-tracking';

export function FeedScreen() {
  useReadTracking();
  return (
    <ScreenFrame hasTabBar isFullWidth>
      <FeedHeader />
      <ChapterProgress />
      <PositionBanner />
      <VersePager />
      <ListenBar />
      <AccountQueries>
        <ActionBar />
      </AccountQueries>
    </ScreenFrame>
  );
}
