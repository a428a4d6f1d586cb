import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { BarButton } from '@/components/ui/BarButton';
import { Icon } from '@/components/ui/Icon';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import type { Verse } from '@/lib/bible/verse';
import { computeAmenState, toggleAmen } from '@/services/community/amens';
import type { VerseCounts } from '@/services/community/verse-counts';
import { playTapHaptic } from '@/services/device/haptics';
import { formatCount } from '@/services/language/format';

function AnimatedFlame() {
  return (
    <Animated.View entering={ZoomIn.springify()}>
      <Icon name="flame" color="flame" />
    </Animated.View>
  );
}

export function AmenButton({ verse, counts }: { verse: Verse; counts: readonly VerseCounts[] }) {
  const { t } = useTranslation();
  const { accountStore } = useAccountScope();
  const { amenRefs, count } = computeAmenState(verse, counts, useStore(accountStore));
  const hasAmen = amenRefs.length > 0;
  // The flame animates when it is tapped, and not when a swipe reaches a lit verse.
  const [tappedRef, setTappedRef] = useState<string>();

  function handlePress(): void {
    playTapHaptic();
    setTappedRef(verse.ref);
    toggleAmen(accountStore, verse, counts);
  }

  return (
    <BarButton
      label={count > 0 ? formatCount(count) : t('feed.amen')}
      aria-label={t(hasAmen ? 'feed.removeAmen' : 'feed.sayAmen', { total: count })}
      onPress={handlePress}
    >
      {hasAmen && tappedRef === verse.ref ? (
        <AnimatedFlame />
      ) : (
        <Icon name={hasAmen ? 'flame' : 'flame-outline'} color={hasAmen ? 'flame' : 'text'} />
      )}
    </BarButton>
  );
}
