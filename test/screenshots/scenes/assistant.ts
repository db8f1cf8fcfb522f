import type { Scene, SceneContext } from '../scene';

const REQUESTS = {
  en: {
    move: 'Move the follow-up for Lindenstraße 14 to Monday',
    reject: 'Set Lindenstraße 14 to rejected',
    note: 'Add a note to Lindenstraße 14: The caretaker has the keys to the cellar and the attic, and answers on 0171 3920099 after six',
    create:
      'Create a property Listed factory loft with roof terrace and two parking spaces by the canal for 1,240,000',
  },
  de: {
    move: 'Verschiebe die Wiedervorlage zur Lindenstraße 14 auf Montag',
    reject: 'Setze Lindenstraße 14 auf abgesagt',
    note: 'Notiz zur Lindenstraße 14: Der Hausmeister hat die Schlüssel für Keller und Dachboden und ist ab sechs unter 0171 3920099 erreichbar',
    create:
      'Lege ein Objekt an: Denkmalgeschütztes Fabrikloft mit Dachgeschossausbaureserve und zwei Stellplätzen für 1.240.000 €',
  },
};

async function giveConsent({
  t,
  selectTab,
  pressButton,
  locateText,
}: SceneContext) {
  await selectTab(t('common.tabs.assistant'));
  await pressButton(t('assistant.consent.agree'));
  await locateText(t('assistant.welcome.title')).waitFor();
}

async function askQuestion(
  { t, page, fillField, pressButton }: SceneContext,
  question: string,
) {
  await fillField(t('assistant.question'), question);
  await Promise.all([
    page.waitForResponse('**/assistant'),
    pressButton(t('assistant.ask')),
  ]);
}

async function toggleWritePermission(context: SceneContext) {
  const { t, selectTab, pressButton, locateRole, captureScreen } = context;
  await selectTab(t('common.tabs.dashboard'));
  await pressButton(t('settings.title'));
  await locateRole('switch', t('assistant.settings.write')).click();
  await captureScreen('settings');
  await pressButton(t('common.back'));
  await selectTab(t('common.tabs.assistant'));
}

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const { t, page, captureScreen, selectTab, pressButton, fillField } =
        context;
      const property = 'Lindenstraße 14';
      await selectTab(t('common.tabs.assistant'));
      await captureScreen('consent');
      await pressButton(t('assistant.consent.refuse'));
      await captureScreen('disabled');
      await pressButton(t('assistant.disabled.enable'));
      await pressButton(t('assistant.consent.agree'));
      await captureScreen('suggestions');
      await pressButton(t('assistant.suggestions.today'));
      await askQuestion(
        context,
        t('assistant.suggestions.lastMessage', { property }),
      );
      await captureScreen('answers');
      await askQuestion(
        context,
        t('assistant.suggestions.draft', { property }),
      );
      await captureScreen('draft');

      const pendingRequest = new Promise<() => Promise<void>>(resolve => {
        void page.route('**/assistant', route => resolve(() => route.abort()));
      });
      await pressButton(t('assistant.draft.shorter'));
      const abortRequest = await pendingRequest;
      await captureScreen('waiting');
      await abortRequest();
      await captureScreen('error');
      await context.setOffline(true);
      await fillField(
        t('assistant.question'),
        t('assistant.suggestions.overdue'),
      );
      await captureScreen('offline');
      await context.setOffline(false);
      await fillField(
        t('assistant.question'),
        `${REQUESTS[context.language].note}. `.repeat(20),
      );
      await captureScreen('question-too-long');
      await pressButton(t('assistant.newChat.label'));
      await captureScreen('new-chat');
    },
  },
  {
    account: 'premium',
    async run(context) {
      const { t, captureScreen, pressButton } = context;
      const requests = REQUESTS[context.language];
      await giveConsent(context);
      await toggleWritePermission(context);
      await askQuestion(context, requests.move);
      await captureScreen('action-pending');
      await pressButton(t('assistant.action.confirm'));
      await captureScreen('action-confirmed');
      await askQuestion(context, requests.note);
      await captureScreen('action-long-note');
      await askQuestion(context, requests.create);
      await context
        .locateText(t('assistant.action.titles.createProperty'))
        .waitFor();
      await pressButton(t('assistant.action.reject'));
      await captureScreen('action-dismissed');
      await askQuestion(context, requests.reject);
      await captureScreen('action-archive');
      await toggleWritePermission(context);
      await pressButton(t('assistant.action.confirm'));
      await captureScreen('action-failed');
    },
  },
  {
    account: 'free',
    async run(context) {
      await giveConsent(context);
      await askQuestion(context, context.t('assistant.suggestions.overdue'));
      await context.captureScreen('limit');
    },
  },
];
