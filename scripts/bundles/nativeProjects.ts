import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@muhasabah/core';
import { getLibraryDirectory, listNativeLibraries } from './nativeLinking';
import { readText, ROOT } from './tools';

const IOS_APP = path.join(ROOT, 'ios/MuhasabahDiary');
const ANDROID_APP = path.join(ROOT, 'android/app/src/main');

// App Store Connect refuses a binary that links one of these APIs without the key.
const APIS_BY_PURPOSE_KEY = {
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSFaceIDUsageDescription: /LAContext/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription: /AVAudioRecorder/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary|PHAsset/,
};
const APIS_BY_PRIVACY_CATEGORY = {
  ActiveKeyboards: /activeInputModes/,
  DiskSpace: /NSFileSystem(Free)?Size|[vV]olumeAvailableCapacity/,
  FileTimestamp: /NSFile(Creation|Modification)Date/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
};

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];

/** The joined text of the files under `directory` whose relative paths match `pattern`. */
const readSources = (directory: string, pattern: RegExp) =>
  fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => pattern.test(file))
    .map(file => readText(directory, file))
    .join('\n');

const findUsedKeys = (apisByKey: Record<string, RegExp>, source: string) =>
  Object.keys(apisByKey).filter(key => apisByKey[key]!.test(source));

export const checkIosPrivacy = () => {
  const purposeFiles = [
    'Info.plist',
    ...LANGUAGES.map(language => `${language}.lproj/InfoPlist.strings`),
  ];
  for (const library of listNativeLibraries('ios')) {
    const directory = getLibraryDirectory(library);
    const source = readSources(directory, /^(ios|apple)\/.*\.(mm?|swift)$/);
    for (const key of findUsedKeys(APIS_BY_PURPOSE_KEY, source)) {
      for (const file of purposeFiles) {
        assert(
          readText(IOS_APP, file).includes(key),
          `${library} needs ${key} in ${file}.`,
        );
      }
    }
    const manifests =
      readText(IOS_APP, 'PrivacyInfo.xcprivacy') +
      readSources(directory, /\.xcprivacy$/);
    for (const category of findUsedKeys(APIS_BY_PRIVACY_CATEGORY, source)) {
      assert(
        manifests.includes(`NSPrivacyAccessedAPICategory${category}`),
        `${library} needs a ${category} reason in PrivacyInfo.xcprivacy.`,
      );
    }
  }
  return "the libraries' APIs have their purpose strings and privacy reasons";
};

export const checkPodfile = () => {
  assert.match(
    readText(ROOT, 'ios/Podfile'),
    /pods_project\.targets[^]*IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
    'The Podfile must raise every pod target to min_ios_version_supported.',
  );
  return "the Podfile raises the resource bundles' deployment target";
};

export const checkAndroidPermissions = () => {
  const manifests = [
    readText(ANDROID_APP, 'AndroidManifest.xml'),
    ...listNativeLibraries('android').map(library =>
      readSources(
        getLibraryDirectory(library),
        /^android\/src\/main\/AndroidManifest\w*\.xml$/,
      ),
    ),
  ];
  const declared = new Set<string>();
  const removed = new Set<string>();
  const elements = manifests
    .join('\n')
    .matchAll(/<uses-permission[^>]*permission\.(\w+)"[^>]*>/g);
  for (const [element, permission] of elements) {
    (element.includes('tools:node="remove"') ? removed : declared).add(
      permission!,
    );
  }
  const permissions = [...declared].filter(name => !removed.has(name)).sort();
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  return `the manifests declare the ${permissions.length} expected permissions`;
};

/** The compilers check neither that a C++ module is built nor that a task's two names agree. */
export const checkOwnNativeCode = () => {
  const cmakeLists = readText(ANDROID_APP, 'jni/CMakeLists.txt');
  const xcodeProject = readText(`${IOS_APP}.xcodeproj/project.pbxproj`);
  for (const file of fs.readdirSync(path.join(ROOT, 'device/cpp'))) {
    assert(cmakeLists.includes(file), `CMakeLists.txt lacks ${file}.`);
    assert(
      xcodeProject.includes(`${file} in Sources */,`),
      `The Xcode project does not compile ${file}.`,
    );
  }
  const registration = readText(ROOT, 'device/registerApp.tsx');
  const kotlin = readSources(ANDROID_APP, /\.kt$/);
  for (const [, taskName] of kotlin.matchAll(/TASK_NAME = "(\w+)"/g)) {
    assert(
      registration.includes(`'${taskName}'`),
      `The headless task ${taskName} is not registered.`,
    );
  }
  return "Both projects include the app's own native code";
};
