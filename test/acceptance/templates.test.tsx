import { waitFor } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { openProperty, pressButton, runAndSettle } from '../app/interactions';
import { buildContact, buildProperty, buildTemplate } from '../factories';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  createAccount,
  SERVER_WAIT_OPTIONS,
  signInOnNewDevice,
} from './support/scenario';

const agent = buildContact({ email: 'jana@example.org' });
const property = buildProperty({ contactIds: [agent.id] });
const template = buildTemplate({
  body: 'Hello {contact_name}, is it still available?',
});

defineFeature(loadFeature('test/acceptance/templates.feature'), test => {
  test('7. Template send', ({ given, when, then, and }) => {
    let account: Awaited<ReturnType<typeof createAccount>>;
    let services: FakeServices;
    given(
      'a template containing {contact_name} and a property with a linked agent',
      async () => {
        account = await createAccount('premium', {
          contact: [agent],
          property: [property],
          template: [template],
        });
        services = await signInOnNewDevice(account);
      },
    );
    when('I send the template by mail', async () => {
      await openProperty(property.title);
      await pressButton('Template');
      await pressButton(new RegExp(template.name));
      await pressButton('Open in Mail');
      await runAndSettle(services.emitForeground);
    });
    then('the placeholder is filled', () => {
      expect(services.externalApps.handOffs).toMatchObject([
        {
          app: 'mail',
          recipient: 'jana@example.org',
          body: 'Hello Jana Brandt, is it still available?',
        },
      ]);
    });
    and('one outgoing history entry with createdBy auto is added', () =>
      waitFor(
        async () =>
          expect(await account.pullRecords('historyEntry')).toMatchObject([
            {
              direction: 'out',
              channel: 'email',
              createdBy: 'auto',
              contactId: agent.id,
              templateId: template.id,
              text: 'Hello Jana Brandt, is it still available?',
            },
          ]),
        SERVER_WAIT_OPTIONS,
      ),
    );
  });
});
