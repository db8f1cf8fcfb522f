export const analytics = {
  title: 'Analytics',
  leads: 'Leads',
  winRate: 'Win rate',
  statusCounts: 'Properties by status',
  propertyCount_one: '{{count}} property',
  propertyCount_other: '{{count}} properties',
  noValue: 'no data yet',
  funnel: {
    title: 'Funnel',
    caption: 'Properties that have ever reached each stage',
    skipped: '{{count}} skipped',
    stageDescription_one: '{{count}} property reached {{stage}}',
    stageDescription_other: '{{count}} properties reached {{stage}}',
    conversionDescription: 'From {{stage}} to {{nextStage}}: {{value}}',
  },
  stalled: {
    label: 'Stalled',
    title: 'Stalled properties',
    largestStage: 'Most leads stall in {{stage}}',
    unchanged: '{{count}} unchanged for more than {{days}} days',
    none: {
      title: 'Nothing is stalled',
      message:
        'No active property has kept its status for more than {{days}} days.',
    },
  },
  durations: {
    title: 'Median days in stage',
    caption: 'Counted once a property has left the stage',
    dayCount_one: '{{value}} day',
    dayCount_other: '{{value}} days',
  },
  rejections: { title: 'Why leads were rejected', noReason: 'No reason given' },
  premium: {
    title: 'Premium adds',
    action: 'Unlock full analytics',
    funnel: {
      title: 'Funnel and win rate',
      message: 'How many leads reach each stage',
    },
    stalled: {
      title: 'Where leads stall',
      message: 'The properties that need a push',
    },
    durations: {
      title: 'Days in each stage',
      message: 'How long each step takes you',
    },
    rejections: {
      title: 'Rejection reasons',
      message: 'Why your leads drop out',
    },
  },
  empty: {
    title: 'Nothing to analyse yet',
    message: 'Your figures appear here once you have added a property.',
  },
};
