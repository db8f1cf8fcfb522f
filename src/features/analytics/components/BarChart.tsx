import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n';
import {
  Card,
  Filled,
  SectionHeader,
  Text,
  type Tone,
} from '../../../shared/ui';
import { ChartRow, ChartText } from './ChartRow';

interface Bar {
  label: string;
  tone: Tone;
  /** Null shows a dash. */
  value: number | null;
  /** value with its unit, for screen readers. */
  valueDescription: string;
}

export function BarChart({
  title,
  caption,
  bars,
}: {
  title: string;
  caption?: string;
  bars: Bar[];
}) {
  const { formatNumber } = useFormatters();
  const maxValue = Math.max(...bars.map(({ value }) => value ?? 0));
  return (
    <View>
      <SectionHeader title={title} />
      <Card className="gap-1.5 px-3.5 py-3">
        {bars.map(({ label, tone, value, valueDescription }) => (
          <ChartRow
            key={label}
            description={`${label}: ${valueDescription}`}
            label={<ChartText numberOfLines={2}>{label}</ChartText>}
            valueText={value === null ? '–' : formatNumber(value)}
          >
            <View className="h-2.5 rounded-full bg-muted">
              {value !== null && value > 0 && (
                <Filled
                  tone={tone}
                  className="h-2.5 min-w-2.5 rounded-full"
                  style={{ width: `${(value * 100) / maxValue}%` }}
                />
              )}
            </View>
          </ChartRow>
        ))}
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </Card>
    </View>
  );
}
