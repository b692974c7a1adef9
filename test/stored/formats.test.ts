import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { comparable } from '../support/entries';
import { createPhone } from '../support/phone';
import { scratchDatabase, startTestServer } from '../support/server';

// Each folder holds what one format version stored. They are never edited: a new version adds a folder.
const VERSIONS = readdirSync(__dirname).filter(name => /^v\d+$/.test(name));

describe.each(VERSIONS)('data stored in format %s', version => {
  const read = name =>
    readFileSync(path.join(__dirname, version, name), 'utf8');
  const expected = JSON.parse(read('expected.json'));

  test('opens whole on the phone', async () => {
    const phone = await createPhone(
      '',
      JSON.parse(read('phone.json')),
    ).launch();
    expect(comparable(await phone.diary())).toMatchObject(
      comparable(expected.entries),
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
    expect(comparable(body.entries)).toMatchObject(
      comparable(expected.entries),
    );
  });

  test('restores whole from a backup', async () => {
    const phone = await createPhone('').launch();
    await phone.restore(read('backup.json'));
    expect(comparable(await phone.diary())).toMatchObject(
      comparable(expected.entries),
    );
    expect(phone.state().streak).toEqual(expected.state.streak);
  });
});
