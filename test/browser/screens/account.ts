export const visitAccountScreens = async ({
  phone,
  profile,
  visit,
  openHome,
  pressRow,
}) => {
  await visit('onboarding', () =>
    phone.open({ profile: { ...profile, profileComplete: false } }),
  );
  await visit(
    'existing-diary',
    () => phone.press('account.existing.title'),
    'common.back',
  );
  await visit('countries', () => pressRow('profile.country'));
  await openHome();
  await visit('settings', () => phone.openTab('settings'));
  await visit('sign-in', () => pressRow('account.signIn'), 'common.back');
  await visit('plans', () => pressRow('plans.subscription'), 'common.back');
  await visit('about', () => pressRow('about.title'), 'common.back');
};
