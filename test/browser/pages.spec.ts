import AxeBuilder from '@axe-core/playwright';
import { TEXTS } from '../../server/pages/texts';
import { expect, test } from './fixtures';

const expectAccessiblePage = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual(
    [],
  );
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
  // Fails if the content security policy blocks the style element.
  await expect(page.locator('body')).toHaveCSS('max-width', '640px');
};

test.use({ viewport: { width: 320, height: 640 } });

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
]) {
  test(`the privacy page leads to an account's deletion under a path prefix (${language}, ${colorScheme})`, async ({
    page,
    backend: { server, siteUrl },
  }) => {
    const { deletion, privacy } = TEXTS[language];
    const email = `web-${language}@example.com`;
    const { userId } = await server.signInByEmail(email);
    await page.emulateMedia({ colorScheme });

    await page.goto(`${siteUrl}api/privacy?language=${language}`);
    await expectAccessiblePage(page);

    await page.getByRole('link', { name: deletion.title }).click();
    await page.getByLabel(deletion.emailLabel).fill(email);
    await expectAccessiblePage(page);

    await page.getByRole('button', { name: deletion.sendCode }).click();
    await page.getByRole('button', { name: deletion.confirm }).click();
    await expect(page.getByRole('alert')).toHaveText(
      deletion.errors.codeInvalid,
    );
    await expectAccessiblePage(page);

    await page.getByRole('button', { name: deletion.resend }).click();
    await expect(page.getByRole('alert')).toHaveText(
      deletion.errors.rateLimited,
    );

    await page.getByLabel(deletion.codeLabel).fill(server.codeFor(email));
    await page.getByRole('button', { name: deletion.confirm }).click();
    await expect(page.getByText(deletion.deletedHeading)).toBeVisible();
    expect(await server.dump()).not.toContain(userId);

    await page.getByRole('link', { name: privacy.title }).click();
    await expect(page.locator('#contact')).toContainText('diary@example.com');
  });
}
