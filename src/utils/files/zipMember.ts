import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { FileError } from '@muhasabah/core';
import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import type { PickedFile } from '../../services/files';
import {
  CHUNK_BYTES,
  readChunks,
  readRange,
  splitBytes,
  toDataView,
} from './byteRanges';
import { LOCAL_HEADER_SIGNATURE, type ZipMember } from './zipDirectory';

const LOCAL_HEADER_BYTES = 30;
const STORED = 0;
const DEFLATED = 8;

// Deflate can expand a thousandfold, so each step's input is small.
const INFLATE_STEP_BYTES = 1024;

const readLocalHeader = async (
  file: PickedFile,
  { headerPosition }: ZipMember,
) => {
  const header = toDataView(
    await readRange(file, headerPosition, LOCAL_HEADER_BYTES),
  );
  if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw new FileError('damaged');
  }
  const nameLength = header.getUint16(26, true);
  const namePosition = headerPosition + LOCAL_HEADER_BYTES;
  const dataPosition = namePosition + nameLength + header.getUint16(28, true);
  return { namePosition, nameLength, dataPosition };
};

/** The second copy of the name, which is stored beside the member's data. */
export const readLocalName = async (
  file: PickedFile,
  member: ZipMember,
): Promise<string> => {
  const { namePosition, nameLength } = await readLocalHeader(file, member);
  return utf8toStringLoose(await readRange(file, namePosition, nameLength));
};

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>) {
  let output: Uint8Array = new Uint8Array();
  const inflater = new Inflate(bytes => (output = bytes));
  for await (const chunk of chunks) {
    for (const input of splitBytes(chunk, INFLATE_STEP_BYTES)) {
      try {
        inflater.push(input);
      } catch {
        throw new FileError('damaged');
      }
      yield* splitBytes(output, CHUNK_BYTES);
    }
  }
}

/** Yields the unpacked bytes, never more than `member.byteCount`, and then verifies the checksum. */
export async function* readZipMember(
  file: PickedFile,
  member: ZipMember,
): AsyncGenerator<Uint8Array> {
  if (
    member.isEncrypted ||
    ![STORED, DEFLATED].includes(member.compressionMethod)
  ) {
    throw new FileError('encrypted');
  }
  const { dataPosition } = await readLocalHeader(file, member);
  const storedChunks = readChunks(
    file,
    dataPosition,
    member.compressedByteCount,
  );
  const chunks =
    member.compressionMethod === STORED
      ? storedChunks
      : inflateChunks(storedChunks);
  let byteCount = 0;
  let checksum = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > member.byteCount) {
      throw new FileError('damaged');
    }
    checksum = CRC32.buf(chunk, checksum);
    yield chunk;
  }
  if (checksum !== member.checksum) {
    throw new FileError('damaged');
  }
}
