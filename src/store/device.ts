import { allowanceMonthOf, localDateOf, nightOf } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';

const readClock = (moment: Date) => ({
  today: localDateOf(moment),
  tonight: nightOf(moment),
  month: allowanceMonthOf(moment),
  utcOffset: moment.getTimezoneOffset(),
});

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    ...readClock(new Date(0)),
    appState: 'active' as AppStateStatus,
    isOnline: true,
    isStorageFailing: false,
  },
  reducers: {
    clockRead: {
      prepare: (moment: Date) => ({ payload: readClock(moment) }),
      reducer: (
        device,
        { payload }: PayloadAction<ReturnType<typeof readClock>>,
      ) => {
        Object.assign(device, payload);
      },
    },
    appStateChanged: (device, { payload }: PayloadAction<AppStateStatus>) => {
      device.appState = payload;
    },
    connectionChanged: (device, { payload }: PayloadAction<boolean>) => {
      device.isOnline = payload;
    },
    storageFailingChanged: (device, { payload }: PayloadAction<boolean>) => {
      device.isStorageFailing = payload;
    },
  },
});

export const {
  appStateChanged,
  clockRead,
  connectionChanged,
  storageFailingChanged,
} = deviceSlice.actions;
