import { FileError } from '@muhasabah/core';
import type { PickedFile } from '../../services/files';

/** Hermes parses this much JSON in about 10 ms. */
export const CHUNK_BYTES = 32_768;

/** Only a damaged zip asks for an empty range, or one outside the file. A native read mishandles both. */
export const readRange = async (
  file: PickedFile,
  position: number,
  length: number,
): Promise<Uint8Array> => {
  if (length === 0 || position + length > file.byteCount) {
    throw new FileError('damaged');
  }
  return file.readBytes(position, length);
};

export async function* readChunks(
  file: PickedFile,
  position: number,
  length: number,
): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < length; offset += CHUNK_BYTES) {
    yield await readRange(
      file,
      position + offset,
      Math.min(CHUNK_BYTES, length - offset),
    );
  }
}

export function* splitBytes(
  bytes: Uint8Array,
  length: number,
): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += length) {
    yield bytes.subarray(offset, offset + length);
  }
}

export const toDataView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
