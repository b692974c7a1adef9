import {
  enableEncryption,
  resetEncryptedDiary,
  unlockDiary,
} from '../../src/store/account/encryption';
import { signOut } from '../../src/store/account/leave';
import {
  selectIsDiaryLoaded,
  selectSyncStatus,
} from '../../src/store/sync/selectors';
import { createRecoveryCode } from '../../src/utils/encryption/recoveryCode';
import { takeSnapshot } from '../support/databaseSnapshots';
import { setUpBackend } from './backend';
import { editNewest, readTexts, syncAll, writeEntry } from './phoneActions';

const { backend, signInPhone, signInTwoPhones, fetchPage } = setUpBackend();

const PLAIN_FIELDS = /"body"|"displayName"/;

const encryptDiary = async phone => {
  const recoveryCode = createRecoveryCode();
  await phone.dispatch(enableEncryption(recoveryCode));
  await syncAll(phone);
  return recoveryCode;
};

const recordRequestBodies = () => {
  const bodies = [];
  backend.network.onRequest = body => bodies.push(body);
  return bodies;
};

test("turning it on replaces the server's entries, other versions and preferences", async () => {
  const [first, second] = await signInTwoPhones(2);
  await editNewest(first, 'One version');
  await editNewest(second, 'Another version');
  await syncAll(first, second);
  await encryptDiary(first);
  const page = await fetchPage(first);
  expect(page.entries.flatMap(entry => entry.otherVersions)).toHaveLength(1);
  expect(JSON.stringify(page)).not.toMatch(PLAIN_FIELDS);
});

test('no request holds plain content or the recovery code', async () => {
  const [phone] = await signInTwoPhones(2);
  const bodies = recordRequestBodies();
  const recoveryCode = await encryptDiary(phone);
  await writeEntry(phone, 'A regret');
  await syncAll(phone);
  const traffic = [...bodies, ...backend.network.requests].join();
  expect(traffic).toContain('ciphertext');
  expect(traffic).not.toMatch(PLAIN_FIELDS);
  expect(traffic).not.toContain(recoveryCode);
});

test('the recovery code is in the keychain and in no row', async () => {
  const [phone] = await signInTwoPhones(0);
  const recoveryCode = await encryptDiary(phone);
  expect(phone.keychain).toContain(recoveryCode);
  expect([...phone.rows.values()].join()).not.toContain(recoveryCode);
});

test('a new phone is locked until the code is entered', async () => {
  const [first, , person] = await signInTwoPhones(2);
  const recoveryCode = await encryptDiary(first);
  const phone = await signInPhone(person);
  expect(selectSyncStatus(phone.state())).toBe('locked');
  expect(selectIsDiaryLoaded(phone.state())).toBe(false);

  await phone.dispatch(unlockDiary(recoveryCode.toLowerCase()));
  await syncAll(phone);
  expect(await readTexts(phone)).toEqual(await readTexts(first));
});

test("another diary's code does not unlock", async () => {
  const [first, second] = await signInTwoPhones(0);
  await encryptDiary(first);
  await second.sync();
  await expect(
    second.dispatch(unlockDiary(createRecoveryCode())),
  ).rejects.toMatchObject({ problem: 'otherKey' });
});

test('an offline edit waits for the code and then uploads encrypted', async () => {
  const [first, second] = await signInTwoPhones(1);
  await editNewest(second, 'Edited offline');
  const recoveryCode = await encryptDiary(first);
  const bodies = recordRequestBodies();
  await second.sync();
  await second.dispatch(unlockDiary(recoveryCode));
  await syncAll(second, first);
  expect(await readTexts(first)).toEqual(['Edited offline']);
  expect(bodies.join()).not.toMatch(PLAIN_FIELDS);
});

