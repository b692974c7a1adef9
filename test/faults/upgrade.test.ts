import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { withConnection } from '../../server/db/database';
import { spawnBuiltServer } from '../support/builtServer';
import { FORMAT_1, pullEntries, setUpDeployment } from '../support/deployment';

const deployment = setUpDeployment();
const { startInstance } = deployment;

let database;
beforeEach(async () => {
  database = deployment.database;
  await database.query(FORMAT_1.sql);
});

const toBodiesById = entries =>
  Object.fromEntries(entries.map(({ id, body }) => [id, body]));

/** Adds several batches of entries, and resolves to the body of every stored entry. */
const addFormat1Entries = async () => {
  await database.query(`
    insert into entries
    select user_id, gen_random_uuid(), null, local_date - 10 - day, month_key,
      content || jsonb_build_object('body', 'Night ' || day), other_versions,
      false, false, updated_at, stamp - make_interval(mins => day), written_by
    from (table entries limit 1) as template, generate_series(1, 1000) as day`);
  return toBodiesById(
    await database.query("select id, content->>'body' as body from entries"),
  );
};

const pullBodies = async server =>
  toBodiesById(await pullEntries(server, FORMAT_1.token));

/** Holds the lock that `lockSql` takes, starts an instance, and kills it once it waits for that lock. */
const killInstanceAtLock = lockSql =>
  withConnection(database.url, async client => {
    await client.query(`begin; ${lockSql}`);
    const instance = spawnBuiltServer(deployment.env);
    const startResult = instance.listening.catch(() => 'killed');
    while ((await database.countLockWaits()) === 0) {
      await sleep(50);
    }
    await instance.stop('SIGKILL');
    expect(await startResult).toBe('killed');
  });

test('after the upgrade, the database holds no diary text', async () => {
  const phrases = FORMAT_1.entries
    .flatMap(entry => [entry, ...entry.otherVersions])
    .flatMap(({ body, intention, deeds }) => [
      ...body.split('\n'),
      intention,
      ...deeds.map(({ description }) => description),
    ])
    .filter(Boolean);
  const findStoredPhrases = async () => {
    const dump = await database.dump();
    return phrases.filter(phrase => dump.includes(phrase));
  };

  expect(await findStoredPhrases()).toEqual(phrases);
  await startInstance();
  expect(await findStoredPhrases()).toEqual([]);
});

test('two instances that upgrade at once both serve every entry', async () => {
  const bodies = await addFormat1Entries();
  for (const server of await Promise.all([startInstance(), startInstance()])) {
    expect(await pullBodies(server)).toEqual(bodies);
  }
});

test('an upgrade killed during its SQL migration loses nothing', async () => {
  // Migration 0002 alters `sign_ins`, after 0001 has truncated `entries`.
  await killInstanceAtLock('lock table sign_ins');
  expect(await pullBodies(await startInstance())).toEqual(
    toBodiesById(FORMAT_1.entries),
  );
});

test('an upgrade killed while it encrypts resumes', async () => {
  const bodies = await addFormat1Entries();
  await database.query(`
    create function wait_after_first_batch() returns trigger language plpgsql as $$
      begin perform pg_advisory_xact_lock(42) from entries limit 1; return null; end $$;
    create trigger wait_after_first_batch before insert on entries
      execute function wait_after_first_batch()`);
  await killInstanceAtLock('select pg_advisory_xact_lock(42)');
  expect(await database.query('table entries limit 1')).toHaveLength(1);

  expect(await pullBodies(await startInstance())).toEqual(bodies);
  expect(await database.query('select entry_count from users')).toEqual([
    { entry_count: Object.keys(bodies).length },
  ]);
});

const expectRefusedKey = async DIARY_KEY => {
  const dump = await database.dump();
  await expect(startInstance({ DIARY_KEY })).rejects.toThrow(
    /^DIARY_KEY .+\n$/,
  );
  expect(await database.dump()).toBe(dump);
};

test.each([
  ['missing', ''],
  ['hexadecimal', randomBytes(32).toString('hex')],
])(
  'a %s DIARY_KEY stops the upgrade with one line and changes nothing',
  (_, key) => expectRefusedKey(key),
);

test('a wrong DIARY_KEY stops the start with one line and changes nothing', async () => {
  await startInstance();
  await expectRefusedKey(randomBytes(32).toString('base64'));
});
