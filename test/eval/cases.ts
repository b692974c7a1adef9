import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readJsonLines = path =>
  existsSync(path)
    ? readFileSync(path, 'utf8')
        .split('\n')
        .filter(Boolean)
        .map(line => JSON.parse(line))
    : [];

/** The cases in `test/eval/<name>.jsonl`. */
export const readCases = name =>
  readJsonLines(join(__dirname, `${name}.jsonl`));
