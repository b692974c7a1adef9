import { readFileSync } from 'node:fs';
import path from 'node:path';
import { toDraft } from '../../src/store/drafts/rules';
import { toComparableEntries } from '../support/entries';
import { createPhone } from '../support/phone';
import { createTestDatabase, startTestServer } from '../support/server';
import { getTexts, readTexts, syncAll } from '../sync/phoneActions';

const readFixture = name =>
  readFileSync(path.join(__dirname, 'v1', name), 'utf8');
const expected = JSON.parse(readFixture('expected.json'));
const { token } = expected.state.account;

let server, rows, newestRowName, newestEntry;
beforeEach(async () => {
  const database = await createTestDatabase();
  await database.query(readFixture('database.sql'));
  server = await startTestServer({ database });
  rows = JSON.parse(readFixture('phone.json'));
  newestRowName = Object.keys(rows).findLast(name => name.startsWith('entry:'));
  newestEntry = JSON.parse(rows[newestRowName]).entry;
});
afterEach(() => server.stop());

const replaceSlice = (name, slice) => {
  rows['persist:state'] = JSON.stringify({
    ...JSON.parse(rows['persist:state']),
    [name]: JSON.stringify(slice),
  });
};

test('a format 1 phone and database agree after the upgrade, with no new conflict', async () => {
  const phone = await createPhone(server.url, rows).launch();
  await syncAll(phone);
  const { entries } = (await server.call('GET', '/entries', undefined, token))
    .body;
  expect(toComparableEntries(await phone.diary())).toEqual(
    toComparableEntries(entries),
  );
  expect(getTexts(entries).sort()).toEqual(getTexts(expected.entries).sort());
});

test('the token moves to the keychain', async () => {
  const phone = await createPhone(server.url, rows).launch();
  await phone.writeState();
  expect([...phone.rows.values()].join()).not.toContain(token);
  expect((await phone.launch()).state().account.token).toBe(token);
});

test('an unsent format 1 edit replaces the version that it was made from', async () => {
  const entry = {
    ...newestEntry,
    body: 'Unsent',
    syncState: 'pending',
    updatedAt: '2027-01-07T21:00:00.000Z',
  };
  rows[newestRowName] = JSON.stringify({ version: 1, entry });
  const phone = await createPhone(server.url, rows).launch();
  await syncAll(phone);
  expect((await phone.diary())[0]).toMatchObject({
    body: 'Unsent',
    otherVersions: [],
    syncState: 'synced',
  });
});

test('a format 1 draft replaces the version that it was opened from', async () => {
  const { id, baseUpdatedAt } = newestEntry;
  replaceSlice('drafts', {
    [id]: {
      ...toDraft(newestEntry),
      baseVersionId: undefined,
      baseUpdatedAt,
      body: 'Typed',
    },
  });
  const phone = await createPhone(server.url, rows).launch();
  await phone.saveAs(id, 'Saved');
  expect((await phone.diary())[0]).toMatchObject({
    body: 'Saved',
    otherVersions: [],
  });
});

test('a format 1 account deletion that a kill interrupted is finished', async () => {
  const { userId } = expected.state.account;
  replaceSlice('account', {
    ...expected.state.account,
    userId: null,
    token: null,
    handover: { erasedUserId: userId },
  });
  const phone = await createPhone(server.url, rows).launch();
  expect(await readTexts(phone)).toEqual([]);
  expect([...phone.rows.keys()].join()).not.toContain('held:');
});
