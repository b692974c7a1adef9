import { configureStore } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import { createApi } from '../api';
import { createHttp } from '../api/http';
import type { Services } from '../services';
import { createCoalescingQueue } from '../utils/queue';
import { createHeldRows } from './account/heldRows';
import { finishOwnerMigration } from './account/ownerMigration';
import {
  type Account,
  clockOffsetMeasured,
  tokenRefused,
} from './account/slice';
import { clockRead, storageFailingChanged } from './device';
import { createEntryRows } from './diary/entryRows';
import { openDiary } from './diary/thunks';
import { dropUnchangedDrafts } from './drafts/unsaved';
import { createPersistConfig } from './persistence/persistConfig';
import { completeSavedSession } from './reflection/thunks';
import { rootReducer } from './rootReducer';
import { createSearchIndex } from './search/searchIndex';
import { createTrashRows } from './trash/trashRows';
import type { ThunkTools } from './types';

/** Resolves once the stored state is loaded. If the disk cannot be read, nothing is written. */
export const openStore = async (services: Services) => {
  const getAccount = (): Account => store.getState().account;
  const getTime = () => services.now().getTime();

  const rows = createEntryRows(services.storage);
  const diary = await rows.open();
  const persistence = await createPersistConfig(services, diary, {
    getAccount,
    onWrite: (hasFailed): void => {
      if (hasFailed !== store.getState().device.isStorageFailing) {
        store.dispatch(storageFailingChanged(hasFailed));
      }
    },
  });

  const http = createHttp(services.apiUrl, {
    getToken: () => getAccount().token,
    onServerTime: time => store.dispatch(clockOffsetMeasured(time - getTime())),
    onTokenRefused: token => store.dispatch(tokenRefused(token)),
  });

  const tools: ThunkTools = {
    services,
    api: createApi(http),
    rows,
    held: createHeldRows(services.storage),
    searchIndex: createSearchIndex(),
    trash: createTrashRows(services.storage),
    scheduleSync: createCoalescingQueue(),
    writeState: async () => {
      await persistor.flush();
      await persistence.writeNewestRow();
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistence.config, rootReducer),
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(tools.searchIndex.middleware),
  });

  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () =>
      resolve(started),
    );
  });
  store.dispatch(clockRead(getTime()));
  if (getAccount().ownerMigration) {
    await store.dispatch(finishOwnerMigration());
  } else {
    store.dispatch(openDiary(diary));
  }
  store.dispatch(completeSavedSession());
  await store.dispatch(dropUnchangedDrafts());
  return store;
};

export type AppStore = Awaited<ReturnType<typeof openStore>>;
