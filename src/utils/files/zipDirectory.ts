// The zip libraries with ranged reads need Node or web streams, which Hermes lacks, and fflate's
// reader passes over every photo. Field offsets are those of PKWARE's APPNOTE, section 4.3.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { FileError } from '@muhasabah/core';
import type { PickedFile } from '../../services/files';
import { readChunks, readRange, toDataView } from './byteRanges';

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const MEMBER_RECORD_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;

const MEMBER_RECORD_BYTES = 46;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

// About 300,000 members.
const MAX_DIRECTORY_BYTES = 32_000_000;

export interface ZipMember {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** A signed CRC-32. */
  checksum: number;
  byteCount: number;
  compressedByteCount: number;
  headerPosition: number;
}

const getUint64 = (view: DataView, offset: number) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

export const isZipArchive = async (file: PickedFile): Promise<boolean> =>
  file.byteCount >= END_RECORD_BYTES &&
  toDataView(await readRange(file, 0, 4)).getUint32(0, true) ===
    LOCAL_HEADER_SIGNATURE;

const locateDirectory = async (file: PickedFile) => {
  const tailLength = Math.min(
    file.byteCount,
    ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = toDataView(
    await readRange(file, file.byteCount - tailLength, tailLength),
  );
  let end = tailLength - END_RECORD_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD_SIGNATURE) {
    end -= 1;
  }
  const locator = end - ZIP64_LOCATOR_BYTES;
  if (locator < 0) {
    throw new FileError('damaged');
  }
  if (tail.getUint32(locator, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return {
      memberCount: tail.getUint16(end + 10, true),
      length: tail.getUint32(end + 12, true),
      position: tail.getUint32(end + 16, true),
    };
  }
  const zip64End = toDataView(
    await readRange(file, getUint64(tail, locator + 8), ZIP64_END_RECORD_BYTES),
  );
  return {
    memberCount: getUint64(zip64End, 32),
    length: getUint64(zip64End, 40),
    position: getUint64(zip64End, 48),
  };
};

/** The values that replace a member record's placeholders, in their order. */
const readZip64Values = (extraFields: DataView): number[] => {
  const values: number[] = [];
  for (let start = 4; start <= extraFields.byteLength;) {
    const end = Math.min(
      start + extraFields.getUint16(start - 2, true),
      extraFields.byteLength,
    );
    if (extraFields.getUint16(start - 4, true) === ZIP64_EXTRA_FIELD_ID) {
      for (let offset = start; offset + 8 <= end; offset += 8) {
        values.push(getUint64(extraFields, offset));
      }
    }
    start = end + 4;
  }
  return values;
};

/** Parses the record at the start of `bytes`. */
const parseMemberRecord = (bytes: Uint8Array) => {
  const record = toDataView(bytes);
  if (
    bytes.length < MEMBER_RECORD_BYTES ||
    record.getUint32(0, true) !== MEMBER_RECORD_SIGNATURE
  ) {
    throw new FileError('damaged');
  }
  const nameEnd = MEMBER_RECORD_BYTES + record.getUint16(28, true);
  const extraFieldsEnd = nameEnd + record.getUint16(30, true);
  const recordLength = extraFieldsEnd + record.getUint16(32, true);
  if (recordLength > bytes.length) {
    throw new FileError('damaged');
  }
  const zip64Values = readZip64Values(
    toDataView(bytes.subarray(nameEnd, extraFieldsEnd)),
  );
  const readSize = (offset: number) => {
    const size = record.getUint32(offset, true);
    return size === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? size) : size;
  };
  const member: ZipMember = {
    name: utf8toStringLoose(bytes.subarray(MEMBER_RECORD_BYTES, nameEnd)),
    isEncrypted: record.getUint16(8, true) % 2 === 1,
    compressionMethod: record.getUint16(10, true),
    checksum: record.getInt32(16, true),
    byteCount: readSize(24),
    compressedByteCount: readSize(20),
    headerPosition: readSize(42),
  };
  return { member, recordLength };
};

/** Reads only the central directory, which has the sizes even of members with data descriptors. */
export async function* listZipMembers(
  file: PickedFile,
): AsyncGenerator<ZipMember> {
  const { position, length, memberCount } = await locateDirectory(file);
  if (position + length > file.byteCount) {
    throw new FileError('damaged');
  }
  if (length > MAX_DIRECTORY_BYTES) {
    throw new FileError('tooManyEntries');
  }
  const directory = new Uint8Array(length);
  let readLength = 0;
  for await (const chunk of readChunks(file, position, length)) {
    directory.set(chunk, readLength);
    readLength += chunk.length;
  }
  let listedCount = 0;
  for (let offset = 0; offset < length; listedCount++) {
    const { member, recordLength } = parseMemberRecord(
      directory.subarray(offset),
    );
    yield member;
    offset += recordLength;
  }
  if (listedCount < memberCount) {
    throw new FileError('damaged');
  }
}
