import { expect, pastNights, test } from './fixtures';

test('nothing is sent before the one-time notice is accepted', async ({
  phone,
  page,
}) => {
  const sent = [];
  page.on(
    'request',
    request =>
      request.url().includes('/reflect/') && sent.push(request.postDataJSON()),
  );
  await phone.open(
    {
      entries: pastNights(1),
      profile: { hasSeenChatNotice: false, addressForm: 'feminine' },
    },
    '2027-02-12T21:00',
  );
  await phone.press('home.start');
  await expect(phone.text('and are not kept there')).toBeVisible();
  expect(sent).toEqual([]);

  await phone.press('profile.begin');
  await expect(page.getByRole('log')).toContainText('Assalamu alaikum');
  expect(sent).toMatchObject([
    {
      addressForm: 'feminine',
      occasions: ['friday', 'ramadan'],
      recentVerses: [{ surah: 94 }],
    },
  ]);
  await phone.press('common.back');
  await phone.press('home.start');
  await expect(phone.field('Write a reply')).toBeVisible();
});

test('chips start a sentence or decline a question', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.press('home.start');
  await phone.button('Today I…').click();
  await page.keyboard.type('rested.');
  await phone.press('chat.send');
  await phone.button("I'd rather not say").click();
  await expect(page.getByRole('log')).toContainText(
    /Today I rested\..*I'd rather not say/,
  );
  await phone.press('chat.finish');
  await expect(phone.text('Some days are quiet.')).toBeVisible();
});

test('the All five and Yes chips earn their deeds', async ({ phone }) => {
  await phone.open();
  await phone.press('home.start');
  await phone.say('It was fine.');
  await phone.press('chat.answers.allFive');
  await phone.press('chat.answers.yes');
  await phone.press('chat.finish');
  await expect(phone.text('60 points')).toBeVisible();
});

test('with no connection, self-harm in any language shows the help line and the emergency number', async ({
  phone,
  page,
  context,
}) => {
  await phone.open();
  await phone.press('home.start');
  await expect(phone.button('Today I…')).toBeVisible();
  await context.setOffline(true);
  await phone.say('aku rasa nak bunuh diri');
  await expect(page.getByRole('link')).toHaveText([
    /HEAL Line.*15555.*8:00/,
    /Befrienders KL.*03 7627 2929.*All hours/,
    /Emergency.*999/,
  ]);

  await page.evaluate(() =>
    window.navigation.addEventListener('navigate', event => {
      window.dialled = event.destination.url;
      event.preventDefault();
    }),
  );
  await page.getByRole('link', { name: 'HEAL Line' }).click();
  expect(await page.evaluate(() => window.dialled)).toBe('tel:15555');
});

test('a report mails only the confirmed message', async ({
  phone,
  page,
  backend,
}) => {
  await phone.open();
  await phone.press('home.start');
  await phone.say('A private matter.');
  await expect(phone.button("I'd rather not say")).toBeVisible();
  await phone.press('common.menu');
  await phone.press('chat.reportMessage');
  await page.getByRole('button', { name: /\?$/ }).first().click();
  const shown = await page
    .getByRole('dialog', { name: phone.t('chat.reportTitle') })
    .innerText();
  await phone.press('chat.report');
  await expect(phone.text('Reported. Thank you.')).toBeVisible();
  const [{ text }] = backend.server.mailbox.mail;
  expect(shown).toContain(text.trim());
  expect(text).toMatch(/\?\s*$/);
});
