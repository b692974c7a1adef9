import { sampleEntries } from '../../../dev/samples/diary';
import { storedRows } from '../../../dev/samples/storedRows';
import { createPhone } from '../../../test/support/phone';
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
