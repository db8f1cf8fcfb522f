export const history = {
  titles: {
    email: { in: 'E-mail received', out: 'E-mail sent' },
    phone: { in: 'Incoming call', out: 'Outgoing call' },
    message: { in: 'Message received', out: 'Message sent' },
    other: { in: 'Received', out: 'Sent' },
  },
  contactTitles: {
    email: { in: 'E-mail from {{name}}', out: 'E-mail to {{name}}' },
    phone: { in: 'Call from {{name}}', out: 'Call to {{name}}' },
    message: { in: 'Message from {{name}}', out: 'Message to {{name}}' },
    other: { in: 'From {{name}}', out: 'To {{name}}' },
  },
  notesConflict: {
    title: 'Notes replaced during sync',
    message:
      'The notes were edited on two devices. This version was replaced, and is kept here so that nothing is lost.',
  },
  empty: { title: 'No history yet', message: 'Log a call or a message' },
  showOlder: 'Show older entries',
  locked: {
    title_one: '{{count}} older entry',
    title_other: '{{count}} older entries',
    highlightTitle: 'This entry is further back',
    message: 'Everything is kept. Premium shows the full history.',
  },
  newTitle: 'Log a message or call',
  editTitle: 'Edit entry',
  directions: { in: 'Incoming', out: 'Outgoing' },
  channels: {
    email: 'E-mail',
    phone: 'Call',
    message: 'Message',
    other: 'Other',
  },
  fields: { text: 'Text', contact: 'With', at: 'When' },
  textPlaceholder: 'Paste the message, or note what was said',
  noContact: 'Someone else',
  futureTime: 'The time cannot be in the future',
  notSent: 'Not sent',
  copy: 'Copy text',
  copied: 'Text copied',
  delete: 'Delete entry',
  deletePrompt: {
    title: 'Delete this entry?',
    message: 'It is removed on all your devices. This cannot be undone.',
  },
};
