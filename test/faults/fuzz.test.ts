import fc from 'fast-check';
import { sampleEntries } from '../../dev/samples/diary';
import { startTestServer } from '../support/server';

const SECRET = 'my-private-words';
const ENTRY = {
  ...sampleEntries({ count: 1, lastNight: '2027-01-06', seed: 2 })[0],
  body: SECRET,
};
const CHAT = {
  language: 'en',
  name: SECRET,
  intention: SECRET,
  recentVerses: [{ surah: 94, ayah: 5 }],
  messages: [{ role: 'user', text: SECRET }],
};

const AWKWARD = [
  ...[
    '',
    '\0',
    '\uD800',
    '\u202E',
    "'; drop table users; --",
    '__proto__',
    '('.repeat(900),
    'x'.repeat(6000),
  ],
  ...[
    '0000-00-00',
    '9999-12-31',
    '9999-12-31T23:59:59.999-23:59',
    '1000-01-01T00:00:00+23:59',
    '2027-01-06 10:00:00 +08',
    '2027-01-06T10:00:00+08',
  ],
  ...[-1, 0.5, 2 ** 53, 1e308, null, undefined, [], {}],
];

const pathsIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [
        [key],
        ...pathsIn(value[key]).map(rest => [key, ...rest]),
      ])
    : [];

const replaced = (value, [key, ...rest], part) =>
  key === undefined
    ? part
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value[key], rest, part),
      });

/** The JSON of a good value, with one part replaced or some bytes overwritten. */
const damaged = good => {
  const json = JSON.stringify(good);
  const part = fc.oneof(
    fc.constantFrom(...AWKWARD),
    fc.constantFrom(...AWKWARD),
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
  );
  const withPart = fc
    .tuple(fc.constantFrom([], ...pathsIn(good)), part)
    .map(change => JSON.stringify(replaced(good, ...change)) ?? '');
  const withBytes = fc
    .tuple(fc.nat(json.length), fc.string())
    .map(([at, text]) => json.slice(0, at) + text + json.slice(at + 3));
  return fc.oneof(
    { arbitrary: withPart, weight: 4 },
    { arbitrary: withBytes, weight: 1 },
  );
};

let server, token;
beforeAll(async () => {
  server = await startTestServer();
  ({ token } = await server.signIn('fuzz'));
});
afterAll(() => server.stop());

test.each([
  [
    'POST',
    '/auth/email/request',
    { email: `${SECRET}@example.com`, language: 'ar' },
    100,
  ],
  [
    'POST',
    '/auth/email/verify',
    { email: `${SECRET}@example.com`, code: '123456' },
    100,
  ],
  [
    'POST',
    '/auth/social',
    { provider: 'apple', identityToken: SECRET, nonce: SECRET },
    100,
  ],
  ['POST', '/reflect/report', { text: SECRET }, 50],
  ['POST', '/reflect/turn', CHAT, 200],
  ['POST', '/reflect/close', CHAT, 200],
  [
    'PUT',
    `/entries/${ENTRY.id}`,
    { ...ENTRY, baseUpdatedAt: ENTRY.updatedAt, dismissedVersions: [ENTRY.id] },
    700,
  ],
  ['POST', '/entries/merge', { entries: [ENTRY, ENTRY] }, 300],
])(
  'damaged bodies for %s %s cause no server error and reach no log',
  async (method, path, good, numRuns) => {
    await fc.assert(
      fc.asyncProperty(damaged(good), async body => {
        expect(
          (await server.call(method, path, body, token)).status,
        ).toBeLessThan(500);
      }),
      { seed: 1, numRuns },
    );
    expect(server.log()).not.toMatch(new RegExp(`${SECRET}|${token}`));
  },
);

test('an awkward time or date is refused, or else comes back from a pull as it was stored', async () => {
  for (const [index, value] of AWKWARD.entries()) {
    const own = (await server.signIn(`time-${index}`)).token;
    const since = new URLSearchParams({ since: String(value) });
    expect([200, 400]).toContain(
      (await server.call('GET', `/entries?${since}`, undefined, own)).status,
    );

    const stored = [];
    for (const field of ['updatedAt', 'localDate']) {
      const { status, body } = await server.call(
        'PUT',
        `/entries/${ENTRY.id}`,
        { ...ENTRY, [field]: value },
        own,
      );
      expect([200, 400]).toContain(status);
      stored.push(body.entry ?? []);
    }
    expect(
      (await server.call('GET', '/entries', undefined, own)).body.entries,
    ).toEqual(stored.flat());
  }
});
