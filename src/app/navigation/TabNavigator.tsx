import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AgendaScreen } from '../../features/agenda';
import { AssistantScreen } from '../../features/assistant';
import { PurchaseObserver } from '../../features/billing';
import { ContactsScreen } from '../../features/contacts';
import { DashboardScreen } from '../../features/dashboard';
import { ImportLinkHandler } from '../../features/listing-import';
import { PipelineScreen } from '../../features/pipeline';
import { ReminderScheduler } from '../../features/reminders';
import { PendingMessageRecovery } from '../../features/templates';
import type { TabParamList } from '../../shared/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted for the whole session, so it also hosts the listeners that need navigation. */
export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Agenda" component={AgendaScreen} />
        <Tab.Screen name="Pipeline" component={PipelineScreen} />
        <Tab.Screen name="Contacts" component={ContactsScreen} />
        <Tab.Screen name="Assistant" component={AssistantScreen} />
      </Tab.Navigator>
      <ReminderScheduler />
      <ImportLinkHandler />
      <PurchaseObserver />
      <PendingMessageRecovery />
    </>
  );
}
