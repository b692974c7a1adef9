import { buildServer } from './app';
import { listen, runUntilSignal } from './process';
import { createCompanion } from './reflect/companion';
import { connectModel } from './reflect/model';
import {
  modelSettingsSchema,
  readSettings,
  serverSettingsSchema,
} from './settings';

runUntilSignal(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  const model = connectModel(readSettings(modelSettingsSchema, process.env));
  const app = await buildServer({
    settings,
    companion: createCompanion(model),
  });
  await listen(app, settings);
  return () => app.close();
});
