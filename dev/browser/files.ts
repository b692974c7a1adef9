import type { Files } from '../../src/services/files';

export const browserFiles: Files = {
  share: async ({ name, mimeType, parts }) => {
    const written: Blob[] = [];
    for (const part of parts) {
      written.push(new Blob([part]));
      await new Promise(resolve => setTimeout(resolve));
    }
    const href = URL.createObjectURL(new Blob(written, { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
  },

  pick: async () => {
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
      ? {
          bytes: file.size,
          read: async () =>
            new TextDecoder('utf-8', { fatal: true }).decode(
              await file.arrayBuffer(),
            ),
        }
      : null;
  },
};
