import type { SignIn } from '@muhasabah/core';

/** One pass of sync, tied to the sign-in that began it. */
export interface Run extends SignIn {
  /** Throws once that sign-in has ended, so that a late reply changes nothing. */
  ensureCurrent(): void;
}
