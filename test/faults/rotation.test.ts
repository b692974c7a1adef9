import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { sampleEntries } from '../../dev/samples/diary';
import { FORMAT_1, pullEntries, setUpDeployment } from '../support/deployment';
import { signInByEmail } from '../support/server';

const createKey = () => randomBytes(32).toString('base64');

const NEW_DIARY_KEY = createKey();
const [ENTRY] = sampleEntries({ count: 1, lastNight: '2026-01-06', seed: 9 });

const deployment = setUpDeployment();
const { startInstance } = deployment;

let database, oldInstance;
beforeEach(async () => {
  database = deployment.database;
  await database.query(FORMAT_1.sql);
  oldInstance = await startInstance();
});

const rotateKey = (env = {}) =>
  spawnSync('npm', ['run', '--silent', 'rotate-key'], {
    env: { ...process.env, ...deployment.env, NEW_DIARY_KEY, ...env },
    encoding: 'utf8',
  });

const putEntry = async (server, entry, token) =>
  (await server.call('PUT', `/entries/${entry.id}`, entry, token)).status;

const createAccount = () =>
  signInByEmail(oldInstance.call, deployment.mailbox, 'new@example.com');

test('after a rotation, only the new key opens the database', async () => {
  const entries = await pullEntries(oldInstance, FORMAT_1.token);
  expect(rotateKey().status).toBe(0);

  await expect(startInstance()).rejects.toThrow(/^DIARY_KEY .+\n$/);
  const server = await startInstance({ DIARY_KEY: NEW_DIARY_KEY });
  expect(await pullEntries(server, FORMAT_1.token)).toEqual(entries);
});

test('a repeated rotation succeeds and changes nothing', async () => {
  rotateKey();
  const dump = await database.dump();
  expect(rotateKey().status).toBe(0);
  expect(await database.dump()).toBe(dump);
});

test.each([
  ['DIARY_KEY', createKey()],
  ['NEW_DIARY_KEY', 'short'],
])(
  'a wrong %s stops the rotation with one line and changes nothing',
  async (name, value) => {
    const dump = await database.dump();
    expect(rotateKey({ [name]: value })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(`^${name} .+\n$`),
    });
    expect(await database.dump()).toBe(dump);
  },
);

test('an instance with the old key fails every read and write, and changes no diary', async () => {
  const newAccount = await createAccount();
  const [stored] = await pullEntries(oldInstance, FORMAT_1.token);
  const edit = {
    ...stored,
    body: 'Edited',
    updatedAt: new Date().toISOString(),
  };
  rotateKey();
  const dump = await database.dump();

  expect([
    (await oldInstance.call('GET', '/entries', undefined, FORMAT_1.token))
      .status,
    await putEntry(oldInstance, edit, FORMAT_1.token),
    await putEntry(oldInstance, ENTRY, newAccount.token),
  ]).toEqual([500, 500, 500]);
  expect(await database.dump()).toBe(dump);
});

test("one account's damaged key does not prevent the rotation of the others", async () => {
  const { token, userId } = await createAccount();
  await putEntry(oldInstance, ENTRY, token);
  await database.query('update users set wrapped_key = $1 where id = $2', [
    randomBytes(60),
    userId,
  ]);
  const entries = await pullEntries(oldInstance, FORMAT_1.token);

  const { stdout, stderr } = rotateKey();
  expect(stdout + stderr).toContain(userId);
  const server = await startInstance({ DIARY_KEY: NEW_DIARY_KEY });
  expect(await pullEntries(server, FORMAT_1.token)).toEqual(entries);
});
