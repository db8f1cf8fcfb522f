import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { usePlanLimits } from '../../../shared/context';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
  Text,
} from '../../../shared/ui';
import { TemplateLists } from '../components/TemplateLists';
import { usePremiumGate } from '../hooks/usePremiumGate';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { t } = useTranslation();
  const { hasOwnTemplates } = usePlanLimits();
  const runWithPremium = usePremiumGate();
  return (
    <Screen>
      <NavigationBar title={t('templates.title')} />
      <ScreenContent>
        <TemplateLists
          onSelect={({ id: templateId, builtIn }) =>
            navigation.navigate(
              builtIn ? 'BuiltInTemplateSheet' : 'TemplateForm',
              { templateId },
            )
          }
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('templates.form.newTitle')}
          icon={hasOwnTemplates ? Plus : Lock}
          onPress={() =>
            runWithPremium(() => navigation.navigate('TemplateForm', {}))
          }
        />
        {!hasOwnTemplates && (
          <Text variant="secondary" className="text-center">
            {t('templates.premiumHint')}
          </Text>
        )}
      </ScreenFooter>
    </Screen>
  );
}
