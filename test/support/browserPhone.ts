import { expect } from '@playwright/test';
import { storedRows } from '../../dev/samples/storedRows';
import { apiProxy } from '../../dev/server/devServer';
import { translatorFor } from '../../src/i18n';
import { VITE_CONFIG } from './buildBrowserApp';

const MISSING_FROM_HERMES = [
  'PluralRules',
  'DisplayNames',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
];

const TONIGHT = '2027-01-07';

export const serveBrowserApp = async apiUrl => {
  const { preview } = await import('vite');
  const site = await preview({
    configFile: VITE_CONFIG,
    preview: { host: '127.0.0.1', port: 0, proxy: apiProxy(apiUrl) },
  });
  return { url: site.resolvedUrls.local[0], stop: () => site.close() };
};

/** The app in one browser page, driven as its user would. */
export const createBrowserPhone = (page, siteUrl) => {
  const phone = {
    page,
    t: translatorFor('en').t,

    button: name => page.getByRole('button', { name, exact: true }),
    row: name => page.getByRole('button', { name }),
    field: name => page.getByRole('textbox', { name, exact: true }),
    /** Text on the screen in front: the navigator keeps the ones behind it in the page. */
    text: text =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden=true] *)'))
        .filter({ visible: true }),
    press: (key, values = {}) =>
      phone.button(phone.t(key, values)).last().click(),
    openTab: name =>
      page.getByRole('tab', { name: phone.t(`common.tabs.${name}`) }).click(),

    setClock: localTime =>
      page.evaluate(
        time =>
          localStorage.setItem(
            'dev:clockOffset',
            String(Date.parse(time) - Date.now()),
          ),
        localTime,
      ),

    choose: (standIn, answer) =>
      page.evaluate(
        ([name, value]) => localStorage.setItem(`dev:${name}`, value),
        [standIn, answer],
      ),
    goOffline: async () => {
      await page.locator('body[data-installed]').waitFor({ state: 'attached' });
      await page.context().setOffline(true);
    },
    moveTo: place =>
      page.evaluate(
        value => {
          Object.defineProperty(document, 'visibilityState', {
            value,
            configurable: true,
          });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        place === 'background' ? 'hidden' : 'visible',
      ),

    /** Leaves the phone as it is after onboarding, or as a fresh install when `contents` is null. */
    install: async (contents = {}, now = `${TONIGHT}T21:00`) => {
      phone.t = translatorFor(contents?.profile?.language ?? 'en').t;
      await page.addInitScript(
        names => names.forEach(name => delete Intl[name]),
        MISSING_FROM_HERMES,
      );
      await page.goto(`${siteUrl}storage.html`);
      await phone.setClock(now);
      await page.evaluate(
        rows => window.appStorage.setMany(rows),
        contents ? storedRows(contents) : {},
      );
    },
    erase: async () => {
      await page.goto(`${siteUrl}storage.html`);
      await page.evaluate(() => window.appStorage.clear());
    },
    open: async (...setUp) => {
      await phone.install(...setUp);
      await phone.relaunch();
    },
    relaunch: () => page.goto(`${siteUrl}app.html`),

    stored: async () => {
      const inspector = await page.context().newPage();
      await inspector.goto(`${siteUrl}storage.html`);
      const rows = await inspector.evaluate(async () =>
        window.appStorage.getMany(await window.appStorage.getAllKeys()),
      );
      await inspector.close();
      return rows;
    },
    /** Kills the app as soon as the text has reached the disk. */
    killOnceStored: async text => {
      await expect
        .poll(async () =>
          JSON.stringify(await phone.stored()).replaceAll('\\', ''),
        )
        .toContain(text);
      await phone.relaunch();
    },

    say: async text => {
      await phone.field(phone.t('chat.reply')).fill(text);
      await phone.press('chat.send');
    },
    reachSummary: async text => {
      await phone.press('home.start');
      await phone.say(text);
      await phone.press('chat.finish');
      await expect(phone.button(phone.t('common.save'))).toBeVisible();
    },
    saveNight: async (text = 'I prayed Fajr.') => {
      await phone.reachSummary(text);
      await phone.press('common.save');
      await expect(phone.button(phone.t('home.view'))).toBeVisible();
    },
  };
  return phone;
};
