import {
  appendFile,
  copyFile,
  pickFile,
  read,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Files } from '../src/services/files';
import { withSystemDialog } from './appState';
import {
  clearCachedFiles,
  createCacheDirectory,
  removeDirectory,
  shareFiles,
} from './cachedFiles';

export const createFiles = (): Files => {
  clearCachedFiles();

  return {
    share: ({ name, mimeType, parts }) =>
      shareFiles(mimeType, async directory => {
        const path = `${directory}/${name}`;
        await writeFile(path, '');
        for await (const part of parts) {
          // The library's own UTF-8 encoder is a JavaScript loop.
          await appendFile(path, toBase64(utf8fromStringLoose(part)), 'base64');
        }
        return [name];
      }),

    pick: async readFile => {
      const [uri] = await withSystemDialog(() => pickFile());
      if (!uri) {
        return null;
      }
      const directory = await createCacheDirectory();
      const path = `${directory}/picked`;
      try {
        // On Android the library cannot measure a content URI, and its stream may not seek.
        await copyFile(uri, path);
        return await readFile({
          byteCount: (await stat(path)).size,
          readBytes: async (position, length) =>
            fromBase64(await read(path, length, position, 'base64')),
        });
      } finally {
        await removeDirectory(directory);
      }
    },
  };
};
