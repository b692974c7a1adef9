import { expect, test } from './fixtures';

const getCenter = async locator => {
  // Waits until the control has stopped moving and nothing covers it.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const doubleTap = async (page, locator) => {
  const { x, y } = await getCenter(locator);
  await page.mouse.click(x, y);
  await page.mouse.click(x + 6, y + 4);
};

const openThemeSheet = async phone => {
  await phone.open();
  await phone.openTab('settings');
  await phone.row('Theme').click();
  return phone.page.getByRole('dialog', { name: 'Theme' });
};

test('a double tap on a choice does not press the row beneath', async ({
  phone,
  page,
}) => {
  const sheet = await openThemeSheet(phone);
  const enabledSwitches = page.locator('[role=switch][aria-checked=true]');
  const enabledCount = await enabledSwitches.count();

  await doubleTap(page, sheet.getByRole('radio', { name: 'Dark' }));

  await expect(phone.row('Theme')).toContainText('Dark');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(enabledSwitches).toHaveCount(enabledCount);
});

test('a double tap on a row leaves its sheet open', async ({ phone, page }) => {
  await phone.open();
  await phone.openTab('settings');

  await doubleTap(page, phone.row('Theme'));

  await expect(page.getByRole('dialog', { name: 'Theme' })).toBeVisible();
});

test("a double tap on the deed sheet's Done does not save the Summary", async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.reachSummary('I gave money to charity.');
  await phone.row('+15').click();

  await doubleTap(page, phone.button('Done'));

  await phone.press('entry.addDeed');
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(
    Object.keys(await phone.stored()).filter(key => key.startsWith('entry:')),
  ).toEqual([]);
});

test('quick taps on adjacent prayer chips all count', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.row('Write it yourself').click();
  const centers = [];
  for (const name of ['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha']) {
    centers.push(await getCenter(page.getByRole('checkbox', { name })));
  }

  for (const { x, y } of centers) {
    await page.mouse.click(x, y);
  }

  await expect(page.getByRole('checkbox', { name: 'All five' })).toBeChecked();
});

test.describe('dragging a sheet by its handle', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  const dragDown = async (page, sheet, distance) => {
    const { x, y } = await getCenter(sheet.getByRole('heading'));
    await page.mouse.down();
    for (let offset = 5; offset <= distance; offset += 5) {
      await page.mouse.move(x, y + offset);
      // Stays below the velocity of a flick.
      await page.waitForTimeout(15);
    }
    await page.mouse.up();
    return y;
  };

  test('a long drag closes it', async ({ phone, page }) => {
    const sheet = await openThemeSheet(phone);
    await dragDown(page, sheet, 150);
    await expect(sheet).toHaveCount(0);
  });

  test('the close button beside the handle still works', async ({ phone }) => {
    const sheet = await openThemeSheet(phone);
    await phone.press('common.close');
    await expect(sheet).toHaveCount(0);
  });

  test('after a short drag it returns', async ({ phone, page }) => {
    const sheet = await openThemeSheet(phone);
    const startY = await dragDown(page, sheet, 40);
    await expect
      .poll(async () => (await getCenter(sheet.getByRole('heading'))).y)
      .toBe(startY);
  });
});
