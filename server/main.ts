import { buildServer } from './app';
import { listen, runUntilSignal } from './process';
import { companionOn } from './reflect/companion';
import { connectModel } from './reflect/model';
import {
  modelSettingsSchema,
  readSettings,
  serverSettingsSchema,
} from './settings';

runUntilSignal(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  const model = connectModel(readSettings(modelSettingsSchema, process.env));
  const app = await buildServer({ settings, companion: companionOn(model) });
  await listen(app, settings);
  return () => app.close();
});
