import {
  CachesDirectoryPath,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as createId } from 'uuid';
import { withSystemDialog } from './appState';

const ROOT_DIRECTORY = `${CachesDirectoryPath}/diary-copies`;

// Android closes the sheet before the chosen app has read the file, and may report that as a cancel.
const ANDROID_READ_TIMEOUT_MS = 5 * 60_000;

/** Never rejects: what a failed removal leaves behind goes at the next launch. */
export const removeDirectory = (path: string): Promise<void> =>
  unlink(path).catch(() => {});

let launchCleanup = Promise.resolve();

/** Removes the copies that an earlier launch left behind. */
export const clearCachedFiles = () => {
  launchCleanup = removeDirectory(ROOT_DIRECTORY);
};

export const createCacheDirectory = async (): Promise<string> => {
  await launchCleanup;
  const directory = `${ROOT_DIRECTORY}/${createId()}`;
  await mkdir(directory);
  return directory;
};

/** Opens the share sheet on the files whose names `writeFiles` returns, and then removes them. */
export const shareFiles = async (
  mimeType: string,
  writeFiles: (directory: string) => Promise<string[]>,
): Promise<void> => {
  const directory = await createCacheDirectory();
  let isStillNeeded = false;
  try {
    const urls = (await writeFiles(directory)).map(
      name => `file://${directory}/${encodeURIComponent(name)}`,
    );
    await withSystemDialog(() =>
      Share.open({
        ...(urls.length === 1 ? { url: urls[0] } : { urls }),
        type: mimeType,
        failOnCancel: false,
      }),
    );
    isStillNeeded = Platform.OS === 'android';
  } finally {
    if (isStillNeeded) {
      setTimeout(() => removeDirectory(directory), ANDROID_READ_TIMEOUT_MS);
    } else {
      await removeDirectory(directory);
    }
  }
};
