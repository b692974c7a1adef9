import { getFormats } from '../../src/i18n/formats';
import { test } from './fixtures';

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

export const findControl = (phone, role, key) =>
  phone.page.getByRole(role, { name: phone.t(key) });

/** Calls `defineTests` once for English and once for Arabic. */
export const describeLanguages = defineTests => {
  for (const [language, words] of Object.entries(WORDS)) {
    const format = getFormats(language);
    const openApp = (phone, contents = {}) =>
      phone.open({ ...contents, profile: { language, ...contents.profile } });
    const findRing = (phone, points) =>
      phone.button(
        `${format.number(points)} ${phone.t('home.ofGoal', { count: 100 })}`,
      );
    test.describe(language, () =>
      defineTests({ language, words, format, openApp, findRing }),
    );
  }
};
