import { getAllowanceMonth, getNight, localDateOf } from '@muhasabah/core';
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
    isOnline: true,
    isStorageFailing: false,
    mayNotify: true,
    mayNotifyOnTime: true,
  },
  reducers: {
    clockRead: (device, { payload: now }: PayloadAction<number>) => {
      Object.assign(device, readClock(new Date(now)));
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
  notificationsChecked,
  storageFailingChanged,
} = deviceSlice.actions;
