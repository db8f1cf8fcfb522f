import { agenda } from './agenda';
import { analytics } from './analytics';
import { assistant } from './assistant';
import { auth } from './auth';
import { billing } from './billing';
import { common } from './common';
import { contacts } from './contacts';
import { dashboard } from './dashboard';
import { dealFigures } from './dealFigures';
import { history } from './history';
import { listingImport } from './listingImport';
import { nextStep } from './nextStep';
import { pipeline } from './pipeline';
import { properties } from './properties';
import { propertyDetail } from './propertyDetail';
import { reminders } from './reminders';
import { settings } from './settings';
import { spreadsheet } from './spreadsheet';
import { sync } from './sync';
import { tasks } from './tasks';
import { templates } from './templates';

export const de = {
  agenda,
  analytics,
  assistant,
  auth,
  billing,
  common,
  contacts,
  dashboard,
  dealFigures,
  history,
  listingImport,
  nextStep,
  pipeline,
  properties,
  propertyDetail,
  reminders,
  settings,
  spreadsheet,
  sync,
  tasks,
  templates,
};
