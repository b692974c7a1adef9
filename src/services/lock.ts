export interface UnlockPrompt {
  title: string;
  cancel: string;
}

export interface Lock {
  /** Whether the phone has a passcode or biometrics to check. */
  isAvailable(): Promise<boolean>;
  /** False when the user cancels or is not recognised. */
  verifyOwner(prompt: UnlockPrompt): Promise<boolean>;
  /** Keeps the screen out of the app switcher, where the system takes its picture before the app can cover it. */
  setPrivate(isPrivate: boolean): void;
}
