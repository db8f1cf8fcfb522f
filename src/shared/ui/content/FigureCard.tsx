import { useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Text } from '../primitives/Text';
import { Card } from './Card';

/** Key figures in one row, or in two columns if they do not fit. A value of null shows a dash. */
export function FigureCard({
  figures,
}: {
  figures: { label: string; value: string | null }[];
}) {
  const [hasWrapped, setHasWrapped] = useState(false);

  function detectWrap({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.y > 0) {
      setHasWrapped(true);
    }
  }

  return (
    <Card className="px-2.5 py-3.5">
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {figures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            onLayout={detectWrap}
            className={`px-1 ${hasWrapped ? 'min-w-[50%]' : 'min-w-0'}`}
          >
            <Text
              variant="figure"
              color={value === null ? 'secondary' : 'foreground'}
            >
              {value ?? '–'}
            </Text>
            <Text variant="secondary">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
