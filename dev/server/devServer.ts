import { buildServer, type ServerParts } from '../../server/app';
import { listen } from '../../server/process';
import { readSettings, serverSettingsSchema } from '../../server/settings';

interface DevServerParts extends Pick<ServerParts, 'companion' | 'log'> {
  env: NodeJS.ProcessEnv;
  companionName: string;
}

/** The real server, with stand-ins for whatever the settings leave out. */
export const startDevServer = async ({
  env,
  companion,
  companionName,
  log = { level: 'warn' },
}: DevServerParts) => {
  const settings = readSettings(serverSettingsSchema, {
    AUTH_SECRET: 'a secret for development only, never for real diaries',
    ...env,
  });
  const app = await buildServer({ settings, companion, log });
  app.get('/dev/status', { schema: { hide: true } }, () => ({ companionName }));
  const url = await listen(app, settings);
  return { url, settings, stop: () => app.close() };
};

/** Serves the API under the page's own origin, so the server needs no CORS. */
export const apiProxy = (target: string) => ({
  '/api': { target, rewrite: (path: string) => path.replace(/^\/api/, '') },
});
