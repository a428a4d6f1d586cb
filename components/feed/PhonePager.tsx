import type { Ref } from 'react';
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
  const slots = Array.from({ length: slotCount }, (_, slot) => slot);
  return (
    <PagerView
      ref={ref as Ref<PagerView>}
      testID="phone-pager"
      style={styles.pager}
      orientation="vertical"
      initialPage={initialSlot}
      onPageScroll={({ nativeEvent }) =>
        onSlotChange(Math.round(nativeEvent.position + nativeEvent.offset))
      }
      onPageSelected={({ nativeEvent }) => onSlotChange(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) =>
        nativeEvent.pageScrollState === 'idle' ? onIdle() : onMoveStart()
      }
    >
      {slots.map((slot) => (
        <View key={slot}>{renderSlot(slot)}</View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
