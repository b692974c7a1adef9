import { configureStore } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import { createApi } from '../api';
import { createHttp } from '../api/http';
import type { Services } from '../services';
import { clockRead, storageFailingChanged } from './device';
import { createEntryRows } from './diary/entryRows';
import { openDiary } from './diary/thunks';
import { openStateRow } from './persistence';
import { newProfile, profileChanged } from './profile';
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

  const tools: ThunkTools = {
    services,
    api: createApi(createHttp(services.apiUrl)),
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

  store.dispatch(clockRead(services.now()));
  store.dispatch(profileChanged(newProfile(services)));
  const listing = await tools.rows.list();

  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () =>
      resolve(started),
    );
  });
  await store.dispatch(openDiary(listing));
  store.dispatch(completeSavedSession());
  return store;
};

export type AppStore = Awaited<ReturnType<typeof openStore>>;
