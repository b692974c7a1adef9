export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The text in pieces, so that ten years never cross to the native side at once. */
  parts: string[];
}

export interface PickedFile {
  bytes: number;
  read(): Promise<string>;
}

export interface Files {
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  share(file: OutgoingFile): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}
