/** The entries that the fake API has received, keyed by entry id. */
export const uploadedEntries = new Map();

const getFixedCredentials = async () => ({
  token: 'fake-token',
  userId: 'fake-user',
});

const storeEntry = entry => {
  const storedEntry = { ...entry, deviceCopy: false, otherVersions: [] };
  uploadedEntries.set(entry.id, storedEntry);
  return storedEntry;
};

/** In-memory replacement for `src/api`, because the React Native Jest preset has no network. */
export const createApi = () => ({
  auth: {
    requestCode: async () => {},
    verifyCode: getFixedCredentials,
    verifyIdentity: getFixedCredentials,
  },
  entries: {
    put: async (_token, entry) => ({ entry: storeEntry(entry) }),
    merge: async (_token, entries) => ({
      entries: entries.map(storeEntry),
      existingDates: [],
    }),
    pull: async () => ({
      entries: [...uploadedEntries.values()],
      cursor: new Date().toISOString(),
      more: false,
    }),
  },
  reflect: {
    turn: async ({ chat }) => ({
      end: false,
      message: `Question ${chat.messages.length}`,
    }),
    close: async () => ({
      deeds: [{ category: 'salah', description: 'Prayed Fajr', points: 10 }],
      diary: 'Today I prayed Fajr.',
      verse: { surah: 55, ayah: 60 },
    }),
  },
});
