import { TEMPLATE_CHANNELS } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Field,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
  SegmentedControl,
} from '../../../shared/ui';
import { PlaceholderChips } from '../components/PlaceholderChips';
import { TemplatePreview } from '../components/TemplatePreview';
import { usePlaceholderInsertion } from '../hooks/usePlaceholderInsertion';
import { useTemplateFormViewModel } from '../hooks/useTemplateFormViewModel';

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>) {
  const { t } = useTranslation();
  const { form, isEditing, submitForm, requestDeletion } =
    useTemplateFormViewModel(route.params);
  const [body, channel] = form.watch(['body', 'channel']);
  const { inputProps, insertAtCursor } = usePlaceholderInsertion(body, text => {
    form.setValue('body', text, { shouldDirty: true, shouldValidate: true });
    form.setFocus('body');
  });
  return (
    <Screen>
      <NavigationBar
        isModal
        title={t(
          isEditing ? 'templates.form.editTitle' : 'templates.form.newTitle',
        )}
      />
      <ScreenContent className="gap-4">
        <FormTextField
          form={form}
          name="name"
          nextName="body"
          label={t('templates.form.name')}
          placeholder={t('templates.form.namePlaceholder')}
        />
        <Field label={t('templates.form.channel')}>
          <SegmentedControl
            options={TEMPLATE_CHANNELS.map(value => ({
              value,
              label: t(`templates.channels.${value}`),
            }))}
            value={channel}
            onChange={value => form.setValue('channel', value)}
          />
        </Field>
        <FormTextField
          {...inputProps}
          form={form}
          name="body"
          label={t('templates.form.body')}
          placeholder={t('templates.form.bodyPlaceholder')}
          multiline
          scrollEnabled={false}
        />
        <TemplatePreview body={body} />
        {isEditing && (
          <Button
            label={t('templates.delete')}
            variant="plainDestructive"
            isCompact
            onPress={requestDeletion}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <PlaceholderChips onSelect={insertAtCursor} />
        <Button label={t('templates.form.save')} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}
