import type { ExternalApps, HandOffResult } from '../../../src/shared/ports';

const DIALOG_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; width: 260px; padding: 16px; font: 14px Inter-Regular">
    <h2 style="font-family: Inter-SemiBold"></h2>
    <p style="max-height: 50vh; overflow: auto; white-space: pre-wrap"></p>
    <button value="completed" style="padding: 10px; border: 1px solid">Finish and return</button>
    <button value="dismissed" style="padding: 10px; border: 1px solid">Dismiss</button>
    <button value="failed" style="padding: 10px; border: 1px solid">Simulate a failure</button>
  </form>`;

/** Shows what the other app would receive, and resolves with the result that the developer picks. */
function showHandOffDialog(
  appName: string,
  ...paragraphs: string[]
): Promise<HandOffResult> {
  const dialog = document.createElement('dialog');
  dialog.innerHTML = DIALOG_HTML;
  dialog.querySelector('h2')?.append(`${appName} (stand-in)`);
  dialog.querySelector('p')?.append(paragraphs.join('\n\n'));
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue || 'dismissed') as HandOffResult);
    });
  });
}

export function createPreviewExternalApps(): ExternalApps {
  return {
    dialNumber: phoneNumber => showHandOffDialog('Phone', phoneNumber),
    composeMail: (email, { subject, body }) =>
      showHandOffDialog('Mail', email, subject, body),
    composeSms: (phoneNumber, body) =>
      showHandOffDialog('Messages', phoneNumber, body),
    composeWhatsApp: (phoneNumber, body) =>
      showHandOffDialog('WhatsApp', phoneNumber, body),
    shareMessage: ({ subject, body }) =>
      showHandOffDialog('Share sheet', subject, body),
  };
}
