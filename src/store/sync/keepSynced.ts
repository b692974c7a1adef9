import { getPreferences } from '@muhasabah/core';
import { resolveLostDeletion } from '../account/leave';
import { type Watcher, watchState } from '../watchState';
import { selectIsLocked } from './selectors';
import { syncDiary } from './thunks';

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 300_000;

/** Syncs at launch, at sign-in, after a change, on foreground and on reconnect, and retries with backoff. */
export const keepSynced: Watcher = store =>
  watchState(
    store,
    ({ account, device, diary, profile, sync }) => ({
      token: account.token,
      hasEndedTokens: account.endedTokens.length > 0,
      keyId: account.keyId,
      recoveryCode: account.recoveryCode,
      isOnline: device.isOnline,
      foregroundCount: device.foregroundCount,
      localChangeCount: sync.localChangeCount,
      damagedCount: diary.damagedKeys.length,
      profileComplete: profile.profileComplete,
      ...getPreferences(profile),
    }),
    ({ token, hasEndedTokens, isOnline }) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let isStopped = false;

      const attemptSync = async (retryMs: number) => {
        await store.dispatch(resolveLostDeletion());
        const isDone = await store.dispatch(syncDiary());
        if (!isDone && !isStopped && !selectIsLocked(store.getState())) {
          // The jitter keeps phones from all returning at once after an outage.
          timer = setTimeout(
            () => attemptSync(Math.min(retryMs * 2, LAST_RETRY_MS)),
            retryMs * (1 + Math.random() / 2),
          );
        }
      };
      if ((token || hasEndedTokens) && isOnline) {
        attemptSync(FIRST_RETRY_MS);
      }
      return () => {
        isStopped = true;
        clearTimeout(timer);
      };
    },
  );
