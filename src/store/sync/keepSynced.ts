import { type Watcher, watchState } from '../watchState';
import { sync } from './thunks';

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 300_000;

/** Syncs at launch, at sign-in, after a change, on foreground and on reconnect, and retries with backoff. */
export const keepSynced: Watcher = store =>
  watchState(
    store,
    state => ({
      token: state.account.token,
      isOnline: state.device.isOnline,
      foregroundCount: state.device.foregroundCount,
      localChanges: state.sync.localChanges,
    }),
    ({ token, isOnline }) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let isStopped = false;

      const attempt = async (retryMs: number) => {
        if (!(await store.dispatch(sync())) && !isStopped) {
          // The jitter keeps phones from all returning at once after an outage.
          timer = setTimeout(
            () => attempt(Math.min(retryMs * 2, LAST_RETRY_MS)),
            retryMs * (1 + Math.random() / 2),
          );
        }
      };
      if (token && isOnline) {
        attempt(FIRST_RETRY_MS);
      }
      return () => {
        isStopped = true;
        clearTimeout(timer);
      };
    },
  );
