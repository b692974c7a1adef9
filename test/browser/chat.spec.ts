import { expect, test } from './fixtures';

test('a reply shows at once with dots, and a retry does not double it', async ({
  phone,
  page,
  model,
}) => {
  const failed = new Promise(resolve => {
    model.answer = (_, response) => resolve(response);
  });
  await phone.open();
  await phone.press('home.start');
  await phone.say('A long day.');
  await expect(phone.text('A long day.')).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Waiting for a reply' }),
  ).toBeVisible();

  (await failed).writeHead(500).end();
  model.answer = () => ({ topic: 'salah', message: 'How were your prayers?' });
  await phone.button('Try again').dblclick();
  await expect(phone.text('How were your prayers?')).toHaveCount(1);
  await expect(phone.text('A long day.')).toHaveCount(1);
  expect(model.requests).toHaveLength(2);
});

test('a reply that is too long stays in the box and cannot be sent', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.press('home.start');
  await phone.field('Write a reply').fill('🌙'.repeat(1001));
  await expect(page.getByRole('alert')).toHaveText(
    'Too long: 1,001 of 1,000 characters.',
  );
  await expect(phone.button('Send')).toBeDisabled();
  await phone.field('Write a reply').fill('🌙'.repeat(1000));
  await expect(phone.button('Send')).toBeEnabled();
});

test('a half-typed reply survives a kill, and the session can be discarded', async ({
  phone,
}) => {
  await phone.open();
  await phone.press('home.start');
  await phone.say('I prayed Fajr.');
  await phone.field('Write a reply').fill('And then I');
  await phone.killOnceStored('And then I');

  await phone.press('home.resume');
  await expect(phone.field('Write a reply')).toHaveValue('And then I');
  await phone.press('common.menu');
  await phone.press('chat.discard');
  await phone.press('common.discard');
  await expect(phone.button('Start reflection')).toBeVisible();
  await expect(phone.text('5 sessions left')).toBeVisible();
});

test('self-harm shows support, keeps the words and uses no session', async ({
  phone,
  page,
  model,
}) => {
  model.answer = () => ({ selfHarm: true });
  await phone.open();
  await phone.press('home.start');
  await phone.say('I gave my things away and wrote the letters.');
  await expect(
    page.getByRole('heading', { name: 'You are not alone' }),
  ).toBeVisible();

  await phone.press('common.back');
  await expect(phone.text('5 sessions left')).toBeVisible();
  await expect(phone.button('Start reflection')).toBeEnabled();
  await phone.row('What you wrote').click();
  await expect(phone.text('wrote the letters')).toBeVisible();
});

test('a false alarm costs one tap', async ({ phone, page }) => {
  await phone.open();
  await phone.press('home.start');
  await phone.say('I prayed Fajr. I cut myself.');
  await phone.press('support.dismiss');
  await expect(page.getByRole('log')).toContainText(/I cut myself\..+/);
  await phone.press('chat.finish');
  await phone.press('common.save');
  await expect(phone.text('4 sessions left')).toBeVisible();
});

test.describe('with no signal', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.open();
    await phone.press('home.start');
    await expect(phone.button('Today I…')).toBeVisible();
    await phone.goOffline();
    await phone.say('A long day.');
    await expect(phone.button('Try again')).toBeVisible();
  });

  test('Finish by hand opens the editor on the replies, and uses no session', async ({
    phone,
  }) => {
    await phone.field('Write a reply').fill('A good one.');
    await phone.press('chat.finishByHand');
    await expect(phone.field('Your entry')).toHaveValue(
      'A long day.\nA good one.',
    );
    await phone.press('common.save');
    await expect(phone.button("View tonight's entry")).toBeVisible();
    await expect(phone.text('5 sessions left')).toBeVisible();
  });

  test('words that are typed but not sent bring support', async ({ phone }) => {
    await phone.field('Write a reply').fill('I want to end my life');
    await expect(phone.text('You are not alone')).toBeVisible();
  });
});

test('a chat of an earlier night is headed by its date', async ({ phone }) => {
  await phone.open();
  await phone.press('home.start');
  await phone.say('I prayed Fajr.');
  await phone.setClock('2027-01-10T21:00');
  await phone.killOnceStored('I prayed Fajr.');
  await phone.row('Unfinished reflection').click();
  await expect(phone.field('Write a reply')).toBeVisible();
  await expect(phone.text('Thursday 7 January')).toBeVisible();
});

test('the reply counter shows only from the ninth reply', async ({
  phone,
  model,
}) => {
  model.answer = () => ({ topic: 'listen', message: 'I am listening.' });
  await phone.open();
  await phone.press('home.start');
  for (let replyCount = 0; replyCount < 8; replyCount++) {
    await phone.say('It was hard.');
  }
  await expect(phone.text('of 12')).toHaveCount(0);
  await phone.say('It was hard.');
  await expect(phone.text('Reply 9 of 12')).toBeVisible();
});
