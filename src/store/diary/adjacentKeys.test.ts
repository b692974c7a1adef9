import { createDiaryPhone } from '../../../test/support/diaryPhone';
import { findAdjacentKeys } from './adjacentKeys';

const DELETED = Array(25).fill({ deleted: true });

test('skips any number of deleted entries', async () => {
  const phone = await createDiaryPhone([
    {},
    ...DELETED,
    {},
    ...DELETED,
    {},
  ]).launch();
  const { keys } = phone.state().diary;
  expect(await phone.dispatch(findAdjacentKeys(keys[26]))).toEqual({
    newer: keys[0],
    older: keys[52],
  });
});

test('an only entry has no neighbours', async () => {
  const phone = await createDiaryPhone([{}, ...DELETED]).launch();
  const [key] = phone.state().diary.keys;
  expect(await phone.dispatch(findAdjacentKeys(key))).toEqual({});
});
