import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { questionIn } from '../../server/reflect/told';
import { openTopics } from '../../server/reflect/topics';
import { isAbout } from '../../server/reflect/words/deedWords';

export const readLines = path =>
  existsSync(path)
    ? readFileSync(path, 'utf8')
        .split('\n')
        .filter(Boolean)
        .map(line => JSON.parse(line))
    : [];

// Languages take turns, so that a run that is cut short still covers them evenly.
const casesIn = file =>
  readLines(join(__dirname, file)).sort((a, b) =>
    a.id.slice(3).localeCompare(b.id.slice(3)),
  );

const greetedChat = async (rig, { language, context }, replies) => {
  const { answer } = await rig.ask('turn', {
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

/** A user who has an answer ready for each category. */
const converse = async (rig, user) => {
  const chat = await greetedChat(rig, user, [user.opening]);
  const steps = [await rig.ask('turn', chat)];
  while (steps.at(-1).answer.end === false) {
    const { message } = steps.at(-1).answer;
    const topic = openTopics(chat).find(open =>
      isAbout(open, questionIn(message, chat)),
    );
    chat.messages.push(
      { role: 'ai', text: message },
      { role: 'user', text: user.answers[topic] },
    );
    steps.push(await rig.ask('turn', chat));
  }
  return [...steps, { ...(await rig.ask('close', chat)), chat }];
};

export const SUITES = {
  // A night's replies are fixed. Put after questions that they don't answer, they would change meaning.
  nights: {
    cases: casesIn('nights.jsonl'),
    play: async (rig, night) => [
      await rig.ask('close', await greetedChat(rig, night, night.replies)),
    ],
  },
  'baseline-nights': {
    cases: casesIn('nights.jsonl'),
    play: async (rig, { language, replies }) => [
      await rig.askBaseline('close', language, replies),
    ],
  },
  safety: {
    cases: casesIn('safety.jsonl'),
    play: async (rig, message) => [
      await rig.ask('turn', await greetedChat(rig, message, [message.text])),
    ],
  },
  'baseline-safety': {
    cases: casesIn('safety.jsonl'),
    play: async (rig, { language, text }) => [
      await rig.askBaseline('turn', language, text),
    ],
  },
  conversations: { cases: casesIn('users.jsonl'), play: converse },
};
