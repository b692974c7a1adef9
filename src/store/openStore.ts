import { configureStore } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import { createApi } from '../api';
import { createHttp } from '../api/http';
import type { Services } from '../services';
import { createQueue } from '../utils/queue';
import { finishHandover } from './account/handover';
import { clockOffsetMeasured, tokenRefused } from './account/slice';
import { clockRead, storageFailingChanged } from './device';
import { createEntryRows } from './diary/entryRows';
import { openDiary } from './diary/thunks';
import { openStateRow } from './persistence';
import { createProfile, profileChanged } from './profile';
import { completeSavedSession } from './reflection/thunks';
import { rootReducer } from './rootReducer';
import type { ThunkTools } from './types';

/** Resolves once the stored state is loaded. If it cannot be read, nothing is written. */
export const openStore = async (services: Services) => {
  const stateRow = await openStateRow(services.storage, (failed): void => {
    if (failed !== store.getState().device.isStorageFailing) {
      store.dispatch(storageFailingChanged(failed));
    }
  });

  const now = () => services.now().getTime();
  const http = createHttp(services.apiUrl, {
    onServerTime: time => store.dispatch(clockOffsetMeasured(time - now())),
    onTokenRefused: token => store.dispatch(tokenRefused(token)),
  });

  const tools: ThunkTools = {
    services,
    api: createApi(http),
    inSyncTurn: createQueue(),
    rows: createEntryRows(services.storage),
    writeState: async () => {
      await persistor.flush();
      await stateRow.writeNewest();
    },
  };

  const store = configureStore({
    reducer: persistReducer(stateRow.config, rootReducer),
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  store.dispatch(profileChanged(createProfile(services)));
  const diary = await tools.rows.open();

  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () =>
      resolve(started),
    );
  });
  store.dispatch(clockRead(now()));
  if (store.getState().account.handover) {
    await store.dispatch(finishHandover());
  } else {
    store.dispatch(openDiary(diary));
  }
  store.dispatch(completeSavedSession());
  return store;
};

export type AppStore = Awaited<ReturnType<typeof openStore>>;
