import { entryOf } from '@muhasabah/core';

/** What must be the same on every phone, on the server and in a backup. */
export const comparable = entries =>
  entries
    .map(entry => ({
      ...entryOf(entry),
      deviceCopy: entry.deviceCopy,
      otherVersions: entry.otherVersions,
    }))
    .sort((a, b) => a.id.localeCompare(b.id));
