export interface TonightFacts {
  hasUnfinishedSession: boolean;
  hasEntry: boolean;
  hasCompletedSession: boolean;
  isOnline: boolean;
  /** Null on a paid plan. */
  sessionsLeft: number | null;
}

export type TonightStep =
  'resume' | 'view' | 'completed' | 'offline' | 'limitReached' | 'start';

/** What Home's main button does. */
export const tonightStep = (facts: TonightFacts): TonightStep => {
  if (facts.hasUnfinishedSession) {
    return 'resume';
  }
  if (facts.hasEntry) {
    return 'view';
  }
  if (facts.hasCompletedSession) {
    return 'completed';
  }
  if (!facts.isOnline) {
    return 'offline';
  }
  return facts.sessionsLeft === 0 ? 'limitReached' : 'start';
};
