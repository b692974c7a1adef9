import { startTestServer } from '../test/support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('/health answers, also after the database has cut every connection', async () => {
  expect((await server.call('GET', '/health')).status).toBe(200);
  await server.cutConnections();
  expect((await server.call('GET', '/health')).status).toBe(200);
});

test('the OpenAPI description comes from the shared schemas', async () => {
  const { body } = await server.call('GET', '/openapi.json');
  const { requestBody, responses } = body.paths['/reflect/close'].post;
  expect(
    requestBody.content['application/json'].schema.properties.language.enum,
  ).toEqual(['en', 'ms', 'id', 'ar', 'tr']);
  expect(responses[200].content['application/json'].schema.required).toEqual([
    'deeds',
    'diary',
    'verse',
    'unsupportedSentences',
  ]);
});

test('an unknown path is named in neither the answer nor the log', async () => {
  expect(await server.call('GET', '/private-words?q=more-words')).toEqual({
    status: 404,
    body: { error: 'not_found' },
  });
  expect(server.log()).not.toContain('words');
});

test.each(['/health', '/entries', '/unknown'])(
  '%s responds with security and no-store headers',
  async path => {
    const { headers } = await fetch(server.url + path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  },
);

test('a request is logged with its route pattern and status code in one line', async () => {
  await server.call('PUT', '/entries/123', {});
  const logRecords = server
    .log()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(
    logRecords.filter(record => record.req?.method === 'PUT'),
  ).toMatchObject([{ req: { url: '/entries/:id' }, statusCode: 401 }]);
});
