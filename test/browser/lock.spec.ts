import { STATE_ROW } from '../../src/store/persistence/readState';
import { expect, pastNights, test } from './fixtures';
import { describeLanguages, findControl } from './languages';

describeLanguages(({ words, openApp }) => {
  test('the app lock hides every word, open sheets included, until the owner is known', async ({
    phone,
    page,
  }) => {
    await openApp(phone);
    await phone.openTab('settings');
    await findControl(phone, 'switch', 'lock.name').click();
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
});

test('a damaged state row does not lock out a phone with no screen lock', async ({
  phone,
  page,
}) => {
  await phone.install({ entries: pastNights(1) });
  await page.evaluate(key => window.appStorage.setItem(key, '{'), STATE_ROW);
  await phone.choose('The screen lock', 'is not set');
  await phone.relaunch();

  await phone.openTab('settings');
  const lockSwitch = findControl(phone, 'switch', 'lock.name');
  await expect(lockSwitch).toBeChecked();
  await lockSwitch.click();
  await expect(lockSwitch).not.toBeChecked();
});
