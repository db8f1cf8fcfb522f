import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { Card } from './Card';

/** A row of key figures. A value of null shows a dash. */
export function FigureCard({
  figures,
}: {
  figures: { label: string; value: string | null }[];
}) {
  return (
    <Card className="flex-row flex-wrap justify-between gap-2 p-3.5">
      {figures.map(({ label, value }) => (
        <View key={label} accessible>
          <Text
            variant="figure"
            color={value === null ? 'secondary' : 'foreground'}
          >
            {value ?? '–'}
          </Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </Card>
  );
}
