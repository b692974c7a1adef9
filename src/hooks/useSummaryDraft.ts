import { useAppSelector } from './useStore';

/** The entry that the AI wrote for the open session, until it is saved. */
export const useSummaryDraft = () =>
  useAppSelector(({ reflection: { session }, drafts }) =>
    session ? drafts[session.entryId] : undefined,
  );
