export { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
export { ReminderHint } from './components/ReminderHint';
export { ReminderScheduler } from './components/ReminderScheduler';
export { ReminderSettingsGroup } from './components/ReminderSettingsGroup';
export { reminderRoutes } from './routes';
