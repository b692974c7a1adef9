import * as v from 'valibot';
import { toDatabase, withConnection } from './db/database';
import { createKeyring } from './encryption/keyring';
import { rotateDiaryKey } from './encryption/rotation';
import { exitWithError } from './process';
import {
  databaseUrlSchema,
  diaryKeySchema,
  loadEnvFile,
  readSettings,
} from './settings';

const settingsSchema = v.object({
  DATABASE_URL: databaseUrlSchema,
  DIARY_KEY: diaryKeySchema,
  NEW_DIARY_KEY: diaryKeySchema,
});

const runRotation = async () => {
  loadEnvFile();
  const settings = readSettings(settingsSchema, process.env);
  const { keyCount, skippedUserIds } = await withConnection(
    settings.DATABASE_URL,
    client =>
      rotateDiaryKey(
        toDatabase(client),
        createKeyring(settings.DIARY_KEY),
        createKeyring(settings.NEW_DIARY_KEY),
      ),
  );
  for (const userId of skippedUserIds) {
    console.log(`Skipped the damaged key of user ${userId}.`);
  }
  console.log(
    `Wrapped ${keyCount} account keys. Set DIARY_KEY to NEW_DIARY_KEY and restart every instance.`,
  );
};

runRotation().catch(exitWithError);
