import type { ComponentType } from 'react';
export { assistantRoutes } from './routes';
export const AssistantScreen: ComponentType = () => null;
export const AssistantQuotaCard: ComponentType = () => null;
export const AssistantSettingsGroup: ComponentType = () => null;
