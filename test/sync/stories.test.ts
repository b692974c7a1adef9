import { randomUUID } from 'node:crypto';
import { sampleEntries } from '../../dev/samples/diary';
import { storedRows } from '../../dev/samples/storedRows';
import { deleteAccount, signOut } from '../../src/store/account/leave';
import { connectionChanged } from '../../src/store/device';
import { getEntryKey } from '../../src/store/diary/keys';
import { toDraft } from '../../src/store/drafts/rules';
import { draftOpened } from '../../src/store/drafts/slice';
import { saveDraft } from '../../src/store/drafts/thunks';
import { keepSynced } from '../../src/store/sync/keepSynced';
import { deleteEntry } from '../../src/store/trash/thunks';
import { startFlakyNetwork } from '../support/flakyNetwork';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/server';

let server, network;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  network = await startFlakyNetwork(server.url);
});
afterEach(() => network.stop());
afterAll(() => server.stop());

const phoneOf = async (person, count = 0) => {
  const entries = sampleEntries({ count, lastNight: '2027-01-06' });
  const phone = await createPhone(
    network.url,
    storedRows({ entries }),
  ).launch();
  await phone.signIn(server, person);
  await phone.sync();
  return phone;
};

const twoPhones = async count => {
  const person = randomUUID();
  return [await phoneOf(person, count), await phoneOf(person), person];
};

const editNewest = async (phone, body) => {
  const [entry] = await phone.diary();
  phone.dispatch(draftOpened(toDraft(entry)));
  await phone.saveAs(entry.id, body);
};

test('a second phone shows the same streak and usage, and signing out gives no session back', async () => {
  const [first, second] = await twoPhones(3);
  await first.dispatch(
    saveDraft(await first.reflect('I prayed Fajr, a private matter')),
  );
  await first.dispatch(deleteEntry(getEntryKey((await first.diary())[0])));
  await first.sync();
  await second.sync();
  expect(second.state()).toMatchObject({
    streak: { current: 4 },
    usage: { '2027-01': 1 },
  });

  await second.dispatch(signOut());
  expect(second.state()).toMatchObject({
    streak: { longest: 0 },
    account: { departedUsage: { '2027-01': 1 } },
  });
  expect(second.entriesOnDisk()).toEqual([]);
});

test("an edit is timed by the server's clock, however wrong the phone's is", async () => {
  const [phone] = await twoPhones(1);
  phone.now = new Date('2031-05-05');
  await phone.sync();
  await phone.dispatch(saveDraft(await phone.reflect('I prayed Fajr')));
  const [{ updatedAt }] = await phone.diary();
  expect(Math.abs(Date.parse(updatedAt) - Date.now())).toBeLessThan(3_600_000);
});

test('a 401 drops only the token', async () => {
  const [phone] = await twoPhones(2);
  await server.call('POST', '/auth/sign-out', {}, phone.state().account.token);
  await editNewest(phone, 'Unsent');
  expect(await phone.sync()).toBe(false);
  expect(phone.state().account).toMatchObject({
    token: null,
    userId: expect.any(String),
  });
  expect(await phone.diary()).toMatchObject([
    { body: 'Unsent', syncState: 'pending' },
    { syncState: 'synced' },
  ]);
});

test('unsent edits stay hidden from the next account and return with their owner', async () => {
  const [first, second, owner] = await twoPhones(2);
  await editNewest(first, 'Unsent');
  await first.signIn(server, randomUUID());
  await first.sync();
  expect(await first.diary()).toEqual([]);

  await first.signIn(server, owner);
  await first.sync();
  await second.sync();
  expect((await second.diary())[0].body).toBe('Unsent');
});

test('a refused entry holds up no other', async () => {
  network.refuses = body => body.includes('"localDate":"2027-01-05"');
  const [first, second] = await twoPhones(3);
  expect((await first.diary()).map(entry => entry.syncState)).toEqual([
    'synced',
    'pending',
    'synced',
  ]);
  expect(await second.diary()).toHaveLength(2);
});

test('deleting the account clears the phone only once the server has confirmed', async () => {
  const [phone] = await twoPhones(2);
  await editNewest(phone, 'Unsent');
  network.mode = 'offline';
  await expect(phone.dispatch(deleteAccount())).rejects.toThrow();
  expect(await phone.diary()).toHaveLength(2);

  network.mode = 'online';
  await phone.dispatch(deleteAccount());
  expect([...phone.rows.keys()]).toEqual(['persist:state', 'state-copy']);
  expect(phone.state().profile).toMatchObject({
    displayName: '',
    profileComplete: false,
  });
});

test('an edit made offline goes out by itself on reconnect, after a failed first try', async () => {
  const [phone] = await twoPhones(1);
  phone.dispatch(connectionChanged(false));
  const stop = keepSynced(phone.store);
  const until = isReached =>
    new Promise(resolve =>
      phone.store.subscribe(() => isReached(phone.state()) && resolve()),
    );
  await editNewest(phone, 'Written offline');

  network.mode = 'offline';
  phone.dispatch(connectionChanged(true));
  await until(state => state.sync.problem !== null);
  network.mode = 'online';
  await until(state => state.sync.problem === null);
  stop();
  expect(await phone.diary()).toMatchObject([
    { body: 'Written offline', syncState: 'synced' },
  ]);
});

test('ten years reach a second phone in at most 20 requests', async () => {
  const person = randomUUID();
  await phoneOf(person, 3650);
  network.requests.length = 0;
  const second = await phoneOf(person);
  expect(second.state().streak.current).toBe(3650);
  expect(network.requests.length).toBeLessThanOrEqual(20);
}, 180_000);
