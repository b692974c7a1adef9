import { expect, test } from './fixtures';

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
