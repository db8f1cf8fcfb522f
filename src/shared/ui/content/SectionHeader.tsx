import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import type { TextColor } from '../theme/tokens';

export function SectionHeader({
  title,
  color,
  trailing,
}: {
  title: string;
  color?: TextColor;
  trailing?: ReactNode;
}) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3 pt-2">
      <Text role="heading" variant="section" color={color} className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
