import { containsRedactionMarker } from '@giebel/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import HousePlus from 'lucide-react-native/icons/house-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import {
  Badge,
  Button,
  Card,
  FieldMessage,
  IconTile,
  LinkButton,
  Text,
} from '../../../shared/ui';
import { countClosedTasks, describeAction } from '../domain/describeAction';
import { useActionCard, type ActionCardProps } from '../hooks/useActionCard';

const OPERATION_ICONS = {
  createProperty: HousePlus,
  setStatus: ArrowRightLeft,
  addNote: NotebookPen,
  moveFollowup: CalendarClock,
};
const STATE_BADGES = {
  confirmed: { tone: 'success', icon: Check },
  rejected: { tone: 'neutral', icon: X },
} as const;

export function ActionCard(props: ActionCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const { target, canConfirm, confirmAction, rejectAction, openProperty } =
    useActionCard(props);
  const { action } = props;
  const { op, state, failure } = action;
  const { title, propertyTitle, change } = describeAction(action, target, {
    t,
    formatters,
    now,
  });
  const closedTaskCount = countClosedTasks(action, target);

  return (
    <Card className="gap-2.5 p-3.5">
      <View accessible className="flex-row gap-3">
        <IconTile
          icon={OPERATION_ICONS[op]}
          tone={state === 'rejected' ? 'neutral' : 'info'}
        />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="secondary">{propertyTitle}</Text>
          {change !== '' && (
            <Text variant="secondary" color="foreground" className="mt-1">
              {change}
            </Text>
          )}
        </View>
      </View>
      {state === 'pending' && closedTaskCount > 0 && (
        <FieldMessage
          warning={t('properties.archive.rejected.openTasks', {
            count: closedTaskCount,
          })}
        />
      )}
      {canConfirm && containsRedactionMarker(change) && (
        <FieldMessage warning={t('assistant.withheldData')} />
      )}
      {failure && (
        <FieldMessage error={t(`assistant.action.failures.${failure}`)} />
      )}
      {canConfirm && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('assistant.action.reject')}
            variant="secondary"
            isCompact
            className="min-w-[45%] grow"
            onPress={rejectAction}
          />
          <Button
            label={t(failure ? 'common.retry' : 'assistant.action.confirm')}
            isCompact
            className="min-w-[45%] grow"
            onPress={confirmAction}
          />
        </View>
      )}
      {(state === 'confirmed' || state === 'rejected') && (
        <View className="-my-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
          {/* The padding gives the badge the height of the link's touch target. */}
          <View className="max-w-full py-2.5">
            <Badge
              {...STATE_BADGES[state]}
              label={t(`assistant.action.states.${state}`)}
            />
          </View>
          {state === 'confirmed' && openProperty && (
            <LinkButton
              label={t('assistant.action.openProperty')}
              onPress={openProperty}
            />
          )}
        </View>
      )}
    </Card>
  );
}
