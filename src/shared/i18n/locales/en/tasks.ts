export const tasks = {
  newTitle: 'Plan the next step',
  editTitle: 'Edit task',
  kinds: { followup: 'Follow-up', viewing: 'Viewing' },
  note: 'Note',
  notePlaceholders: {
    followup: 'For example, ask for the rent roll',
    viewing: 'For example, meet at the front door',
  },
  due: 'When',
  presets: {
    tomorrow: 'Tomorrow',
    inThreeDays: 'In 3 days',
    nextWeek: 'Next week',
    custom: 'Pick a date',
    none: 'None',
  },
  noNextStep: 'No next step',
  complete: 'Complete: {{title}}',
  completed: 'Task completed',
  overdueCount: '{{count}} overdue',
  delete: 'Delete task',
  deletePrompt: {
    title: 'Delete this task?',
    message: 'Its reminder is removed too. This cannot be undone.',
  },
};
