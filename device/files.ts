import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  mkdir,
  pickFile,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { Files } from '../src/services/files';

const COPIES = `${CachesDirectoryPath}/diary-copies`;
const PIECE_BYTES = 2 ** 20;

// Android closes the sheet before the chosen app has read the file, and may report that as a cancel.
const ANDROID_READING_MS = 5 * 60_000;

// Whatever a kill or a failed removal leaves behind goes at the next launch.
const discard = (path: string) => unlink(path).catch(() => {});

/** Moves a position past the rest of any UTF-8 character that it falls inside. */
const characterStart = async (path: string, position: number) =>
  position + (await read(path, 3, position, 'ascii')).search(/[^\x80-\xBF]|$/);

/** In pieces, because a large file read whole exhausts Android's heap. */
const readText = async (path: string) => {
  const { size } = await stat(path);
  const pieces: string[] = [];
  for (let start = 0; start < size;) {
    const cut = start + PIECE_BYTES;
    const end = cut < size ? await characterStart(path, cut) : size;
    pieces.push(await read(path, end - start, start, 'utf8'));
    start = end;
  }
  return pieces.join('');
};

export const createFiles = (): Files => {
  const swept = discard(COPIES);

  const newFolder = async () => {
    await swept;
    const folder = `${COPIES}/${uuid()}`;
    await mkdir(folder);
    return folder;
  };

  // Copying is all that the library can do with a picked file on both platforms.
  const withCopy = async <Result>(
    uri: string,
    inspect: (path: string) => Promise<Result>,
  ) => {
    const folder = await newFolder();
    try {
      await copyFile(uri, `${folder}/picked`);
      return await inspect(`${folder}/picked`);
    } finally {
      await discard(folder);
    }
  };

  return {
    share: async ({ name, mimeType, parts }) => {
      const folder = await newFolder();
      let isStillNeeded = false;
      try {
        await writeFile(`${folder}/${name}`, '');
        for (const part of parts) {
          await appendFile(`${folder}/${name}`, part);
        }
        await Share.open({
          url: `file://${folder}/${encodeURIComponent(name)}`,
          type: mimeType,
          failOnCancel: false,
        });
        isStillNeeded = Platform.OS === 'android';
      } finally {
        if (isStillNeeded) {
          setTimeout(() => discard(folder), ANDROID_READING_MS);
        } else {
          await discard(folder);
        }
      }
    },
    pick: async () => {
      const [uri] = await pickFile();
      if (!uri) {
        return null;
      }
      const { size } = await withCopy(uri, stat);
      return { bytes: size, read: () => withCopy(uri, readText) };
    },
  };
};
