import {
  Children,
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../layout/useHasLargeText';
import { FieldMessage } from './FieldMessage';

type ErrorReporter = (label: string, error: string | undefined) => void;

export const FieldRowContext = createContext<ErrorReporter | null>(null);

/** Fields side by side. Their errors appear below the row, as a column is too narrow for them. */
export function FieldRow({ children }: PropsWithChildren) {
  const hasLargeText = useHasLargeText();
  const [errorsByLabel, setErrorsByLabel] = useState<
    Record<string, string | undefined>
  >({});
  const reportError = useCallback<ErrorReporter>(
    (label, error) =>
      setErrorsByLabel(previous => ({ ...previous, [label]: error })),
    [],
  );
  const errors = Object.entries(errorsByLabel).filter(([, error]) => error);
  const [firstLabel] = Object.keys(errorsByLabel);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <FieldRowContext value={reportError}>
          {hasLargeText
            ? Children.map(children, child => (
                <View className="w-full flex-row">{child}</View>
              ))
            : children}
        </FieldRowContext>
      </View>
      {errors.map(([label, error]) => (
        <FieldMessage
          key={label}
          error={label === firstLabel ? error : `${label}: ${error}`}
        />
      ))}
    </View>
  );
}
