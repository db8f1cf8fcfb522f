import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export interface FieldMessageProps {
  error?: string;
  warning?: string;
}

export function FieldMessage({ error, warning }: FieldMessageProps) {
  if (!error && !warning) {
    return null;
  }
  const color = error ? 'danger' : 'warning';
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row gap-1.5"
    >
      <View className="pt-px">
        <Icon
          icon={error ? CircleAlert : TriangleAlert}
          size={14}
          color={color}
        />
      </View>
      <Text variant="badge" color={color} className="flex-1">
        {error || warning}
      </Text>
    </View>
  );
}
