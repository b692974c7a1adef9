import { readFile } from 'node:fs/promises';
import { formatsFor } from '../../src/i18n/formats';
import { expect, pastNights, test } from './fixtures';

const WORDS = {
  en: {
    day: 'I prayed Fajr.',
    body: 'Soup for İftar at home.',
    query: 'IFTAR',
    match: 'İftar',
    intention: 'Call home',
  },
  ar: {
    day: 'صليت الفجر.',
    body: 'جلست مع أُمِّي طويلًا.',
    query: 'امي',
    match: 'أُمِّي',
    intention: 'زيارة الجيران',
  },
};

for (const [language, words] of Object.entries(WORDS)) {
  const format = formatsFor(language);
  const open = (phone, contents = {}) =>
    phone.open({ ...contents, profile: { language, ...contents.profile } });
  const ring = (phone, points) =>
    phone.button(
      `${format.number(points)} ${phone.t('home.ofGoal', { count: 100 })}`,
    );
  const control = (phone, role, key) =>
    phone.page.getByRole(role, { name: phone.t(key) });

  test.describe(language, () => {
    test('a night written by hand works offline, uses no session and counts for the streak', async ({
      phone,
    }) => {
      await open(phone, { usage: { '2027-01': 2 } });
      await phone.goOffline();
      await expect(phone.button(phone.t('home.start'))).toBeDisabled();

      await control(phone, 'button', 'home.writeTonight').click();
      await expect(phone.button(phone.t('common.save'))).toBeDisabled();
      for (const deed of [
        'quick.fajr',
        'quick.fasting',
        'categories.dhikr',
        'quick.isha',
        'quick.isha',
      ]) {
        await control(phone, 'checkbox', `entry.${deed}`).click();
      }
      await phone.press('common.save');
      await phone.press('common.back');
      await expect(ring(phone, 25)).toBeVisible();
      await expect(control(phone, 'button', 'home.writeTonight')).toBeHidden();

      await control(phone, 'button', 'home.writeYesterday').click();
      await phone.field(phone.t('entry.body')).fill(words.body);
      await phone.press('common.save');
      await phone.press('common.back');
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
      await open(phone);
      await phone.reachSummary(words.day);
      await phone.row(phone.t('entry.removeDeed', { deed: '' })).click();
      await expect(
        phone.text(phone.t('common.points', { count: 0 })),
      ).toBeVisible();
      await phone.row(phone.t('entry.restoreDeed', { deed: '' })).click();

      await phone.row(`+${format.number(10)}`).click();
      await phone.field(phone.t('entry.deedPoints')).fill('١٢');
      await phone.press('common.done');
      await phone.press('entry.addDeed');
      await control(phone, 'radio', 'entry.categories.sadaqah').click();
      await phone.field(phone.t('entry.deedText')).fill(words.intention);
      await phone.press('common.done');

      const reference = phone.text(/ · .+:.+/);
      const firstVerse = await reference.innerText();
      await phone.press('entry.anotherVerse');
      await expect(reference).not.toHaveText(firstVerse);
      const secondVerse = await reference.innerText();
      await phone.field(phone.t('entry.body')).fill(words.body);
      await phone.press('common.save');

      await expect(ring(phone, 27)).toBeVisible();
      await phone.press('home.view');
      await expect(phone.text(words.body)).toBeVisible();
      await expect(reference).toHaveText(secondVerse);
    });

    test("an intention shows on Home the next day, and that night's greeting asks about it", async ({
      phone,
      page,
    }) => {
      await open(phone);
      await phone.reachSummary(words.day);
      await phone.field(phone.t('entry.intention')).fill(words.intention);
      await phone.press('common.save');
      await expect(ring(phone, 10)).toBeVisible();

      await phone.setClock('2027-01-08T21:00');
      await phone.relaunch();
      await expect(phone.text(words.intention)).toBeVisible();
      await phone.press('home.start');
      await expect(page.getByRole('log')).toContainText(words.intention);
    });

    test('search finds and marks an old entry, and filters by category', async ({
      phone,
      page,
    }) => {
      const entries = pastNights(120, 'ms');
      entries[119] = { ...entries[119], body: words.body, deeds: [] };
      await open(phone, { entries });
      await phone.openTab('diary');
      await phone.press('diary.search');
      await phone.field(phone.t('diary.searchHint')).fill(words.query);
      await expect(page.getByTestId('match')).toHaveText([words.match]);
      await control(phone, 'checkbox', 'entry.categories.salah').click();
      await expect(phone.text(phone.t('diary.noMatch'))).toBeVisible();
    });

    test("looking back shows last Hijri year's entry, totals, and a heat map that opens a night", async ({
      phone,
      page,
    }) => {
      const entries = pastNights(380, language);
      entries[4].body = words.body;
      await open(phone, { entries });
      await phone.openTab('diary');
      await phone.press('lookBack.title');
      await expect(
        control(phone, 'button', 'lookBack.lastYear'),
      ).toHaveAccessibleName(new RegExp(format.date('2026-01-18')));

      await control(phone, 'radio', 'lookBack.periods.year').click();
      await phone.press('lookBack.earlier');
      const total = entries
        .filter(entry => entry.localDate.startsWith('2026'))
        .reduce((sum, entry) => sum + entry.totalPoints, 0);
      await expect(page.getByRole('group')).toContainText([
        format.number(365),
        format.number(total),
      ]);

      await phone.row(new RegExp(`^${format.date('2027-01-02')}`)).click();
      await expect(phone.text(words.body)).toBeVisible();
    });

    test('a backup restores on another phone, and a text export is told apart from it', async ({
      phone,
      secondPhone,
      page,
    }) => {
      const openExport = async (device, contents) => {
        await open(device, contents);
        await device.openTab('settings');
        await control(device, 'button', 'backup.title').click();
      };
      const download = async kind => {
        await control(phone, 'radio', `backup.${kind}.title`).click();
        const [file] = await Promise.all([
          page.waitForEvent('download'),
          phone.press('backup.export'),
        ]);
        return file.path();
      };
      const pick = async path => {
        const chooser = secondPhone.page.waitForEvent('filechooser');
        await control(secondPhone, 'button', 'backup.restore').click();
        await (await chooser).setFiles(path);
      };

      const entries = pastNights(3, language);
      await openExport(phone, { entries });
      const [text, backup] = [await download('text'), await download('backup')];
      expect(await readFile(text, 'utf8')).toContain(entries[2].body);

      await openExport(secondPhone, {});
      await pick(text);
      await expect(
        secondPhone.text(phone.t('backup.problems.foreign')),
      ).toBeVisible();
      await pick(backup);
      await expect(
        secondPhone.text(
          phone
            .t('backup.preview', { added: 3, updated: 0, kept: 0 })
            .split('\n')[0],
        ),
      ).toBeVisible();
      await secondPhone.press('backup.confirm');
      await pick(backup);
      await expect(
        secondPhone.text(phone.t('backup.nothingNew')),
      ).toBeVisible();
      await secondPhone.relaunch();
      await expect(
        secondPhone.text(phone.t('home.streak', { count: 3 })),
      ).toBeVisible();
    });

    test('the app lock hides every word, open sheets included, until the owner is known', async ({
      phone,
      page,
    }) => {
      await open(phone);
      await phone.openTab('settings');
      await control(phone, 'switch', 'lock.name').click();
      await phone.openTab('home');
      await phone.reachSummary(words.day);
      await phone.press('entry.addDeed');
      await phone.field(phone.t('entry.deedText')).fill(words.body);

      const lockScreen = ['locked', 'text', 'unlock'].map(key =>
        phone.t(`lock.${key}`),
      );
      const shownLines = async () =>
        (await page.locator('body').innerText())
          .split('\n')
          .filter(line => /\p{L}/u.test(line));
      await phone.choose('The screen lock', 'refuses');
      await phone.moveTo('background');
      await expect.poll(shownLines).toEqual(lockScreen);
      await phone.moveTo('foreground');
      await phone.press('lock.unlock');
      await expect.poll(shownLines).toEqual(lockScreen);

      await phone.choose('The screen lock', 'accepts');
      await phone.press('lock.unlock');
      await expect(phone.field(phone.t('entry.deedText'))).toHaveValue(
        words.body,
      );

      await phone.choose('The screen lock', 'refuses');
      await phone.relaunch();
      await expect.poll(shownLines).toEqual(lockScreen);
    });

    test('quiet mode shows no points, ring or streak', async ({ phone }) => {
      const expectNoCounts = () =>
        expect(phone.text(/point|streak|^\+|نقط|نقاط|متتالي/i)).toHaveCount(0);
      await open(phone, { entries: pastNights(3, language) });
      await expect(ring(phone, 0)).toBeVisible();
      await phone.openTab('settings');
      await control(phone, 'switch', 'settings.quiet').click();

      await phone.openTab('home');
      await expectNoCounts();
      await phone.reachSummary(words.day);
      await expectNoCounts();
      await phone.press('common.save');
      await phone.openTab('diary');
      await expect(phone.text(words.day)).toBeVisible();
      await expectNoCounts();
      await phone.press('lookBack.title');
      await expect(phone.button(format.date('2027-01-07'))).toBeVisible();
      await expectNoCounts();
    });
  });
}
