import {
  getAllowanceMonth,
  getNight,
  type LocalDate,
  localDateOf,
} from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const readClock = (moment: Date) => ({
  today: localDateOf(moment),
  tonight: getNight(moment),
  hour: moment.getHours(),
  month: getAllowanceMonth(moment),
  utcOffset: moment.getTimezoneOffset(),
});

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    ...readClock(new Date(0)),
    /** How often the app has returned to the foreground since launch. */
    foregroundCount: 0,
    /** The night that the user chose on Home this morning. */
    chosenNight: null as LocalDate | null,
    isOnline: true,
    isStorageFailing: false,
    mayNotify: true,
    mayNotifyOnTime: true,
  },
  reducers: {
    clockRead: (device, { payload: now }: PayloadAction<number>) => {
      const clock = readClock(new Date(now));
      if (clock.tonight !== device.tonight) {
        device.chosenNight = null;
      }
      Object.assign(device, clock);
    },
    nightChosen: (device, { payload }: PayloadAction<LocalDate>) => {
      device.chosenNight = payload;
    },
    foregrounded: device => {
      device.foregroundCount += 1;
    },
    connectionChanged: (device, { payload }: PayloadAction<boolean>) => {
      device.isOnline = payload;
    },
    storageFailingChanged: (device, { payload }: PayloadAction<boolean>) => {
      device.isStorageFailing = payload;
    },
    notificationsChecked: (
      device,
      {
        payload,
      }: PayloadAction<{ mayNotify: boolean; mayNotifyOnTime: boolean }>,
    ) => {
      Object.assign(device, payload);
    },
  },
});

export const {
  clockRead,
  connectionChanged,
  foregrounded,
  nightChosen,
  notificationsChecked,
  storageFailingChanged,
} = deviceSlice.actions;
