export const sync = {
  title: 'Sync',
  statuses: {
    rejected: 'Needs review',
    offline: 'Offline',
    failing: 'Sync delayed',
    syncing: 'Syncing',
    upToDate: 'Up to date',
  },
  explanations: {
    rejected:
      'The server did not accept some changes. They stay on this device until you decide.',
    offline: 'Keep working. Your changes are sent when you are back online.',
    failing:
      'The last attempt failed. Your changes are safe, and Giebel keeps trying.',
    syncing: 'Giebel is exchanging changes with your account.',
    upToDate: 'Everything on this device is saved in your account.',
  },
  lastSync: 'Last sync',
  never: 'Never',
  waiting: 'Changes waiting',
  syncNow: 'Sync now',
  notSynced: 'Not synced',
  retryAll: 'Retry all',
  pendingCount_one: '{{count}} change waiting',
  pendingCount_other: '{{count}} changes waiting',
  rejectedCount_one: '{{count}} change could not be synced',
  rejectedCount_other: '{{count}} changes could not be synced',
  reviewCount_one: '{{count}} change needs your review',
  reviewCount_other: '{{count}} changes need your review',
  unreadableCount_one:
    '{{count}} unsynced change was damaged on this device. Please check your latest edits.',
  unreadableCount_other:
    '{{count}} unsynced changes were damaged on this device. Please check your latest edits.',
  entities: {
    property: 'Property',
    contact: 'Contact',
    task: 'Task',
    historyEntry: 'History entry',
    template: 'Template',
    settings: 'Settings',
  },
  rejections: {
    invalid_mutation: 'The server refused this change.',
    record_not_found: 'The server does not know this item.',
    property_limit_reached: 'Your free plan has no room for another property.',
    premium_required: 'This needs Premium.',
  },
  discardPrompt: {
    title: 'Discard this change?',
    message:
      'If it is a new item, everything you added to it is discarded too.',
    confirm: 'Discard change',
  },
  firstSync: {
    title: 'Loading your data',
    message: 'After this first download, Giebel also works offline.',
    waiting: 'The download continues as soon as the server can be reached.',
  },
};
