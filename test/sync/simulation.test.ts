import { startFlakyNetwork } from '../support/flakyNetwork';
import { startTestServer } from '../support/server';
import { simulate } from './simulation';

const SEEDS = Array.from(
  { length: Number(process.env.SYNC_SEEDS ?? 36) },
  (_, index) => index + 1,
);

let server, networks;
beforeAll(async () => {
  server = await startTestServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
  networks = await Promise.all(
    [1, 2, 3].map(() => startFlakyNetwork(server.url)),
  );
});
afterAll(() => {
  networks.forEach(network => network.stop());
  return server.stop();
});

test.each(SEEDS)(
  'seed %i: three phones converge, lose no text and leak none',
  seed => simulate(seed, server, networks),
);
