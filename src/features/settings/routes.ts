import { defineRoute } from '../../shared/navigation';
import { AppearanceSheet } from './screens/AppearanceSheet';
import { DisplayNameSheet } from './screens/DisplayNameSheet';
import { LanguageSheet } from './screens/LanguageSheet';
import { SettingsScreen } from './screens/SettingsScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Settings: undefined;
    AppearanceSheet: undefined;
    DisplayNameSheet: undefined;
    LanguageSheet: undefined;
  }
}

export const settingsRoutes = [
  defineRoute('Settings', 'page', SettingsScreen),
  defineRoute('AppearanceSheet', 'sheet', AppearanceSheet),
  defineRoute('DisplayNameSheet', 'sheet', DisplayNameSheet),
  defineRoute('LanguageSheet', 'sheet', LanguageSheet),
];
