import { createCalendarSettings } from '../../test/support/calendarSettings';
import { planReminders } from './reminderPlan';

const EVENING = new Date(2027, 0, 7, 20, 0);

const calendar = createCalendarSettings('MY');

test('sixty reminders follow, each at the chosen wall time', () => {
  const plan = planReminders(
    '21:30',
    'ms',
    { savedNights: [], calendar },
    EVENING,
  );
  expect(plan.map(({ at }) => at)).toEqual(
    Array.from({ length: 60 }, (_, day) => new Date(2027, 0, 7 + day, 21, 30)),
  );
  expect(plan[0].title).toBe('Masa untuk muhasabah');
});

test.each([
  [
    'a saved night is silent',
    '21:30',
    ['2027-01-07'],
    new Date(2027, 0, 8, 21, 30),
  ],
  [
    'a time that has passed waits for tomorrow',
    '19:00',
    [],
    new Date(2027, 0, 8, 19, 0),
  ],
  ['01:00 still belongs to tonight', '01:00', [], new Date(2027, 0, 8, 1, 0)],
  [
    '01:00 is silent once tonight is saved',
    '01:00',
    ['2027-01-07'],
    new Date(2027, 0, 9, 1, 0),
  ],
])('%s', (_, time, savedNights, first) => {
  expect(
    planReminders(time, 'en', { savedNights, calendar }, EVENING)[0].at,
  ).toEqual(first);
});

const findReminder = (night, time) =>
  planReminders(
    time,
    'en',
    { savedNights: [], calendar },
    new Date(`${night}T04:00`),
  )[0];

test.each([
  ['2027-02-07', '21:30', 'First night of Ramadan'],
  ['2027-03-05', '21:30', 'Laylatul Qadr'],
  ['2027-03-05', '01:00', 'Laylatul Qadr'],
  ['2027-03-05', '04:45', 'Time for muhasabah'],
  ['2027-03-06', '21:30', 'Time for muhasabah'],
])('the reminder for %s at %s has the title %p', (night, time, title) => {
  expect(findReminder(night, time).title).toBe(title);
});

test.each([
  ['2027-03-04', '21:30', 'Tomorrow night: Laylatul Qadr. '],
  ['2027-03-04', '01:00', 'After sunset: Laylatul Qadr. '],
  ['2027-03-05', '04:45', 'After sunset: Laylatul Qadr. '],
  ['2027-02-26', '21:30', 'Tomorrow night: The last ten nights. '],
  [
    '2027-05-15',
    '21:30',
    'Tomorrow: Day of Arafah. Tomorrow night: Eve of Eid al-Adha. ',
  ],
  ['2027-06-14', '21:30', 'Tomorrow: Ashura. '],
  ['2027-06-14', '01:00', 'Today: Ashura. '],
  ['2027-01-14', '21:30', ''],
])('the reminder for %s at %s announces %p', (night, time, announcement) => {
  expect(findReminder(night, time).body).toBe(
    `${announcement}Take five minutes to look back on your day.`,
  );
});
