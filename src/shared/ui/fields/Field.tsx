import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export interface FieldProps {
  label: string;
  /** The label then reaches screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  warning?: string;
  className?: string;
}

export function Field({
  label,
  isLabelHidden,
  error,
  warning,
  className = '',
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      <FieldMessage error={error} warning={warning} />
    </View>
  );
}

export function FieldMessage({
  error,
  warning,
}: Pick<FieldProps, 'error' | 'warning'>) {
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
