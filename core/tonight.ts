import type { Deed, SyncedEntry } from './entry';

export interface NightState<Entry> {
  /** The entries that are not deleted: the main one, then device copies, then imported ones. */
  entries: Entry[];
  /** The `entries` written in this app. Two or more can be joined. */
  ownEntries: Entry[];
  /** The deeds and points of all `entries`, so that a total agrees with the diary's list. */
  deeds: Deed[];
  totalPoints: number;
  allowsWriting: boolean;
  /** A night has one session, and deleting its entry does not refund it. */
  allowsSession: boolean;
}

const getSortRank = ({ imported, deviceCopy }: SyncedEntry) =>
  imported ? 2 : Number(deviceCopy);

/** What a night holds and allows. `nightEntries` must include its deleted entries. */
export const getNightState = <Entry extends SyncedEntry>(
  nightEntries: readonly Entry[],
): NightState<Entry> => {
  const entries = nightEntries
    .filter(entry => !entry.deleted)
    .sort((a, b) => getSortRank(a) - getSortRank(b));
  const ownEntries = entries.filter(entry => !entry.imported);
  const allowsWriting = ownEntries.length === 0;
  return {
    entries,
    ownEntries,
    deeds: entries.flatMap(entry => entry.deeds),
    totalPoints: entries.reduce((total, entry) => total + entry.totalPoints, 0),
    allowsWriting,
    allowsSession:
      allowsWriting && !nightEntries.some(entry => entry.sessionId),
  };
};

export interface SessionConditions {
  hasUnfinishedSession: boolean;
  isOnline: boolean;
  /** Null on a paid plan. */
  sessionsLeft: number | null;
}

export type NightStep =
  'resume' | 'view' | 'completed' | 'offline' | 'limitReached' | 'start';

/** What Home's reflection button does. */
export const getNightStep = (
  night: NightState<unknown>,
  { hasUnfinishedSession, isOnline, sessionsLeft }: SessionConditions,
): NightStep => {
  if (hasUnfinishedSession) {
    return 'resume';
  }
  if (!night.allowsWriting) {
    return 'view';
  }
  if (!night.allowsSession) {
    return 'completed';
  }
  if (!isOnline) {
    return 'offline';
  }
  return sessionsLeft === 0 ? 'limitReached' : 'start';
};
