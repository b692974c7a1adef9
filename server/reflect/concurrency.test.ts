import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildChat, startModelServer } from '../../test/support/modelServer';
import { startTestServer } from '../../test/support/server';

const CHAT = buildChat('en', 'Fine');
const UNABORTED_SIGNAL = new AbortController().signal;

const waitUntil = async condition => {
  while (!condition()) {
    await sleep(10);
  }
};

let model, server;
const startServers = async env => {
  model = await startModelServer(env);
  server = await startTestServer({
    companion: model.companion,
    env: { CALLS_PER_ADDRESS_MINUTE: '1000', ...env },
  });
};
const postTurn = () => server.call('POST', '/reflect/turn', CHAT);

afterEach(() => Promise.all([server.stop(), model.stop()]));

test('of 500 reflections at once, the excess is refused before the model answers any', async () => {
  await startServers({ MODEL_CONCURRENCY: '4', MODEL_QUEUE: '16' });
  let release;
  const answer = new Promise(resolve => (release = resolve));
  model.answer = () => answer;

  const replies = [];
  const all = Array.from({ length: 500 }, async () =>
    replies.push(await postTurn()),
  );
  await waitUntil(() => replies.length >= 480 && model.requests.length >= 4);
  expect(replies).toEqual(
    Array(480).fill({ status: 503, body: { error: 'model_unavailable' } }),
  );
  expect((await server.call('GET', '/health')).status).toBe(200);
  expect(model.requests).toHaveLength(4);

  release({ message: 'Did you pray?' });
  await Promise.all(all);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(20);
  expect((await postTurn()).status).toBe(200);
});

test('a request rejected by the concurrency limit spends no budget', async () => {
  await startServers({
    MODEL_CONCURRENCY: '1',
    MODEL_QUEUE: '0',
    CALLS_PER_ADDRESS_MINUTE: '2',
  });
  let resolveAnswer;
  const answer = new Promise(resolve => (resolveAnswer = resolve));
  model.answer = () => answer;
  const firstRequest = postTurn();
  await waitUntil(() => model.requests.length === 1);

  expect((await postTurn()).status).toBe(503);
  resolveAnswer({ message: 'Did you pray?' });
  await firstRequest;

  expect((await postTurn()).status).toBe(200);
});

test('a client that leaves cancels its model call', async () => {
  await startServers({ MODEL_CONCURRENCY: '1', MODEL_QUEUE: '0' });
  const called = new Promise(resolve => {
    model.answer = (_, response) => resolve(response);
  });
  const client = new AbortController();
  const request = fetch(`${server.url}/reflect/turn`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(CHAT),
    signal: client.signal,
  });
  const hungUp = once(await called, 'close');
  client.abort();
  await Promise.allSettled([request, hungUp]);

  model.answer = () => ({ message: 'Did you pray?' });
  expect((await postTurn()).status).toBe(200);
});

test('waiting counts toward the timeout', async () => {
  await startServers({ MODEL_CONCURRENCY: '1', MODEL_TIMEOUT_MS: '300' });
  model.answer = () => {};
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () =>
      model.companion.turn(CHAT, UNABORTED_SIGNAL),
    ),
  );
  expect(results.map(({ reason }) => reason.code)).toEqual(
    Array(20).fill('model_unavailable'),
  );
  expect(model.requests.length).toBeLessThan(20);
});

test('a call that the model server fails spends no budget', async () => {
  await startServers({ CALLS_PER_ADDRESS_MINUTE: '1', GUEST_DAILY_CALLS: '1' });
  model.answer = (_, response) => {
    response.writeHead(500).end();
  };
  expect((await postTurn()).status).toBe(503);

  model.answer = () => ({ message: 'Did you pray?' });
  expect((await postTurn()).status).toBe(200);
  expect((await postTurn()).status).toBe(429);
});
