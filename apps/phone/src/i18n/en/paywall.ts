export const paywall = {
  title: 'Keep reading',
  freeSyncUsed: 'You’ve used your free sync.',
  freeSyncReserved: 'Your free sync is held by an unfinished transfer.',
  benefits: {
    books: 'Send as many books as you like',
    watches: 'Use every watch you own',
    privacy: 'No account, no ads, no tracking',
  },
  plansLabel: 'Plans',
  plans: {
    monthly: {
      name: 'Monthly',
      period: 'Renews every month',
      action: 'Subscribe for {{price}} a month',
    },
    yearly: {
      name: 'Yearly',
      period: 'Renews every year',
      action: 'Subscribe for {{price}} a year',
    },
    lifetime: { name: 'Lifetime', period: 'Pay once', action: 'Buy for {{price}}' },
  },
  subscriptionTerms: 'Renews automatically until you cancel.\nBooks on your watch stay readable.',
  lifetimeTerms: 'One payment, with no renewal.\nYours on every watch you own.',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  loading: 'Loading prices',
  notices: {
    pending: 'Your purchase is waiting for approval. You can send once it goes through.',
    failed: 'The purchase didn’t go through. Check your payment method.',
    storeUnreachable: 'Can’t reach the store. Check your internet connection, then try again.',
    nothingToRestore:
      'There is no active plan to restore. Check that you use the same store account.',
  },
  success: {
    title: 'You’re all set',
    message: 'Send as many books as you like, to every watch you own.',
    continuing: 'Thank you. Sending continues in a moment.',
    continue: 'Continue',
  },
};
