import type { Template } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../shared/context';
import {
  useCloseWhenMissing,
  type ScreenProps,
} from '../../../shared/navigation';
import { Sheet } from '../../../shared/ui';
import { TemplateLists } from '../components/TemplateLists';
import { usePremiumGate } from '../hooks/usePremiumGate';

export function TemplatePickerSheet({
  route,
  navigation,
}: ScreenProps<'TemplatePicker'>) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const property = useRecord('property', propertyId);
  const runWithPremium = usePremiumGate();
  useCloseWhenMissing(!property);

  function selectTemplate({ id: templateId, builtIn }: Template) {
    const openMessage = () =>
      navigation.replace('SendMessage', { propertyId, templateId });
    if (builtIn) {
      openMessage();
    } else {
      runWithPremium(openMessage);
    }
  }

  return (
    <Sheet title={t('templates.pickerTitle')} subtitle={property?.title}>
      <TemplateLists onSelect={selectTemplate} />
    </Sheet>
  );
}
