import {
  RESET_CODE_LIFETIME_MINUTES,
  type ResetCodeRequest,
} from '@giebel/core';
import type { Mail } from '../ports';

const TEXTS = {
  en: {
    subject: 'Your code for a new Giebel password',
    introduction: 'Enter this code in Giebel to choose a new password:',
    validity: `It works once and for ${RESET_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    closing:
      'If you did not ask for it, ignore this e-mail. Your password stays the same.',
  },
  de: {
    subject: 'Ihr Code für ein neues Giebel-Passwort',
    introduction:
      'Geben Sie diesen Code in Giebel ein, um ein neues Passwort festzulegen:',
    validity: `Er gilt einmalig und für ${RESET_CODE_LIFETIME_MINUTES} Minuten. Geben Sie ihn nicht weiter.`,
    closing:
      'Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail. Ihr Passwort bleibt unverändert.',
  },
};

export function composeResetMail(
  code: string,
  language: ResetCodeRequest['language'],
): Omit<Mail, 'to'> {
  const { subject, introduction, validity, closing } = TEXTS[language];
  return {
    subject,
    text: [introduction, code, validity, closing].join('\n\n'),
  };
}
