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
import { readJsonLines } from './cases';
import { startHarness } from './harness';
import { runReplay } from './replay';
import { buildReport } from './report';
import { SUITES } from './suites';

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
    throw new StartError(`Name replay alone, or any of ${names.join(', ')}.`);
  }
  return {
    suites: positionals.length > 0 ? positionals : names,
    resume,
    ...readSettings(numbersSchema, numbers),
  };
};

const runSuite = async (name, harnesses, file, { first, resume }) => {
  if (!resume) {
    rmSync(file, { force: true });
  }
  const played = new Set(readJsonLines(file).map(({ id }) => id));
  const cases = SUITES[name].cases.slice(0, first);
  const waiting = cases.filter(({ id }) => !played.has(id)).values();
  await Promise.all(
    harnesses.map(async harness => {
      for (const testCase of waiting) {
        const start = Date.now();
        const steps = await SUITES[name].play(harness, testCase);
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
  loadEnvFile();
  if (process.argv.slice(2).join(' ') === 'replay') {
    process.exitCode = (await runReplay()) ? 0 : 1;
    return;
  }
  const options = readOptions();
  const settings = {
    ...readSettings(modelSettingsSchema, process.env),
    // Longer than production allows, so that a slow machine is not scored as a bad model.
    MODEL_TIMEOUT_MS: options.timeout * 1000,
  };
  const outputDirectory = join(
    'build',
    'eval',
    encodeURIComponent(settings.MODEL_NAME),
  );
  const getFile = name => join(outputDirectory, `${name}.jsonl`);
  mkdirSync(outputDirectory, { recursive: true });

  const harnesses = await Promise.all(
    Array.from({ length: options.parallel }, () => startHarness(settings)),
  );
  const stop = () => Promise.all(harnesses.map(harness => harness.stop()));
  process.on('SIGINT', () => stop().finally(() => process.exit(130)));
  try {
    for (const name of options.suites) {
      await runSuite(name, harnesses, getFile(name), options);
    }
  } finally {
    await stop();
  }
  console.log(`# ${settings.MODEL_NAME}\n`);
  console.log(buildReport(name => readJsonLines(getFile(name))));
  console.log(`\nTranscripts are in ${outputDirectory}.`);
};

main().catch(error => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
