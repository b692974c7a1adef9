import { useEffect, useState } from 'react';
import { devNow, setDevClock } from '../clock';
import { plannedReminders } from '../reminders';
import { relaunch } from './phone';

const DAY_MS = 86_400_000;
const MOMENT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

const moveTo = (time: number) =>
  !Number.isNaN(time) && relaunch(() => setDevClock(new Date(time)));

export const ClockControls = () => {
  const [now, setNow] = useState(devNow);
  const [typed, setTyped] = useState('');
  const [next] = plannedReminders();

  useEffect(() => {
    const timer = setInterval(() => setNow(devNow()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Clock</h2>
      <p>{MOMENT.format(now)}</p>
      <p>Next reminder: {next ? MOMENT.format(next.at) : 'none'}</p>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={typed}
        onChange={event => setTyped(event.target.value)}
      />
      <button onClick={() => moveTo(Date.parse(typed))}>Set</button>
      <button onClick={() => moveTo(devNow().getTime() + DAY_MS)}>
        Next day
      </button>
      <button onClick={() => moveTo(Date.now())}>Real time</button>
    </section>
  );
};
