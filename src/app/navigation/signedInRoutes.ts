import { analyticsRoutes } from '../../features/analytics';
import { assistantRoutes } from '../../features/assistant';
import { accountRoutes } from '../../features/auth';
import { billingRoutes } from '../../features/billing';
import { contactRoutes } from '../../features/contacts';
import { dealFigureRoutes } from '../../features/deal-figures';
import { historyRoutes } from '../../features/history';
import { listingImportRoutes } from '../../features/listing-import';
import { nextStepRoutes } from '../../features/next-step';
import { pipelineRoutes } from '../../features/pipeline';
import { propertyRoutes } from '../../features/properties';
import { propertyDetailRoutes } from '../../features/property-detail';
import { reminderRoutes } from '../../features/reminders';
import { settingsRoutes } from '../../features/settings';
import { spreadsheetRoutes } from '../../features/spreadsheet';
import { syncRoutes } from '../../features/sync';
import { taskRoutes } from '../../features/tasks';
import { templateRoutes } from '../../features/templates';
import { defineRoute } from '../../shared/navigation';
import { confirmationRoute } from '../../shared/ui';
import { TabNavigator } from './TabNavigator';

export const signedInRoutes = [
  defineRoute('Tabs', 'page', TabNavigator),
  confirmationRoute,
  ...analyticsRoutes,
  ...assistantRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...contactRoutes,
  ...dealFigureRoutes,
  ...historyRoutes,
  ...listingImportRoutes,
  ...nextStepRoutes,
  ...pipelineRoutes,
  ...propertyRoutes,
  ...propertyDetailRoutes,
  ...reminderRoutes,
  ...settingsRoutes,
  ...spreadsheetRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...templateRoutes,
];
