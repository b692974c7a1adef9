import { signOut } from '../../src/store/account/leave';
import { EMPTY_SEARCH, searchDiary } from '../../src/store/search/thunks';
import { createDiaryPhone } from '../support/diaryPhone';
import { setUpBackend } from './backend';
import { editNewest } from './phoneActions';

const { signInTwoPhones } = setUpBackend();

const findKeys = (phone, query) =>
  phone.dispatch(searchDiary({ ...EMPTY_SEARCH, query }));

test('search follows a pull', async () => {
  const [first, second] = await signInTwoPhones(2);
  expect(await findKeys(second, 'grandpa')).toHaveLength(0);
  await editNewest(first, 'Tea with grandpa');
  await first.sync();
  await second.sync();
  expect(await findKeys(second, 'grandpa')).toHaveLength(1);
});

test('search follows a restore', async () => {
  const source = await createDiaryPhone([{ body: 'Soup' }]).launch();
  const target = await createDiaryPhone([{ body: 'Soup' }]).launch();
  expect(await findKeys(target, 'grandpa')).toHaveLength(0);
  await editNewest(source, 'Tea with grandpa');
  await target.restore(await source.export('backup'));
  expect(await findKeys(target, 'grandpa')).toHaveLength(1);
});

test('signing out empties the index', async () => {
  const [phone] = await signInTwoPhones(2);
  expect(await findKeys(phone, '')).toHaveLength(2);
  await phone.dispatch(signOut());
  expect(
    phone.dispatch(
      (_dispatch, _getState, { searchIndex }) => searchIndex.entries.size,
    ),
  ).toBe(0);
});
