import { startTestServer } from '../../test/support/server';

let server;
afterEach(() => server.stop());

const callHealth = headers =>
  server.call('GET', '/health', undefined, undefined, headers);

const getWarnings = () =>
  server
    .log()
    .split('\n')
    .filter(line => line.includes('TRUSTED_PROXIES'))
    .map(line => JSON.parse(line));

test('by default, each client of a proxy on loopback has its own limit', async () => {
  server = await startTestServer({ env: { CALLS_PER_ADDRESS_MINUTE: '1' } });
  const chat = { language: 'en', messages: [{ role: 'user', text: 'Fine' }] };
  const statuses = [];
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
    const headers = { 'x-forwarded-for': address };
    const response = await server.call(
      'POST',
      '/reflect/turn',
      chat,
      undefined,
      headers,
    );
    statuses.push(response.status);
  }
  expect(statuses).toEqual([200, 200, 429]);
  expect(getWarnings()).toEqual([]);
});

test.each([
  [
    'an untrusted proxy',
    '10.0.0.1',
    { 'x-forwarded-for': '192.0.2.1' },
    '127.0.0.1',
  ],
  [
    'an untrusted proxy behind a trusted one',
    '',
    { 'x-forwarded-for': '192.0.2.1, 10.0.0.5' },
    '10.0.0.5',
  ],
  [
    'a proxy that sends only X-Real-IP',
    '',
    { 'x-real-ip': '192.0.2.1' },
    '127.0.0.1',
  ],
])(
  '%s is named in one warning',
  async (_, TRUSTED_PROXIES, headers, proxyAddress) => {
    server = await startTestServer({ env: { TRUSTED_PROXIES } });
    await callHealth({});
    expect(getWarnings()).toEqual([]);
    await callHealth(headers);
    await callHealth(headers);
    expect(getWarnings()).toMatchObject([{ proxyAddress }]);
  },
);
