import { expect, test as base } from '@playwright/test';
import { sampleEntries } from '../../dev/samples/diary';
import { scriptedCompanion } from '../../dev/server/scriptedCompanion';
import { createBrowserPhone, serveBrowserApp } from '../support/browserPhone';
import { startModelServer } from '../support/modelServer';
import { startTestServer } from '../support/server';

export { expect };

/** Entries for the nights up to yesterday, newest first. */
export const pastNights = (count, language = 'en') =>
  sampleEntries({ count, lastNight: '2027-01-06', languages: [language] });

export const test = base.extend({
  backend: [
    async ({}, provide) => {
      const backend = { companion: scriptedCompanion };
      const server = await startTestServer({
        companion: {
          turn: (...call) => backend.companion.turn(...call),
          close: (...call) => backend.companion.close(...call),
        },
      });
      const site = await serveBrowserApp(server.url);
      await provide(Object.assign(backend, { server, siteUrl: site.url }));
      await site.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Puts the production model adapter in the script's place, on a model server that the test controls. */
  model: async ({ backend }, provide) => {
    const model = await startModelServer();
    backend.companion = model.companion;
    await provide(model);
    backend.companion = scriptedCompanion;
    model.stop();
  },

  phone: async ({ page, backend }, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('request', request => {
      if (
        request.url().startsWith('http') &&
        !request.url().startsWith(backend.siteUrl)
      ) {
        problems.push(`A request left for ${request.url()}`);
      }
    });
    await provide(
      Object.assign(createBrowserPhone(page, backend.siteUrl), { backend }),
    );
    expect(problems).toEqual([]);
  },

  secondPhone: async ({ browser, backend }, provide) => {
    const context = await browser.newContext();
    await provide(createBrowserPhone(await context.newPage(), backend.siteUrl));
    await context.close();
  },
});
