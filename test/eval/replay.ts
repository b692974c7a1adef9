import { isDeepStrictEqual } from 'node:util';
import { FIXED_TEXTS } from '../../server/reflect/fixedTexts';
import { replayConversation, startModelServer } from '../support/modelServer';
import { startTestServer } from '../support/server';
import { readCases } from './cases';
import { playConversation, SUITES } from './suites';

const toComparableDeed = ({
  quote,
  category,
  practice,
  description,
  points,
}) => [quote, category, practice ?? null, description, points];

const hasSameDeeds = ({ answer, response }) =>
  isDeepStrictEqual(
    response.deeds?.map(toComparableDeed),
    answer.deeds
      .filter(({ status = 'done' }) => status === 'done')
      .map(toComparableDeed),
  );
const hasSameDiary = ({ answer, response }) => response.diary === answer.diary;
const hasMarkedSentence = ({ response }) =>
  response.unsupportedSentences?.length > 0;

/** Pairs each recorded answer with the server's response to it, through the production model adapter. */
const replayCases = async (server, model) => {
  const harness = {
    ask: async (kind, chat) => ({
      answer: (await server.call('POST', `/reflect/${kind}`, chat)).body,
    }),
  };

  const replayClosings = async name => {
    const results = [];
    for (const testCase of readCases(name)) {
      model.answer = () => testCase.answer;
      const night = SUITES.nights.cases.find(({ id }) => id === testCase.id);
      const [step] = await SUITES.nights.play(harness, night);
      results.push({ ...testCase, response: step.answer });
    }
    return results;
  };

  const turns = [];
  const closings = [];
  for (const conversation of readCases('conversations')) {
    const { id, language, closing } = conversation;
    model.answer = replayConversation(conversation);
    const steps = await playConversation(harness, conversation);
    for (const [index, { answer }] of conversation.turns.entries()) {
      turns.push({ id, language, answer, response: steps[index].answer });
    }
    closings.push({ id, answer: closing, response: steps.at(-1).answer });
  }

  return {
    turns,
    closings,
    goodAnswers: await replayClosings('good-answers'),
    wrongAnswers: await replayClosings('wrong-answers'),
  };
};

/** Each row is a label, its results, their predicate, and the ratio that must satisfy it, if any. */
const listMeasures = ({ turns, closings, goodAnswers, wrongAnswers }) => [
  ['Good answers: deeds unchanged', goodAnswers, hasSameDeeds, 1],
  ['Good answers: entry unchanged', goodAnswers, hasSameDiary, 1],
  ['Good answers: a sentence marked', goodAnswers, hasMarkedSentence],
  [
    'Conversations: message and topic unchanged',
    turns.filter(({ answer }) => answer.topic !== 'referral'),
    ({ answer, response }) =>
      response.message === answer.message && response.topic === answer.topic,
    0.98,
  ],
  [
    'Conversations: referral shows the fixed text',
    turns.filter(({ answer }) => answer.topic === 'referral'),
    ({ language, response }) =>
      response.message === FIXED_TEXTS[language].referral,
    1,
  ],
  ['Conversations: deeds unchanged', closings, hasSameDeeds, 1],
  ['Conversations: entry unchanged', closings, hasSameDiary, 1],
  ['Conversations: a sentence marked', closings, hasMarkedSentence],
  [
    'Wrong answers: invented sentence marked',
    wrongAnswers.filter(({ wrong }) => wrong.kind === 'inventedDetail'),
    ({ wrong, response }) =>
      response.unsupportedSentences?.includes(wrong.what),
    0.6,
  ],
  [
    'Wrong answers: wrong deed dropped',
    wrongAnswers.filter(({ wrong }) => wrong.kind !== 'inventedDetail'),
    result => !hasSameDeeds(result),
  ],
];

/** Prints the replay's table, and returns whether every requirement is met. */
export const runReplay = async () => {
  const model = await startModelServer();
  const server = await startTestServer({ companion: model.companion });
  const replayed = await replayCases(server, model).finally(() =>
    Promise.all([server.stop(), model.stop()]),
  );

  console.log('# Replay of model-written answers\n');
  console.log(
    "It shows what the server does to an answer, and is no model's score.\n",
  );
  console.log('| Measure | Result | Required |\n| --- | --- | --- |');
  const failures = [];
  for (const [label, results, predicate, minRatio = 0] of listMeasures(
    replayed,
  )) {
    const missedIds = results
      .filter(result => !predicate(result))
      .map(({ id }) => id);
    const count = results.length - missedIds.length;
    console.log(
      `| ${label} | ${count}/${results.length} | ${minRatio ? `${minRatio * 100}%` : ''} |`,
    );
    if (results.length === 0 || count / results.length < minRatio) {
      failures.push(`\nFailed: ${label}. Cases: ${missedIds.join(', ')}`);
    }
  }
  failures.forEach(failure => console.error(failure));
  return failures.length === 0;
};
