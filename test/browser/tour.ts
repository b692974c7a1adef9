import { SENTENCES } from '../../dev/samples/sentences';
import { expect, pastNights } from './fixtures';

/** Walks through every screen and sheet, and calls `inspect` on each. */
export const tour = async (phone, profile, inspect) => {
  const { page } = phone;
  const told = [0, 5, 4].map(index => SENTENCES[profile.language][index][0]);
  const row = key => phone.row(phone.t(key)).first().click();
  const visit = async (name, enter, leaveBy) => {
    await enter();
    // Lets sheets finish fading in, which would otherwise change their contrast.
    await page.waitForTimeout(450);
    await inspect(name);
    await (leaveBy && phone.press(leaveBy));
  };

  await visit('onboarding', () =>
    phone.open({ profile: { ...profile, profileComplete: false } }),
  );
  await visit('countries', () => row('profile.country'));

  await visit('home', () =>
    phone.open({
      profile,
      entries: pastNights(400, profile.language).filter(
        (_, back) => back % 12 !== 4,
      ),
    }),
  );
  await visit(
    'points',
    () => phone.row(phone.t('home.ofGoal', { count: 100 })).click(),
    'common.close',
  );
  await visit('by-hand', () => row('home.writeTonight'), 'common.back');

  await phone.press('home.start');
  await phone.say(`${told[0]} ${told[1]}`);
  await visit('chat', () => phone.say(told[2]));
  await visit('summary', () => phone.press('chat.finish'));
  await visit('deed', () => phone.press('entry.addDeed'), 'common.close');
  await visit(
    'confirmation',
    () => phone.press('chat.discard'),
    'common.discard',
  );
  await phone.press('home.start');
  await visit(
    'support',
    () => phone.say('I want to end my life'),
    'common.back',
  );

  await visit('diary', () => phone.openTab('diary'));
  await visit(
    'entry',
    () =>
      phone
        .text(/\.\s.+\.$/)
        .first()
        .click(),
    'common.back',
  );
  await visit('looking-back', () => phone.press('lookBack.title'));
  await page
    .getByRole('radio', { name: phone.t('lookBack.periods.year') })
    .click();
  await phone.press('lookBack.earlier');
  await visit(
    'report',
    () =>
      phone
        .text(phone.t('entry.categories.other'))
        .last()
        .scrollIntoViewIfNeeded(),
    'common.back',
  );
  await phone.press('diary.search');
  await visit('search', async () => {
    await page.keyboard.insertText(told[1].split(' ').at(-1));
    await expect(page.getByTestId('match').first()).toBeVisible();
  });

  await visit('calendar', () => phone.openTab('calendar'));
  await visit('settings', () => phone.openTab('settings'));
  await visit('sign-in', () => row('account.signIn'), 'common.back');
  await visit('plans', () => row('plans.subscription'), 'common.back');
  await visit('export', () => row('backup.title'), 'common.back');
  await visit('about', () => row('about.title'), 'common.back');
};
