import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecords } from '../../../shared/context';
import {
  CardList,
  EmptyState,
  Icon,
  IconTile,
  Text,
  Touchable,
} from '../../../shared/ui';
import { selectExampleProperty } from '../domain/exampleProperty';
import type { AssistantViewModel } from '../hooks/useAssistantViewModel';

const GENERAL_SUGGESTIONS = [
  { key: 'today', icon: Sun, tone: 'info' },
  { key: 'overdue', icon: AlarmClock, tone: 'danger' },
  { key: 'pipeline', icon: ChartNoAxesColumn, tone: 'success' },
] as const;
const PROPERTY_SUGGESTIONS = [
  { key: 'lastMessage', icon: MessageSquareText, tone: 'accent' },
  { key: 'draft', icon: FilePenLine, tone: 'warning' },
] as const;

export function Suggestions({ canAsk, submitQuestion }: AssistantViewModel) {
  const { t } = useTranslation();
  const property = selectExampleProperty(useRecords('property'));
  const suggestions = [
    ...GENERAL_SUGGESTIONS,
    ...(property ? PROPERTY_SUGGESTIONS : []),
  ];
  return (
    <EmptyState
      icon={Sparkles}
      title={t('assistant.welcome.title')}
      message={t('assistant.welcome.message')}
    >
      <CardList>
        {suggestions.map(({ key, icon, tone }) => {
          const text = t(`assistant.suggestions.${key}`, {
            property: property?.street || property?.title,
          });
          return (
            <Touchable
              key={key}
              disabled={!canAsk}
              onPress={() => submitQuestion({ text })}
              className="flex-row items-center gap-3 px-3.5 py-2.5"
            >
              <IconTile icon={icon} tone={tone} />
              <Text variant="bodyMedium" numberOfLines={3} className="flex-1">
                {text}
              </Text>
            </Touchable>
          );
        })}
      </CardList>
      <View className="flex-row gap-2 px-1">
        <Icon icon={Mic} size={16} color="secondary" />
        <Text variant="caption" className="flex-1">
          {t('assistant.welcome.dictation')}
        </Text>
      </View>
    </EmptyState>
  );
}
