import { omitPhoneFields } from '../../src/store/diary/storedEntry';

/** What must be the same on every phone, on the server and in a backup. */
export const toComparableEntries = entries =>
  entries.map(omitPhoneFields).sort((a, b) => a.id.localeCompare(b.id));
