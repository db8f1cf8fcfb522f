import type { ComponentType } from 'react';
export { reminderRoutes } from './routes';
export const ReminderScheduler: ComponentType = () => null;
export const ReminderSettingsGroup: ComponentType = () => null;
