import { sampleEntries } from '../../../dev/samples/diary';
import { storedRows } from '../../../dev/samples/storedRows';
import { createPhone } from '../../../test/support/phone';
import { STATE_COPY_ROW, STATE_ROW } from './readState';

const damageRow = (row, index) =>
  `${row.slice(0, index)}#####${row.slice(index + 5)}`;

const launchPhone = async (count, profile) => {
  const entries = sampleEntries({ count, lastNight: '2027-01-06' });
  const phone = await createPhone(
    '',
    storedRows({ entries, profile }),
  ).launch();
  await phone.writeState();
  return phone;
};

test('a damaged state row is kept, and the diary opens from its copy', async () => {
  const phone = await launchPhone(365, { displayName: 'Tester' });
  const damagedRow = damageRow(phone.rows.get(STATE_ROW), 0);
  phone.rows.set(STATE_ROW, damagedRow);
  await phone.launch();
  expect(phone.state()).toMatchObject({
    profile: { displayName: 'Tester' },
    streak: { current: 365 },
    notices: { damagedState: true },
  });
  expect(phone.rows.get('damaged:state')).toBe(damagedRow);
});

test('without a copy, five damaged bytes at any position leave the diary whole and locked', async () => {
  const { rows } = await launchPhone(2, { appLock: true });
  rows.delete(STATE_COPY_ROW);
  const row = rows.get(STATE_ROW);
  for (let index = 0; index < row.length; index += 4) {
    const phone = await createPhone('', {
      ...Object.fromEntries(rows),
      [STATE_ROW]: damageRow(row, index),
    }).launch();
    expect(phone.state().profile).toMatchObject({
      appLock: true,
      profileComplete: true,
    });
    expect(await phone.diary()).toHaveLength(2);
  }
});

test('a damaged row that still shows the lock as off does not turn it on', async () => {
  const phone = await launchPhone(2, { appLock: false });
  phone.rows.delete(STATE_COPY_ROW);
  phone.rows.set(STATE_ROW, damageRow(phone.rows.get(STATE_ROW), 0));
  expect((await phone.launch()).state().profile.appLock).toBe(false);
});
