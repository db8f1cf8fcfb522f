import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardList,
  FieldMessage,
  IconTile,
  Sheet,
  SwitchRow,
  Text,
} from '../../../shared/ui';
import { TimeOfDayRow } from '../components/TimeOfDayRow';
import { useQuietHoursViewModel } from '../hooks/useQuietHoursViewModel';

const FIELD_NAMES = ['quietStart', 'quietEnd'] as const;

export function QuietHoursSheet() {
  const { t } = useTranslation();
  const viewModel = useQuietHoursViewModel();
  return (
    <Sheet
      title={t('reminders.quietHours.title')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={viewModel.isRangeEmpty}
          onPress={viewModel.saveHours}
        />
      }
    >
      <CardList>
        <SwitchRow
          leading={<IconTile icon={Moon} tone="accent" />}
          title={t('reminders.quietHours.enable')}
          isOn={viewModel.isEnabled}
          onChange={viewModel.setIsEnabled}
        />
        {viewModel.isEnabled &&
          FIELD_NAMES.map(name => (
            <TimeOfDayRow
              key={name}
              label={t(`reminders.quietHours.${name}`)}
              value={viewModel.hours[name]}
              onChange={value => viewModel.changeHours({ [name]: value })}
            />
          ))}
      </CardList>
      {viewModel.isRangeEmpty && (
        <FieldMessage error={t('reminders.quietHours.emptyRange')} />
      )}
      <Text variant="secondary">{t('reminders.quietHours.explanation')}</Text>
    </Sheet>
  );
}
