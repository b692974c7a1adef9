import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createCompanion } from '../../server/reflect/companion';
import { connectModel } from '../../server/reflect/model';
import { modelSettingsSchema, readSettings } from '../../server/settings';

const toOutput = answer =>
  typeof answer === 'string' ? answer : JSON.stringify(answer);

/** An OpenAI-compatible server that says whatever `answer` returns, behind the production adapter. */
export const startModelServer = async (env = {}) => {
  const model = { requests: [], answer: (_request, _response) => '' };
  const server = createServer(async (request, response) => {
    const body = await json(request);
    model.requests.push(body);
    const answer = await model.answer(body, response);
    if (answer !== undefined) {
      const content = toOutput(answer);
      response.setHeader('content-type', 'application/json');
      response.end(
        JSON.stringify({
          choices: [
            { message: { role: 'assistant', content }, finish_reason: 'stop' },
          ],
        }),
      );
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/v1`;
  const settings = readSettings(modelSettingsSchema, {
    MODEL_URL: url,
    MODEL_NAME: 'test',
    ...env,
  });

  return Object.assign(model, {
    url,
    companion: createCompanion(connectModel(settings)),
    stop: () => server.close().closeAllConnections(),
  });
};

/** A `Call` whose model gives `answers` in order, and then repeats the last. `prompts` records its requests. */
export const createCall = (...answers) => {
  const prompts = [];
  return {
    prompts,
    companion: createCompanion(async prompt => {
      const answer = answers[prompts.length] ?? answers.at(-1);
      prompts.push(prompt);
      return toOutput(answer);
    }),
    runWithinLimits: task => task(),
    signal: new AbortController().signal,
  };
};

/** A chat of alternating messages, the user's first. Each is its text, or an object of its fields. */
export const buildChat = (language, ...messages) => ({
  language,
  messages: messages.map((message, index) => ({
    role: index % 2 ? 'ai' : 'user',
    ...(typeof message === 'string' ? { text: message } : message),
  })),
});

/** The JSON schema that a request to the model server asks for. */
export const getAnswerSchema = request =>
  request.response_format.json_schema.schema;

/** An `answer` function that replays one conversation of `test/eval/conversations.jsonl`. */
export const replayConversation =
  ({ turns, closing }) =>
  request => {
    if (getAnswerSchema(request).properties.diary) {
      return closing;
    }
    const replyCount = request.messages
      .at(-1)
      .content.match(/^{"user":/gm).length;
    return turns[replyCount - 1].answer;
  };
