import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { CLI, type Platform, readJson, ROOT, run } from './tools';

const API_URL = 'https://api.example.invalid';
const SURAHS = 114;
const UNSHIPPED =
  /^(dev|test|server|scripts)\/|node_modules\/astronomy-engine\//;

const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

/** With the flags that Gradle and Xcode pass. */
const bundle = (
  platform: Platform,
  entry: string,
  file: string,
  apiUrl: string,
) =>
  run(
    process.execPath,
    [
      CLI,
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entry}`,
      '--dev=false',
      '--minify=false',
      // Left alone, Metro takes one worker on two cores.
      `--max-workers=${os.availableParallelism()}`,
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
      `--assets-dest=${file}.assets`,
    ],
    { API_URL: apiUrl },
  );

const megabytes = (file: string) =>
  `${(fs.statSync(file).size / 1e6).toFixed(1)} MB`;

export const checkReleaseBundle = (platform: Platform, output: string) => {
  const file = path.join(output, `${platform}.js`);
  bundle(platform, 'index.js', file, API_URL);

  const sources = readJson<{ sources: string[] }>(`${file}.map`).sources.map(
    source => path.relative(ROOT, source),
  );
  const strays = sources.filter(source => UNSHIPPED.test(source));
  assert(!strays.length, `The ${platform} bundle holds ${strays.join(', ')}.`);
  assert.equal(
    sources.filter(source => /^assets\/quran\/\d+\.json$/.test(source)).length,
    SURAHS,
    `The ${platform} bundle lacks part of the Quran.`,
  );
  assert(
    fs.readFileSync(file).includes(API_URL),
    `The ${platform} bundle lacks the API address that it was given.`,
  );

  const bytecode = `${file}.hbc`;
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, file]);
  return `the release bundle is ${megabytes(file)} of JavaScript and ${megabytes(bytecode)} of bytecode`;
};

/** Runs after a good bundle, so it also fails if Metro serves that bundle's address from its cache. */
export const checkRefusal = (output: string) => {
  // Not index.js, because Metro transforms the whole app before it reports an error.
  const entry = 'device/buildSettings.ts';
  for (const apiUrl of ['', API_URL.replace('https', 'http')]) {
    assert.throws(
      () => bundle('android', entry, path.join(output, 'refused.js'), apiUrl),
      /needs API_URL to be an https address/,
      `A release bundle was not refused for API_URL="${apiUrl}".`,
    );
  }
  return 'A release bundle without an https address is refused';
};
