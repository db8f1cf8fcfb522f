import { getSampleUrl } from '../../dev/server/listing-import/samplePages';
import type { PreviewDevice } from './support/createPreviewDevice';
import { registerAccount } from './support/registerAccount';
import { restartNextDay } from './support/restartNextDay';
import {
  startPreviewEnvironment,
  type PreviewEnvironment,
} from './support/startPreviewEnvironment';

const LISTING_TITLE = /^Helle Altbauwohnung/;
const CALL_NOTE = 'Roof renewed in 2019.';
const REPLY_TEXT = 'The owner accepts your offer.';

let environment: PreviewEnvironment;
let device: PreviewDevice;

beforeAll(async () => {
  environment = await startPreviewEnvironment();
  device = await environment.openDevice();
});
afterAll(() => environment.close());

async function saveWithStatus(status: string) {
  await device.locateRole('switch', `Move to “${status}”`).click();
  await device.pressButton('Save');
  await device.locateRole('button', `Change status, ${status}`).waitFor();
}

async function importListingWithAgent() {
  await device.pressButton('Import');
  await device.fillField('Listing link', getSampleUrl('altbau'));
  await device.pressButton('Import listing');
  await device.pressButton('Link a contact');
  await device.pressButton('New contact');
  await device.fillField('Name', 'Jana Brandt');
  await device.fillField('Phone', '0171 3920012');
  await device.fillField('E-mail', 'jana@example.org');
  await device.pressButton('Save contact');
  await device.pressButton('Save property');
}

async function callAgent() {
  await device.pressButton('Call');
  await device.pressButton('Finish and return');
  await device.fillField('Call notes', CALL_NOTE);
  await device.selectOption('Tomorrow');
  await saveWithStatus('Contacted');
}

async function bookViewingFromDueFollowUp() {
  await device.pressButton(/^Follow-up/);
  await device.pressButton('Template');
  await device.pressButton(/^Viewing request/);
  await device.pressButton('Open in Mail');
  await device.pressButton('Finish and return');
  await device.selectTab('Viewing');
  await device.selectOption('Tomorrow');
  await saveWithStatus('Viewing');
}

async function sendOfferAfterViewing() {
  await device.selectTab('Agenda');
  await device.locateRole('checkbox', 'Complete: Viewing').click();
  await device.pressButton('Not now');
  await device.pressButton(LISTING_TITLE);
  await device.pressButton('Template');
  await device.pressButton(/^Offer/);
  await device.fillField('Your offer', '270.000');
  await device.pressButton('Open in Mail');
  await device.pressButton('Finish and return');
  await saveWithStatus('Negotiating');
}

async function logReply() {
  await device.pressButton('Log');
  await device.fillField('Text', REPLY_TEXT);
  await device.pressButton('Save');
  await device.pressButton('Back');
}

async function declineSecondLead() {
  await device.selectTab('Pipeline');
  await device.pressButton('Add property');
  await device.fillField('Title', 'Loft in Plagwitz');
  await device.pressButton('Link a contact');
  await device.pressButton(/Jana Brandt/);
  await device.pressButton('Save property');
  await device.pressButton('Template');
  await device.pressButton(/^Decline/);
  await device.selectTab('WhatsApp');
  await device.pressButton('Open in WhatsApp');
  await device.pressButton('Finish and return');
  await device.selectOption('Too expensive');
  await device.pressButton('Mark as rejected');
  await device.locateRole('button', 'Reopen').waitFor();
}

async function findReplyWithAssistant() {
  await device.selectTab('Assistant');
  await device.pressButton('Agree and continue');
  await device.pressButton(/^What was last discussed/);
  await device.locateText(REPLY_TEXT).waitFor();
  await device.pressButton(LISTING_TITLE);
}

async function upgradeForFullHistory() {
  await device.pressButton(/^1 older entry/);
  await device.pressButton(/^Upgrade for/);
  await device.locateText(CALL_NOTE).waitFor();
}

async function winDealOffline() {
  await device.setOffline(true);
  await device.pressButton(/^Change status/);
  await device.selectOption('Won');
  await device.pressButton('Mark as won');
  await device.pressButton('Back');
  await device.selectTab('Dashboard');
  const pendingNotice = device.locateText('1 change waiting');
  await pendingNotice.waitFor();
  await device.setOffline(false);
  await pendingNotice.waitFor({ state: 'hidden' });
}

test('a new user wins one deal and rejects another without a console warning', async () => {
  await registerAccount(device, 'lena@example.org');
  await importListingWithAgent();
  await callAgent();

  await restartNextDay(device);
  await bookViewingFromDueFollowUp();

  await restartNextDay(device);
  await sendOfferAfterViewing();
  await logReply();
  await declineSecondLead();

  await restartNextDay(device);
  await findReplyWithAssistant();
  await upgradeForFullHistory();
  await winDealOffline();

  expect(await device.locateText(/^Archive: /).textContent()).toBe(
    'Archive: 1 won · 1 rejected',
  );
  expect(device.consoleProblems).toEqual([]);
});
