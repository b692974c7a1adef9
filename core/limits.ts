/** Text lengths are in code points; see `lengthOf`. */
export const LIMITS = {
  nameLength: 40,
  replyLength: 1000,
  replies: 12,
  aiMessageLength: 500,
  bodyLength: 5000,
  intentionLength: 200,
  deedLength: 120,
  deeds: 50,
  minPoints: 1,
  maxPoints: 50,
  minDailyGoal: 10,
  maxDailyGoal: 1000,
  verseTextLength: 4000,
  otherVersions: 20,
  mergeEntries: 50,
  freeSessionsPerMonth: 5,
} as const;
