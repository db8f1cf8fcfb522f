import { settingsFieldsSchema } from '@giebel/core';
import { z } from 'zod';
import {
  updateSettings,
  useSettings,
  useUserSession,
} from '../../../shared/context';
import { useDiscardGuard, useZodForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';

const displayNameFormSchema = z.object({
  displayName: settingsFieldsSchema.shape.displayName.min(1),
});

export function useDisplayNameViewModel() {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { runAction } = useAction();
  const form = useZodForm(displayNameFormSchema, {
    displayName: useSettings().displayName,
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  async function saveDisplayName(fields: { displayName: string }) {
    await updateSettings(session, fields);
    releaseGuard();
    navigation.goBack();
  }

  return {
    form,
    submitForm: () => runAction(form.handleSubmit(saveDisplayName)),
  };
}
