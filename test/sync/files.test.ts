import { getEntryKey } from '../../src/store/diary/keys';
import { setFavourite } from '../../src/store/diary/thunks';
import { deleteEntry } from '../../src/store/trash/thunks';
import { createDayOneJson } from '../support/diaryFiles';
import {
  editEntry,
  launchSamplePhone,
  readBodies,
} from '../support/samplePhone';
import { startTestServer } from '../support/server';

const JOURNAL = createDayOneJson([
  { text: 'Third', creationDate: '2024-04-17T19:00:00Z' },
  { text: 'Second' },
  { text: 'First', creationDate: '1951-07-01T10:00:00Z', starred: true },
]);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const launchSignedIn = async (person, entryCount = 0) => {
  const phone = await launchSamplePhone(entryCount, { apiUrl: server.url });
  await phone.signIn(server, person);
  return phone;
};

const syncInOrder = async (...phones) => {
  for (const phone of phones) {
    await phone.sync();
  }
};

test('imported entries reach a second phone with their stars and no label', async () => {
  const [first, second] = [
    await launchSignedIn('importer'),
    await launchSignedIn('importer'),
  ];
  await first.restore(JOURNAL);
  await syncInOrder(first, second);
  expect(await second.diary()).toMatchObject([
    { body: 'Third', imported: true, deviceCopy: false },
    { body: 'Second', imported: true, deviceCopy: false },
    { body: 'First', localDate: '1951-07-01', favourite: true },
  ]);
});

test('an import on a phone that has not synced undoes no change made on another', async () => {
  const [first, second] = [
    await launchSignedIn('editor'),
    await launchSignedIn('editor'),
  ];
  await first.restore(JOURNAL);
  const [edited, deleted, unstarred] = await first.diary();
  await editEntry(first, edited, 'Edited');
  await first.dispatch(deleteEntry(getEntryKey(deleted)));
  await first.dispatch(setFavourite(getEntryKey(unstarred), false));
  await first.sync();

  await second.restore(JOURNAL);
  await syncInOrder(second, first);
  for (const phone of [first, second]) {
    expect(await phone.diary()).toMatchObject([
      { body: 'Edited', otherVersions: [] },
      { deleted: true },
      { body: 'First', favourite: false },
    ]);
  }
});

test("a backup's deletion does not delete the account's copy", async () => {
  const guest = await launchSamplePhone(1);
  const [entry] = await guest.diary();
  await guest.dispatch(deleteEntry(getEntryKey(entry)));
  const first = await launchSignedIn('keeper', 1);
  await first.sync();

  const second = await launchSignedIn('keeper');
  await second.restore(await guest.export('backup'));
  await syncInOrder(second, first);
  expect([await readBodies(first), await readBodies(second)]).toEqual([
    [entry.body],
    [entry.body],
  ]);
});

test('an entry brought back from a backup returns on every phone', async () => {
  const [first, second] = [
    await launchSignedIn('reviver', 1),
    await launchSignedIn('reviver'),
  ];
  const [entry] = await first.diary();
  const backup = await first.export('backup');
  await first.dispatch(deleteEntry(getEntryKey(entry)));
  await syncInOrder(first, second);

  await second.restore(backup, { deleted: true });
  await syncInOrder(second, first);
  expect(await readBodies(first)).toEqual([entry.body]);
});
