import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { Card, Filled, Icon, Skyline, Tinted } from '../../../shared/ui';

const CELL_WIDTHS = [
  ['w-8', 'w-4', 'w-5'],
  ['w-6', 'w-5', 'w-4'],
  ['w-7', 'w-3', 'w-5'],
];

/** A small table that turns into house fronts. */
export function ImportIllustration() {
  return (
    <View
      aria-hidden
      className="w-full max-w-80 flex-row items-center gap-3 self-center"
    >
      <Card className="w-28">
        <Tinted tone="success" className="flex-row gap-2 p-2.5">
          <Filled tone="success" className="h-1.5 w-8 rounded-full" />
          <Filled tone="success" className="h-1.5 flex-1 rounded-full" />
          <Filled tone="success" className="h-1.5 flex-1 rounded-full" />
        </Tinted>
        {CELL_WIDTHS.map((widths, rowIndex) => (
          <View
            key={rowIndex}
            className="flex-row gap-2 border-t border-border px-2.5 py-2"
          >
            {widths.map((width, columnIndex) => (
              <View
                key={width}
                className={columnIndex === 0 ? 'w-8' : 'flex-1'}
              >
                <View className={`h-1.5 rounded-full bg-border ${width}`} />
              </View>
            ))}
          </View>
        ))}
      </Card>
      <Icon icon={ArrowRight} color="secondary" />
      <View className="flex-1">
        <Skyline />
      </View>
    </View>
  );
}
