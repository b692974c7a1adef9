import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { CLI, type Platform, REACT_NATIVE, readJson, ROOT, run } from './tools';

interface Package {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface Linking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

export const getLibraryDirectory = (library: string) =>
  path.join(ROOT, 'node_modules', library);

export const listNativeLibraries = (platform: Platform) => {
  const overrides: Linking = require('../../react-native.config');
  return Object.keys(
    readJson<Package>(ROOT, 'package.json').dependencies,
  ).filter(
    library =>
      library !== 'react-native' &&
      overrides.dependencies[library]?.platforms[platform] !== null &&
      fs
        .readdirSync(getLibraryDirectory(library))
        .some(file => file.endsWith('.podspec')),
  );
};

export const checkAutolinking = (platform: Platform) => {
  const { dependencies }: Linking = JSON.parse(
    run(process.execPath, [CLI, 'config', `--platform=${platform}`]),
  );
  const libraries = listNativeLibraries(platform);
  for (const library of libraries) {
    assert(
      dependencies[library]?.platforms[platform],
      `${library} is not linked for ${platform}.`,
    );
  }
  return `${libraries.length} native libraries are linked`;
};

export const checkCodegen = (platform: Platform, output: string) => {
  assert(
    readJson<Package>(ROOT, 'package.json').codegenConfig,
    'package.json needs a codegenConfig for device/specs.',
  );
  const folder = path.join(output, `codegen-${platform}`);
  // The script behind `react-native codegen`, which alone can be kept from writing into node_modules.
  run(
    process.execPath,
    [
      path.join(REACT_NATIVE, 'scripts/generate-codegen-artifacts.js'),
      `--path=${ROOT}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${folder}`,
      '--forceOutputPath',
    ],
    { TMPDIR: output },
  );

  const generated = fs.readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  });
  const specs = [
    ROOT,
    ...listNativeLibraries(platform).map(getLibraryDirectory),
  ].flatMap(
    root => readJson<Package>(root, 'package.json').codegenConfig?.name ?? [],
  );
  for (const spec of specs) {
    assert(
      generated.some(file => file.includes(spec)),
      `Codegen made nothing for ${spec} on ${platform}.`,
    );
  }
  return `codegen made ${specs.length} native interfaces`;
};
