export const dashboard = {
  hello: 'Hello',
  welcome: 'Welcome',
  addLead: 'Add a property',
  overdue: 'Overdue',
  dueToday: 'Due today',
  includesOverdue: 'includes {{count}} overdue',
  showAll: 'Show all {{count}}',
  allDone: {
    title: 'Nothing due today',
    message: 'See what is coming up in the agenda',
  },
  pipeline: 'Pipeline · {{count}} active',
  analytics: 'Analytics',
  archive: 'Archive: {{won}} won · {{rejected}} rejected',
  empty: {
    title: 'Add your first property',
    message:
      'Paste a listing link and Giebel fills in the form. From then on, you see what is due here.',
    importSpreadsheet: 'Bring in your spreadsheet',
  },
};
