import {
  buildContact,
  buildCreateMutations,
  buildHistoryEntry,
  buildProperty,
  buildTask,
  buildTemplate,
  buildUpdateMutation,
} from '../factories';
import { TEST_NOW } from '../fakes/fakeClock';

export const SAMPLE_CONTACT = buildContact({
  phone: '0341 5550123',
  email: 'jana@example.org',
});
export const SAMPLE_PROPERTY = buildProperty({
  contactIds: [SAMPLE_CONTACT.id],
});
export const SAMPLE_HISTORY_ENTRY = buildHistoryEntry({
  propertyId: SAMPLE_PROPERTY.id,
});

interface Credentials {
  email: string;
  password: string;
  refreshToken: string;
}

/** Returns a well-formed body for every route. The routes that end a session come last. */
export function buildSampleBodies({
  email,
  password,
  refreshToken,
}: Credentials) {
  const records = {
    contact: [SAMPLE_CONTACT],
    property: [SAMPLE_PROPERTY],
    task: [buildTask({ propertyId: SAMPLE_PROPERTY.id })],
    historyEntry: [SAMPLE_HISTORY_ENTRY],
    template: [buildTemplate()],
  };
  return {
    'GET /health': undefined,
    'GET /health/reachability': undefined,
    'GET /account': undefined,
    'PATCH /account': { hasAiConsent: true },
    'GET /changes': undefined,
    'POST /sync': {
      mutations: [
        ...buildCreateMutations(records),
        buildUpdateMutation(
          'property',
          SAMPLE_PROPERTY.id,
          { notes: 'Dry cellar' },
          { previousNotes: '' },
        ),
      ],
    },
    'POST /import': {
      url: 'https://portal.example/1',
      html: SAMPLE_HISTORY_ENTRY.text,
    },
    'POST /import/spreadsheet': undefined,
    'GET /assistant/provider': undefined,
    'POST /assistant': {
      question: SAMPLE_HISTORY_ENTRY.text,
      context: {
        now: TEST_NOW,
        timeZone: 'Europe/Berlin',
        properties: records.property,
        tasks: records.task,
        historyEntries: records.historyEntry,
        templates: records.template,
        contacts: records.contact,
      },
    },
    'GET /billing/subscription': undefined,
    'POST /billing/purchases': { store: 'googlePlay', token: 'purchase-token' },
    'POST /billing/notifications/app-store': { signedPayload: 'payload' },
    'POST /billing/notifications/google-play': { message: { data: '' } },
    'POST /auth/register': {
      email: `new-${email}`,
      password,
      displayName: 'Lena',
    },
    'POST /auth/login': { email, password },
    'POST /auth/apple/nonce': undefined,
    'POST /auth/apple': {
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
    },
    'POST /auth/password-reset': { email },
    'POST /auth/password-reset/confirm': {
      email,
      code: '12345678',
      newPassword: password,
    },
    'POST /auth/refresh': { refreshToken },
    'POST /account/password': {
      currentPassword: password,
      newPassword: password,
    },
    'DELETE /account': undefined,
    'POST /auth/logout': { refreshToken },
  };
}
