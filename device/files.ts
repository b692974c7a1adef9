import {
  appendFile,
  copyFile,
  pickFile,
  read,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { Files } from '../src/services/files';
import {
  clearCachedFiles,
  createCacheDirectory,
  removeDirectory,
  shareFiles,
} from './cachedFiles';

const PIECE_BYTES = 2 ** 20;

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
  clearCachedFiles();

  // Copying is all that the library can do with a picked file on both platforms.
  const withCopy = async <Result>(
    uri: string,
    inspect: (path: string) => Promise<Result>,
  ) => {
    const folder = await createCacheDirectory();
    try {
      await copyFile(uri, `${folder}/picked`);
      return await inspect(`${folder}/picked`);
    } finally {
      await removeDirectory(folder);
    }
  };

  return {
    share: ({ name, mimeType, parts }) =>
      shareFiles(mimeType, async directory => {
        await writeFile(`${directory}/${name}`, '');
        for (const part of parts) {
          await appendFile(`${directory}/${name}`, part);
        }
        return [name];
      }),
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
