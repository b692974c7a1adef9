import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { companionOn } from '../../server/reflect/companion';
import { connectModel } from '../../server/reflect/model';
import { modelSettingsSchema, readSettings } from '../../server/settings';

/** An OpenAI-compatible server that says whatever `answer` returns, behind the production adapter. */
export const startModelServer = async (env = {}) => {
  const model = { requests: [], answer: (_request, _response) => '' };
  const server = createServer(async (request, response) => {
    const body = await json(request);
    model.requests.push(body);
    const answer = await model.answer(body, response);
    if (answer !== undefined) {
      const content =
        typeof answer === 'string' ? answer : JSON.stringify(answer);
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
    companion: companionOn(connectModel(settings)),
    stop: () => server.close().closeAllConnections(),
  });
};

/** A call to a model that gives this answer, whatever it is asked. */
export const callAnswering = answer => ({
  companion: companionOn(async () => JSON.stringify(answer)),
  runWithinLimits: task => task(),
  signal: new AbortController().signal,
});

/** Texts in turn, the user's first. */
export const dialogue = (language, ...texts) => ({
  language,
  messages: texts.map((text, index) => ({
    role: index % 2 ? 'ai' : 'user',
    text,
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
