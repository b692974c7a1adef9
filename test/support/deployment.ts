import { readFileSync } from 'node:fs';
import path from 'node:path';
import { startMailbox } from '../../dev/server/mailbox';
import {
  buildProductionEnv,
  buildServerBundle,
  startBuiltServer,
} from './builtServer';
import { startModelServer } from './modelServer';
import { createTestDatabase } from './server';

const readFixture = name =>
  readFileSync(path.join(__dirname, '../stored/v1', name), 'utf8');

const { entries, state } = JSON.parse(readFixture('expected.json'));

/** A database of format 1, and its one account. */
export const FORMAT_1 = {
  sql: readFixture('database.sql'),
  token: state.account.token,
  entries,
};

export const pullEntries = async (server, token) => {
  const pulled = [];
  let page = { cursor: '', more: true };
  while (page.more) {
    const response = await server.call(
      'GET',
      `/entries?since=${page.cursor}`,
      undefined,
      token,
    );
    page = response.body;
    pulled.push(...page.entries);
  }
  return pulled;
};

/** Registers Jest hooks that give each test an empty database, and stop the instances that it starts. */
export const setUpDeployment = () => {
  let instances;
  const deployment = {
    startInstance: async (env = {}) => {
      const instance = await startBuiltServer({ ...deployment.env, ...env });
      instances.push(instance);
      return instance;
    },
  };

  beforeAll(async () => {
    buildServerBundle();
    deployment.mailbox = await startMailbox();
    deployment.model = await startModelServer();
  });
  beforeEach(async () => {
    instances = [];
    deployment.database = await createTestDatabase();
    deployment.env = buildProductionEnv(deployment);
  });
  afterEach(async () => {
    await Promise.all(instances.map(instance => instance.stop()));
    await deployment.database.drop();
  });
  afterAll(() =>
    Promise.all([deployment.mailbox.stop(), deployment.model.stop()]),
  );
  return deployment;
};
