import type { Chat } from '@muhasabah/core';
import type { RootState } from '../types';
import type { Session } from './session';

/** All that leaves the phone for a reflection. */
export const chatOf = ({ profile }: RootState, session: Session): Chat => ({
  language: profile.language,
  messages: session.messages.map(({ role, text }) => ({ role, text })),
  name: profile.displayName,
});
