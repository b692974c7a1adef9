import { randomUUID } from 'node:crypto';
import { sampleEntries } from '../../dev/samples/diary';
import { storedRows } from '../../dev/samples/storedRows';
import { startFlakyNetwork } from '../support/flakyNetwork';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/server';

/** Registers the hooks that give a test file one server, and each test its own network. */
export const setUpBackend = () => {
  const backend = {};
  beforeAll(async () => {
    backend.server = await startTestServer();
  });
  beforeEach(async () => {
    backend.network = await startFlakyNetwork(backend.server.url);
  });
  afterEach(() => backend.network.stop());
  afterAll(() => backend.server.stop());

  const launchPhone = (count = 0, profile = {}) => {
    const entries = sampleEntries({ count, lastNight: '2027-01-06' });
    return createPhone(
      backend.network.url,
      storedRows({ entries, profile }),
    ).launch();
  };

  const signInPhone = async (person, count = 0, profile = {}) => {
    const phone = await launchPhone(count, profile);
    await phone.signIn(backend.server, person);
    await phone.sync();
    return phone;
  };

  const signInTwoPhones = async count => {
    const person = randomUUID();
    return [
      await signInPhone(person, count),
      await signInPhone(person),
      person,
    ];
  };

  const fetchPage = async phone =>
    (
      await backend.server.call(
        'GET',
        '/entries',
        undefined,
        phone.state().account.token,
      )
    ).body;

  return { backend, launchPhone, signInPhone, signInTwoPhones, fetchPage };
};
