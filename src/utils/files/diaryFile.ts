import { FILE_LIMITS, FileError } from '@muhasabah/core';
import type { PickedFile } from '../../services/files';
import { type BatchBuffer, createBatchBuffer } from './batchBuffer';
import { readChunks } from './byteRanges';
import { type DocumentFormat, readDiaryDocument } from './diaryDocument';
import type { ProgressReporter } from './progress';
import { isZipArchive, listZipMembers, type ZipMember } from './zipDirectory';
import { readLocalName, readZipMember } from './zipMember';

// macOS adds a "._name" file of attributes for each file that it zips.
const DOCUMENT_NAME = /(^|\/)(?!\._)[^/]*\.(json|csv)$/i;

export interface DiaryFile {
  format: DocumentFormat;
  /** The raw entries, not yet validated. */
  items: BatchBuffer<unknown>;
}

/** Returns a function that passes chunks through, and reports the ratio of `totalBytes` passed. */
const createByteCounter = (
  totalBytes: number,
  reportProgress: ProgressReporter,
) => {
  if (totalBytes > FILE_LIMITS.textBytes) {
    throw new FileError('tooLarge');
  }
  let byteCount = 0;
  return async function* countBytes(chunks: AsyncIterable<Uint8Array>) {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      await reportProgress(Math.min(1, byteCount / totalBytes));
      yield chunk;
    }
  };
};

const listDocuments = async (
  file: PickedFile,
  reportProgress: ProgressReporter,
) => {
  const members: ZipMember[] = [];
  let totalBytes = 0;
  for await (const member of listZipMembers(file)) {
    // No checksum covers a name, and a damaged one must not hide an entry.
    if (
      DOCUMENT_NAME.test(member.name) ||
      DOCUMENT_NAME.test(await readLocalName(file, member))
    ) {
      members.push(member);
      totalBytes += Math.max(member.byteCount, member.compressedByteCount);
    }
    await reportProgress(0);
  }
  return { members, totalBytes };
};

const readArchive = async (
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<DiaryFile> => {
  if (file.byteCount > FILE_LIMITS.archiveBytes) {
    throw new FileError('archiveTooLarge');
  }
  const { members, totalBytes } = await listDocuments(file, reportProgress);
  const countBytes = createByteCounter(totalBytes, reportProgress);
  const items = createBatchBuffer<unknown>();

  /** Null for an intact member that is no diary and has added no items. */
  const readMember = async (member: ZipMember) => {
    const openMember = () => countBytes(readZipMember(file, member));
    const itemCount = items.getItemCount();
    try {
      return await readDiaryDocument(openMember(), items.addItem);
    } catch (error) {
      // Damage can look like any other problem. Reading to the end verifies the checksum.
      const chunks = openMember();
      while (!(await chunks.next()).done) {}
      const isForeign =
        error instanceof FileError &&
        ['foreign', 'empty'].includes(error.problem);
      if (isForeign && items.getItemCount() === itemCount) {
        return null;
      }
      throw error;
    }
  };

  let format: DocumentFormat | null = null;
  for (const member of members) {
    const next = await readMember(member);
    if (
      format &&
      next &&
      (next.kind !== format.kind || next.kind === 'backup')
    ) {
      throw new FileError('mixed');
    }
    format ??= next;
  }
  if (!format) {
    throw new FileError('foreign');
  }
  return { format, items };
};

/** Reads a backup or another app's export, zipped or not. Rejects with a `FileError` for a bad one. */
export const readDiaryFile = async (
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<DiaryFile> => {
  if (await isZipArchive(file)) {
    return readArchive(file, reportProgress);
  }
  const countBytes = createByteCounter(file.byteCount, reportProgress);
  const items = createBatchBuffer<unknown>();
  const format = await readDiaryDocument(
    countBytes(readChunks(file, 0, file.byteCount)),
    items.addItem,
  );
  return { format, items };
};
