import { randomUUID } from 'node:crypto';
import {
  deleteAccount,
  keepDiaryAsGuest,
  leaveAccount,
  resolveLostDeletion,
  signOut,
} from '../../src/store/account/leave';
import { selectAccountNotice } from '../../src/store/account/selectors';
import { selectSessionsLeft } from '../../src/store/billing';
import { toDraft } from '../../src/store/drafts/rules';
import { draftOpened } from '../../src/store/drafts/slice';
import { saveDraft } from '../../src/store/drafts/thunks';
import { noticeDismissed } from '../../src/store/notices';
import {
  selectIsDiaryLoaded,
  selectSyncStatus,
} from '../../src/store/sync/selectors';
import { pruneTrash } from '../../src/store/trash/thunks';
import { setUpBackend } from './backend';
import {
  deleteNewest,
  getTexts,
  readTexts,
  syncAll,
  writeEntry,
} from './phoneActions';

const { backend, launchPhone, signInPhone, signInTwoPhones, fetchPage } =
  setUpBackend();

const readDisk = async phone => {
  await phone.writeState();
  return [...phone.rows.values()].join();
};

describe('after another phone deletes the account', () => {
  let phone, person;
  beforeEach(async () => {
    let deletingPhone;
    [deletingPhone, phone, person] = await signInTwoPhones(0);
    await deletingPhone.dispatch(deleteAccount());
    await writeEntry(phone, 'Written afterwards');
    await phone.sync();
  });

  test('the phone says that its sign-in has ended', () => {
    expect(selectAccountNotice(phone.state())).toBe('ended');
  });

  test('signing in again uploads its entries to the new account', async () => {
    await phone.signIn(backend.server, person);
    await syncAll(phone);
    expect(getTexts((await fetchPage(phone)).entries)).toEqual([
      'Written afterwards',
    ]);
  });

  test("its entries can stay as a guest's", async () => {
    await phone.dispatch(keepDiaryAsGuest());
    expect(await phone.diary()).toMatchObject([
      { body: 'Written afterwards', ownerId: null, syncState: 'local' },
    ]);
    expect(phone.state().diary.pendingKeys).toEqual([]);
  });

  test('its entries can be erased', async () => {
    await phone.dispatch(leaveAccount('erase'));
    expect(await readDisk(phone)).not.toContain('Written afterwards');
  });
});

test.each([
  ['a retry', deleteAccount],
  ['the next sync', resolveLostDeletion],
])(
  '%s finishes an account deletion whose response was lost',
  async (_, finishDeletion) => {
    const [phone] = await signInTwoPhones(2);
    backend.network.mode = 'losesWriteReplies';
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow();
    backend.network.mode = 'online';
    await phone.launch();
    await phone.dispatch(finishDeletion());
    expect(phone.entriesOnDisk()).toEqual([]);
    expect(selectSyncStatus(phone.state())).toBe('guest');
  },
);

test('a deletion that never reached the server erases nothing when the token ends later', async () => {
  const [phone] = await signInTwoPhones(2);
  backend.network.mode = 'offline';
  await expect(phone.dispatch(deleteAccount())).rejects.toThrow();
  backend.network.mode = 'online';
  await phone.dispatch(resolveLostDeletion());
  await backend.server.call(
    'POST',
    '/auth/sign-out',
    {},
    phone.state().account.token,
  );
  await phone.dispatch(resolveLostDeletion());
  expect(await phone.diary()).toHaveLength(2);
});

describe('after a sign-out', () => {
  let phone, person;
  beforeEach(async () => {
    person = randomUUID();
    phone = await signInPhone(person, 1, { displayName: 'First user' });
    await phone.dispatch(saveDraft(await phone.reflect('I prayed Fajr')));
    await deleteNewest(phone);
    phone.dispatch(
      draftOpened({ ...toDraft((await phone.diary())[1]), body: 'Half typed' }),
    );
    await phone.dispatch(signOut());
  });

  test('a guest gets no session back', () => {
    expect(selectSessionsLeft(phone.state())).toBe(4);
  });

  test("the next person gets nothing of the first's", async () => {
    await phone.signIn(backend.server, randomUUID());
    await syncAll(phone);
    expect(JSON.stringify(phone.state())).not.toMatch(
      /First user|Half typed|Fajr/,
    );
    expect(await phone.dispatch(pruneTrash())).toEqual([]);
    expect(selectSessionsLeft(phone.state())).toBe(5);
  });

  test('the same person gets everything back', async () => {
    await phone.signIn(backend.server, person);
    await syncAll(phone);
    expect(phone.state().profile.displayName).toBe('First user');
    expect(Object.values(phone.state().drafts)).toMatchObject([
      { body: 'Half typed' },
    ]);
    expect(await phone.dispatch(pruneTrash())).toHaveLength(1);
    expect(selectSessionsLeft(phone.state())).toBe(4);
  });
});

test('an offline sign-out revokes its token on reconnect, also after a restart', async () => {
  const [phone] = await signInTwoPhones(0);
  const { token } = phone.state().account;
  backend.network.mode = 'offline';
  await phone.dispatch(signOut());
  backend.network.mode = 'online';
  await syncAll(await phone.launch());
  expect(
    (await backend.server.call('GET', '/entries', undefined, token)).status,
  ).toBe(401);
});

test('the token is in the keychain and in no row', async () => {
  const [phone] = await signInTwoPhones(0);
  const { token } = phone.state().account;
  expect(await readDisk(phone)).not.toContain(token);
  expect(phone.keychain).toContain(token);
});

test('a reinstalled app does not use the token that the keychain kept', async () => {
  const [phone] = await signInTwoPhones(0);
  await phone.writeState();
  phone.rows.clear();
  expect(selectSyncStatus((await phone.launch()).state())).toBe('guest');
});

test('a failed first pull is neither an empty diary nor up to date', async () => {
  const phone = await launchPhone();
  await phone.signIn(backend.server, randomUUID());
  backend.network.mode = 'offline';
  await phone.sync();
  expect(selectIsDiaryLoaded(phone.state())).toBe(false);
  expect(selectSyncStatus(phone.state())).toBe('failed');
});

test('a damaged synced entry is downloaded again, and its row is kept', async () => {
  const [phone] = await signInTwoPhones(1);
  const texts = await readTexts(phone);
  const [key] = phone.state().diary.keys;
  await phone.writeState();
  phone.rows.set(`entry:${key}`, '{"vers');
  await syncAll(await phone.launch());
  expect(await readTexts(phone)).toEqual(texts);
  expect(phone.rows.get(`damaged:${key}`)).toBe('{"vers');
});

test('a guest is told once, at seven nights, that the diary is only on this phone', async () => {
  expect(selectAccountNotice((await launchPhone(6)).state())).toBeNull();
  const phone = await launchPhone(7);
  expect(selectAccountNotice(phone.state())).toBe('guestDiary');
  phone.dispatch(noticeDismissed('guestDiary'));
  await phone.writeState();
  expect(selectAccountNotice((await phone.launch()).state())).toBeNull();
});
