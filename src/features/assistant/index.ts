export { AssistantQuotaCard } from './components/AssistantQuotaCard';
export { AssistantSettingsGroup } from './components/AssistantSettingsGroup';
export { loadChatMessages } from './infrastructure/ChatThread';
export { assistantRoutes } from './routes';
export { AssistantScreen } from './screens/AssistantScreen';
