import type { Property } from '@giebel/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useUserSession } from '../../../shared/context';
import { translateIssue, useDiscardGuard } from '../../../shared/forms';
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

/** Calls onLeave when the screen is covered or closed, and when the app leaves the foreground. */
function useLeaveListener(onLeave: () => void): void {
  const navigation = useAppNavigation();
  const handleLeave = useEffectEvent(onLeave);
  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () =>
      handleLeave(),
    );
    const subscription = AppState.addEventListener('change', () =>
      handleLeave(),
    );
    return () => {
      removeBlurListener();
      subscription.remove();
      handleLeave();
    };
  }, [navigation]);
}

/** Holds typed text until it is saved: by saveDrafts, after a pause in typing, or on leaving. */
export function useAutosavedInputs(property: Property) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const session = useUserSession();
  const [drafts, setDrafts] = useState<InputDrafts>({});
  const [saveError, setSaveError] = useState<string>();
  const { values, errors } = parseDrafts(drafts, issue =>
    translateIssue(t, formatters, issue),
  );

  async function saveDrafts(): Promise<void> {
    const isDeleted = !session.store.getRecord('property', property.id);
    if (isDeleted || Object.keys(values).length === 0) {
      return;
    }
    try {
      await updateProperty(session, property, values);
      setSaveError(undefined);
      // A draft stays if it is invalid, or if it was edited during the write.
      setDrafts(latestDrafts =>
        filterDrafts(
          latestDrafts,
          (name, text) => name in errors || text !== drafts[name],
        ),
      );
    } catch (error) {
      const message = getErrorMessage(t, error);
      setSaveError(message);
      showToast({ message, isError: true });
    }
  }

  const handleTypingPause = useEffectEvent(saveDrafts);
  useEffect(() => {
    const timer = setTimeout(() => handleTypingPause(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [drafts]);
  useLeaveListener(saveDrafts);
  useDiscardGuard(saveError !== undefined || Object.keys(errors).length > 0);

  return {
    drafts,
    values,
    errors,
    saveError,
    saveDrafts,
    changeDraft: (name: InputName, text: string) =>
      setDrafts(latestDrafts => ({ ...latestDrafts, [name]: text })),
  };
}
