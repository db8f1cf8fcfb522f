import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDueTasks } from '../../features/tasks';
import type { TabParamList } from '../../shared/navigation';
import { Icon, Text, Touchable } from '../../shared/ui';

const MAX_BADGE_COUNT = 99;
const TABS = {
  Dashboard: { icon: LayoutDashboard, labelKey: 'common.tabs.dashboard' },
  Agenda: { icon: CalendarCheck, labelKey: 'common.tabs.agenda' },
  Pipeline: { icon: Building, labelKey: 'common.tabs.pipeline' },
  Contacts: { icon: Users, labelKey: 'common.tabs.contacts' },
  Assistant: { icon: Sparkles, labelKey: 'common.tabs.assistant' },
} as const;

function CountBadge({ count }: { count: number }) {
  return (
    <View className="absolute left-1/2 top-1 ml-1 min-w-[18px] items-center rounded-full bg-destructive px-1 py-px">
      <Text variant="badge" color="onPrimary" allowFontScaling={false}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const overdueCount = useDueTasks().overdue.length;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const color = index === state.index ? 'info' : 'secondary';
        const hasBadge = route.name === 'Agenda' && overdueCount > 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={index === state.index}
            accessibilityHint={
              hasBadge
                ? t('tasks.overdueCount', { count: overdueCount })
                : undefined
            }
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
            className="flex-1 items-center gap-0.5 py-2"
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t(labelKey)}
            </Text>
            {hasBadge && <CountBadge count={overdueCount} />}
          </Touchable>
        );
      })}
    </View>
  );
}
