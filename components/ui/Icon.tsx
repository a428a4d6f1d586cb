import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { SIZES } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, color = 'text', size = SIZES.icon }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
