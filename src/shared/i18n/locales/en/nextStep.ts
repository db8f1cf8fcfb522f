export const nextStep = {
  titles: {
    messageSent: 'Logged. What comes next?',
    lastTaskCompleted: 'Done. What comes next?',
  },
  section: 'Next step',
  completeTask: 'Complete the follow-up',
  alreadyPlanned: 'Already planned: {{due}} · {{title}}',
  changeStatus: 'Move to “{{status}}”',
  skip: 'Not now',
  call: {
    title: 'How did the call go?',
    outcomes: {
      reached: 'Reached',
      noAnswer: 'No answer',
      voicemail: 'Voicemail',
    },
    entryTexts: {
      reached: 'Reached.',
      noAnswer: 'No answer.',
      voicemail: 'Left a voicemail.',
    },
    note: 'Call notes',
    notePlaceholder: 'What was said?',
    skip: 'I didn’t call',
    logged: 'Call added to the history',
  },
};
