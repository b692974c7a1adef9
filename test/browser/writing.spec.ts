import { expect, pastNights, test } from './fixtures';
import { describeLanguages, findControl } from './languages';
import { createSummaryState } from './summaryState';

describeLanguages(({ language, words, format, openApp, findRing }) => {
  test('a night written by hand works offline, uses no session and counts for the streak', async ({
    phone,
  }) => {
    await openApp(phone, { usage: { '2027-01': 2 } });
    await phone.goOffline();
    await expect(phone.button(phone.t('home.start'))).toBeDisabled();

    await findControl(phone, 'button', 'home.writeTonight').click();
    await expect(phone.button(phone.t('common.save'))).toBeDisabled();
    for (const deed of [
      'practices.fajr',
      'practices.fast',
      'categories.dhikr',
      'practices.isha',
      'practices.isha',
    ]) {
      await findControl(phone, 'checkbox', `entry.${deed}`).click();
    }
    await phone.press('common.save');
    await expect(findRing(phone, 25)).toBeVisible();
    await expect(
      findControl(phone, 'button', 'home.writeTonight'),
    ).toBeHidden();

    await phone.press('home.nightEmpty', {
      date: format.weekdayAndDate('2027-01-06'),
    });
    await phone.field(phone.t('entry.body')).fill(words.body);
    await phone.press('common.save');
    await expect(
      phone.text(phone.t('home.streak', { count: 2 })),
    ).toBeVisible();
    await expect(
      phone.text(phone.t('home.sessionsLeft', { count: 3 })),
    ).toBeVisible();
  });

  test('the Summary takes corrections, a new deed, an undo and another verse', async ({
    phone,
  }) => {
    await openApp(phone, createSummaryState(language));
    await phone.press('home.resume');
    await phone
      .row(phone.t('entry.removeDeed', { deed: '' }))
      .first()
      .click();
    await expect(
      phone.text(phone.t('common.points', { count: 25 })),
    ).toBeVisible();
    await phone.row(phone.t('entry.restoreDeed', { deed: '' })).click();

    await phone.row(`+${format.number(10)}`).click();
    await phone.field(phone.t('entry.deedPoints')).fill('١٢');
    // A category resets only points that the user has not set.
    await findControl(phone, 'radio', 'entry.categories.dhikr').click();
    await phone.press('common.done');
    await phone.press('entry.addDeed');
    await findControl(phone, 'radio', 'entry.categories.sadaqah').click();
    await phone.field(phone.t('entry.deedText')).fill(words.intention);
    await phone.press('common.done');

    const reference = phone.text(/\p{N}:\p{N}/u);
    const firstVerse = await reference.innerText();
    await phone.press('entry.anotherVerse');
    await expect(reference).not.toHaveText(firstVerse);
    const secondVerse = await reference.innerText();
    await phone.field(phone.t('entry.body')).fill(words.body);
    await phone.press('common.save');

    await expect(findRing(phone, 52)).toBeVisible();
    await phone.press('home.view');
    await expect(phone.text(words.body)).toBeVisible();
    await expect(reference).toHaveText(secondVerse);
  });

  test("an intention shows on Home the next day, and that night's greeting asks about it", async ({
    phone,
    page,
  }) => {
    await openApp(phone);
    await phone.reachSummary(words.day);
    await phone.field(phone.t('entry.intention')).fill(words.intention);
    await phone.press('common.save');
    await expect(findRing(phone, 10)).toBeVisible();

    await phone.setClock('2027-01-08T21:00');
    await phone.relaunch();
    await expect(phone.text(words.intention)).toBeVisible();
    await phone.press('home.start');
    await expect(page.getByRole('log')).toContainText(words.intention);
  });

  test('quiet mode shows no points, ring or streak', async ({ phone }) => {
    const expectNoCounts = () =>
      expect(phone.text(/point|streak|^\+|نقط|نقاط|متتالي/i)).toHaveCount(0);
    await openApp(phone, { entries: pastNights(3, language) });
    await expect(findRing(phone, 0)).toBeVisible();
    await phone.openTab('settings');
    await findControl(phone, 'switch', 'settings.quiet').click();

    await phone.openTab('home');
    await expectNoCounts();
    await phone.reachSummary(words.day);
    await expectNoCounts();
    await phone.press('common.save');
    await phone.openTab('diary');
    await expect(phone.text(words.day)).toBeVisible();
    await expectNoCounts();
    await phone.press('lookBack.title');
    await expect(
      phone.row(new RegExp(`^${format.date('2027-01-07')}`)),
    ).toBeVisible();
    await expectNoCounts();
  });
});
