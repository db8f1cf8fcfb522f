import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import {
  MAX_CONTROL_FONT_SCALE,
  Text,
  type TextProps,
} from '../../../shared/ui';

/** Text in a column of fixed width. */
export function ChartText(props: TextProps) {
  return (
    <Text
      variant="label"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      {...props}
    />
  );
}

interface ChartRowProps {
  /** What a screen reader says in place of the row. */
  description: string;
  label: ReactNode;
  valueText?: string;
}

/** children are the graphic between label and valueText. */
export function ChartRow({
  description,
  label,
  valueText,
  children,
}: PropsWithChildren<ChartRowProps>) {
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="min-h-7 flex-row"
    >
      <View className="w-[40%] justify-center pr-1">{label}</View>
      <View className="flex-1 justify-center">{children}</View>
      <View className="w-[15%] items-end justify-center">
        <ChartText variant="rowTitle">{valueText}</ChartText>
      </View>
    </View>
  );
}
