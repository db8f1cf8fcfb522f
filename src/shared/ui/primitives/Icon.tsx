import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { TextColor } from '../theme/tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: TextColor;
}

/** Decorative: the enclosing control carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
