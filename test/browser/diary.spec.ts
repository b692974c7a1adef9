import { expect, pastNights, test } from './fixtures';

test('the Diary scrolls back to its first entry', async ({ phone, page }) => {
  await phone.open({ entries: pastNights(70) });
  await phone.openTab('diary');
  await phone.row('6 January 2027').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.row('29 October 2026')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
