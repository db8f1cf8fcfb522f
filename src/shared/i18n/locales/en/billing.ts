export const billing = {
  limits: {
    none: {
      title: 'Giebel Premium',
      message: 'Every lead, every message and every figure.',
    },
    properties: {
      feature: 'Properties',
      title: 'Room for every lead',
      message: 'You have used all {{propertyCount}} free properties.',
    },
    assistant: {
      feature: 'AI requests',
      title: 'Keep asking',
      message:
        'The free plan includes {{monthlyAssistantRequestCount}} assistant requests a month.',
    },
    history: {
      feature: 'History',
      title: 'The whole conversation',
      message:
        'The free plan shows the latest {{visibleHistoryEntryCount}} history entries.',
    },
    templates: {
      feature: 'Templates',
      title: 'In your own words',
      message: 'Your own templates are part of Premium.',
    },
    analytics: {
      feature: 'Analytics',
      title: 'Know your funnel',
      message: 'Full analytics are part of Premium.',
    },
  },
  values: {
    unlimited: 'Unlimited',
    perMonth: '{{limit}}/month',
    latest: 'Latest {{limit}}',
    full: 'Full',
    builtIn: 'Built-in',
    own: 'Your own',
    counts: 'Counts',
  },
  comparisonLabel: '{{title}}. Free: {{freeValue}}. Premium: {{premiumValue}}.',
  inputKept: 'What you entered is kept and saved after the upgrade.',
  upgrade: 'Upgrade to Premium',
  upgradeForPrice: 'Upgrade for {{displayPrice}} a month',
  activate: 'Activate Premium',
  renewalTerms: {
    appStore: 'Renews monthly. Cancel any time in the App Store.',
    googlePlay: 'Renews monthly. Cancel any time on Google Play.',
  },
  restore: 'Restore purchase',
  restoring: 'Restoring…',
  terms: 'Terms',
  privacy: 'Privacy',
  stores: { appStore: 'App Store', googlePlay: 'Google Play' },
  notices: {
    activated: {
      title: 'Premium is active',
      message: 'It applies on all your devices.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You have not been charged.',
    },
    refused: {
      title: 'The store refused the purchase',
      message: 'Check your payment method and purchase restrictions.',
    },
    pending: {
      title: 'Payment pending',
      message: 'Premium starts once it is confirmed.',
    },
    unconfirmed: {
      title: 'Paid, not yet active',
      message: 'Giebel will try again. You will not be charged twice.',
    },
    invalid: {
      title: 'Could not verify the purchase',
      message: 'Check the subscription in your store account.',
    },
    otherAccount: {
      title: 'Subscription already in use',
      message: 'It belongs to another Giebel account. Sign in with that one.',
    },
    noSubscription: {
      title: 'No active subscription',
      message: 'Use the store account that you subscribed with.',
    },
    storeUnreachable: {
      title: 'Could not reach the store',
      message: 'Check that you are signed in to it and try again.',
    },
    offline: {
      title: 'You are offline',
      message: 'Connect to upgrade or to restore a purchase.',
    },
  },
  settings: {
    usage: '{{propertyCount}} of {{limit}} free properties used',
    restore: 'Restore purchase',
    manage: 'Manage subscription',
    renewsOn: 'Renews on {{date}} · {{store}}',
    endsOn: 'Ends on {{date}} · {{store}}',
  },
};
