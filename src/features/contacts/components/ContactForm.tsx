import { CONTACT_TYPES } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/forms';
import {
  Button,
  Field,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
  SegmentedControl,
} from '../../../shared/ui';
import type { ContactFormInput } from '../domain/contactFormSchema';
import {
  useContactFormViewModel,
  type ContactFormOptions,
} from '../hooks/useContactFormViewModel';

export function ContactForm(options: ContactFormOptions) {
  const { t } = useTranslation();
  const { form, submitForm } = useContactFormViewModel(options);
  const getFieldProps = (name: Exclude<keyof ContactFormInput, 'type'>) => ({
    form,
    name,
    label: t(`contacts.fields.${name}`),
  });
  return (
    <Screen>
      <NavigationBar
        isModal
        title={t(options.contact ? 'contacts.editTitle' : 'contacts.newTitle')}
      />
      <ScreenContent className="gap-4">
        <Field label={t('contacts.fields.type')}>
          <SegmentedControl
            options={CONTACT_TYPES.map(value => ({
              value,
              label: t(`contacts.types.${value}`),
            }))}
            value={form.watch('type')}
            onChange={type => form.setValue('type', type)}
          />
        </Field>
        <FormTextField
          {...getFieldProps('name')}
          nextName="company"
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="name"
        />
        <FormTextField
          {...getFieldProps('company')}
          nextName="phone"
          autoCapitalize="words"
          textContentType="organizationName"
        />
        <FormTextField
          {...getFieldProps('phone')}
          nextName="email"
          placeholder={t('contacts.phonePlaceholder')}
          inputMode="tel"
          textContentType="telephoneNumber"
        />
        <FormTextField
          {...getFieldProps('email')}
          nextName="notes"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          textContentType="emailAddress"
        />
        <FormTextField
          {...getFieldProps('notes')}
          placeholder={t('contacts.notesPlaceholder')}
          multiline
        />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('contacts.save')} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}
