import {
  ACTIVE_STATUSES,
  isPropertyArchived,
  PROPERTY_STATUSES,
} from '@giebel/core';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../../../shared/forms';
import {
  Button,
  FieldRow,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
  SelectField,
  STATUS_TONES,
} from '../../../shared/ui';
import { ContactsField } from '../../contacts';
import {
  COUNTRY_CODES,
  type PropertyFormInput,
  type PropertyFormValues,
} from '../domain/propertyFormSchema';
import {
  usePropertyFormViewModel,
  type PropertyFormOptions,
} from '../hooks/usePropertyFormViewModel';

type TextFieldName = Exclude<
  keyof PropertyFormInput,
  'contactIds' | 'country' | 'status'
>;

interface PropertyFormProps extends PropertyFormOptions {
  /** Each is shown at its field until the user edits that field. */
  warnings?: Partial<Record<TextFieldName, string>>;
  isSourceUrlFirst?: boolean;
  renderHeader?(
    form: UseFormReturn<PropertyFormInput, unknown, PropertyFormValues>,
  ): ReactNode;
}

export function PropertyForm({
  property,
  initialFields,
  warnings,
  isSourceUrlFirst,
  renderHeader,
}: PropertyFormProps) {
  const { t } = useTranslation();
  const { form, submitForm } = usePropertyFormViewModel({
    property,
    initialFields,
  });
  // An existing property is won or rejected in the sheet that explains the effect on its tasks.
  const statuses = property ? ACTIVE_STATUSES : PROPERTY_STATUSES;
  const getFieldProps = (name: TextFieldName) => ({
    form,
    name,
    label: t(`properties.fields.${name}`),
    warning: warnings?.[name],
  });
  const sourceUrlField = (
    <FormTextField
      {...getFieldProps('sourceUrl')}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );

  return (
    <Screen>
      <NavigationBar
        isModal
        title={t(property ? 'properties.editTitle' : 'properties.newTitle')}
      />
      <ScreenContent className="gap-4">
        {renderHeader?.(form)}
        {isSourceUrlFirst && sourceUrlField}
        <FormTextField
          {...getFieldProps('title')}
          nextName="street"
          placeholder={t('properties.titlePlaceholder')}
        />
        <FormTextField
          {...getFieldProps('street')}
          nextName="zip"
          placeholder={t('properties.streetPlaceholder')}
          autoCapitalize="words"
        />
        <FieldRow>
          <FormTextField
            {...getFieldProps('zip')}
            nextName="city"
            inputMode={form.watch('country') === 'DE' ? 'numeric' : 'text'}
            className="flex-1"
          />
          <FormTextField
            {...getFieldProps('city')}
            nextName="price"
            autoCapitalize="words"
            className="flex-[2]"
          />
        </FieldRow>
        <FieldRow>
          <FormTextField
            {...getFieldProps('price')}
            nextName="rooms"
            inputMode="numeric"
            unit="€"
            className="w-[130px] grow"
          />
          <View className="w-[206px] grow flex-row gap-3">
            <FormTextField
              {...getFieldProps('rooms')}
              nextName="areaSqm"
              inputMode="decimal"
              className="flex-[4]"
            />
            <FormTextField
              {...getFieldProps('areaSqm')}
              inputMode="decimal"
              returnKeyType="done"
              unit="m²"
              className="flex-[5]"
            />
          </View>
        </FieldRow>
        {!(property && isPropertyArchived(property)) && (
          <Controller
            control={form.control}
            name="status"
            render={({ field: { value, onChange } }) => (
              <SelectField
                label={t('properties.fields.status')}
                options={statuses.map(status => ({
                  value: status,
                  label: t(`common.statuses.${status}`),
                }))}
                value={value}
                onChange={onChange}
                dotTone={STATUS_TONES[value]}
              />
            )}
          />
        )}
        <Controller
          control={form.control}
          name="contactIds"
          render={({ field }) => (
            <ContactsField contactIds={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={form.control}
          name="country"
          render={({ field }) => (
            <SelectField
              label={t('properties.fields.country')}
              options={COUNTRY_CODES.map(code => ({
                value: code,
                label: t(`properties.countries.${code}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {!isSourceUrlFirst && sourceUrlField}
        <FormTextField {...getFieldProps('notes')} multiline />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('properties.save')} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}
