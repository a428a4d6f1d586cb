import { useWindowDimensions, View } from 'react-native';
import { defineStyles } from '@/contexts/ThemeContext';
import { RADII, SPACING } from '@/theme/tokens';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_ROW_WIDTH = 210;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption(option: Value): string;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  formatOption,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Segments are equally wide, and wrap once large system text no longer fits them in a row.
  const flexBasis = (MIN_ROW_WIDTH * useWindowDimensions().fontScale) / options.length;
  return (
    <Column gap="sm">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, { flexBasis }, option === value && styles.selected]}
          >
            <Text variant="label" color={option === value ? 'onAccent' : 'text'} isCentered>
              {formatOption(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
