import { expect, pastNights, test } from './fixtures';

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
