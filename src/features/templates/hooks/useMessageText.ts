import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateIssue } from '../../../shared/forms';
import {
  createFormatters,
  useFormatters,
  type Language,
} from '../../../shared/i18n';
import {
  fillPlaceholders,
  joinSegments,
  PLACEHOLDER_NAMES,
  removePlaceholder,
  type PlaceholderName,
  type PlaceholderValues,
} from '../domain/placeholders';
import {
  formatPlaceholderData,
  parsePlaceholderInputs,
  type PlaceholderData,
} from '../domain/placeholderValues';

interface EditedText {
  text: string;
  /** The values that were filled in before the user edited text. */
  filledValues: string[];
}

interface SourceText {
  text: string;
  /** True for a draft, which already contains the values of the records. */
  isFilled: boolean;
}

/** Fills source from recordData and from what the user types, with numbers formatted for language. */
export function useMessageText(
  source: SourceText,
  recordData: PlaceholderData,
  language: Language,
) {
  const { t, i18n } = useTranslation();
  const interfaceFormatters = useFormatters();
  const formatters = useMemo(
    () => createFormatters(language, i18n.getFixedT(language)),
    [language, i18n],
  );
  const [inputs, setInputs] = useState<PlaceholderValues>({});
  const [edited, setEdited] = useState<EditedText>();

  const parsedInputs = parsePlaceholderInputs(inputs, issue =>
    translateIssue(t, interfaceFormatters, issue),
  );
  const recordValues = formatPlaceholderData(recordData, formatters);
  const values = {
    ...formatPlaceholderData(parsedInputs.data, formatters),
    ...recordValues,
  };
  const current = edited ?? {
    text: source.text,
    filledValues: source.isFilled ? Object.values(recordValues) : [],
  };
  const segments = fillPlaceholders(current.text, values, current.filledValues);

  function changeText(text: string) {
    const newValues = segments
      .filter(({ kind }) => kind === 'filled')
      .map(segment => segment.text);
    setEdited({
      text,
      filledValues: Array.from(
        new Set([...current.filledValues, ...newValues]),
      ),
    });
  }

  return {
    segments,
    editorText: edited?.text ?? joinSegments(segments),
    hasUserInput: edited !== undefined || Object.values(inputs).some(Boolean),
    /** One for each placeholder of the text that the records cannot fill. */
    inputFields: PLACEHOLDER_NAMES.filter(
      name =>
        !recordValues[name] && segments.some(segment => segment.name === name),
    ).map(name => ({
      name,
      text: inputs[name] ?? '',
      error: parsedInputs.errors[name],
    })),
    changeText,
    changeInput: (name: PlaceholderName, text: string) =>
      setInputs({ ...inputs, [name]: text }),
    removePlaceholder: (name: PlaceholderName) =>
      changeText(removePlaceholder(segments, name)),
    /** Turns the name in the greeting of a filled text back into its placeholder, for a new recipient. */
    resetGreeting() {
      if ((edited || source.isFilled) && values.contact_name) {
        changeText(current.text.replace(values.contact_name, '{contact_name}'));
      }
    },
  };
}

export type MessageTextState = ReturnType<typeof useMessageText>;
