/** The entries that the fake API has received, keyed by entry id. */
export const uploadedEntries = new Map();

const getFixedCredentials = async () => ({
  token: 'fake-token',
  userId: 'fake-user',
});

const getReceipt = () => ({
  cursor: new Date().toISOString(),
  checkpoint: 'fake-checkpoint',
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
    putEntry: async entry => ({ ...getReceipt(), entry: storeEntry(entry) }),
    mergeEntries: async ({ entries, preferences }) => ({
      ...getReceipt(),
      entries: entries.map(storeEntry),
      preferences: preferences && {
        content: preferences,
        updatedAt: new Date().toISOString(),
      },
    }),
    getPage: async () => ({
      ...getReceipt(),
      entries: [...uploadedEntries.values()],
      more: false,
    }),
  },
  reflect: {
    turn: async ({ chat }) => ({
      end: false,
      message: `Question ${chat.messages.length}`,
    }),
    close: async () => ({
      deeds: [
        {
          category: 'salah',
          practice: 'fajr',
          description: 'Prayed Fajr',
          points: 10,
        },
      ],
      diary: 'Today I prayed Fajr.',
      verse: { surah: 55, ayah: 60 },
    }),
  },
});
