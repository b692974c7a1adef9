import { useEffect, useState } from 'react';

interface Status {
  companionName: string;
}

const POLL_MS = 2000;

export const ServerStatus = () => {
  const [status, setStatus] = useState<Status | null>(null);

  useEffect(() => {
    const poll = () =>
      fetch('/api/dev/status')
        .then(reply => reply.json())
        .then(setStatus, () => setStatus(null));
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Model</h2>
      <p>{status?.companionName ?? 'Waiting for the API…'}</p>
    </section>
  );
};
