export const plans = {
  title: 'Unlimited reflections',
  screen: 'Plans',
  text: 'Talk the day over every night. Your diary, writing by hand and export are always free.',
  names: {
    none: 'Free',
    monthly: 'Monthly',
    annual: 'Annual',
    lifetime: 'Lifetime',
  },
  prices: {
    monthly: '{{price}} a month',
    annual: '{{price}} a year',
    lifetime: '{{price}}, paid once',
  },
  buy: 'Continue',
  restore: 'Restore purchases',
  active: 'Your plan is active',
  failed: "That didn't go through, and nothing has changed. Try again.",
  nothingToRestore: 'No active purchase was found.',
  loadFailed: "Couldn't load the prices.",
  freeReturns: 'Your free sessions renew on {{date}}.',
  subscription: 'Subscription',
  until: '{{plan}}, until {{date}}',
  freeTitle: 'Free sessions',
  byHand: 'Writing by hand has no limit',
  byHandText:
    'Your deeds, a verse and your own words, on any night. It works offline too.',
};
