import { addDays } from '@muhasabah/core';
import { notificationsChecked } from './device';
import { selectNightState } from './nights';
import type { AsyncThunk, RootState } from './types';
import { type Watcher, watchState } from './watchState';

// After a flight west, tomorrow can be saved already.
const selectSavedNights = (state: RootState) => {
  const { tonight } = state.device;
  return [tonight, addDays(tonight, 1)].filter(
    night => !selectNightState(state, night).allowsSession,
  );
};

const selectIsReminderOn = ({ profile }: RootState) =>
  profile.profileComplete && profile.reminderEnabled;

export const selectIsReminderBlocked = ({
  profile,
  device,
}: RootState): boolean => profile.reminderEnabled && !device.mayNotify;

const rescheduleReminders =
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
    await (selectIsReminderOn(state)
      ? reminders.schedule(reminderTime, language, {
          savedNights: selectSavedNights(state),
          calendar: state.profile,
        })
      : reminders.cancel());
  };

// Every return to the foreground reschedules, which retries a failure.
const ignoreFailure = () => {};

export const requestNotificationPermission =
  (): AsyncThunk =>
  (dispatch, _, { services }) =>
    services.reminders
      .requestPermission()
      .then(() => dispatch(rescheduleReminders()))
      .catch(ignoreFailure);

export const keepRemindersPlanned: Watcher = store =>
  watchState(
    store,
    state => [
      selectIsReminderOn(state),
      selectSavedNights(state).join(),
      state.profile.reminderTime,
      state.profile.language,
      state.profile.countryCode,
      state.profile.hijriCorrections,
      state.profile.showsAllSacredDates,
      state.device.tonight,
      state.device.utcOffset,
      state.device.foregroundCount,
    ],
    () => {
      store.dispatch(rescheduleReminders()).catch(ignoreFailure);
    },
  );
