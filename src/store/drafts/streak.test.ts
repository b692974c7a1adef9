import { sampleEntries } from '../../../dev/samples/diary';
import { storedRows } from '../../../dev/samples/storedRows';
import { createPhone } from '../../../test/support/phone';
import { clockRead } from '../device';
import { selectStreakStatus } from '../nights';
import { keepStreakCurrent } from '../streakReplay';
import { startByHand } from './byHand';

const launchWithThreeEntries = lastNight =>
  createPhone(
    '',
    storedRows({ entries: sampleEntries({ count: 3, lastNight }) }),
  ).launch();

const saveEntry = async (phone, localDate) => {
  const draft = await phone.dispatch(startByHand(localDate));
  await phone.saveAs(draft.id, 'An entry.');
};

test('an entry dated the day after lastDate extends the streak', async () => {
  const phone = await launchWithThreeEntries('2027-01-06');
  await saveEntry(phone, '2027-01-07');
  expect(phone.state().streak).toEqual({
    current: 4,
    longest: 4,
    lastDate: '2027-01-07',
  });
});

test('an entry after a gap restarts the streak', async () => {
  const phone = await launchWithThreeEntries('2027-01-05');
  await saveEntry(phone, '2027-01-07');
  expect(phone.state().streak).toEqual({
    current: 1,
    longest: 3,
    lastDate: '2027-01-07',
  });
});

test('an entry that fills a gap joins both runs', async () => {
  const phone = await launchWithThreeEntries('2027-01-05');
  await saveEntry(phone, '2027-01-07');
  await saveEntry(phone, '2027-01-06');
  expect(phone.state().streak).toEqual({
    current: 5,
    longest: 5,
    lastDate: '2027-01-07',
  });
});

test('an old night counts towards the longest streak', async () => {
  const phone = await launchWithThreeEntries('2026-06-10');
  await saveEntry(phone, '2027-01-07');
  await saveEntry(phone, '2026-06-11');
  expect(phone.state().streak).toMatchObject({ current: 1, longest: 4 });
});

test('launch finds a gap that was filled just before a kill', async () => {
  const phone = await createPhone(
    '',
    storedRows({
      entries: sampleEntries({ count: 5, lastNight: '2027-01-07' }),
      streak: { current: 1, longest: 3, lastDate: '2027-01-07' },
    }),
  ).launch();
  expect(phone.state().streak).toMatchObject({ current: 5, longest: 5 });
});

test.each([2032, 2022])(
  'the streak recovers without a restart from a clock set to %i',
  async year => {
    const phone = await launchWithThreeEntries('2027-01-06');
    const setYear = value => {
      phone.now = new Date(value, 0, 7, 21, 30);
      phone.dispatch(clockRead(phone.now.getTime()));
    };
    keepStreakCurrent(phone.store);

    setYear(year);
    await saveEntry(phone, `${year}-01-07`);
    setYear(2027);
    expect(phone.state().streak).toEqual({
      current: 3,
      longest: 3,
      lastDate: '2027-01-06',
    });
  },
);

test.each([
  ['2027-01-06', { count: 3, needsLastNight: false }],
  ['2027-01-05', { count: 3, needsLastNight: true }],
  ['2027-01-04', { count: 0, needsLastNight: false }],
])('on 7 January, a run that ends on %s shows as %j', async (night, status) => {
  const phone = await launchWithThreeEntries(night);
  expect(selectStreakStatus(phone.state())).toEqual(status);
});

test('last night can still save the streak after tonight is written', async () => {
  const phone = await launchWithThreeEntries('2027-01-05');
  await saveEntry(phone, '2027-01-07');
  expect(selectStreakStatus(phone.state()).needsLastNight).toBe(true);
});
