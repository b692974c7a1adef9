import { generateKeyPairSync } from 'node:crypto';
import * as v from 'valibot';
import { readSettings, serverSettingsSchema } from './settings';

const createPem = namedCurve =>
  generateKeyPairSync('ec', { namedCurve }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });

const readPrivateKey = APPLE_PRIVATE_KEY =>
  readSettings(v.pick(serverSettingsSchema, ['APPLE_PRIVATE_KEY']), {
    APPLE_PRIVATE_KEY,
  }).APPLE_PRIVATE_KEY;

test.each(['\n', '\r\n', '\\n'])(
  'APPLE_PRIVATE_KEY is read with %j as its line ending',
  lineEnding => {
    const pem = createPem('P-256');
    const key = readPrivateKey(pem.replaceAll('\n', lineEnding));
    expect(key.export({ type: 'pkcs8', format: 'pem' })).toBe(pem);
  },
);

test.each([
  ['a file name', 'AuthKey.p8'],
  ['a key on another curve', createPem('P-384')],
])('APPLE_PRIVATE_KEY refuses %s', (_, value) => {
  expect(() => readPrivateKey(value)).toThrow(
    'APPLE_PRIVATE_KEY must be the contents of a Sign in with Apple .p8 file.',
  );
});
