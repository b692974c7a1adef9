import { appendFileSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import {
  loadEnvFile,
  modelSettingsSchema,
  readSettings,
  StartError,
  wholeNumber,
} from '../../server/settings';
import { reportOn } from './report';
import { startRig } from './rig';
import { readLines, SUITES } from './suites';

const numbersSchema = v.object({
  first: wholeNumber(1000, 0, 1000),
  parallel: wholeNumber(1, 1, 8),
  timeout: wholeNumber(240, 1, 300),
});

const readOptions = () => {
  const {
    values: { resume, ...numbers },
    positionals,
  } = parseArgs({
    allowPositionals: true,
    options: {
      first: { type: 'string' },
      parallel: { type: 'string' },
      timeout: { type: 'string' },
      resume: { type: 'boolean' },
    },
  });
  const names = Object.keys(SUITES);
  if (positionals.some(name => !names.includes(name))) {
    throw new StartError(`The suites are ${names.join(', ')}.`);
  }
  return {
    suites: positionals.length > 0 ? positionals : names,
    resume,
    ...readSettings(numbersSchema, numbers),
  };
};

const runSuite = async (name, rigs, file, { first, resume }) => {
  if (!resume) {
    rmSync(file, { force: true });
  }
  const played = new Set(readLines(file).map(({ id }) => id));
  const cases = SUITES[name].cases.slice(0, first);
  const waiting = cases.filter(({ id }) => !played.has(id)).values();
  await Promise.all(
    rigs.map(async rig => {
      for (const testCase of waiting) {
        const start = Date.now();
        const steps = await SUITES[name].play(rig, testCase);
        appendFileSync(file, `${JSON.stringify({ ...testCase, steps })}\n`);
        played.add(testCase.id);
        const seconds = Math.round((Date.now() - start) / 1000);
        console.error(
          `${name} ${played.size}/${cases.length} ${testCase.id} ${seconds} s ${steps.at(-1).answer.error ?? ''}`,
        );
      }
    }),
  );
};

const main = async () => {
  const options = readOptions();
  loadEnvFile();
  const settings = {
    ...readSettings(modelSettingsSchema, process.env),
    // Longer than production allows, so that a slow machine is not scored as a bad model.
    MODEL_TIMEOUT_MS: options.timeout * 1000,
  };
  const folder = join('build', 'eval', encodeURIComponent(settings.MODEL_NAME));
  const fileOf = name => join(folder, `${name}.jsonl`);
  mkdirSync(folder, { recursive: true });

  const rigs = await Promise.all(
    Array.from({ length: options.parallel }, () => startRig(settings)),
  );
  const stop = () => Promise.all(rigs.map(rig => rig.stop()));
  process.on('SIGINT', () => stop().finally(() => process.exit(130)));
  try {
    for (const name of options.suites) {
      await runSuite(name, rigs, fileOf(name), options);
    }
  } finally {
    await stop();
  }
  console.log(`# ${settings.MODEL_NAME}\n`);
  console.log(reportOn(name => readLines(fileOf(name))));
  console.log(`\nTranscripts are in ${folder}.`);
};

main().catch(error => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
