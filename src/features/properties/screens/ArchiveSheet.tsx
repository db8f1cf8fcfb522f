import { REJECTION_REASONS } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Chip,
  ChipGroup,
  Field,
  Sheet,
  Text,
} from '../../../shared/ui';
import { useArchiveViewModel } from '../hooks/useArchiveViewModel';

export function ArchiveSheet({
  route,
  navigation,
}: ScreenProps<'ArchiveSheet'>) {
  const { t } = useTranslation();
  const { status } = route.params;
  const viewModel = useArchiveViewModel(route.params);
  if (!viewModel) {
    return null;
  }
  const {
    propertyTitle,
    openTaskCount,
    selectedReason,
    toggleReason,
    confirmStatus,
  } = viewModel;
  return (
    <Sheet
      title={t(`properties.archive.${status}.title`)}
      subtitle={propertyTitle}
      footer={
        <>
          <Button
            label={t(`properties.archive.${status}.confirm`)}
            onPress={confirmStatus}
          />
          <Button
            label={t('common.cancel')}
            variant="plain"
            isCompact
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Text color="secondary">
        {t('properties.archive.message')}{' '}
        {openTaskCount > 0 &&
          t(`properties.archive.${status}.openTasks`, { count: openTaskCount })}
      </Text>
      {status === 'rejected' && (
        <Field label={t('properties.archive.reasonLabel')}>
          <ChipGroup>
            {REJECTION_REASONS.map(reason => (
              <Chip
                key={reason}
                label={t(`properties.rejectionReasons.${reason}`)}
                isSelected={reason === selectedReason}
                onPress={() => toggleReason(reason)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </Sheet>
  );
}
