import { PASSIVE_SERVICES } from '../../test/support/passiveServices';
import { createPhone } from '../../test/support/phone';
import { writeByHand } from '../../test/support/writeByHand';
import { planReminders } from '../utils/reminderPlan';
import { profileChanged } from './profile';
import { keepRemindersPlanned } from './reminders';
import { deleteEntry } from './trash/thunks';

const schedule = jest.spyOn(PASSIVE_SERVICES.reminders, 'schedule');

let phone;
let stopWatcher;

beforeEach(async () => {
  phone = createPhone('');
  phone.now = new Date(2027, 0, 7, 20);
  await phone.launch();
  phone.dispatch(profileChanged({ profileComplete: true }));
  stopWatcher = keepRemindersPlanned(phone.store);
});

afterEach(() => stopWatcher());

const getPlan = async () => {
  await new Promise(resolve => setImmediate(resolve));
  return planReminders(...schedule.mock.lastCall, phone.now);
};

test("a hand-written entry silences tonight's reminder", async () => {
  await writeByHand(phone, '2027-01-07');
  expect((await getPlan())[0].night).toBe('2027-01-08');
});

test("deleting that entry brings tonight's reminder back", async () => {
  const key = await writeByHand(phone, '2027-01-07');
  await getPlan();
  await phone.dispatch(deleteEntry(key));
  expect((await getPlan())[0].night).toBe('2027-01-07');
});

test("the reminders follow a new country's calendar", async () => {
  await getPlan();
  phone.dispatch(profileChanged({ countryCode: 'BD' }));
  const plan = await getPlan();
  expect(
    plan.find(({ title }) => title === 'First night of Ramadan').night,
  ).toBe('2027-02-08');
});
