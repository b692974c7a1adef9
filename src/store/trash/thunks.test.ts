import { sampleEntries } from '../../../dev/samples/diary';
import { storedRows } from '../../../dev/samples/storedRows';
import { createPhone } from '../../../test/support/phone';
import { deleteNewest, writeEntry } from '../../../test/sync/phoneActions';
import { eraseTrashItem, pruneTrash, restoreTrashItem } from './thunks';

const [ENTRY] = sampleEntries({ count: 1, lastNight: '2027-01-06' });

let phone, trashId;
beforeEach(async () => {
  phone = await createPhone('', storedRows({ entries: [ENTRY] })).launch();
  trashId = await deleteNewest(phone);
});

const readDisk = () => [...phone.rows.values()].join();

test('a deleted entry comes back whole after 29 days and a restart', async () => {
  phone.now = new Date(2027, 1, 5, 21, 30);
  await phone.launch();
  await phone.dispatch(pruneTrash());
  await phone.dispatch(restoreTrashItem(trashId));
  expect(await phone.diary()).toMatchObject([
    { ...ENTRY, updatedAt: expect.any(String), otherVersions: [] },
  ]);
  expect(await phone.dispatch(pruneTrash())).toEqual([]);
});

test('after 30 days its text leaves the disk', async () => {
  phone.now = new Date(2027, 1, 6, 21, 30);
  await phone.dispatch(pruneTrash());
  expect(readDisk()).not.toContain(ENTRY.body);
});

test('"Delete for good" removes its text from the disk', async () => {
  expect(readDisk()).toContain(ENTRY.body);
  await phone.dispatch(eraseTrashItem(trashId));
  expect(readDisk()).not.toContain(ENTRY.body);
});

test('a restore keeps an entry written for the same night in the meantime', async () => {
  await writeEntry(phone, 'Written again', ENTRY.localDate);
  await phone.dispatch(restoreTrashItem(trashId));
  expect((await phone.diary()).map(({ body }) => body).sort()).toEqual(
    [ENTRY.body, 'Written again'].sort(),
  );
});
