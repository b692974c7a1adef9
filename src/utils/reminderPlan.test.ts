import { planReminders } from './reminderPlan';

const EVENING = new Date(2027, 0, 7, 20, 0);

test('sixty reminders follow, each at the chosen wall time', () => {
  const plan = planReminders('21:30', 'ms', [], EVENING);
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
  expect(planReminders(time, 'en', savedNights, EVENING)[0].at).toEqual(first);
});
