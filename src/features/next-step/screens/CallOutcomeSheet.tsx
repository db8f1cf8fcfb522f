import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, SegmentedControl, Sheet } from '../../../shared/ui';
import { NextStepFields } from '../components/NextStepFields';
import {
  CALL_OUTCOMES,
  useCallOutcomeViewModel,
} from '../hooks/useCallOutcomeViewModel';

export function CallOutcomeSheet({
  route,
  navigation,
}: ScreenProps<'CallOutcomeSheet'>) {
  const { t } = useTranslation();
  const { form, fields, isReached, subtitle, submitForm } =
    useCallOutcomeViewModel(route.params);
  return (
    <Sheet
      title={t('nextStep.call.title')}
      subtitle={subtitle}
      footer={
        <>
          <Button label={t('common.save')} onPress={submitForm} />
          <Button
            label={t('nextStep.call.skip')}
            variant="plain"
            isCompact
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <SegmentedControl
        options={CALL_OUTCOMES.map(value => ({
          value,
          label: t(`nextStep.call.outcomes.${value}`),
        }))}
        value={form.watch('outcome')}
        onChange={outcome => form.setValue('outcome', outcome)}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('nextStep.call.note')}
        isLabelHidden
        placeholder={t(
          isReached ? 'nextStep.call.notePlaceholder' : 'nextStep.call.note',
        )}
        multiline
      />
      <NextStepFields {...fields} />
    </Sheet>
  );
}
