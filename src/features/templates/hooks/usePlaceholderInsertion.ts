import { useRef, useState } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';
import {
  insertPlaceholder,
  type PlaceholderName,
  type TextSelection,
} from '../domain/placeholders';

/** Inserts placeholders at the cursor of the input that receives inputProps. Until it has one, they are appended. */
export function usePlaceholderInsertion(
  text: string,
  onChangeText: (text: string) => void,
) {
  const selectionRef = useRef<TextSelection>(undefined);
  // Set only right after an insertion: a permanently controlled selection lags behind fast typing.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  return {
    inputProps: {
      selection: forcedSelection,
      onChange: () => setForcedSelection(undefined),
      onSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent) {
        selectionRef.current = nativeEvent.selection;
        setForcedSelection(undefined);
      },
    },
    insertAtCursor(name: PlaceholderName) {
      const selection = selectionRef.current ?? {
        start: text.length,
        end: text.length,
      };
      const { text: newText, cursor } = insertPlaceholder(
        text,
        selection,
        name,
      );
      selectionRef.current = { start: cursor, end: cursor };
      setForcedSelection(selectionRef.current);
      onChangeText(newText);
    },
  };
}
