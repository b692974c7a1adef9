/** One value in the phone's keychain. */
export interface Secrets {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
}
