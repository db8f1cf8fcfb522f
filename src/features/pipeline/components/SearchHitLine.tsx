import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';
import type { SearchHit } from '../domain/searchHit';

const SOURCE_ICONS = {
  notes: StickyNote,
  contact: User,
  history: MessageSquare,
};

export function SearchHitLine({
  hit,
  isLocked,
}: {
  hit: SearchHit;
  isLocked: boolean;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2 px-3 pb-3">
      <View className="pt-0.5">
        <Icon
          icon={isLocked ? Lock : SOURCE_ICONS[hit.source]}
          size={14}
          color="secondary"
        />
      </View>
      <Text variant="secondary" numberOfLines={2} className="flex-1">
        {isLocked ? t('pipeline.lockedHit') : hit.before}
        <Text variant="label" color="info">
          {hit.match}
        </Text>
        {!isLocked && hit.after}
      </Text>
    </View>
  );
}
