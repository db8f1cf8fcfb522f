export const propertyDetail = {
  area: 'Area',
  perSqm: 'per m²',
  justChanged: '< 1 day',
  planPrompt: 'Plan a follow-up or viewing',
  actions: {
    call: 'Call',
    mail: 'Mail',
    template: 'Template',
    log: 'Log',
    plan: 'Plan',
  },
  segments: { history: 'History', notes: 'Notes', figures: 'Figures' },
  notes: {
    label: 'New note',
    placeholder: 'What do you want to remember?',
    add: 'Add note',
    tooLong:
      'All notes together can have 5,000 characters. Shorten this one or edit the older ones.',
  },
  openListing: 'Open the listing',
  copyAddress: 'Copy address',
  addressCopied: 'Address copied',
  delete: 'Delete property',
  deleted: 'Property deleted',
  deletePrompt: {
    title: 'Delete this property?',
    message:
      'Its tasks and history are deleted too, on all your devices. This cannot be undone.',
  },
};
