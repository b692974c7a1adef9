import { createDiaryPhone } from '../../../test/support/diaryPhone';
import { changeEntry } from '../diary/thunks';
import { accountLeft } from '../events';
import { deleteEntry, restoreTrashItem } from '../trash/thunks';
import { EMPTY_SEARCH, searchDiary } from './thunks';

let phone;
let key;

const findKeys = query =>
  phone.dispatch(searchDiary({ ...EMPTY_SEARCH, query }));
const editBody = body =>
  phone.dispatch(changeEntry(key, entry => ({ ...entry, body })));
const dumpIndex = () =>
  phone.dispatch((_dispatch, _getState, { searchIndex }) =>
    JSON.stringify([...searchIndex.entries]),
  );

beforeEach(async () => {
  phone = await createDiaryPhone([{ body: 'Soup' }]).launch();
  [key] = phone.state().diary.keys;
});

test('launch indexes nothing', () => {
  expect(dumpIndex()).toBe('[]');
});

test('a search writes nothing to the disk', async () => {
  await phone.writeState();
  const rowsBefore = new Map(phone.rows);
  await findKeys('soup');
  await phone.writeState();
  expect(phone.rows).toEqual(rowsBefore);
});

test('follows an edit', async () => {
  await findKeys('soup');
  await editBody('Rice');
  expect([await findKeys('soup'), await findKeys('rice')]).toEqual([[], [key]]);
});

test('follows an edit made during the first search', async () => {
  await Promise.all([findKeys('soup'), editBody('Rice')]);
  expect(await findKeys('rice')).toEqual([key]);
});

test('drops the words of a deleted entry at once', async () => {
  await findKeys('soup');
  expect(dumpIndex()).toContain('soup');
  await phone.dispatch(deleteEntry(key));
  expect(dumpIndex()).not.toContain('soup');
});

test('follows an entry that is brought back', async () => {
  const trashId = await phone.dispatch(deleteEntry(key));
  expect(await findKeys('soup')).toEqual([]);
  await phone.dispatch(restoreTrashItem(trashId));
  expect(await findKeys('soup')).toEqual([key]);
});

test('keeps nothing of an account that leaves during a search', async () => {
  const runningSearch = findKeys('soup');
  phone.dispatch(accountLeft('hold'));
  await runningSearch;
  expect(dumpIndex()).toBe('[]');
});
