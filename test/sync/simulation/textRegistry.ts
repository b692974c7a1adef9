import { createKeyring } from '../../../server/encryption/keyring';
import { decryptHistory, toWireEntry } from '../../../server/entries/rows';
import { decodeWireEntry } from '../../../src/store/sync/codec';
import { deriveDiaryKey } from '../../../src/utils/encryption/diaryKey';
import { getTexts } from '../phoneActions';

export const TEXT_PATTERN = /Text \d+/g;

export const getDiskTexts = phone =>
  [...phone.rows]
    .filter(([name]) => /^(entry|held|trash):/.test(name))
    .flatMap(([, row]) => row.match(TEXT_PATTERN) ?? []);

/** Records each saved text, its author, and whether a user has seen and removed it. */
export const createTextRegistry = ({ server, query, phones }) => {
  const keyring = createKeyring(server.settings.DIARY_KEY);
  const authors = new Map();
  const removedTexts = new Set();
  const recoveryCodes = new Map();

  const decodeEntries = (wireEntries, keyId) => {
    const key = keyId ? deriveDiaryKey(recoveryCodes.get(keyId)) : null;
    return wireEntries.map(entry => decodeWireEntry(entry, key));
  };

  const readServerTexts = async () => {
    const rows =
      await query(`select entries.id, user_id as "userId", local_date::text as "localDate", history,
      wrapped_key as "wrappedKey", key_id as "keyId" from entries join users on users.id = user_id`);
    return rows.flatMap(row => {
      const cipher = keyring.getCipher({ ...row, id: row.userId });
      return getTexts(
        decodeEntries(
          [toWireEntry(row, decryptHistory(cipher, row))],
          row.keyId,
        ),
      );
    });
  };

  const findMissingTexts = presentTexts =>
    [...authors.keys()].filter(
      text => !removedTexts.has(text) && !presentTexts.includes(text),
    );

  const findLostTexts = async () =>
    findMissingTexts([
      ...(await readServerTexts()),
      ...phones.flatMap(getDiskTexts),
    ]);

  const markRemoved = texts => texts.forEach(text => removedTexts.add(text));

  return {
    recoveryCodes,
    decodeEntries,
    findMissingTexts,
    markRemoved,
    createText: phone => {
      const text = `Text ${authors.size}`;
      authors.set(text, phone.state().account.identityHash);
      return text;
    },
    markAsGuestTexts: texts => texts.forEach(text => authors.set(text, null)),
    expectOnlyOwnTexts: (texts, phone) =>
      expect(
        texts.filter(
          text =>
            ![null, phone.state().account.identityHash].includes(
              authors.get(text),
            ),
        ),
      ).toEqual([]),

    /** Runs an event that destroys copies. Only a text whose last copy it destroys may be lost. */
    destroyCopies: async runEvent => {
      expect(await findLostTexts()).toEqual([]);
      await runEvent();
      markRemoved(await findLostTexts());
    },
  };
};
