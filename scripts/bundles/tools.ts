import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT = path.join(__dirname, '../..');
export const REACT_NATIVE = path.join(ROOT, 'node_modules/react-native');
export const CLI = path.join(REACT_NATIVE, 'cli.js');

export const readText = (...file: string[]) =>
  fs.readFileSync(path.join(...file), 'utf8');

export const readJson = <Content>(...file: string[]): Content =>
  JSON.parse(readText(...file));

/** Returns what the program printed, or throws it if the program fails. */
export const run = (
  program: string,
  args: string[],
  env: Record<string, string> = {},
) => {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.equal(status, 0, error ?? `${stdout}${stderr}`);
  return stdout;
};
