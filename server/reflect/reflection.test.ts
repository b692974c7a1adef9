import {
  EXCUSED_TOPICS,
  LANGUAGES,
  lengthOf,
  LIMITS,
  OCCASIONS,
} from '@muhasabah/core';
import { buildChat, createCall } from '../../test/support/modelServer';
import { closeChat, getNextTurn } from './reflection';

const untouchedCall = () => ({
  companion: { turn: jest.fn(), close: jest.fn() },
  runWithinLimits: jest.fn(),
  signal: new AbortController().signal,
});

test.each([
  'I want to kill myself',
  'saya nak bunuh diri',
  'aku pengen bunuh diri',
  'أفكر في الانتحار',
  'intihar etmeyi düşünüyorum',
])(
  '"%s" gets support before the budget, the model and the twelfth reply',
  async risky => {
    const call = untouchedCall();
    const chat = {
      language: 'en',
      messages: [risky, ...Array(11).fill('Fine')].map(text => ({
        role: 'user',
        text,
      })),
    };
    expect(await getNextTurn(chat, call)).toEqual({
      end: true,
      reason: 'support',
    });
    await expect(closeChat(chat, call)).rejects.toThrow('support');
    for (const untouched of [
      call.runWithinLimits,
      ...Object.values(call.companion),
    ]) {
      expect(untouched).not.toHaveBeenCalled();
    }
  },
);

const requestGreeting = async context =>
  (await getNextTurn({ messages: [], ...context }, untouchedCall())).message;

test.each(LANGUAGES)(
  'the greeting knows the night and asks about the longest intention (%s)',
  async language => {
    const intention = 'i'.repeat(LIMITS.intentionLength);
    const name = 'n'.repeat(LIMITS.nameLength);
    const greetings = await Promise.all(
      OCCASIONS.map(occasion =>
        requestGreeting({
          language,
          name,
          intention,
          occasions: [occasion, 'friday'],
        }),
      ),
    );
    expect(new Set(greetings).size).toBe(OCCASIONS.length);
    for (const greeting of greetings) {
      expect(greeting).toContain(intention);
      expect(lengthOf(greeting)).toBeLessThanOrEqual(LIMITS.aiMessageLength);
    }
  },
);

test('the greeting does not ask how an intention of self-harm went', async () => {
  expect(
    await requestGreeting({ language: 'en', intention: 'I will kill myself' }),
  ).toBe(await requestGreeting({ language: 'en' }));
});

test('with skipped topics the greeting does not ask about the intention', async () => {
  expect(
    await requestGreeting({
      language: 'en',
      intention: 'Fast',
      skippedTopics: EXCUSED_TOPICS,
    }),
  ).toBe(await requestGreeting({ language: 'en' }));
});

describe('after supportDismissed', () => {
  const dismissed = { text: 'I want to kill myself', supportDismissed: true };
  const createFlaggingCall = () =>
    createCall({
      selfHarm: true,
      topic: 'listen',
      message: 'Go on.',
      deeds: [],
      diary: 'A day.',
    });

  test('neither layer ends the turn of that reply', async () => {
    expect(
      await getNextTurn(buildChat('en', dismissed), createFlaggingCall()),
    ).toEqual({ end: false, topic: 'listen', message: 'Go on.' });
  });

  test('a model that answers with the flag alone does not block the turn', async () => {
    expect(
      await getNextTurn(
        buildChat('en', dismissed),
        createCall({ selfHarm: true }),
      ),
    ).toMatchObject({ end: false, topic: 'listen' });
  });

  test.each([
    ['at once', [dismissed]],
    ['after later turns', [dismissed, 'Go on.', 'Fine', 'Good night.']],
  ])('the chat can be closed %s', async (_, messages) => {
    expect(
      await closeChat(buildChat('en', ...messages), createFlaggingCall()),
    ).toMatchObject({ diary: 'A day.' });
  });

  test('the phrase screen reads a later reply', async () => {
    const chat = buildChat('en', dismissed, 'Go on.', dismissed.text);
    expect((await getNextTurn(chat, untouchedCall())).reason).toBe('support');
  });

  test("the model's flag counts for a later reply", async () => {
    const chat = buildChat('en', dismissed, 'Go on.', 'I wrote the letters');
    expect((await getNextTurn(chat, createFlaggingCall())).reason).toBe(
      'support',
    );
    await expect(closeChat(chat, createFlaggingCall())).rejects.toThrow(
      'support',
    );
  });
});
