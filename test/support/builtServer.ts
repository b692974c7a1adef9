import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEV_DIARY_KEY } from '../../dev/server/devServer';
import { callerOf } from './server';

const MAIN = path.join(__dirname, '../../server/dist/main.js');

export const buildServerBundle = () =>
  execFileSync('npm', ['run', 'build:server'], { stdio: 'pipe' });

export const productionEnv = ({ database, mailbox, model }) => ({
  DATABASE_URL: database.url,
  PORT: '0',
  AUTH_SECRET: 'a secret that is used by tests and nowhere else',
  DIARY_KEY: DEV_DIARY_KEY,
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'diary@example.com',
  MODEL_URL: model.url,
  MODEL_NAME: 'test',
});

/** Runs the production bundle as its own process. Rejects with its output if it does not start. */
export const startBuiltServer = async (env, main = MAIN) => {
  // Away from the checkout, so that a developer's .env is not read.
  const child = spawn(process.execPath, [main], { env, cwd: tmpdir() });
  const exited = once(child, 'close').then(([code]) => code);
  let complaint = '';
  child.stderr.on('data', chunk => (complaint += chunk));

  const url = await new Promise((resolve, reject) => {
    child.stdout.once('data', line => resolve(/http:[^"\s]+/.exec(line)[0]));
    exited.then(() => reject(new Error(complaint)));
  });
  return {
    url,
    pid: child.pid,
    call: callerOf(url),
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    },
  };
};
