import { getEntryKey } from '../../../src/store/diary/keys';
import { takeSnapshot } from '../../support/databaseSnapshots';

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_IN_HOURS = [-48, -1, 0, 1, 48, 5 * 365 * 24];

/** What can go wrong. Each fault takes a phone, or wraps an action that does. */
export const createFaults = (
  { server, query, registry, pickRandom },
  { withEntry },
) => {
  let restoreSnapshot;

  const killApp = phone => {
    phone.fails = () => false;
    return phone.launch();
  };

  return {
    killApp,
    killDuring: action => async phone => {
      let remainingWrites = pickRandom([0, 1, 2, 3, 5, 8, 13]);
      phone.fails = kind => kind === 'write' && remainingWrites-- <= 0;
      await Promise.resolve(action(phone)).catch(() => {});
      await killApp(phone);
    },
    syncOnNetwork: mode => async phone => {
      phone.network.mode = mode;
      await phone.sync();
      phone.network.mode = 'online';
    },
    interruptSync: action => async phone => {
      let remainingResponses = pickRandom([0, 1]);
      let interruption;
      phone.network.beforeReply = () =>
        remainingResponses-- === 0 && (interruption = action(phone));
      await phone.sync();
      remainingResponses = -1;
      await interruption;
    },
    changeClock: phone => {
      phone.now = new Date(
        Date.now() + pickRandom(CLOCK_ERRORS_IN_HOURS) * HOUR_MS,
      );
    },
    revokeToken: phone =>
      server.call('POST', '/auth/sign-out', {}, phone.state().account.token),
    damageRow: withEntry((phone, entry) =>
      registry.destroyCopies(() =>
        phone.rows.set(`entry:${getEntryKey(entry)}`, '{"version":2,"ent'),
      ),
    ),
    dumpDatabase: async () => {
      restoreSnapshot = await takeSnapshot(query);
    },
    restoreDatabase: () =>
      restoreSnapshot && registry.destroyCopies(restoreSnapshot),
  };
};
