import { type Provider, PROVIDERS } from '@muhasabah/core';
import { buildServer, type ServerParts } from '../../server/app';
import { trustProviders } from '../../server/auth/identityTokens';
import { OPEN_TO_GUESTS } from '../../server/auth/signIns';
import { listen } from '../../server/process';
import { readSettings, serverSettingsSchema } from '../../server/settings';
import { startLocalApple } from './localApple';
import { createLocalIssuer, TEST_SUBJECT } from './localIssuer';
import { startMailbox } from './mailbox';

interface DevServerParts extends Pick<ServerParts, 'companion' | 'log'> {
  env: NodeJS.ProcessEnv;
  companionName: string;
}

export const DEV_DIARY_KEY = Buffer.from(
  'a key for development use only..',
).toString('base64');

const DEV_ROUTE = { config: OPEN_TO_GUESTS, schema: { hide: true } };

/** The real server, with stand-ins for Apple's token API and for whatever the settings leave out. */
export const startDevServer = async ({
  env,
  companion,
  companionName,
  log = { level: 'warn' },
}: DevServerParts) => {
  const mailbox = await startMailbox();
  const issuer = await createLocalIssuer();
  const apple = await startLocalApple(issuer);
  const settings = readSettings(serverSettingsSchema, {
    AUTH_SECRET: 'a secret for development only, never for real diaries',
    DIARY_KEY: DEV_DIARY_KEY,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'diary@example.com',
    ...env,
  });

  const configured = trustProviders(settings);
  const trustFor = (provider: Provider) =>
    configured[provider].audiences.length ? configured[provider] : issuer.trust;
  const identityTrust = {
    apple: trustFor('apple'),
    google: trustFor('google'),
  };

  const app = await buildServer({
    settings,
    companion,
    identityTrust,
    appleApi: apple.api,
    log,
  });
  app.get('/dev/status', DEV_ROUTE, () => ({
    companionName,
    mail: mailbox.mail.slice(0, 3),
  }));
  for (const provider of PROVIDERS) {
    app.get(`/dev/identity/${provider}`, DEV_ROUTE, async () => ({
      identityToken: await issuer.issue(provider),
      authorizationCode:
        provider === 'apple' ? apple.issueCode(TEST_SUBJECT) : undefined,
    }));
  }

  return {
    url: await listen(app, settings),
    settings,
    mailbox,
    issuer,
    apple,
    stop: () => Promise.all([app.close(), mailbox.stop(), apple.stop()]),
  };
};

/** Serves the API under the page's own origin, so the server needs no CORS. */
export const apiProxy = (target: string) => ({
  '/api': { target, rewrite: (path: string) => path.replace(/^\/api/, '') },
});
