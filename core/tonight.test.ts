import { getNightState, getNightStep } from './tonight';

const createEntry = (id, fields = {}) => ({
  id,
  sessionId: null,
  deleted: false,
  imported: false,
  deviceCopy: false,
  deeds: [],
  totalPoints: 0,
  ...fields,
});

const BY_HAND = createEntry('byHand', { totalPoints: 25 });
const BY_AI = createEntry('byAi', {
  sessionId: 'session',
  deviceCopy: true,
  totalPoints: 10,
});
const IMPORTED = createEntry('imported', { imported: true });
const markDeleted = entry => ({ ...entry, deleted: true });

test('the main entry comes first and imported entries last', () => {
  expect(getNightState([IMPORTED, BY_AI, BY_HAND]).entries).toEqual([
    BY_HAND,
    BY_AI,
    IMPORTED,
  ]);
});

test('the total is the sum of the listed entries', () => {
  expect(getNightState([BY_HAND, BY_AI, IMPORTED]).totalPoints).toBe(35);
});

test.each([
  ['no entry', [], true, true],
  ['an entry', [BY_HAND], false, false],
  ['only imported entries', [IMPORTED, IMPORTED], true, true],
  ['a deleted hand-written entry', [markDeleted(BY_HAND)], true, true],
  ["a deleted session's entry", [markDeleted(BY_AI)], true, false],
])(
  'what a night with %s allows',
  (_, entries, allowsWriting, allowsSession) => {
    expect(getNightState(entries)).toMatchObject({
      allowsWriting,
      allowsSession,
    });
  },
);

test.each([
  ['start', [], {}],
  ['start', [], { sessionsLeft: null }],
  ['limitReached', [], { sessionsLeft: 0 }],
  ['offline', [], { isOnline: false, sessionsLeft: 0 }],
  ['completed', [markDeleted(BY_AI)], {}],
  ['view', [BY_AI], { isOnline: false }],
  ['resume', [BY_HAND], { hasUnfinishedSession: true, isOnline: false }],
])('step %s (case %#)', (step, entries, conditions) => {
  expect(
    getNightStep(getNightState(entries), {
      hasUnfinishedSession: false,
      isOnline: true,
      sessionsLeft: 5,
      ...conditions,
    }),
  ).toBe(step);
});
