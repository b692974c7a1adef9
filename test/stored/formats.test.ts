import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { unlockDiary } from '../../src/store/account/encryption';
import { createPhone } from '../support/phone';
import { createTestDatabase, startTestServer } from '../support/server';

// Each directory holds what one format version stored. They are never edited: a new version adds a directory.
const VERSIONS = readdirSync(__dirname).filter(name => /^v\d+$/.test(name));

// State fields that a migration replaces. migration.test.ts covers their values.
const REPLACED_FIELDS = ['handover', 'baseUpdatedAt'];

const sortById = entries =>
  [...entries].sort((a, b) => a.id.localeCompare(b.id));

const readFixture = (version, name) =>
  readFileSync(path.join(__dirname, version, name), 'utf8');

const readExpected = version =>
  JSON.parse(readFixture(version, 'expected.json'), (name, value) =>
    REPLACED_FIELDS.includes(name) ? undefined : value,
  );

const launchStoredPhone = version => {
  const phone = createPhone('', JSON.parse(readFixture(version, 'phone.json')));
  phone.keychain = readExpected(version).keychain ?? null;
  return phone.launch();
};

const withStoredDatabase = async (version, callback) => {
  const database = await createTestDatabase();
  await database.query(readFixture(version, 'database.sql'));
  const env = readExpected(version).serverEnv;
  const server = await startTestServer({ database, env });
  return callback(server).finally(server.stop);
};

describe.each(VERSIONS)('data stored in format %s', version => {
  const expected = readExpected(version);

  test('opens whole on the phone', async () => {
    const phone = await launchStoredPhone(version);
    expect(sortById(await phone.diary())).toMatchObject(
      sortById(expected.entries),
    );
    expect(phone.state()).toMatchObject(expected.state);
  });

  test('opens whole on the server', async () => {
    const { body } = await withStoredDatabase(version, server =>
      server.call('GET', '/entries', undefined, expected.state.account.token),
    );
    expect(sortById(body.entries)).toMatchObject(sortById(expected.entries));
  });

  test('restores whole from a backup', async () => {
    const phone = await createPhone('').launch();
    await phone.restore(readFixture(version, 'backup.json'));
    expect(sortById(await phone.diary())).toMatchObject(
      sortById(expected.entries),
    );
    expect(phone.state().streak).toEqual(expected.state.streak);
  });
});

describe.each(VERSIONS.filter(version => version !== 'v1'))(
  'data that format 1 lacks, stored in format %s',
  version => {
    const { trashedTexts, encryptedAccount } = readExpected(version);

    test('Recently deleted keeps its texts', async () => {
      const phone = await launchStoredPhone(version);
      const items = await phone.dispatch((_dispatch, _getState, { trash }) =>
        trash.readAll(),
      );
      expect(items.map(({ entry }) => entry.body)).toEqual(trashedTexts);
    });

    test('the recovery code opens an end-to-end encrypted account', async () => {
      const entries = await withStoredDatabase(version, async server => {
        const phone = await createPhone(server.url).launch();
        await phone.signIn(server, encryptedAccount.subject);
        await phone.sync();
        await phone.dispatch(unlockDiary(encryptedAccount.recoveryCode));
        await phone.sync();
        return phone.diary();
      });
      expect(entries).toMatchObject(encryptedAccount.entries);
    });
  },
);
