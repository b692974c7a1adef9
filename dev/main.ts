import path from 'node:path';
import * as v from 'valibot';
import { runUntilSignal } from '../server/process';
import { createCompanion } from '../server/reflect/companion';
import { connectModel } from '../server/reflect/model';
import {
  givenSettings,
  modelSettingsSchema,
  readSettings,
  StartError,
  wholeNumber,
} from '../server/settings';
import { ownDatabase } from './server/databases';
import { apiProxy, startDevServer } from './server/devServer';
import { scriptedCompanion } from './server/scriptedCompanion';

const chooseCompanion = (env: NodeJS.ProcessEnv) => {
  if (!env.MODEL_URL) {
    return {
      companion: scriptedCompanion,
      companionName:
        'Scripted stand-in, not a language model. Set MODEL_URL and MODEL_NAME to use a real one.',
    };
  }
  const settings = readSettings(modelSettingsSchema, env);
  return {
    companion: createCompanion(connectModel(settings)),
    companionName: settings.MODEL_NAME,
  };
};

runUntilSignal(async () => {
  const env = givenSettings(process.env);
  const { APP_PORT } = readSettings(
    v.object({ APP_PORT: wholeNumber(5173, 1, 65535) }),
    env,
  );
  const chosen = chooseCompanion(env);
  const api = await startDevServer({
    ...chosen,
    env: { ...env, DATABASE_URL: await ownDatabase('muhasabah_dev') },
  });

  const { createServer } = await import('vite');
  const host = api.settings.HOST;
  const vite = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    server: {
      host,
      port: APP_PORT,
      strictPort: true,
      proxy: apiProxy(api.url),
    },
  });
  await vite.listen().catch(() => {
    throw new StartError(`APP_PORT: cannot listen on ${host}:${APP_PORT}.`);
  });

  console.log(
    `App:   http://${host}:${APP_PORT}\nAPI:   ${api.url}\nModel: ${chosen.companionName}`,
  );
  return () => Promise.all([vite.close(), api.stop()]);
});
