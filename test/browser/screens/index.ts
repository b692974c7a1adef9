import { SENTENCES } from '../../../dev/samples/sentences';
import { pastNights } from '../fixtures';
import { visitAccountScreens } from './account';
import { visitCalendarScreens } from './calendar';
import { visitChatScreens } from './chat';
import { visitDiaryScreens } from './diary';
import { visitFilesScreens } from './files';
import { visitNightScreens } from './night';
import { visitRecoveryScreens } from './recovery';

export const SCREEN_GROUPS = {
  account: visitAccountScreens,
  calendar: visitCalendarScreens,
  chat: visitChatScreens,
  diary: visitDiaryScreens,
  files: visitFilesScreens,
  night: visitNightScreens,
  recovery: visitRecoveryScreens,
};

/** Opens every screen and sheet of `groupName`, and calls `inspectScreen` on each. */
export const visitScreens = (groupName, phone, profile, inspectScreen) =>
  SCREEN_GROUPS[groupName]({
    phone,
    page: phone.page,
    backend: phone.backend,
    profile,
    sentences: [0, 5, 4].map(index => SENTENCES[profile.language][index][0]),
    pressRow: key => phone.row(phone.t(key)).first().click(),
    openHome: () =>
      phone.open({
        profile,
        entries: pastNights(400, profile.language).filter(
          (_, index) => index % 12 !== 4,
        ),
      }),
    visit: async (name, openScreen, exitKey = undefined) => {
      await openScreen();
      // Waits for the opening animation, which changes contrast and positions.
      await phone.page.waitForTimeout(450);
      await inspectScreen(name);
      await (exitKey && phone.press(exitKey));
    },
  });
