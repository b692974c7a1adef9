import {
  getIdentity,
  type History,
  type StoredPreferences,
  toEntryFields,
  type WireContent,
  type WireEntry,
  type WirePreferences,
} from '@muhasabah/core';
import type { EntryRow, User } from '../db/schema';
import { type Cipher, decryptJson, encryptJson } from '../encryption/cipher';

export type WireHistory = History<WireContent>;

type RowAddress = Pick<EntryRow, 'userId' | 'id' | 'localDate'>;

const getEntryContext = ({ userId, id, localDate }: RowAddress) =>
  `entry:${userId}:${id}:${localDate}`;

const getPreferencesContext = (userId: string) => `preferences:${userId}`;

export const encryptHistory = (
  cipher: Cipher,
  address: RowAddress,
  history: WireHistory,
): Buffer => encryptJson(cipher, history, getEntryContext(address));

/** Returns undefined for a row whose ciphertext was altered or moved. */
export const decryptHistory = (
  cipher: Cipher,
  row: EntryRow,
): WireHistory | undefined =>
  decryptJson(cipher, row.history, getEntryContext(row));

export const encryptPreferences = (
  cipher: Cipher,
  userId: string,
  preferences: WirePreferences,
): Buffer => encryptJson(cipher, preferences, getPreferencesContext(userId));

export const decryptPreferences = (
  cipher: Cipher,
  { id, preferences, preferencesStamp }: User,
): StoredPreferences | undefined => {
  if (!preferences || !preferencesStamp) {
    return undefined;
  }
  const content = decryptJson<WirePreferences>(
    cipher,
    preferences,
    getPreferencesContext(id),
  );
  return content && { content, updatedAt: preferencesStamp.toISOString() };
};

export const toWireEntry = (
  row: Omit<EntryRow, 'history' | 'stamp'>,
  history: WireHistory,
): WireEntry => ({
  ...getIdentity(row),
  ...toEntryFields(history),
  deviceCopy: row.deviceCopy,
});

export const countBytes = (rows: EntryRow[]): number =>
  rows.reduce((total, row) => total + row.history.length, 0);
