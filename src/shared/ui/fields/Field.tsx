import { useContext, useLayoutEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { FieldRowContext } from './FieldRow';

export interface FieldProps extends FieldMessageProps {
  label: string;
  /** The label then reaches screen readers only. */
  isLabelHidden?: boolean;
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
  const reportErrorToRow = useContext(FieldRowContext);
  useLayoutEffect(() => {
    if (reportErrorToRow) {
      reportErrorToRow(label, error);
      return () => reportErrorToRow(label, undefined);
    }
  }, [reportErrorToRow, label, error]);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      <FieldMessage
        error={reportErrorToRow ? undefined : error}
        warning={warning}
      />
    </View>
  );
}
