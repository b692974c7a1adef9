import { clockRead } from '../../src/store/device';
import { getEntryKey } from '../../src/store/diary/keys';
import { setFavourite } from '../../src/store/diary/thunks';
import { toDraft } from '../../src/store/drafts/rules';
import { draftOpened } from '../../src/store/drafts/slice';
import { saveDraft } from '../../src/store/drafts/thunks';
import { profileChanged } from '../../src/store/profile';
import {
  deleteEntry,
  pruneTrash,
  restoreTrashItem,
} from '../../src/store/trash/thunks';
import { setUpBackend } from './backend';
import {
  deleteNewest,
  editNewest,
  readTexts,
  syncAll,
  writeEntry,
} from './phoneActions';

const { signInTwoPhones, fetchPage } = setUpBackend();

const FIVE_YEARS_AHEAD = new Date(Date.now() + 5 * 365 * 86_400_000);

const advanceClock = phone => {
  phone.now = new Date(phone.now.getTime() + 20_000);
};

test('a deletion is ignored if another phone has changed the entry since', async () => {
  const [first, second] = await signInTwoPhones(1);
  await editNewest(second, 'Edited');
  advanceClock(first);
  await deleteNewest(first);
  await syncAll(second, first);
  expect(await readTexts(first)).toEqual(['Edited']);
});

test('an unsent edit that meets a deletion goes to Recently deleted, with a notice', async () => {
  const [first, second] = await signInTwoPhones(1);
  await editNewest(second, 'Edited offline');
  advanceClock(first);
  await deleteNewest(first);
  await syncAll(first, second);
  expect(await readTexts(second)).toEqual([]);
  expect(await second.dispatch(pruneTrash())).toMatchObject([
    { entry: { body: 'Edited offline' } },
  ]);
  expect(second.state().notices.trashedEdits).toBe(true);
});

test('a draft that meets a deletion comes back with its entry', async () => {
  const [first, second] = await signInTwoPhones(1);
  const [entry] = await second.diary();
  second.dispatch(draftOpened({ ...toDraft(entry), body: 'Half typed' }));
  await deleteNewest(first);
  await syncAll(first, second);
  expect(second.state().drafts).toEqual({});

  const [item] = await second.dispatch(pruneTrash());
  await second.dispatch(restoreTrashItem(item.id));
  await second.dispatch(saveDraft(entry.id));
  expect(await readTexts(second)).toEqual(['Half typed']);
});

test('Recently deleted is only on the phone that deleted', async () => {
  const [first, second] = await signInTwoPhones(1);
  await deleteNewest(first);
  await syncAll(first, second);
  expect(await first.dispatch(pruneTrash())).toHaveLength(1);
  expect(await second.dispatch(pruneTrash())).toEqual([]);
});

test('an undone deletion returns on the other phone', async () => {
  const [first, second] = await signInTwoPhones(1);
  const texts = await readTexts(first);
  const trashId = await deleteNewest(first);
  await syncAll(first, second);
  await first.dispatch(restoreTrashItem(trashId));
  await syncAll(first, second);
  expect(await readTexts(second)).toEqual(texts);
});

test('saving an other version keeps the replaced text as the other version', async () => {
  const [first, second] = await signInTwoPhones(1);
  await editNewest(first, 'Earlier');
  advanceClock(second);
  await editNewest(second, 'Later');
  await syncAll(second, first);

  const [entry] = await first.diary();
  first.dispatch(draftOpened(toDraft(entry, entry.otherVersions[0])));
  await first.dispatch(saveDraft(entry.id));
  await syncAll(first, second);
  expect(await readTexts(second)).toEqual(['Earlier', 'Later']);
});

test('a later star neither wins against nor conflicts with a text edit', async () => {
  const [first, second] = await signInTwoPhones(1);
  await editNewest(first, 'Edited');
  advanceClock(second);
  await second.dispatch(setFavourite(second.state().diary.keys[0], true));
  await syncAll(second, first, second);
  expect(await second.diary()).toMatchObject([
    { body: 'Edited', favourite: true, otherVersions: [] },
  ]);
});

test('"(device)" goes on every phone when the other entry is deleted', async () => {
  const [first, second] = await signInTwoPhones(0);
  await writeEntry(first, 'First arrival');
  await writeEntry(second, 'Later arrival');
  await syncAll(first, second, first);
  const original = (await first.diary()).find(entry => !entry.deviceCopy);
  await first.dispatch(deleteEntry(getEntryKey(original)));
  await syncAll(first, second);
  expect((await second.diary()).filter(entry => !entry.deleted)).toMatchObject([
    { body: 'Later arrival', deviceCopy: false },
  ]);
});

test('"(device)" returns when the deletion of the other entry is ignored', async () => {
  const [first, second] = await signInTwoPhones(0);
  await writeEntry(first, 'First arrival');
  await syncAll(first);
  await writeEntry(second, 'Later arrival');
  await syncAll(second);
  const original = (await second.diary()).find(entry => !entry.deviceCopy);
  await second.dispatch(deleteEntry(getEntryKey(original)));
  await editNewest(first, 'Edited');
  await syncAll(first, second);
  expect(
    (await second.diary()).filter(entry => entry.deviceCopy),
  ).toMatchObject([{ body: 'Later arrival' }]);
});

test('preferences merge by field, and device settings stay', async () => {
  const [first, second] = await signInTwoPhones(0);
  first.dispatch(profileChanged({ dailyGoal: 70, theme: 'dark' }));
  second.dispatch(profileChanged({ quietMode: true }));
  await syncAll(first, second, first);
  expect([first.state().profile, second.state().profile]).toMatchObject([
    { dailyGoal: 70, quietMode: true, theme: 'dark' },
    { dailyGoal: 70, quietMode: true, theme: 'system' },
  ]);
});

test("an edit made with the clock five years ahead uploads with the server's time", async () => {
  const [phone] = await signInTwoPhones(1);
  phone.now = FIVE_YEARS_AHEAD;
  await editNewest(phone, 'From the future');
  await syncAll(phone);
  const [{ updatedAt }] = (await fetchPage(phone)).entries;
  expect(Math.abs(Date.parse(updatedAt) - Date.now())).toBeLessThan(3_600_000);
});

test('a star set with the clock five years ahead does not stay pending', async () => {
  const [phone] = await signInTwoPhones(1);
  phone.now = FIVE_YEARS_AHEAD;
  await phone.dispatch(setFavourite(phone.state().diary.keys[0], true));
  await syncAll(phone);
  expect(phone.state().diary.pendingKeys).toEqual([]);
});

test('an entry dated five years ahead moves to tonight once the clock is right', async () => {
  const [phone] = await signInTwoPhones(0);
  phone.dispatch(clockRead(FIVE_YEARS_AHEAD.getTime()));
  await writeEntry(phone, 'Misdated', phone.state().device.tonight);
  await phone.sync();
  expect(phone.state().sync.problem).toBe('future_date');

  phone.dispatch(clockRead(phone.now.getTime()));
  await phone.sync();
  await syncAll(phone);
  expect((await fetchPage(phone)).entries).toMatchObject([
    { body: 'Misdated', localDate: '2027-01-07' },
  ]);
});
