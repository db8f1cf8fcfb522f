import type { nextStep as source } from '../en/nextStep';

export const nextStep: typeof source = {
  titles: {
    messageSent: 'Notiert. Wie geht es weiter?',
    lastTaskCompleted: 'Erledigt. Wie geht es weiter?',
  },
  section: 'Nächster Schritt',
  completeTask: 'Wiedervorlage erledigt',
  alreadyPlanned: 'Bereits geplant: {{due}} · {{title}}',
  changeStatus: 'Auf „{{status}}“ setzen',
  skip: 'Später',
  call: {
    title: 'Wie lief der Anruf?',
    outcomes: {
      reached: 'Erreicht',
      noAnswer: 'Nicht erreicht',
      voicemail: 'Mailbox',
    },
    entryTexts: {
      reached: 'Erreicht.',
      noAnswer: 'Nicht erreicht.',
      voicemail: 'Auf die Mailbox gesprochen.',
    },
    note: 'Notiz zum Anruf',
    notePlaceholder: 'Was wurde besprochen?',
    skip: 'Ich habe nicht angerufen',
    logged: 'Anruf im Verlauf eingetragen',
  },
};
