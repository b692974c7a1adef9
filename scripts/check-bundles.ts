import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkAutolinking, checkCodegen } from './bundles/nativeLinking';
import {
  checkAndroidPermissions,
  checkIosPrivacy,
  checkOwnNativeCode,
  checkPodfile,
} from './bundles/nativeProjects';
import { checkRefusal, checkReleaseBundle } from './bundles/releaseBundle';
import { PLATFORMS } from './bundles/tools';

console.log(`android: ${checkAndroidPermissions()}`);
console.log(`ios: ${checkIosPrivacy()}`);
console.log(`ios: ${checkPodfile()}`);
console.log(checkOwnNativeCode());

const output = fs.mkdtempSync(path.join(os.tmpdir(), 'muhasabah-bundles-'));
try {
  for (const platform of PLATFORMS) {
    console.log(`${platform}: ${checkAutolinking(platform)}`);
    console.log(`${platform}: ${checkCodegen(platform, output)}`);
    console.log(`${platform}: ${checkReleaseBundle(platform, output)}`);
  }
  console.log(checkRefusal(output));
} finally {
  fs.rmSync(output, { recursive: true });
}
