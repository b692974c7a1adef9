import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { SCREEN_GROUPS, visitScreens } from './screens';

const CONTROLS =
  ':is(button, a, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]):not([aria-hidden=true] *)';

const findInvalidControls = page =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const { width, height, left, right } =
            control.getBoundingClientRect();
          return (
            width < 43.5 ||
            height < 43.5 ||
            left < -0.5 ||
            right > innerWidth + 0.5
          );
        })
        .map(control => control.ariaLabel ?? control.textContent),
    );

test.use({ viewport: { width: 320, height: 640 } });

for (const profile of [
  { language: 'en', theme: 'light' },
  { language: 'ar', theme: 'dark' },
]) {
  for (const groupName of Object.keys(SCREEN_GROUPS)) {
    test(`every ${groupName} screen passes axe and fits a thumb at 320 wide (${profile.language}, ${profile.theme})`, async ({
      phone,
      page,
    }) => {
      test.slow();
      await visitScreens(groupName, phone, profile, async screen => {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .analyze();
        const serious = violations.filter(({ impact }) =>
          ['serious', 'critical'].includes(impact),
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await findInvalidControls(page), screen).toEqual([]);
      });
    });
  }
}
