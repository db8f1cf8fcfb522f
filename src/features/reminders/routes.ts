import { defineRoute } from '../../shared/navigation';
import { QuietHoursSheet } from './screens/QuietHoursSheet';
import { ReminderFrequencySheet } from './screens/ReminderFrequencySheet';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    QuietHoursSheet: undefined;
    ReminderFrequencySheet: undefined;
  }
}

export const reminderRoutes = [
  defineRoute('QuietHoursSheet', 'sheet', QuietHoursSheet),
  defineRoute('ReminderFrequencySheet', 'sheet', ReminderFrequencySheet),
];
