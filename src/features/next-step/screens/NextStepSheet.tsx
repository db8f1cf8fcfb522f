import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, Sheet } from '../../../shared/ui';
import { NextStepFields } from '../components/NextStepFields';
import { useNextStepViewModel } from '../hooks/useNextStepViewModel';

export function NextStepSheet({
  route,
  navigation,
}: ScreenProps<'NextStepSheet'>) {
  const { t } = useTranslation();
  const { trigger } = route.params;
  const { fields, submitForm, markNotSent } = useNextStepViewModel(
    route.params,
  );
  return (
    <Sheet
      title={t(`nextStep.titles.${trigger}`)}
      subtitle={fields.property?.title}
      footer={
        <>
          <Button label={t('common.save')} onPress={submitForm} />
          <View className="flex-row flex-wrap justify-around">
            {markNotSent && (
              <Button
                label={t('history.notSent')}
                variant="plainDestructive"
                isCompact
                onPress={markNotSent}
              />
            )}
            <Button
              label={t('nextStep.skip')}
              variant="plain"
              isCompact
              onPress={navigation.goBack}
            />
          </View>
        </>
      }
    >
      <NextStepFields {...fields} />
    </Sheet>
  );
}
