import { tonightStep } from './tonight';

const FRESH = {
  hasUnfinishedSession: false,
  hasEntry: false,
  hasCompletedSession: false,
  isOnline: true,
  sessionsLeft: 5,
};

test.each([
  [{}, 'start'],
  [{ sessionsLeft: null }, 'start'],
  [{ sessionsLeft: 0 }, 'limitReached'],
  [{ isOnline: false, sessionsLeft: 0 }, 'offline'],
  [{ hasCompletedSession: true }, 'completed'],
  [{ hasEntry: true, hasCompletedSession: true, isOnline: false }, 'view'],
  [{ hasUnfinishedSession: true, isOnline: false, sessionsLeft: 0 }, 'resume'],
])('%j leads to %s', (facts, step) => {
  expect(tonightStep({ ...FRESH, ...facts })).toBe(step);
});
