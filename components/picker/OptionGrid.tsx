import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles } from '@/contexts/ThemeContext';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

interface OptionGridProps {
  options: readonly number[];
  selectedOption: number | undefined;
  minCellWidth?: number;
  formatOption?(option: number): string;
  onSelect(option: number): void;
}

export function OptionGrid({
  options,
  selectedOption,
  minCellWidth = 56,
  formatOption = String,
  onSelect,
}: OptionGridProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.lg;
  const columnCount = Math.max(1, Math.floor(gridWidth / (minCellWidth * fontScale)));
  // Rounded down, or the last cell of a row could wrap.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <View style={styles.grid}>
      {options.map((option) => (
        <View key={option} style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            onPress={() => onSelect(option)}
            style={[styles.option, option === selectedOption && styles.selected]}
          >
            <Text
              variant="label"
              color={option === selectedOption ? 'onAccent' : 'text'}
              isCentered
            >
              {formatOption(option)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    flexGrow: 1,
    minHeight: SIZES.button,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
