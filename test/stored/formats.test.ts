import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createPhone } from '../support/phone';
import { scratchDatabase, startTestServer } from '../support/server';

// Each directory holds what one format version stored. They are never edited: a new version adds a directory.
const VERSIONS = readdirSync(__dirname).filter(name => /^v\d+$/.test(name));

const sortById = entries =>
  [...entries].sort((a, b) => a.id.localeCompare(b.id));

// State fields that a migration replaces. migration.test.ts covers their values.
const REPLACED_FIELDS = ['handover', 'baseUpdatedAt'];

describe.each(VERSIONS)('data stored in format %s', version => {
  const read = name =>
    readFileSync(path.join(__dirname, version, name), 'utf8');
  const expected = JSON.parse(read('expected.json'), (name, value) =>
    REPLACED_FIELDS.includes(name) ? undefined : value,
  );

  test('opens whole on the phone', async () => {
    const phone = await createPhone(
      '',
      JSON.parse(read('phone.json')),
    ).launch();
    expect(sortById(await phone.diary())).toMatchObject(
      sortById(expected.entries),
    );
    expect(phone.state()).toMatchObject(expected.state);
  });

  test('opens whole on the server', async () => {
    const database = await scratchDatabase();
    await database.query(read('database.sql'));
    const server = await startTestServer({ database });
    const { body } = await server.call(
      'GET',
      '/entries',
      undefined,
      expected.state.account.token,
    );
    await server.stop();
    expect(sortById(body.entries)).toMatchObject(sortById(expected.entries));
  });

  test('restores whole from a backup', async () => {
    const phone = await createPhone('').launch();
    await phone.restore(read('backup.json'));
    expect(sortById(await phone.diary())).toMatchObject(
      sortById(expected.entries),
    );
    expect(phone.state().streak).toEqual(expected.state.streak);
  });
});
