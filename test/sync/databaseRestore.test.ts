import { randomUUID } from 'node:crypto';
import { signOut } from '../../src/store/account/leave';
import { profileChanged } from '../../src/store/profile';
import { takeSnapshot } from '../support/databaseSnapshots';
import { setUpBackend } from './backend';
import {
  deleteNewest,
  editNewest,
  getTexts,
  readTexts,
  syncAll,
  writeEntry,
} from './phoneActions';

const { backend, signInPhone, signInTwoPhones, fetchPage } = setUpBackend();

/** Syncs `change`, then restores the database to the state before it. */
const loseChange = async (phone, change) => {
  const restoreSnapshot = await takeSnapshot(backend.server.query);
  await change();
  await syncAll(phone);
  await restoreSnapshot();
};

test('a phone uploads only the entry that the restored database lacks', async () => {
  const [phone] = await signInTwoPhones(3);
  await loseChange(phone, () => writeEntry(phone, 'After the dump'));
  const uploads = [];
  backend.network.onRequest = body =>
    uploads.push(...(body.match(/"body":"[^"]*"/g) ?? []));
  await syncAll(phone);
  expect(uploads).toEqual(['"body":"After the dump"']);
});

test('a lost edit returns without a conflict', async () => {
  const [phone] = await signInTwoPhones(1);
  await loseChange(phone, () => editNewest(phone, 'Edited after the dump'));
  await syncAll(phone);
  expect(getTexts((await fetchPage(phone)).entries)).toEqual([
    'Edited after the dump',
  ]);
});

test('a lost deletion returns', async () => {
  const [phone] = await signInTwoPhones(1);
  await loseChange(phone, () => deleteNewest(phone));
  await syncAll(phone);
  expect((await fetchPage(phone)).entries).toMatchObject([{ deleted: true }]);
});

test('lost preferences return', async () => {
  const [phone] = await signInTwoPhones(0);
  await loseChange(phone, () =>
    phone.dispatch(profileChanged({ dailyGoal: 70 })),
  );
  await syncAll(phone);
  expect((await fetchPage(phone)).preferences.content.dailyGoal).toBe(70);
});

test("a restore is noticed after another phone's write has passed the cursor", async () => {
  const [first, second] = await signInTwoPhones(0);
  await loseChange(first, () => writeEntry(first, 'Lost by the restore'));
  await writeEntry(second, 'After the restore', '2027-01-06');
  await syncAll(second, first, second);
  expect(await readTexts(second)).toEqual([
    'Lost by the restore',
    'After the restore',
  ]);
});

test.each(['online', 'offline'])(
  'an %s sign-out after a restore keeps the only copy',
  async mode => {
    const [phone, , person] = await signInTwoPhones(0);
    await loseChange(phone, () => writeEntry(phone, 'The only copy'));
    backend.network.mode = mode;
    await phone.dispatch(signOut());
    backend.network.mode = 'online';
    await phone.signIn(backend.server, person);
    await syncAll(phone);
    expect(await readTexts(phone)).toEqual(['The only copy']);
  },
);

test('an account newer than the dump keeps all 365 entries at the next sign-in', async () => {
  const restoreSnapshot = await takeSnapshot(backend.server.query);
  const person = randomUUID();
  const phone = await signInPhone(person, 365);
  await restoreSnapshot();
  await phone.sync();
  await phone.signIn(backend.server, person);
  await syncAll(phone);
  expect(await (await signInPhone(person)).diary()).toHaveLength(365);
});

test('an idle sync is one request', async () => {
  const [phone] = await signInTwoPhones(3);
  backend.network.requests.length = 0;
  await syncAll(phone);
  expect(backend.network.requests).toHaveLength(1);
});
