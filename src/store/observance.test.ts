import { listDates } from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import { createPhone } from '../../test/support/phone';
import { writeByHand } from '../../test/support/writeByHand';
import {
  excuseToggled,
  makeUpFastAdded,
  missedFastToggled,
  observanceRestored,
  selectFastsOwed,
  selectIsExcused,
} from './observance';
import { deleteEntry } from './trash/thunks';

const TONIGHT = '2027-01-07';

let phone;

beforeEach(async () => {
  phone = await createPhone('').launch();
});

const toggleExcuse = (...nights) =>
  nights.forEach(night => phone.dispatch(excuseToggled(night)));

const listExcusedDays = () =>
  listDates({ from: '2027-01-01', to: '2027-01-09' })
    .filter(night => selectIsExcused(phone.state(), night))
    .map(night => Number(night.slice(8)));

const toggleMissedFasts = (year, ...days) =>
  days.forEach(day => phone.dispatch(missedFastToggled({ year, day })));

const addMakeUpFast = () =>
  phone.dispatch(makeUpFastAdded({ id: createId(), localDate: TONIGHT }));

const writeMakeUpFast = () =>
  writeByHand(phone, TONIGHT, {
    deeds: [
      {
        id: createId(),
        category: 'other',
        practice: 'makeUpFast',
        description: 'Make-up fast',
        points: 10,
      },
    ],
  });

const countOwed = () => selectFastsOwed(phone.state());

describe('the Excused switch', () => {
  test('covers the nights on which it was on', () => {
    toggleExcuse('2027-01-02', '2027-01-05', '2027-01-08');
    expect(listExcusedDays()).toEqual([2, 3, 4, 8, 9]);
  });

  test('leaves no record when it is turned on and off in one night', () => {
    toggleExcuse(TONIGHT, TONIGHT);
    expect(phone.state().observance.excusedPeriods).toEqual([]);
  });

  test('is not turned back on by a backup from before it was turned off', () => {
    toggleExcuse('2027-01-02');
    const backup = phone.state().observance;
    toggleExcuse('2027-01-04');
    phone.dispatch(observanceRestored(backup));
    expect(listExcusedDays()).toEqual([2, 3]);
  });

  test('counts no fast as owed', () => {
    toggleExcuse('2026-02-25', '2026-03-02');
    expect(countOwed()).toBe(0);
  });
});

describe('the fasts owed', () => {
  beforeEach(() => toggleMissedFasts(1447, 4, 5, 6));

  test('exclude a day that is unmarked again', () => {
    toggleMissedFasts(1447, 5);
    expect(countOwed()).toBe(2);
  });

  test('count down with each manual record, as far as zero', () => {
    const counts = [1, 2, 3, 4].map(() => {
      addMakeUpFast();
      return countOwed();
    });
    expect(counts).toEqual([2, 1, 0, 0]);
  });

  test('count down with an entry that has a make-up fast', async () => {
    await writeMakeUpFast();
    expect(countOwed()).toBe(2);
  });

  test('count up again when that entry is deleted', async () => {
    await phone.dispatch(deleteEntry(await writeMakeUpFast()));
    expect(countOwed()).toBe(3);
  });

  test('count a manual record and a later entry of the same day once', async () => {
    addMakeUpFast();
    await writeMakeUpFast();
    expect(countOwed()).toBe(2);
  });

  test("count a manual record after the day's entry as another fast", async () => {
    await writeMakeUpFast();
    addMakeUpFast();
    expect(countOwed()).toBe(1);
  });

  test('ignore make-up fasts from before their Ramadan', () => {
    [1, 2, 3, 4].forEach(addMakeUpFast);
    toggleMissedFasts(1448, 1, 2);
    expect(countOwed()).toBe(2);
  });

  test('survive a relaunch', async () => {
    await writeMakeUpFast();
    await phone.writeState();
    await phone.launch();
    expect(countOwed()).toBe(2);
  });

  test('merge with a backup without losing or doubling a record', () => {
    addMakeUpFast();
    const { observance } = phone.state();
    phone.dispatch(
      observanceRestored({
        ...observance,
        missedFasts: [6, 7].map(day => ({ year: 1447, day })),
      }),
    );
    expect(countOwed()).toBe(3);
  });
});
