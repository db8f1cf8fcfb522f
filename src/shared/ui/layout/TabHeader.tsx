import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, Text } from '../primitives/Text';

/** The large title of a tab. children are IconButtons. */
export function TabHeader({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>) {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-3 pt-4">
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {children}
    </View>
  );
}
