import type { Reminders } from '../../src/services/reminders';
import { planReminders, type Reminder } from '../../src/utils/reminderPlan';
import { choiceOf, choose } from './choices';
import { devNow } from './clock';

const PLAN_KEY = 'dev:reminders';
const CHECK_MS = 500;
const SHOWN_MS = 8000;

const storePlan = (plan: Reminder[]) =>
  localStorage.setItem(PLAN_KEY, JSON.stringify(plan));

export const plannedReminders = (): Reminder[] =>
  JSON.parse(localStorage.getItem(PLAN_KEY) ?? '[]', (key, value) =>
    key === 'at' ? new Date(value) : value,
  );

const isGranted = () => choiceOf('Notification permission') === 'granted';

/** Records the plan where a relaunch finds it, as the phone's system would. */
export const browserReminders: Reminders = {
  hasPermission: async () => isGranted(),
  requestPermission: async () => isGranted(),
  openSystemSettings: async () => {
    choose('Notification permission', 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
  schedule: async (time, language, options) =>
    storePlan(planReminders(time, language, options, devNow())),
  cancel: async () => storePlan([]),
};

const showBanner = ({ title, body }: Reminder) => {
  const banner = Object.assign(document.createElement('output'), {
    dir: 'auto',
    textContent: `${title}\n${body}`,
  });
  banner.addEventListener('click', () => banner.remove());
  setTimeout(() => banner.remove(), SHOWN_MS);
  document.body.append(banner);
};

export const deliverReminders = (): void => {
  setInterval(() => {
    const now = devNow();
    const plan = plannedReminders();
    const due = plan.findLast(({ at }) => at <= now);
    if (due && isGranted()) {
      storePlan(plan.filter(({ at }) => at > now));
      showBanner(due);
    }
  }, CHECK_MS);
};
