import type { analytics as source } from '../en/analytics';

export const analytics: typeof source = {
  title: 'Auswertung',
  leads: 'Leads',
  winRate: 'Quote',
  statusCounts: 'Objekte nach Status',
  propertyCount_one: '{{count}} Objekt',
  propertyCount_other: '{{count}} Objekte',
  noValue: 'noch keine Daten',
  funnel: {
    title: 'Trichter',
    caption: 'Objekte, die die Phase je erreicht haben',
    skipped: '{{count}} übersprungen',
    stageDescription_one: '{{count}} Objekt hat die Phase {{stage}} erreicht',
    stageDescription_other:
      '{{count}} Objekte haben die Phase {{stage}} erreicht',
    conversionDescription: 'Von {{stage}} zu {{nextStage}}: {{value}}',
  },
  stalled: {
    label: 'Stocken',
    title: 'Stockende Objekte',
    largestStage: 'Engpass: {{stage}}',
    unchanged: '{{count}} seit über {{days}} Tagen unverändert',
    none: {
      title: 'Nichts stockt',
      message:
        'Kein aktives Objekt ist seit über {{days}} Tagen im selben Status.',
    },
  },
  durations: {
    title: 'Tage je Phase (Median)',
    caption: 'Zählt, sobald ein Objekt die Phase verlässt',
    dayCount_one: '{{value}} Tag',
    dayCount_other: '{{value}} Tage',
  },
  rejections: { title: 'Gründe für Absagen', noReason: 'Ohne Angabe' },
  premium: {
    title: 'Zusätzlich mit Premium',
    action: 'Auswertung freischalten',
    funnel: {
      title: 'Trichter und Quote',
      message: 'Wie viele Leads jede Phase erreichen',
    },
    stalled: {
      title: 'Wo Leads stocken',
      message: 'Objekte, bei denen Sie nachfassen sollten',
    },
    durations: {
      title: 'Tage je Phase',
      message: 'Wie lange jeder Schritt dauert',
    },
    rejections: {
      title: 'Absagegründe',
      message: 'Woran Ihre Leads scheitern',
    },
  },
  empty: {
    title: 'Noch nichts auszuwerten',
    message: 'Ihre Zahlen erscheinen hier, sobald Sie ein Objekt anlegen.',
  },
};
