import { HISTORY_CHANNELS } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Chip,
  ChipGroup,
  DateTimeRow,
  Field,
  FieldMessage,
  SegmentedControl,
  Sheet,
} from '../../../shared/ui';
import { useHistoryEntryViewModel } from '../hooks/useHistoryEntryViewModel';

export function HistoryEntrySheet({ route }: ScreenProps<'HistoryEntrySheet'>) {
  const { t } = useTranslation();
  const {
    form,
    isEditing,
    propertyTitle,
    contacts,
    submitForm,
    requestDeletion,
  } = useHistoryEntryViewModel(route.params);
  const [direction, channel, contactId, at] = form.watch([
    'direction',
    'channel',
    'contactId',
    'at',
  ]);
  return (
    <Sheet
      title={t(isEditing ? 'history.editTitle' : 'history.newTitle')}
      subtitle={propertyTitle}
      footer={
        <>
          <FieldMessage error={form.formState.errors.at?.message} />
          <Button label={t('common.save')} onPress={submitForm} />
          {isEditing && (
            <Button
              label={t('history.delete')}
              variant="plainDestructive"
              isCompact
              onPress={requestDeletion}
            />
          )}
        </>
      }
    >
      <SegmentedControl
        options={[
          { value: 'in', label: t('history.directions.in') },
          { value: 'out', label: t('history.directions.out') },
        ]}
        value={direction}
        onChange={value => form.setValue('direction', value)}
      />
      <ChipGroup>
        {HISTORY_CHANNELS.map(value => (
          <Chip
            key={value}
            label={t(`history.channels.${value}`)}
            isSelected={value === channel}
            onPress={() => form.setValue('channel', value)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        form={form}
        name="text"
        label={t('history.fields.text')}
        isLabelHidden
        placeholder={t('history.textPlaceholder')}
        multiline
      />
      {contacts.length > 0 && (
        <Field label={t('history.fields.contact')}>
          <ChipGroup>
            {contacts.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === contactId}
                onPress={() => form.setValue('contactId', id)}
              />
            ))}
            <Chip
              label={t('history.noContact')}
              isSelected={contactId === null}
              onPress={() => form.setValue('contactId', null)}
            />
          </ChipGroup>
        </Field>
      )}
      <Field label={t('history.fields.at')}>
        <DateTimeRow
          value={new Date(at)}
          onChange={date =>
            form.setValue('at', date.toISOString(), { shouldValidate: true })
          }
        />
      </Field>
    </Sheet>
  );
}
