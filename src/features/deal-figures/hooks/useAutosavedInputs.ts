import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useUserSession } from '../../../shared/context';
import { translateIssue } from '../../../shared/forms';
import { getErrorMessage, useFormatters } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast } from '../../../shared/ui';
import { updateProperty } from '../../properties';
import {
  filterDrafts,
  parseDrafts,
  type InputDrafts,
  type InputName,
} from '../domain/inputDrafts';

const AUTOSAVE_DELAY_MS = 1500;

/** Calls onHide when another screen covers this one, and when the app leaves the foreground. */
function useHideListener(onHide: () => void): void {
  const navigation = useAppNavigation();
  const handleHide = useEffectEvent(onHide);
  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () =>
      handleHide(),
    );
    const subscription = AppState.addEventListener('change', () =>
      handleHide(),
    );
    return () => {
      removeBlurListener();
      subscription.remove();
    };
  }, [navigation]);
}

/**
 * Holds typed text until it is saved: after a pause in typing, when the screen is hidden, or by
 * saveDrafts, which the screen calls before it closes.
 */
export function useAutosavedInputs(propertyId: string) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const session = useUserSession();
  const [drafts, setDrafts] = useState<InputDrafts>({});
  const [saveError, setSaveError] = useState<string>();
  const { values, errors } = parseDrafts(drafts, issue =>
    translateIssue(t, formatters, issue),
  );

  /** Resolves to false if a draft stays unsaved, because it is invalid or the write failed. */
  async function saveDrafts(): Promise<boolean> {
    const property = session.store.getRecord('property', propertyId);
    const isValid = Object.keys(errors).length === 0;
    if (!property || Object.keys(values).length === 0) {
      return isValid;
    }
    try {
      await updateProperty(session, property, values);
    } catch (error) {
      const message = getErrorMessage(t, error);
      setSaveError(message);
      showToast({ message, isError: true });
      return false;
    }
    setSaveError(undefined);
    // A draft stays if it is invalid, or if it was edited during the write.
    setDrafts(latestDrafts =>
      filterDrafts(
        latestDrafts,
        (name, text) => name in errors || text !== drafts[name],
      ),
    );
    return isValid;
  }

  const handleTypingPause = useEffectEvent(saveDrafts);
  useEffect(() => {
    const timer = setTimeout(() => handleTypingPause(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [drafts]);
  useHideListener(saveDrafts);

  return {
    drafts,
    hasDrafts: Object.keys(drafts).length > 0,
    values,
    errors,
    saveError,
    saveDrafts,
    changeDraft: (name: InputName, text: string) =>
      setDrafts(latestDrafts => ({ ...latestDrafts, [name]: text })),
  };
}

export type AutosavedInputs = ReturnType<typeof useAutosavedInputs>;
