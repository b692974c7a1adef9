import { randomUUID } from 'node:crypto';
import { deleteAccount, signOut } from '../../src/store/account/leave';
import { connectionChanged } from '../../src/store/device';
import { getEntryKey } from '../../src/store/diary/keys';
import { saveDraft } from '../../src/store/drafts/thunks';
import { keepSynced } from '../../src/store/sync/keepSynced';
import { deleteEntry } from '../../src/store/trash/thunks';
import { setUpBackend } from './backend';
import { editNewest } from './phoneActions';

const { backend, signInPhone, signInTwoPhones } = setUpBackend();

test('a second phone shows the same streak and usage, and signing out gives no session back', async () => {
  const [first, second] = await signInTwoPhones(3);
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
  const [phone] = await signInTwoPhones(1);
  phone.now = new Date('2031-05-05');
  await phone.sync();
  await phone.dispatch(saveDraft(await phone.reflect('I prayed Fajr')));
  const [{ updatedAt }] = await phone.diary();
  expect(Math.abs(Date.parse(updatedAt) - Date.now())).toBeLessThan(3_600_000);
});

test('a 401 drops only the token', async () => {
  const [phone] = await signInTwoPhones(2);
  await backend.server.call(
    'POST',
    '/auth/sign-out',
    {},
    phone.state().account.token,
  );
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
  const [first, second, owner] = await signInTwoPhones(2);
  await editNewest(first, 'Unsent');
  await first.signIn(backend.server, randomUUID());
  await first.sync();
  expect(await first.diary()).toEqual([]);

  await first.signIn(backend.server, owner);
  await first.sync();
  await second.sync();
  expect((await second.diary())[0].body).toBe('Unsent');
});

test('a refused entry holds up no other', async () => {
  backend.network.refuses = body => body.includes('"localDate":"2027-01-05"');
  const [first, second] = await signInTwoPhones(3);
  expect((await first.diary()).map(entry => entry.syncState)).toEqual([
    'synced',
    'pending',
    'synced',
  ]);
  expect(await second.diary()).toHaveLength(2);
});

test('deleting the account clears the phone only once the server has confirmed', async () => {
  const [phone] = await signInTwoPhones(2);
  await editNewest(phone, 'Unsent');
  backend.network.mode = 'offline';
  await expect(phone.dispatch(deleteAccount())).rejects.toThrow();
  expect(await phone.diary()).toHaveLength(2);

  backend.network.mode = 'online';
  await phone.dispatch(deleteAccount());
  expect([...phone.rows.keys()]).toEqual(['persist:state', 'state-copy']);
  expect(phone.state().profile).toMatchObject({
    displayName: '',
    profileComplete: false,
  });
});

test('an edit made offline goes out by itself on reconnect, after a failed first try', async () => {
  const [phone] = await signInTwoPhones(1);
  phone.dispatch(connectionChanged(false));
  const stop = keepSynced(phone.store);
  const until = isReached =>
    new Promise(resolve =>
      phone.store.subscribe(() => isReached(phone.state()) && resolve()),
    );
  await editNewest(phone, 'Written offline');

  backend.network.mode = 'offline';
  phone.dispatch(connectionChanged(true));
  await until(state => state.sync.problem !== null);
  backend.network.mode = 'online';
  await until(state => state.sync.problem === null);
  stop();
  expect(await phone.diary()).toMatchObject([
    { body: 'Written offline', syncState: 'synced' },
  ]);
});

test('ten years upload, and reach a second phone, in at most 20 requests each', async () => {
  const person = randomUUID();
  for (const entryCount of [3650, 0]) {
    backend.network.requests.length = 0;
    const phone = await signInPhone(person, entryCount);
    expect(phone.state().streak.current).toBe(3650);
    expect(
      backend.network.requests.filter(request => request.includes('/entries'))
        .length,
    ).toBeLessThanOrEqual(20);
  }
}, 180_000);
