import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, color, size, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
