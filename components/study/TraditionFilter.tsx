import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { formatTradition } from '@/services/study/traditions';
import { SPACING } from '@/theme/tokens';

// Leaves the previous chip partly in view.
const CHIP_LEAD = 100;

interface TraditionFilterProps {
  traditions: readonly string[];
  /** Null selects all traditions. */
  selectedTradition: string | null;
  onSelect(tradition: string | null): void;
}

export function TraditionFilter({ traditions, selectedTradition, onSelect }: TraditionFilterProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent, tradition: string | null): void {
    if (tradition === selectedTradition)
      scrollRef.current?.scrollTo({
        x: Math.max(0, nativeEvent.layout.x - CHIP_LEAD),
        animated: false,
      });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('study.filter')}
      contentContainerStyle={styles.chips}
    >
      {[null, ...traditions].map((tradition) => (
        <Touchable
          key={tradition}
          onLayout={(event) => scrollToChip(event, tradition)}
          role="radio"
          aria-checked={tradition === selectedTradition}
          onPress={() => onSelect(tradition)}
        >
          <Pill
            label={tradition === null ? t('study.allTraditions') : formatTradition(tradition)}
            isFilled={tradition === selectedTradition}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});
