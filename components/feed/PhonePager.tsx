import { type Ref, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '@/services/feed/pager';

/** Only the phone entry may import this file: the library crashes a browser on load. */
export function PhonePager({
  ref,
  slotCount,
  initialSlot,
  renderSlot,
  onSlotChange,
  onMoveStart,
  onIdle,
}: PagerProps) {
  const isSwiping = useRef(false);
  const slots = Array.from({ length: slotCount }, (_, slot) => slot);
  return (
    <PagerView
      ref={ref as Ref<PagerView>}
      testID="phone-pager"
      style={styles.pager}
      orientation="vertical"
      initialPage={initialSlot}
      onPageScroll={({ nativeEvent }) => {
        // During setPage, iOS reports the target first and then scrolls from the old page.
        if (isSwiping.current) onSlotChange(Math.round(nativeEvent.position + nativeEvent.offset));
      }}
      onPageSelected={({ nativeEvent }) => onSlotChange(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) => {
        isSwiping.current = nativeEvent.pageScrollState !== 'idle';
        if (isSwiping.current) onMoveStart();
        else onIdle();
      }}
    >
      {slots.map((slot) => (
        <View key={slot}>{renderSlot(slot)}</View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
