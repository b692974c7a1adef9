import { addDays } from '@muhasabah/core';
import {
  enableEncryption,
  resetEncryptedDiary,
  unlockDiary,
} from '../../../src/store/account/encryption';
import {
  deleteAccount,
  keepDiaryAsGuest,
  signOut,
} from '../../../src/store/account/leave';
import { getEntryKey } from '../../../src/store/diary/keys';
import { dismissVersion, setFavourite } from '../../../src/store/diary/thunks';
import { toDraft } from '../../../src/store/drafts/rules';
import { draftOpened } from '../../../src/store/drafts/slice';
import {
  selectIsLocked,
  selectSyncStatus,
} from '../../../src/store/sync/selectors';
import { deleteEntry, restoreTrashItem } from '../../../src/store/trash/thunks';
import { deriveDiaryKey } from '../../../src/utils/encryption/diaryKey';
import { createRecoveryCode } from '../../../src/utils/encryption/recoveryCode';
import { getTexts, readTexts, writeEntry } from '../phoneActions';

const sortByBody = entries =>
  entries.sort((a, b) => a.body.localeCompare(b.body));

/** The items that the phone's user can see, whatever their age. */
export const readTrash = async phone => {
  const items = await phone.dispatch((_dispatch, _getState, { trash }) =>
    trash.readAll(),
  );
  return items.filter(
    ({ entry }) => entry.ownerId === phone.state().account.userId,
  );
};

export const readTrashTexts = async phone =>
  getTexts((await readTrash(phone)).map(item => item.entry));

/** What a user can do. Each action takes a phone, and does nothing where the app would not offer it. */
export const createUserActions = ({ server, registry, people, pickRandom }) => {
  const withEntry = action => async phone => {
    const entry = pickRandom(
      sortByBody((await phone.diary()).filter(({ deleted }) => !deleted)),
    );
    await (entry && action(phone, entry));
  };
  const withStatus = (isAllowed, action) => phone =>
    isAllowed(selectSyncStatus(phone.state())) && action(phone);
  const hasToken = status => status !== 'guest' && status !== 'ended';

  const saveDraft = async (
    phone,
    id = sortByBody(Object.values(phone.state().drafts))[0]?.id,
  ) => {
    if (id) {
      registry.markRemoved([phone.state().drafts[id].body]);
      await phone.saveAs(id, registry.createText(phone));
    }
  };
  const openDraft = (phone, entry) =>
    phone.dispatch(
      draftOpened(
        toDraft(entry, pickRandom([undefined, ...entry.otherVersions])),
      ),
    );

  return {
    withEntry,
    saveDraft,
    openDraft: withEntry(openDraft),
    writeEntry: phone =>
      writeEntry(
        phone,
        registry.createText(phone),
        addDays('2027-01-07', -pickRandom([0, 1, 2])),
      ),
    editEntry: withEntry((phone, entry) => {
      openDraft(phone, entry);
      return saveDraft(phone, entry.id);
    }),
    toggleStar: withEntry((phone, entry) =>
      phone.dispatch(setFavourite(getEntryKey(entry), !entry.favourite)),
    ),
    deleteEntry: withEntry((phone, entry) => {
      registry.markRemoved(getTexts([entry]));
      return phone.dispatch(deleteEntry(getEntryKey(entry)));
    }),
    dismissVersion: withEntry(async (phone, entry) => {
      const [version] = entry.otherVersions;
      if (version) {
        registry.markRemoved([version.body]);
        await phone.dispatch(dismissVersion(getEntryKey(entry), version.id));
      }
    }),
    restoreDeleted: async phone => {
      const item = pickRandom(await readTrash(phone));
      await (item && phone.dispatch(restoreTrashItem(item.id)));
    },

    syncDiary: phone => phone.sync(),
    signIn: phone =>
      phone.signIn(server, pickRandom([...people, people[0], people[0]])),
    signOut: withStatus(
      status => status !== 'guest',
      phone => phone.dispatch(signOut()),
    ),
    keepAsGuest: withStatus(
      status => status === 'ended',
      async phone => {
        registry.markAsGuestTexts([
          ...(await readTexts(phone)),
          ...(await readTrashTexts(phone)),
        ]);
        await phone.dispatch(keepDiaryAsGuest());
      },
    ),
    deleteAccount: withStatus(hasToken, phone =>
      // Rejects if another phone has already deleted the account.
      registry.destroyCopies(() =>
        phone.dispatch(deleteAccount()).catch(() => {}),
      ),
    ),

    enableEncryption: withStatus(hasToken, phone => {
      const recoveryCode = createRecoveryCode();
      registry.recoveryCodes.set(deriveDiaryKey(recoveryCode).id, recoveryCode);
      return phone.dispatch(enableEncryption(recoveryCode));
    }),
    unlockDiary: phone =>
      selectIsLocked(phone.state()) &&
      phone.dispatch(
        unlockDiary(registry.recoveryCodes.get(phone.state().account.keyId)),
      ),
    resetDiary: withStatus(
      status => status === 'locked',
      phone =>
        registry.destroyCopies(() =>
          phone.dispatch(resetEncryptedDiary()).catch(() => {}),
        ),
    ),
  };
};
