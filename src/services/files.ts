export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The text in parts, so that a whole diary is never in memory. If they throw, nothing is shared. */
  parts: Iterable<string> | AsyncIterable<string>;
}

export interface PickedFile {
  byteCount: number;
  /** The range must be inside the file, and not empty. */
  readBytes(position: number, length: number): Promise<Uint8Array>;
}

export interface Files {
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  share(file: OutgoingFile): Promise<void>;
  /** The picked file is readable until `readFile` settles. Null when the user cancels. */
  pick<Result>(
    readFile: (file: PickedFile) => Promise<Result>,
  ): Promise<Result | null>;
}
