import { ActivityIndicator } from 'react-native';
import { defineStyles, useColors } from '@/contexts/ThemeContext';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = variant === 'filled' ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
      <Text variant="strong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  plain: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.accent },
}));
