import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { dialogue, startModelServer } from '../../test/support/modelServer';
import { startTestServer } from '../../test/support/server';
import { createQueue, QueueFullError } from './queue';

const CHAT = dialogue('en', 'Fine');
const staying = new AbortController().signal;

const until = async condition => {
  while (!condition()) {
    await sleep(10);
  }
};

let model, server;
const start = async env => {
  model = await startModelServer(env);
  server = await startTestServer({
    companion: model.companion,
    env: { CALLS_PER_ADDRESS_MINUTE: '1000' },
  });
};
const turn = () => server.call('POST', '/reflect/turn', CHAT);

test('tasks run in order, and one that leaves or fails gives up its place', async () => {
  const enqueue = createQueue(1, 2);
  const ran = [];
  const task = name => async () => ran.push(name);
  const leaving = new AbortController();
  let fail;

  const first = enqueue(
    () => new Promise((_, reject) => (fail = reject)),
    staying,
  );
  const left = enqueue(task('left'), leaving.signal);
  const second = enqueue(task('second'), staying);
  await expect(enqueue(task('excess'), staying)).rejects.toThrow(
    QueueFullError,
  );
  leaving.abort();
  await expect(left).rejects.toBe(leaving.signal.reason);
  const third = enqueue(task('third'), staying);
  fail(new Error('failed'));
  await expect(first).rejects.toThrow('failed');
  await Promise.all([second, third]);
  expect(ran).toEqual(['second', 'third']);
});

describe('through the server', () => {
  afterEach(() => Promise.all([server.stop(), model.stop()]));

  test('of 500 reflections at once, the excess is refused before the model answers any', async () => {
    await start({ MODEL_CONCURRENCY: '4', MODEL_QUEUE: '16' });
    let release;
    const answer = new Promise(resolve => (release = resolve));
    model.answer = () => answer;

    const replies = [];
    const all = Array.from({ length: 500 }, async () =>
      replies.push(await turn()),
    );
    await until(() => replies.length >= 480 && model.requests.length >= 4);
    expect(replies).toEqual(
      Array(480).fill({ status: 503, body: { error: 'model_unavailable' } }),
    );
    expect((await server.call('GET', '/health')).status).toBe(200);
    expect(model.requests).toHaveLength(4);

    release({ message: 'Did you pray?' });
    await Promise.all(all);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(20);
    expect((await turn()).status).toBe(200);
  });

  test('a client that leaves cancels its model call', async () => {
    await start({ MODEL_CONCURRENCY: '1', MODEL_QUEUE: '0' });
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
    expect((await turn()).status).toBe(200);
  });

  test('waiting counts toward the timeout', async () => {
    await start({ MODEL_CONCURRENCY: '1', MODEL_TIMEOUT_MS: '300' });
    model.answer = () => {};
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => model.companion.turn(CHAT, staying)),
    );
    expect(results.map(({ reason }) => reason.code)).toEqual(
      Array(20).fill('model_unavailable'),
    );
    expect(model.requests.length).toBeLessThan(20);
  });
});
