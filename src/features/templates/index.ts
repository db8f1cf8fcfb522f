import type { Template } from '@giebel/core';
import type { Language } from '../../shared/i18n';
import type { ComponentType } from 'react';
export { templateRoutes } from './routes';
export const TemplatesSettingsRow: ComponentType = () => null;
export const listBuiltInTemplates: (
  language: Language,
) => Template[] = () => [];
