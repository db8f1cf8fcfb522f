import type { Account } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Text, Touchable } from '../../../shared/ui';

interface ProfileRowProps extends Pick<Account, 'email' | 'plan'> {
  displayName: string;
  onPress(): void;
}

export function ProfileRow({
  displayName,
  email,
  plan,
  onPress,
}: ProfileRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 p-3.5">
      <Avatar name={displayName || email} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="rowTitle" numberOfLines={2}>
            {displayName || t('settings.addDisplayName')}
          </Text>
          <Badge
            tone={plan === 'premium' ? 'info' : 'neutral'}
            label={t(`common.plans.${plan}`)}
          />
        </View>
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
    </Touchable>
  );
}
