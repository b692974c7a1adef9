import { enterAccount, verifyProvider } from '../../src/store/account/signIn';
import { scanEntries } from '../../src/store/diary/scan';
import { draftChanged } from '../../src/store/drafts/slice';
import { saveDraft } from '../../src/store/drafts/thunks';
import { openStore } from '../../src/store/openStore';
import { replyTyped } from '../../src/store/reflection/slice';
import {
  continueSession,
  finishSession,
  sendReply,
  startSession,
} from '../../src/store/reflection/thunks';
import { syncDiary } from '../../src/store/sync/thunks';
import { createFileActions } from './fileActions';
import { PASSIVE_SERVICES } from './passiveServices';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

const ignore = async () => {};

/** AsyncStorage on a Map, with Android's row limit. `disk.fails(kind, key)` injects faults. */
export const createStorage = disk => {
  const check = (kind, keys) => {
    if (keys.some(key => disk.fails(kind, key))) {
      throw new Error(`The ${kind} failed`);
    }
  };
  const storage = {
    getMany: async keys => {
      check('read', keys);
      return Object.fromEntries(
        keys.map(key => [key, disk.rows.get(key) ?? null]),
      );
    },
    setMany: async rows => {
      check('write', Object.keys(rows));
      if (
        Object.values(rows).some(
          row => Buffer.byteLength(row) > ANDROID_ROW_LIMIT,
        )
      ) {
        throw new Error('Row too big');
      }
      Object.entries(rows).forEach(([key, row]) => disk.rows.set(key, row));
    },
    removeMany: async keys => {
      check('write', keys);
      keys.forEach(key => disk.rows.delete(key));
    },
    getAllKeys: async () => {
      check('list', ['']);
      return [...disk.rows.keys()];
    },
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, row) => storage.setMany({ [key]: row }),
    removeItem: key => storage.removeMany([key]),
  };
  return storage;
};

/** A phone without screens: the app's real store on a disk that outlives each launch. */
export const createPhone = (apiUrl, rows = {}) => {
  let launches = 0;
  let identityToken = `header.${btoa('{"sub":"tester"}')}.signature`;
  const phone = {
    rows: new Map(Object.entries(rows)),
    fails: (_kind, _key) => false,
    now: new Date(2027, 0, 7, 21, 30),
    taps: [],
    keychain: null,

    /** Asking for new services kills the previous launch: it can no longer reach the disk. */
    services: () => {
      const launch = ++launches;
      return {
        ...PASSIVE_SERVICES,
        apiUrl,
        storage: createStorage({
          rows: phone.rows,
          fails: (kind, key) => launch !== launches || phone.fails(kind, key),
        }),
        secrets: {
          readValue: async () => phone.keychain,
          writeValue: async value => {
            if (launch !== launches || phone.fails('write', 'keychain')) {
              throw new Error('The keychain write failed');
            }
            phone.keychain = value;
          },
        },
        now: () => phone.now,
        haptics: {
          saved: () => phone.taps.push('saved'),
          streakGained: () => phone.taps.push('streak'),
        },
        identityProviders: { apple: async () => ({ identityToken }) },
        files: phone.files,
      };
    },
    launch: async () => {
      const store = await openStore(phone.services());
      return Object.assign(phone, {
        store,
        dispatch: store.dispatch,
        state: store.getState,
      });
    },
    writeState: () =>
      phone.dispatch((_dispatch, _getState, tools) => tools.writeState()),
    say: text => {
      phone.dispatch(replyTyped(text));
      return phone.dispatch(sendReply());
    },
    /** Talks up to the Summary, and gives the draft's id. */
    reflect: async text => {
      phone.dispatch(startSession());
      await phone.dispatch(continueSession());
      await phone.say(text);
      await phone.dispatch(finishSession());
      return phone.state().reflection.session.entryId;
    },
    saveAs: (id, body) => {
      phone.dispatch(draftChanged({ id, body }));
      return phone.dispatch(saveDraft(id));
    },
    signIn: async (server, person) => {
      identityToken = await server.issuer.issue('apple', { sub: person });
      await phone.dispatch(
        enterAccount(await phone.dispatch(verifyProvider('apple'))),
      );
    },
    sync: () => phone.dispatch(syncDiary()),
    /** Every entry that the screens can reach, newest first. */
    diary: async () =>
      (
        await phone.dispatch(
          scanEntries(phone.state().diary.keys, batch => batch, ignore),
        )
      ).batches.flat(),
    entriesOnDisk: () =>
      [...phone.rows]
        .filter(([key]) => key.startsWith('entry:'))
        .map(([, row]) => JSON.parse(row).entry),
  };
  return Object.assign(phone, createFileActions(phone));
};
