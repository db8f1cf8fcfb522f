export const reminders = {
  title: 'Reminders',
  failure: 'Could not set every reminder. Giebel will try again.',
  missingProperty: 'This property no longer exists.',
  when: {
    today: 'today at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
    date: 'on {{date}} at {{time}}',
  },
  notification: {
    followup: 'A follow-up is due.',
    viewing: 'Viewing {{when}}',
    viewingResult: 'How did the viewing go?',
  },
  hint: {
    once: 'Reminder {{when}}',
    daily: 'Reminder {{when}}, then daily',
    none: 'No reminder: its time has already passed',
    inexact: 'May be late. Allow exact timing.',
  },
  denied: {
    title: 'Reminders are off',
    message: 'Allow notifications in the system settings.',
  },
  permission: {
    title: 'Notifications',
    granted: 'Allowed',
    denied: 'Blocked',
    undetermined: 'Turn on',
  },
  exactTiming: {
    title: 'Allow exact timing',
    message: 'Otherwise up to an hour late',
  },
  quietHours: {
    title: 'Quiet hours',
    off: 'Off',
    enable: 'Use quiet hours',
    quietStart: 'From',
    quietEnd: 'Until',
    emptyRange: 'Choose two different times',
    explanation:
      'Reminders wait until quiet hours end. If that is too late for a viewing, you are reminded just before they begin.',
  },
  frequency: {
    title: 'Frequency',
    subtitle: 'How often Giebel reminds you of an open task',
    values: { once: 'Once', daily: 'Daily' },
    options: { once: 'Once', daily: 'Daily until done' },
  },
};
