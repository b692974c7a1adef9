import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, renameSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEV_DIARY_KEY } from '../../dev/server/devServer';
import { createCaller } from './server';

const DIST = path.join(__dirname, '../../server/dist');
const MAIN = path.join(DIST, 'main.js');

/** Replaces each file atomically, because another test worker may be starting it. */
export const buildServerBundle = () => {
  const outputDirectory = path.join(DIST, String(process.pid));
  execFileSync(
    'npm',
    ['run', 'build', '--workspace=server', '--', `--outdir=${outputDirectory}`],
    { stdio: 'pipe' },
  );
  for (const name of readdirSync(outputDirectory)) {
    renameSync(path.join(outputDirectory, name), path.join(DIST, name));
  }
  rmdirSync(outputDirectory);
};

export const buildProductionEnv = ({ database, mailbox, model }) => ({
  DATABASE_URL: database.url,
  PORT: '0',
  AUTH_SECRET: 'a secret that is used by tests and nowhere else',
  DIARY_KEY: DEV_DIARY_KEY,
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'diary@example.com',
  MODEL_URL: model.url,
  MODEL_NAME: 'test',
});

/** Runs the production bundle as its own process. `listening` rejects with its stderr if it exits first. */
export const spawnBuiltServer = (env, main = MAIN) => {
  // Away from the checkout, so that a developer's .env is not read.
  const child = spawn(process.execPath, [main], { env, cwd: tmpdir() });
  const exited = once(child, 'close').then(([code]) => code);
  let stderr = '';
  child.stderr.on('data', chunk => (stderr += chunk));

  return {
    pid: child.pid,
    stdout: child.stdout,
    listening: new Promise((resolve, reject) => {
      child.stdout.once('data', line => resolve(/http:[^"\s]+/.exec(line)[0]));
      exited.then(() => reject(new Error(stderr)));
    }),
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    },
  };
};

export const startBuiltServer = async (env, main = MAIN) => {
  const server = spawnBuiltServer(env, main);
  const url = await server.listening;
  return { ...server, url, call: createCaller(url) };
};
