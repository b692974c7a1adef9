import { seededRandom } from '../../../dev/samples/diary';
import { storedRows } from '../../../dev/samples/storedRows';
import { toComparableEntries } from '../../support/entries';
import { createPhone } from '../../support/phone';
import { getTexts, readTexts, syncAll } from '../phoneActions';
import { createUserActions, readTrashTexts } from './actions';
import { createFaults } from './faults';
import { createTextRegistry, TEXT_PATTERN } from './textRegistry';

const STEP_COUNT = 70;

const getWeightedSteps = (user, faults) =>
  [
    [4, user.writeEntry],
    [9, user.editEntry],
    [2, user.openDraft],
    [2, user.saveDraft],
    [2, user.toggleStar],
    [3, user.deleteEntry],
    [1, user.dismissVersion],
    [1, user.restoreDeleted],
    [14, user.syncDiary],
    [6, user.signIn],
    [1, user.signOut],
    [2, user.keepAsGuest],
    [1, user.deleteAccount],
    [5, user.unlockDiary],
    [1, user.resetDiary],
    [1, faults.syncOnNetwork('offline')],
    [3, faults.syncOnNetwork('losesWriteReplies')],
    [3, faults.interruptSync(user.editEntry)],
    [1, faults.interruptSync(user.deleteEntry)],
    [1, faults.interruptSync(user.signIn)],
    [1, faults.killApp],
    [3, faults.killDuring(user.syncDiary)],
    [1, faults.killDuring(user.signIn)],
    [1, faults.killDuring(user.signOut)],
    [1, faults.killDuring(user.restoreDeleted)],
    [2, faults.changeClock],
    [1, faults.revokeToken],
    [1, faults.damageRow],
    [2, faults.dumpDatabase],
    [2, faults.restoreDatabase],
  ].flatMap(([weight, step]) => Array(weight).fill(step));

/** Signs every phone in as `person`. Resolves to the texts that this person can then reach. */
const expectConvergence = async (
  { server, registry, phones },
  user,
  person,
) => {
  for (const phone of phones) {
    await phone.signIn(server, person);
    // Reading the diary finds its damaged rows.
    await phone.diary();
  }
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
    await user.unlockDiary(phone);
    await syncAll(phone);
  }
  await syncAll(...phones);

  const { body } = await server.call(
    'GET',
    '/entries',
    undefined,
    phones[0].state().account.token,
  );
  if (body.keyId) {
    expect(JSON.stringify(body)).not.toMatch(/Text \d|displayName/);
  }
  const entries = registry.decodeEntries(body.entries, body.keyId);
  const texts = getTexts(entries);
  for (const phone of phones) {
    expect(toComparableEntries(await phone.diary())).toEqual(
      toComparableEntries(entries),
    );
    expect(phone.state().diary.pendingKeys).toEqual([]);
    texts.push(...(await readTrashTexts(phone)));
  }
  registry.expectOnlyOwnTexts(texts, phones[0]);
  return texts;
};

/** Three phones and two people, through a seeded run of edits and faults. */
export const simulateSync = async ({
  seed,
  isEncrypted,
  server,
  query,
  networks,
}) => {
  const random = seededRandom(seed);
  const pickRandom = items => items[Math.floor(random() * items.length)];
  const people = ['first', 'second'];
  const phones = networks.map(network =>
    Object.assign(createPhone(network.url, storedRows({})), { network }),
  );
  const registry = createTextRegistry({ server, query, phones });
  const context = { server, query, phones, people, registry, pickRandom };
  const user = createUserActions(context);
  const faults = createFaults(context, user);

  const weightedSteps = getWeightedSteps(user, faults);
  const steps = Array.from({ length: STEP_COUNT }, () =>
    pickRandom(weightedSteps),
  );
  if (isEncrypted) {
    const { enableEncryption } = user;
    const signInAndEncrypt = async phone => {
      await phone.signIn(server, people[0]);
      await enableEncryption(phone);
    };
    for (const step of [
      signInAndEncrypt,
      faults.killDuring(enableEncryption),
      faults.interruptSync(enableEncryption),
    ]) {
      steps.splice(Math.floor(random() * steps.length), 0, step);
    }
  }

  await query('delete from users; delete from counters');
  const plainUploads = [];
  for (const phone of phones) {
    phone.network.onRequest = body => {
      if (phone.state().account.keyId) {
        plainUploads.push(...(body.match(TEXT_PATTERN) ?? []));
      }
    };
    await phone.launch();
    await user.writeEntry(phone);
    await (random() < 0.8 && phone.signIn(server, people[0]));
  }
  for (const runStep of steps) {
    const phone = pickRandom(phones);
    await runStep(phone);
    registry.expectOnlyOwnTexts(await readTexts(phone), phone);
  }

  const reachableTexts = [];
  for (const person of people) {
    reachableTexts.push(...(await expectConvergence(context, user, person)));
  }
  expect(registry.findMissingTexts(reachableTexts)).toEqual([]);
  expect(plainUploads).toEqual([]);
};
