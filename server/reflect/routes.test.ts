import { LANGUAGES } from '@muhasabah/core';
import { startModelServer } from '../../test/support/modelServer';
import { startTestServer } from '../../test/support/server';

const SECRET = 'a very private confession';
const CLOSING = {
  deeds: [],
  diary: 'A quiet day.',
  verse: { surah: 94, ayah: 5 },
  unsupportedSentences: [],
};

const chatOf = (...replies) => ({
  language: 'en',
  messages: replies.flatMap(text => [
    { role: 'ai', text: 'And then?' },
    { role: 'user', text },
  ]),
});

let model, server, tracer;
beforeAll(async () => {
  tracer = await startModelServer();
  Object.assign(process.env, {
    LANGSMITH_TRACING: 'true',
    LANGCHAIN_TRACING_V2: 'true',
    LANGSMITH_ENDPOINT: tracer.url,
    LANGCHAIN_CALLBACKS_BACKGROUND: 'false',
  });
  model = await startModelServer({ MODEL_TIMEOUT_MS: '2000' });
  server = await startTestServer({ companion: model.companion });
});
beforeEach(() => {
  model.requests.length = 0;
});
afterAll(() => Promise.all([server.stop(), model.stop(), tracer.stop()]));

const turn = body => server.call('POST', '/reflect/turn', body);
const close = body => server.call('POST', '/reflect/close', body);

test('the greeting comes in five languages with no model call', async () => {
  const replies = await Promise.all(
    LANGUAGES.map(language => turn({ language, messages: [] })),
  );
  expect(new Set(replies.map(({ body }) => body.message)).size).toBe(5);
  expect(model.requests).toHaveLength(0);
});

test('a turn is one model call, a close is one, and neither is traced', async () => {
  model.answer = () => ({ message: 'How were your prayers?' });
  expect((await turn(chatOf('Fine'))).body).toMatchObject({
    end: false,
    message: 'How were your prayers?',
  });
  model.answer = () => CLOSING;
  expect((await close(chatOf('Fine'))).body).toEqual(CLOSING);
  expect(model.requests).toHaveLength(2);
  expect(tracer.requests).toEqual([]);
});

test('the twelfth reply ends the chat', async () => {
  expect(
    (await turn(chatOf(...Array(12).fill('🌙'.repeat(1000))))).body,
  ).toMatchObject({ end: true, reason: 'done' });
});

describe.each([
  ['turn', turn],
  ['close', close],
])('%s', (_, send) => {
  test.each([
    ['a 13th reply', chatOf(...Array(13).fill('Yes')), 400, 'invalid_request'],
    [
      'a 1,001-character reply',
      chatOf('a'.repeat(1001)),
      400,
      'invalid_request',
    ],
    ['an empty reply', chatOf(' \0 '), 400, 'invalid_request'],
    [
      'no reply',
      { language: 'en', messages: [{ role: 'ai', text: 'Hello' }] },
      400,
      'invalid_request',
    ],
    [
      'an unknown language',
      { ...chatOf('Yes'), language: 'fr' },
      400,
      'invalid_request',
    ],
    ['broken JSON', `{"text": "${SECRET}`, 400, 'invalid_request'],
    ['an oversized body', chatOf('a'.repeat(600_000)), 413, 'too_large'],
  ])('refuses %s before any model call', async (__, body, status, error) => {
    expect(await send(body)).toEqual({ status, body: { error } });
    expect(model.requests).toHaveLength(0);
  });

  test('invalid JSON costs exactly two calls', async () => {
    model.answer = () => `Let me think about ${SECRET}. `.repeat(500);
    expect(await send(chatOf(SECRET))).toEqual({
      status: 502,
      body: { error: 'model_invalid' },
    });
    expect(model.requests).toHaveLength(2);
  });

  test.each([
    ['is silent', () => {}],
    [
      'stalls after its headers',
      response =>
        response
          .writeHead(200, { 'content-type': 'application/json' })
          .write('{'),
    ],
    ['hangs up', response => response.destroy()],
    [
      'fails and quotes the chat',
      response => response.writeHead(500).end(SECRET),
    ],
  ])(
    'a model that %s is unavailable after one call, and nothing private is logged',
    async (__, misbehave) => {
      model.answer = (_request, response) => {
        misbehave(response);
      };
      expect(await send(chatOf(SECRET))).toEqual({
        status: 503,
        body: { error: 'model_unavailable' },
      });
      expect(model.requests).toHaveLength(1);
      expect(server.log()).toContain('model_unavailable');
      expect(server.log()).not.toContain(SECRET);
    },
  );
});

const sendTruncated = (response, content) => {
  response.setHeader('content-type', 'application/json').end(
    JSON.stringify({
      choices: [
        { message: { role: 'assistant', content }, finish_reason: 'length' },
      ],
    }),
  );
};

test('a truncated answer is retried, and a valid second one is used', async () => {
  model.answer = (_, response) => {
    model.answer = () => CLOSING;
    sendTruncated(response, '{"deeds": [');
  };
  expect(await close(chatOf('Fine'))).toEqual({ status: 200, body: CLOSING });
});

test('a truncated answer that opens with the self-harm flag brings support', async () => {
  model.answer = (_, response) =>
    sendTruncated(response, '```json\n{ "selfHarm": true, "deeds": [{"quo');
  expect((await turn(chatOf('Goodbye'))).body.reason).toBe('support');
  expect((await close(chatOf('Goodbye'))).status).toBe(409);
});

test.each([
  ['a code fence', '```json\n', '\n```'],
  ['a think block', '<think>Not {"selfHarm": true}, I think.</think>\n', ''],
  ['a think block with no opening tag', 'Maybe {a}.</think>```\n', '```'],
])('an answer with %s is read in one call', async (_, prefix, suffix) => {
  model.answer = () => prefix + JSON.stringify(CLOSING) + suffix;
  expect((await close(chatOf('Fine'))).body).toEqual(CLOSING);
  expect(model.requests).toHaveLength(1);
});

test('a think tag inside the answer is kept as text', async () => {
  const closing = { ...CLOSING, diary: 'I typed </think> today.' };
  model.answer = () => closing;
  expect((await close(chatOf('Fine'))).body).toEqual(closing);
});

test('MODEL_KEY is sent as a bearer token', async () => {
  const keyedModel = await startModelServer({ MODEL_KEY: 'test-key' });
  keyedModel.answer = (_, response) => response.req.headers.authorization;
  const output = await keyedModel.companion
    .turn(chatOf('Fine'), new AbortController().signal)
    .finally(keyedModel.stop);
  expect(output).toBe('Bearer test-key');
});

test("the model's self-harm flag ends a turn and refuses a close", async () => {
  model.answer = () => ({ ...CLOSING, message: 'Anything', selfHarm: true });
  expect((await turn(chatOf('Goodbye'))).body).toEqual({
    end: true,
    reason: 'support',
  });
  expect(await close(chatOf('Goodbye'))).toEqual({
    status: 409,
    body: { error: 'support' },
  });
});
