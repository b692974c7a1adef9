import type { Files } from '../../src/services/files';

export const browserFiles: Files = {
  share: async ({ name, mimeType, parts }) => {
    const written: Blob[] = [];
    for await (const part of parts) {
      written.push(new Blob([part]));
    }
    const href = URL.createObjectURL(new Blob(written, { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
  },

  pick: async readFile => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? readFile({
          byteCount: file.size,
          readBytes: async (position, length) =>
            new Uint8Array(
              await file.slice(position, position + length).arrayBuffer(),
            ),
        })
      : null;
  },
};
