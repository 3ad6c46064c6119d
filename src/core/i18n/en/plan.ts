export const plan = {
  name: 'Foilio Pro',
  reasons: {
    formulaLimit: {
      title: 'Keep every formula',
      message: 'The free plan holds 5 formulas. Your new one is waiting right where you left it.',
    },
    postLimit: {
      title: 'Show all your work',
      message: 'The free plan holds 10 posts. Your new one is waiting right where you left it.',
    },
    lookbook: {
      title: 'Print your portfolio',
      message:
        'The lookbook turns your public posts into a PDF for the waiting area. It comes with Pro.',
    },
    statement: {
      title: 'Tax time, done',
      message:
        'The annual statement puts your year in one PDF for your accountant. It comes with Pro.',
    },
    studio: {
      title: 'Every Studio layout',
      message: 'Side by side and Split are free. Pro adds four more.',
    },
    settings: {
      title: 'Room to grow',
      message: 'Everything in the free plan, without its limits.',
    },
  },
  benefits: {
    formulas: { title: 'Unlimited formulas', detail: 'Free holds 5' },
    posts: { title: 'Unlimited posts', detail: 'Free holds 10' },
    studio: { title: 'All six Studio layouts', detail: 'Ready to post, in your theme' },
    lookbook: { title: 'PDF lookbook', detail: 'Your whole portfolio, ready to print' },
    statement: { title: 'Annual statement', detail: 'PDF and spreadsheet for your accountant' },
  },
  price: '{{price}} a month',
  renewal: 'Renews monthly until you cancel in the store.',
  start: 'Start Pro',
  restore: 'Restore purchase',
  manage: 'Manage subscription',
  terms: 'Terms',
  privacy: 'Privacy',
  welcome: 'Welcome to Pro.',
  restored: 'Pro is restored.',
  active: { title: 'You’re on Pro', message: 'Paid through {{date}}.' },
  lapsed: 'Your Pro plan ended on {{date}}. Everything you saved is still here.',
  offline: 'Upgrading needs a connection.',
  priceUnavailable: 'The store didn’t send a price.',
  outcomes: {
    pending: 'Waiting for approval. Pro turns on once it goes through.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    storeFailed: 'The store couldn’t finish that. Try again in a moment.',
    unconfirmed: 'Purchased. Pro turns on as soon as we can confirm it.',
    refused: 'We couldn’t confirm that purchase with the store.',
    otherAccount: 'That subscription belongs to another Foilio account.',
    nothingToRestore: 'This store account has no active Pro subscription.',
  },
} as const;
