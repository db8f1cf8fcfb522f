import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { usePlanLimits } from '../../../shared/context';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, Card, Sheet } from '../../../shared/ui';
import { MessageText } from '../components/MessageText';
import { findBuiltInTemplate } from '../domain/builtInTemplates';
import { fillPlaceholders } from '../domain/placeholders';
import { usePremiumGate } from '../hooks/usePremiumGate';

export function BuiltInTemplateSheet({
  route,
  navigation,
}: ScreenProps<'BuiltInTemplateSheet'>) {
  const { t } = useTranslation();
  const { hasOwnTemplates } = usePlanLimits();
  const runWithPremium = usePremiumGate();
  const template = findBuiltInTemplate(route.params.templateId);
  if (!template) {
    return null;
  }
  const placeholderLabels = t('templates.placeholders', {
    returnObjects: true,
  });
  const openCopy = () =>
    navigation.replace('TemplateForm', { builtInTemplateId: template.id });
  return (
    <Sheet
      title={template.name}
      subtitle={t('templates.readOnly')}
      footer={
        <Button
          label={t('templates.editCopy')}
          icon={hasOwnTemplates ? CopyPlus : Lock}
          variant="secondary"
          onPress={() => runWithPremium(openCopy)}
        />
      }
    >
      <Card className="p-3.5">
        <MessageText
          segments={fillPlaceholders(template.body, placeholderLabels)}
          shouldMarkValues
        />
      </Card>
    </Sheet>
  );
}
