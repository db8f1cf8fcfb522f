import Check from 'lucide-react-native/icons/check';
import { CardList } from '../content/Card';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Filled } from '../primitives/Tinted';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/tokens';
import type { ChoiceProps } from './SegmentedControl';

export function RadioList<Value extends string>({
  options,
  value,
  onChange,
  dotTones,
}: ChoiceProps<Value> & { dotTones?: Record<Value, Tone> }) {
  return (
    <CardList>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="flex-row items-center gap-3 p-3.5"
        >
          {dotTones && (
            <Filled
              tone={dotTones[option.value]}
              className="h-2.5 w-2.5 rounded-full"
            />
          )}
          <Text variant="bodyMedium" className="flex-1">
            {option.label}
          </Text>
          {option.value === value && <Icon icon={Check} color="info" />}
        </Touchable>
      ))}
    </CardList>
  );
}
