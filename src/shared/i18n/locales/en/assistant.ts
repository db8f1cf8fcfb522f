export const assistant = {
  question: 'Your question',
  questionPlaceholder: 'Ask about your pipeline',
  ask: 'Send question',
  waiting: 'Reading your records …',
  withheldData:
    'The assistant does not see phone numbers or e-mail addresses. Please add them yourself.',
  welcome: {
    title: 'How can I help?',
    message: 'Answers come from your own records, with their sources.',
    dictation:
      'To dictate, use the microphone on your keyboard. Giebel never records or receives audio.',
  },
  suggestions: {
    today: 'What’s due today?',
    overdue: 'What is overdue?',
    pipeline: 'How is my pipeline doing?',
    lastMessage: 'What was last discussed about {{property}}?',
    draft: 'Draft a follow-up about {{property}}',
  },
  newChat: {
    label: 'New chat',
    title: 'Start a new chat?',
    message: 'This conversation and its drafts are deleted from this device.',
    confirm: 'Delete conversation',
  },
  quota: {
    cardTitle: 'Ask the assistant',
    remaining: '{{remainingCount}} of {{limit}} requests left',
    exhausted: 'Monthly limit reached',
    reset: 'New requests are available on {{date}}.',
    upgrade: 'Resets on {{date}}. Premium has {{limit}} requests a month.',
  },
  errors: {
    offline: 'You can keep typing, and send once you are back online.',
    retry: 'Try again',
    unavailable: 'The assistant could not reply. This request was not counted.',
  },
  disabled: {
    title: 'The assistant is off',
    message:
      'It answers questions about your pipeline and drafts messages. Nothing is sent until you agree.',
    enable: 'Turn on the assistant',
  },
  consent: {
    title: 'Before you start',
    message:
      'To answer, an AI model receives your question, your name and a selection of your properties, tasks, history, templates and contact names.',
    provider: 'It is run by {{providerName}}.',
    contactData: {
      title: 'No phone numbers or e-mails',
      message: 'They are removed before sending.',
    },
    region: {
      title: 'Processed in the EU',
      message: 'Your data is not used for training.',
    },
    control: {
      title: 'You stay in control',
      message: 'Nothing changes until you confirm.',
    },
    footnote:
      'The chat is stored only on this device. You can withdraw your consent in Settings.',
    agree: 'Agree and continue',
    refuse: 'Not now',
  },
  settings: {
    consent: 'Use the assistant',
    write: 'Allow assistant to edit',
    hint: 'You confirm every change. It can never delete.',
    offlineHint: 'Go online to change these settings.',
  },
  sources: {
    showAll: 'All {{count}} sources',
  },
  draft: {
    title: 'Draft',
    titleFor: 'Draft for {{name}}',
    copy: 'Copy',
    copied: 'Draft copied',
    send: 'Send',
    shorter: 'Shorter',
    morePersonal: 'More personal',
    revision: 'Describe a change',
    revise: 'Revise draft',
  },
  action: {
    titles: {
      createProperty: 'Create property',
      setStatus: 'Change status',
      addNote: 'Add note',
      moveFollowup: 'Move “{{task}}”',
    },
    confirm: 'Confirm',
    reject: 'Dismiss',
    openProperty: 'Open property',
    states: { confirmed: 'Confirmed', rejected: 'Dismissed' },
    failures: {
      notAllowed: 'Not applied. Turn on “Allow assistant to edit” in Settings.',
      propertyLimit: 'Not applied. Your plan has no room for another property.',
      targetMissing: 'Not applied. The property or task has been deleted.',
      taskDone: 'Not applied. The follow-up is already done.',
      archived: 'Not applied. Reopen the property first.',
      notesTooLong: 'Not applied. The notes of this property are full.',
      storage: 'Not applied. Free up storage on this device.',
    },
  },
};
