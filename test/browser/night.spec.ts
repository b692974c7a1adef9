import { expect, pastNights, test } from './fixtures';
import { createSummaryState } from './summaryState';

const toggleCheckbox = (page, name) =>
  page.getByRole('checkbox', { name, exact: true }).click();

test('Home moves to the next night at 04:00 without a restart', async ({
  phone,
}) => {
  await phone.open({ entries: pastNights(1) }, '2027-01-07T03:50');
  await expect(phone.button("View tonight's entry")).toBeVisible();
  await phone.setClock('2027-01-07T04:00');
  await expect(phone.button('Start reflection')).toBeVisible();
});

test('after midnight, Home names the night that it means', async ({
  phone,
}) => {
  await phone.open({}, '2027-03-06T01:00');
  await expect(phone.text('Laylatul Qadr')).toBeVisible();
  await expect(phone.text("Tonight's entry is for Friday")).toBeVisible();
});

test('a reflection at sahur is saved to last night, and leaves the evening open', async ({
  phone,
}) => {
  await phone.open({ entries: pastNights(3) }, '2027-01-08T04:45');
  await expect(phone.text('Last night is still open')).toBeVisible();
  await phone.reachSummary('I prayed Fajr.');
  await phone.press('common.save');
  await expect(phone.button('10 of 100 points')).toBeVisible();
  await expect(phone.text('4-night streak')).toBeVisible();

  await phone.setClock('2027-01-08T21:00');
  await phone.relaunch();
  await expect(phone.button('Start reflection')).toBeEnabled();
});

test('five prayers, Quran and a fast take five taps and no scrolling at 360 by 740', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const [entry] = pastNights(1);
  await phone.open({ entries: [{ ...entry, intention: 'Call home' }] });
  for (const [role, name] of [
    ['button', 'Write it yourself'],
    ['checkbox', 'All five'],
    ['checkbox', 'Quran'],
    ['checkbox', 'Fasting'],
    ['button', 'Save'],
  ]) {
    const control = page.getByRole(role, { name, exact: true });
    await expect(control).toBeInViewport({ ratio: 1 });
    await control.click();
  }
  await expect(phone.button('70 of 100 points')).toBeInViewport();
});

test('a disabled Save says why', async ({ phone }) => {
  await phone.open();
  await phone.press('home.writeTonight');
  await expect(
    phone.text('Write a line or add a deed to save.'),
  ).toBeInViewport();
});

test("the editor recalls yesterday's intention", async ({ phone }) => {
  const [entry] = pastNights(1);
  await phone.open({ entries: [{ ...entry, intention: 'Call home' }] });
  await phone.press('home.writeTonight');
  await expect(phone.button('Save')).toBeVisible();
  await expect(phone.text('Call home')).toBeVisible();
});

test('a hand-written draft can move to another empty night', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.press('home.writeTonight');
  await toggleCheckbox(page, 'Quran');
  await phone.row('7 January 2027').click();
  await page.getByRole('radio', { name: '4 January' }).click();
  await phone.press('common.save');
  await expect(phone.row('4 January: reflected')).toBeVisible();
  await expect(phone.button('0 of 100 points')).toBeVisible();
});

test('an excused night shows no goal', async ({ phone, page }) => {
  await phone.open({
    observance: { excusedPeriods: [{ from: '2027-01-07', to: null }] },
  });
  await phone.press('home.writeTonight');
  await toggleCheckbox(page, 'Dhikr');
  await phone.press('common.save');
  await expect(phone.button('5 points')).toBeVisible();
});

test('the Summary removes an unsupported sentence on request', async ({
  phone,
}) => {
  await phone.open(createSummaryState('en'));
  await phone.press('home.resume');
  await expect(phone.field('Your entry')).toHaveValue(/clinic/);
  await phone.press('entry.removeSentence');
  await expect(phone.field('Your entry')).toHaveValue(/still\. On the train/);
});

test('the ring sums two entries of a night until they are joined', async ({
  phone,
  page,
}) => {
  await phone.open(createSummaryState('en'));
  await phone.press('home.writeTonight');
  await toggleCheckbox(page, 'All five');
  await phone.press('common.save');
  await phone.press('home.resume');
  await expect(phone.text('This night already has an entry.')).toBeVisible();
  await phone.press('common.save');
  await expect(phone.button('85 of 100 points')).toBeVisible();

  await phone.press('home.view');
  // Home has a button of the same name, and the sheet opens only after a read.
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.press('entry.join');
  await phone.press('common.save');
  await expect(phone.button('Save')).toBeHidden();
  await phone.press('common.back');
  await expect(phone.button('75 of 100 points')).toBeVisible();
});

test("deleting tonight's entry leaves the night complete, with no dead button", async ({
  phone,
}) => {
  await phone.open();
  await phone.saveNight();
  await phone.press('home.view');
  await phone.press('common.menu');
  await phone.press('common.delete');
  await expect(phone.text("Tonight's reflection stays complete")).toBeVisible();
  await phone.press('common.delete');

  await expect(phone.text("Tonight's reflection is complete.")).toBeVisible();
  await expect(phone.button('Start reflection')).toBeHidden();
  await expect(phone.text('4 sessions left')).toBeVisible();
  await expect(phone.text('1-night streak')).toBeVisible();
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
