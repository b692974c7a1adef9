import { useEffect, useState } from 'react';
import type { Mail } from '../../../server/mail/mailer';

interface Status {
  companionName: string;
  mail: Mail[];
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
      <h2>Mailbox</h2>
      {status?.mail.length === 0 && (
        <p>Sign-in codes and reports arrive here.</p>
      )}
      {status?.mail.map(({ to, text }, index) => (
        <p key={index} dir="auto">
          <b>{to}</b> {text}
        </p>
      ))}
    </section>
  );
};
