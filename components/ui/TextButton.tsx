import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { SIZES, SPACING } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A minor action that aligns with the text around it. */
export function TextButton({ label, icon, color = 'accent', ...props }: TextButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      {icon && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
      <Text variant={color === 'muted' ? 'caption' : 'label'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    flexShrink: 1,
    gap: SPACING.xs,
  },
});
