import {
  entryContentSchema,
  type EntryWrite,
  getContent,
  getMetadata,
  isEncrypted,
  type Preferences,
  preferencesSchema,
  type SyncedEntry,
  type WireContent,
  type WireEntry,
  type WirePreferences,
} from '@muhasabah/core';
import * as v from 'valibot';
import type { DiaryKey } from '../../utils/encryption/diaryKey';
import { omitPhoneFields } from '../diary/storedEntry';

const PREFERENCES_CONTEXT = 'preferences';

const getVersionContext = ({ id, localDate }: WireEntry, versionId: string) =>
  `entry:${id}:${localDate}:${versionId}`;

export const encodeWrite = (
  entry: SyncedEntry,
  key: DiaryKey | null,
): EntryWrite => {
  if (!key || entry.deleted) {
    return { ...omitPhoneFields(entry), versioned: true };
  }
  return {
    ...getMetadata(entry),
    ...key.encryptJson(
      getContent(entry),
      getVersionContext(entry, entry.versionId),
    ),
    otherVersions: entry.otherVersions.map(version => ({
      id: version.id,
      updatedAt: version.updatedAt,
      ...key.encryptJson(
        getContent(version),
        getVersionContext(entry, version.id),
      ),
    })),
    versioned: true,
  };
};

export const hasPlainText = (entry: WireEntry): boolean =>
  !entry.deleted && ![entry, ...entry.otherVersions].every(isEncrypted);

const decodeContent = <Plain extends object>(
  content: Plain | WireContent,
  schema: v.GenericSchema<unknown, Plain>,
  key: DiaryKey | null,
  context: string,
): Plain =>
  isEncrypted(content)
    ? v.parse(schema, key?.decryptJson(content, context))
    : (content as Plain);

/** Returns undefined if any version fails to decrypt. */
export const decodeWireEntry = (
  entry: WireEntry,
  key: DiaryKey | null,
): SyncedEntry | undefined => {
  const decodeVersion = (content: WireContent, versionId: string) =>
    getContent(
      decodeContent(
        content,
        entryContentSchema,
        key,
        getVersionContext(entry, versionId),
      ),
    );
  try {
    return {
      ...getMetadata(entry),
      ...decodeVersion(entry, entry.versionId),
      otherVersions: entry.otherVersions.map(version => ({
        id: version.id,
        updatedAt: version.updatedAt,
        ...decodeVersion(version, version.id),
      })),
    };
  } catch {
    return undefined;
  }
};

export const encodePreferences = (
  preferences: Preferences,
  key: DiaryKey | null,
): WirePreferences =>
  key ? key.encryptJson(preferences, PREFERENCES_CONTEXT) : preferences;

/** Returns undefined if `content` fails to decrypt. */
export const decodePreferences = (
  content: WirePreferences,
  key: DiaryKey | null,
): Preferences | undefined => {
  try {
    return decodeContent(content, preferencesSchema, key, PREFERENCES_CONTEXT);
  } catch {
    return undefined;
  }
};
