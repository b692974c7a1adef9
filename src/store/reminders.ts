import { addDays } from '@muhasabah/core';
import { notificationsChecked } from './device';
import { getKeyDate, getKeysBetween } from './diary/keys';
import type { AsyncThunk, RootState } from './types';
import { type Watcher, watchState } from './watchState';

// After a flight west, tomorrow can be saved already.
const savedNightsOf = ({ diary, device: { tonight } }: RootState) =>
  getKeysBetween(diary.keys, tonight, addDays(tonight, 1)).map(getKeyDate);

const wantsReminders = ({ profile }: RootState) =>
  profile.profileComplete && profile.reminderEnabled;

export const selectIsReminderBlocked = ({
  profile,
  device,
}: RootState): boolean => profile.reminderEnabled && !device.mayNotify;

const replan =
  (): AsyncThunk =>
  async (dispatch, getState, { services: { reminders } }) => {
    dispatch(
      notificationsChecked({
        mayNotify: await reminders.hasPermission(),
        mayNotifyOnTime: (await reminders.exactTiming?.isAllowed()) ?? true,
      }),
    );
    const state = getState();
    const { reminderTime, language } = state.profile;
    await (wantsReminders(state)
      ? reminders.schedule(reminderTime, language, savedNightsOf(state))
      : reminders.cancel());
  };

// A failure is put right by the next plan, which every return to the app makes.
const ignoreFailure = () => {};

export const askForNotifications =
  (): AsyncThunk =>
  (dispatch, _, { services }) =>
    services.reminders
      .requestPermission()
      .then(() => dispatch(replan()))
      .catch(ignoreFailure);

export const keepRemindersPlanned: Watcher = store =>
  watchState(
    store,
    state => [
      wantsReminders(state),
      savedNightsOf(state).join(),
      state.profile.reminderTime,
      state.profile.language,
      state.device.tonight,
      state.device.utcOffset,
      state.device.foregroundCount,
    ],
    () => {
      store.dispatch(replan()).catch(ignoreFailure);
    },
  );
