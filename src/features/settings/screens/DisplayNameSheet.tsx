import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/forms';
import { Button, Sheet } from '../../../shared/ui';
import { useDisplayNameViewModel } from '../hooks/useDisplayNameViewModel';

export function DisplayNameSheet() {
  const { t } = useTranslation();
  const { form, submitForm } = useDisplayNameViewModel();
  return (
    <Sheet
      title={t('settings.displayName')}
      subtitle={t('settings.displayNameHint')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        form={form}
        name="displayName"
        label={t('settings.displayName')}
        isLabelHidden
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
