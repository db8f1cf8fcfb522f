export { PendingMessageRecovery } from './components/PendingMessageRecovery';
export { TemplatesSettingsRow } from './components/TemplatesSettingsRow';
export { listBuiltInTemplates } from './domain/builtInTemplates';
export { useTemplateLookup } from './hooks/useTemplateLookup';
export { templateRoutes } from './routes';
