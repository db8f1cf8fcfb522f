import type { HistoryEntry } from '@giebel/core';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useNow, useRecord } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, Text, Tinted, Touchable } from '../../../shared/ui';
import {
  formatEntryTime,
  getEntryTitle,
  isNotesConflict,
} from '../domain/entryText';

const CALL_ICONS = { in: PhoneIncoming, out: PhoneOutgoing };
const MESSAGE_ICONS = { in: ArrowDownLeft, out: ArrowUpRight };
const DIRECTION_TONES = { in: 'success', out: 'info' } as const;

function EntryIcon({ entry }: { entry: HistoryEntry }) {
  if (isNotesConflict(entry)) {
    return <IconTile icon={StickyNote} tone="warning" isRound />;
  }
  const icons = entry.channel === 'phone' ? CALL_ICONS : MESSAGE_ICONS;
  return (
    <IconTile
      icon={icons[entry.direction]}
      tone={DIRECTION_TONES[entry.direction]}
      isRound
    />
  );
}

interface TimelineEntryProps extends Pick<ViewProps, 'onLayout'> {
  entry: HistoryEntry;
  templateName?: string;
  /** A highlighted entry shows its whole text. */
  isHighlighted: boolean;
  isLast: boolean;
}

export function TimelineEntry({
  entry,
  templateName,
  isHighlighted,
  isLast,
  onLayout,
}: TimelineEntryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeText = formatEntryTime(useFormatters(), entry.at, useNow());
  const contact = useRecord('contact', entry.contactId);
  const { id: entryId, propertyId, text } = entry;

  function openEntry() {
    if (entry.createdBy === 'auto') {
      navigation.navigate('AutoEntrySheet', { entryId });
    } else {
      navigation.navigate('HistoryEntrySheet', { propertyId, entryId });
    }
  }

  return (
    <Touchable
      aria-selected={isHighlighted}
      onPress={openEntry}
      onLayout={onLayout}
      className="flex-row gap-3"
    >
      {isHighlighted && (
        <Tinted
          tone="info"
          className="absolute -bottom-1.5 -left-2 -right-2 -top-1.5 rounded-2xl border"
        />
      )}
      <View className="items-center">
        <EntryIcon entry={entry} />
        {!isLast && (
          <View className="-mb-2 mt-1 w-0.5 grow rounded-full bg-border" />
        )}
      </View>
      <View className="flex-1 gap-0.5 pb-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="rowTitle" numberOfLines={2} className="flex-1">
            {getEntryTitle(t, entry, contact)}
          </Text>
          <Text variant="secondary">{timeText}</Text>
        </View>
        {templateName !== undefined && (
          <Text variant="label" color="info" numberOfLines={1}>
            {templateName}
          </Text>
        )}
        {isHighlighted && <Text>{text}</Text>}
        {!isHighlighted && text !== '' && (
          <Text color="secondary" numberOfLines={3}>
            {text.replace(/\s+/g, ' ')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
