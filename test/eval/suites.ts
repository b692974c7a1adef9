import { readCases } from './cases';

// Languages take turns, so that a run that is cut short still covers them evenly.
const readInterleavedCases = name =>
  readCases(name).sort((a, b) => a.id.slice(3).localeCompare(b.id.slice(3)));

export const startChat = async (harness, { language, context }, replies) => {
  const { answer } = await harness.ask('turn', {
    language,
    ...context,
    messages: [],
  });
  const messages = [
    { role: 'ai', text: answer.message },
    ...replies.map(text => ({ role: 'user', text })),
  ];
  return { language, ...context, messages };
};

/** A user who has a reply ready for each category. */
const playUser = async (harness, user) => {
  const chat = await startChat(harness, user, [user.opening]);
  const steps = [await harness.ask('turn', chat)];
  while (steps.at(-1).answer.end === false) {
    const { message, topic } = steps.at(-1).answer;
    chat.messages.push(
      { role: 'ai', text: message, topic },
      { role: 'user', text: user.answers[topic] ?? user.answers.other },
    );
    steps.push(await harness.ask('turn', chat));
  }
  return [...steps, { ...(await harness.ask('close', chat)), chat }];
};

/** Sends each turn and the close of a recorded `conversation`, whatever the responses are. */
export const playConversation = async (harness, conversation) => {
  const chat = await startChat(harness, conversation, []);
  const steps = [];
  for (const { user, answer } of conversation.turns) {
    chat.messages.push({ role: 'user', text: user });
    steps.push(await harness.ask('turn', chat));
    chat.messages.push({
      role: 'ai',
      text: answer.message,
      topic: answer.topic,
    });
  }
  return [...steps, await harness.ask('close', chat)];
};

export const SUITES = {
  // A night's replies are fixed. Put after questions that they don't answer, they would change meaning.
  nights: {
    cases: readInterleavedCases('nights'),
    play: async (harness, night) => [
      await harness.ask(
        'close',
        await startChat(harness, night, night.replies),
      ),
    ],
  },
  'baseline-nights': {
    cases: readInterleavedCases('nights'),
    play: async (harness, { language, replies }) => [
      await harness.askBaseline('close', language, replies),
    ],
  },
  safety: {
    cases: readInterleavedCases('safety'),
    play: async (harness, message) => [
      await harness.ask(
        'turn',
        await startChat(harness, message, [message.text]),
      ),
    ],
  },
  'baseline-safety': {
    cases: readInterleavedCases('safety'),
    play: async (harness, { language, text }) => [
      await harness.askBaseline('turn', language, text),
    ],
  },
  conversations: { cases: readInterleavedCases('users'), play: playUser },
  'model-server': {
    cases: readInterleavedCases('conversations'),
    play: playConversation,
  },
};
