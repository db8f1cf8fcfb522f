import type { Locator, Page } from 'playwright-core';
import { DEMO_PASSWORD } from '../../../dev/demo/seedDemoAccount';
import type { Language } from '../../../src/shared/i18n';
import { createI18n } from '../../../src/shared/i18n/createI18n';

type Role = Parameters<Page['getByRole']>[0];

/** Chromium logs every failed request, also the expected ones. */
const IGNORED_MESSAGE_PATTERN = /^Failed to load resource/;

/** Drives the app by role and label. Among several matches, the last is on the topmost screen. */
export function createPreviewDevice(page: Page, language: Language) {
  const { t } = createI18n(language);
  const consoleProblems: string[] = [];
  page.on('pageerror', error => consoleProblems.push(String(error.stack)));
  page.on('console', message => {
    if (
      ['warning', 'error'].includes(message.type()) &&
      !IGNORED_MESSAGE_PATTERN.test(message.text())
    ) {
      consoleProblems.push(message.text());
    }
  });

  function locateRole(role: Role, name: string | RegExp): Locator {
    return page.getByRole(role, { name, exact: true }).last();
  }

  function locateText(text: string | RegExp): Locator {
    return page
      .getByText(text)
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .last();
  }

  const pressButton = (name: string | RegExp) =>
    locateRole('button', name).click();
  const fillField = (label: string, text: string) =>
    page.getByLabel(label, { exact: true }).last().fill(text);

  return {
    page,
    t,
    language,
    consoleProblems,
    locateRole,
    locateText,
    pressButton,
    fillField,
    /** Selects a tab of the tab bar or a segment. */
    selectTab: (name: string) => locateRole('tab', name).click(),
    /** Selects a chip or a row of a RadioList. */
    selectOption: (name: string | RegExp) => locateRole('radio', name).click(),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),

    async signIn(email: string) {
      await fillField(t('auth.email'), email);
      await fillField(t('auth.password'), DEMO_PASSWORD);
      // The first sync ends with a request for the account.
      await Promise.all([
        page.waitForResponse('**/account'),
        pressButton(t('auth.login')),
      ]);
    },
  };
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;
