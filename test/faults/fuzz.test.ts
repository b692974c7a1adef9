import { randomUUID } from 'node:crypto';
import { entryPageSchema, getContent, getIdentity } from '@muhasabah/core';
import fc from 'fast-check';
import * as v from 'valibot';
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
  occasions: ['friday'],
  skippedTopics: ['salah'],
  messages: [
    { role: 'ai', text: SECRET, topic: 'listen' },
    { role: 'user', text: SECRET, supportDismissed: true },
  ],
};
const KEY_ID = 'a'.repeat(32);
const CIPHERTEXT = { ciphertext: SECRET };
const PREFERENCES = {
  displayName: SECRET,
  addressForm: 'feminine',
  countryCode: 'MY',
  hijriCorrection: 1,
  dailyGoal: 100,
  quietMode: false,
};

const createId = digit => `${digit.repeat(8)}-0000-4000-8000-000000000000`;

const createVersionedEntry = content => ({
  ...getIdentity(ENTRY),
  ...content,
  versioned: true,
  updatedAt: ENTRY.updatedAt,
  deleted: false,
  deviceCopy: false,
  favourite: true,
  favouriteUpdatedAt: ENTRY.updatedAt,
  versionId: createId('1'),
  replacedVersions: [createId('2')],
  otherVersions: [
    { ...content, id: createId('3'), updatedAt: ENTRY.updatedAt },
  ],
});
const VERSIONED_ENTRY = createVersionedEntry(getContent(ENTRY));

const INVALID_VALUES = [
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

const encodeValue = value =>
  new URLSearchParams({ value }).toString().replace('value=', '');

const INVALID_URL_VALUES = [...INVALID_VALUES.map(encodeValue), '%zz'];

const listPaths = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [
        [key],
        ...listPaths(value[key]).map(rest => [key, ...rest]),
      ])
    : [];

const replaceAtPath = (value, [key, ...rest], part) =>
  key === undefined
    ? part
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaceAtPath(value[key], rest, part),
      });

/** The JSON of a good value, with one part replaced or some bytes overwritten. */
const createDamagedJson = good => {
  const json = JSON.stringify(good);
  const part = fc.oneof(
    fc.constantFrom(...INVALID_VALUES),
    fc.constantFrom(...INVALID_VALUES),
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
  );
  const withPart = fc
    .tuple(fc.constantFrom([], ...listPaths(good)), part)
    .map(change => JSON.stringify(replaceAtPath(good, ...change)) ?? '');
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
  server = await startTestServer({ env: { CALLS_PER_ADDRESS_MINUTE: '1000' } });
});
beforeEach(async () => {
  ({ token } = await server.signIn(randomUUID()));
});
afterAll(() => server.stop());

/** Expects no server error, no private text in the log, and a pull that the app can still read. */
const fuzzRoute = async (method, path, good, numRuns) => {
  await fc.assert(
    fc.asyncProperty(createDamagedJson(good), async body => {
      const { status } = await server.call(method, path, body, token);
      expect(status).toBeLessThan(500);
    }),
    { seed: 1, numRuns },
  );
  expect(server.log()).not.toMatch(new RegExp(`${SECRET}|${token}`));
  const { body } = await server.call('GET', '/entries', undefined, token);
  expect(v.safeParse(entryPageSchema, body).issues).toBeUndefined();
};

const EMAIL = `${SECRET}@example.com`;

test.each([
  ['POST', '/auth/email/request', { email: EMAIL, language: 'ar' }, 100],
  ['POST', '/auth/email/verify', { email: EMAIL, code: '123456' }, 100],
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
])('damaged bodies for %s %s cause no server error', fuzzRoute);

test('damaged merges cause no server error', async () => {
  const merge = { entries: [VERSIONED_ENTRY, ENTRY], preferences: PREFERENCES };
  const { status } = await server.call('POST', '/entries/merge', merge, token);
  expect(status).toBe(200);
  await fuzzRoute('POST', '/entries/merge', merge, 500);
});

test('damaged end-to-end merges cause no server error', async () => {
  await server.call('PUT', `/account/encryption/${KEY_ID}`, undefined, token);
  const path = `/entries/merge?keyId=${KEY_ID}`;
  const merge = {
    entries: [createVersionedEntry(CIPHERTEXT)],
    preferences: CIPHERTEXT,
  };
  expect((await server.call('POST', path, merge, token)).status).toBe(200);
  await fuzzRoute('POST', path, merge, 300);
});

test('an invalid authorizationCode is refused, or else does not prevent the sign-in', async () => {
  const identityToken = await server.issuer.issue('apple');
  for (const authorizationCode of INVALID_VALUES) {
    const attempt = { provider: 'apple', identityToken, authorizationCode };
    const { status } = await server.call('POST', '/auth/social', attempt);
    expect([200, 400]).toContain(status);
  }
});

test.each([
  ['GET', '/entries/VALUE', undefined],
  ['GET', '/entries?checkpoint=VALUE', undefined],
  ['PUT', '/account/encryption/VALUE', undefined],
  ['DELETE', '/account/encryption/VALUE', undefined],
  ['POST', '/entries/merge?keyId=VALUE', { entries: [] }],
])(
  'an invalid value in %s %s gets an error code',
  async (method, path, body) => {
    for (const value of INVALID_URL_VALUES) {
      const response = await server.call(
        method,
        path.replace('VALUE', value),
        body,
        token,
      );
      expect(['invalid_request', 'not_found']).toContain(response.body.error);
    }
  },
);

test.each([
  ['GET', '/privacy?language=VALUE', undefined],
  ['POST', '/account/delete', 'email=VALUE'],
  ['POST', '/account/delete', 'email=VALUE&email=VALUE'],
  ['POST', '/account/delete', `email=${EMAIL}&code=VALUE`],
])(
  'an invalid value in %s %s, with body %s, gets a page',
  async (method, path, form) => {
    for (const value of INVALID_URL_VALUES) {
      const response = await fetch(server.url + path.replace('VALUE', value), {
        method,
        headers: {
          'content-type': 'application/x-www-form-urlencoded',
          'accept-language': value,
        },
        body: form?.replaceAll('VALUE', value),
      });
      expect(response.status).toBeLessThan(500);
      expect(await response.text()).toMatch(/^<!doctype html>/);
    }
    expect(server.log()).not.toContain(SECRET);
  },
);

test('an invalid time or date is refused, or else comes back from a pull as it was stored', async () => {
  for (const [index, value] of INVALID_VALUES.entries()) {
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
