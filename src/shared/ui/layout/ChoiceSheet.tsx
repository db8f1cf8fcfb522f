import { useAppNavigation } from '../../navigation';
import { RadioList } from '../controls/RadioList';
import type { Option } from '../controls/SegmentedControl';
import { useAction } from '../feedback/useAction';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): Promise<void>;
}

/** A sheet that saves one of options and then closes. */
export function ChoiceSheet<Value extends string>({
  title,
  subtitle,
  options,
  value,
  onSelect,
}: ChoiceSheetProps<Value>) {
  const navigation = useAppNavigation();
  const { runAction } = useAction();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RadioList
        options={options}
        value={value}
        onChange={selectedValue =>
          runAction(() => onSelect(selectedValue).then(navigation.goBack))
        }
      />
    </Sheet>
  );
}