test('turning it on survives a lost response and a kill', async () => {
  const [phone] = await signInTwoPhones(3);
  await phone.dispatch(enableEncryption(createRecoveryCode()));
  backend.network.mode = 'losesWriteReplies';
  await phone.sync();
  backend.network.mode = 'online';
  await syncAll(await phone.launch());
  expect(JSON.stringify(await fetchPage(phone))).not.toMatch(PLAIN_FIELDS);
});

test('of two phones that turn it on at once, one wins and the other is locked', async () => {
  const phones = (await signInTwoPhones(3)).slice(0, 2);
  await Promise.all(
    phones.map(phone => phone.dispatch(enableEncryption(createRecoveryCode()))),
  );
  await Promise.all(phones.map(phone => phone.sync()));
  expect(phones.map(phone => selectSyncStatus(phone.state())).sort()).toEqual([
    'locked',
    'upToDate',
  ]);
});

test('the server refuses a plain write, also one that names the key', async () => {
  const [phone] = await signInTwoPhones(1);
  await encryptDiary(phone);
  const [entry] = await phone.diary();
  const { token, keyId } = phone.state().account;
  for (const query of ['', `?keyId=${keyId}`]) {
    expect(
      await backend.server.call(
        'PUT',
        `/entries/${entry.id}${query}`,
        entry,
        token,
      ),
    ).toEqual({
      status: 409,
      body: { error: 'key_mismatch' },
    });
  }
});

describe('a server that reports no key', () => {
  let first, second, person;
  beforeEach(async () => {
    [first, second, person] = await signInTwoPhones(1);
    const restoreSnapshot = await takeSnapshot(backend.server.query);
    await encryptDiary(first);
    await second.sync();
    await restoreSnapshot();
  });

  test('gets the diary encrypted again from a phone with the key', async () => {
    await syncAll(first);
    expect(JSON.stringify(await fetchPage(first))).not.toMatch(PLAIN_FIELDS);
  });

  test('gets no plain text from a locked phone, also after a new sign-in', async () => {
    const bodies = recordRequestBodies();
    await writeEntry(second, 'A regret');
    await second.dispatch(signOut());
    await second.signIn(backend.server, person);
    await second.sync();
    expect(bodies.join()).not.toMatch(PLAIN_FIELDS);
  });
});

test.each([
  [
    'swapped',
    entries =>
      entries.map((entry, index) => ({
        ...entry,
        ciphertext: entries[1 - index].ciphertext,
      })),
  ],
  [
    'altered',
    entries =>
      entries.map(entry => ({
        ...entry,
        ciphertext: `AAAA${entry.ciphertext.slice(4)}`,
      })),
  ],
])('%s ciphertexts never replace a good copy', async (_, tamper) => {
  const [first, , person] = await signInTwoPhones(2);
  const texts = await readTexts(first);
  const recoveryCode = await encryptDiary(first);
  const { entries, keyId } = await fetchPage(first);
  const writes = tamper(entries).map(entry => ({ ...entry, versioned: true }));
  await backend.server.call(
    'POST',
    `/entries/merge?keyId=${keyId}`,
    { entries: writes },
    first.state().account.token,
  );

  const newPhone = await signInPhone(person);
  await newPhone.dispatch(unlockDiary(recoveryCode));
  await newPhone.sync();
  expect(await readTexts(newPhone)).toEqual([]);
  expect(selectSyncStatus(newPhone.state())).toBe('undecryptable');

  await syncAll(first, newPhone);
  expect(await readTexts(newPhone)).toEqual(texts);
});

test("starting over erases the account's diary and keeps the phone's own entries", async () => {
  const [lostPhone, , person] = await signInTwoPhones(2);
  await encryptDiary(lostPhone);
  const phone = await signInPhone(person);
  await writeEntry(phone, 'A new beginning');
  await phone.dispatch(resetEncryptedDiary());
  await lostPhone.sync();
  await syncAll(phone);
  expect((await fetchPage(phone)).entries).toMatchObject([
    { body: 'A new beginning' },
  ]);
  expect(selectSyncStatus(lostPhone.state())).toBe('ended');
});
