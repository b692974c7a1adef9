import { LANGUAGES, lengthOf, LIMITS, OCCASIONS } from '@muhasabah/core';
import { closeChat, nextTurn } from './reflection';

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
    expect(await nextTurn(chat, call)).toEqual({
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

const greet = async context =>
  (await nextTurn({ messages: [], ...context }, untouchedCall())).message;

test.each(LANGUAGES)(
  'the greeting knows the night and asks about the longest intention (%s)',
  async language => {
    const intention = 'i'.repeat(LIMITS.intentionLength);
    const name = 'n'.repeat(LIMITS.nameLength);
    const greetings = await Promise.all(
      OCCASIONS.map(occasion =>
        greet({ language, name, intention, occasions: [occasion, 'friday'] }),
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
  expect(await greet({ language: 'en', intention: 'I will kill myself' })).toBe(
    await greet({ language: 'en' }),
  );
});
