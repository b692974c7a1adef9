import { withConnection } from '../../server/db/database';
import { startFlakyNetwork } from '../support/flakyNetwork';
import { startTestServer } from '../support/server';
import { simulateSync } from './simulation/simulate';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from(
  { length: Number(process.env.SYNC_SEEDS ?? 15) },
  (_, index) => FIRST_SEED + index,
);

let server, networks;
beforeAll(async () => {
  server = await startTestServer();
  networks = await Promise.all(
    [1, 2, 3].map(() => startFlakyNetwork(server.url)),
  );
});
afterAll(async () => {
  networks.forEach(network => network.stop());
  await server.stop();
});

const runSeed = (seed, isEncrypted) =>
  withConnection(server.settings.DATABASE_URL, client => {
    const query = async (sql, values) => (await client.query(sql, values)).rows;
    return simulateSync({ seed, isEncrypted, server, query, networks });
  });

describe.each([
  ['in plain mode', false],
  ['with encryption turned on at a random step', true],
])('%s', (_, isEncrypted) => {
  test.each(SEEDS)(
    'seed %i: three phones converge, lose no text and leak none',
    seed => runSeed(seed, isEncrypted),
  );
});
