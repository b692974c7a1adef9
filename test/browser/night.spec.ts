import { expect, pastNights, test } from './fixtures';

test.describe('onboarding on a Turkish phone', () => {
  test.use({ locale: 'tr-TR' });

  test('presets the language and country, searches countries, and asks for a name', async ({
    phone,
    page,
  }) => {
    await phone.open(null);
    await phone.row('Ülke Türkiye').click();
    await phone.field('Ülke ara').fill(' ISVIC');
    await page.getByRole('radio', { name: 'İsviçre' }).click();
    await expect(phone.row('Ülke İsviçre')).toBeVisible();

    await phone.button('Başla').click();
    await expect(page.getByRole('alert')).toContainText('Adını yaz');
    await phone.field('Adın').fill('a'.repeat(41));
    await phone.button('Başla').click();
    await expect(page.getByRole('alert')).toHaveText(
      'Çok uzun: 41 / 40 karakter.',
    );
  });
});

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
  model.answer = () => ({ message: 'How were your prayers?' });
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
  await phone.press('common.back');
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

test('Home moves to the next night at 04:00 without a restart', async ({
  phone,
}) => {
  await phone.open({ entries: pastNights(1) }, '2027-01-07T03:50');
  await expect(phone.button("View tonight's entry")).toBeVisible();
  await phone.setClock('2027-01-07T04:00');
  await expect(phone.button('Start reflection')).toBeVisible();
});

test("deleting tonight's entry leaves the night complete, with no dead button", async ({
  phone,
}) => {
  await phone.open();
  await phone.saveNight('I prayed Fajr, a private matter.');
  await phone.press('home.view');
  await phone.press('common.delete');
  await expect(phone.text("Tonight's reflection stays complete")).toBeVisible();
  await phone.press('common.delete');

  await expect(phone.text("Tonight's reflection is complete.")).toBeVisible();
  await expect(phone.button('Start reflection')).toBeHidden();
  await expect(phone.text('4 sessions left')).toBeVisible();
  await expect(phone.text('1-night streak')).toBeVisible();
  expect(JSON.stringify(await phone.stored())).not.toContain('private matter');
});

test('an unsaved edit survives a kill, and each paragraph runs in its own direction', async ({
  phone,
}) => {
  await phone.open({ entries: pastNights(1) });
  await phone.openTab('diary');
  await phone.row('6 January 2027').click();
  await phone.press('common.edit');
  await phone.field('Your entry').fill('<b>A quiet day</b>\nالحمد لله');
  await phone.killOnceStored('A quiet day');

  await phone.row('Unsaved writing').click();
  await phone.press('common.save');
  await expect(phone.button('Edit')).toBeVisible();
  await expect(phone.text('<b>A quiet day</b>')).toHaveCSS('direction', 'ltr');
  await expect(phone.text('الحمد لله')).toHaveCSS('direction', 'rtl');
});

for (const [language, towardsStart] of [
  ['en', -150],
  ['ar', 150],
]) {
  test(`a swipe deletes after confirmation (${language})`, async ({
    phone,
    page,
  }) => {
    const entries = pastNights(1, language);
    await phone.open({ entries, profile: { language } });
    await phone.openTab('diary');
    const { x, y, width } = await phone
      .text(entries[0].body.slice(0, 20))
      .boundingBox();
    await page.mouse.move(x + width / 2, y + 5);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + towardsStart, y + 5, { steps: 12 });
    await page.mouse.up();

    await phone.press('common.delete');
    await expect(phone.text(phone.t('entry.deleteTitle'))).toBeVisible();
    await phone.press('common.delete');
    await expect(phone.text(phone.t('diary.empty'))).toBeVisible();
  });
}

test('the Diary scrolls back to its first entry', async ({ phone, page }) => {
  await phone.open({ entries: pastNights(70) });
  await phone.openTab('diary');
  await phone.row('6 January 2027').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.row('29 October 2026')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
