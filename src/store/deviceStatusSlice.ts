import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted } from './sessionSlice';

export interface DeviceStatus {
  isOffline: boolean;
  isInBackground: boolean;
}

const initialState: DeviceStatus = { isOffline: false, isInBackground: false };

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState,
  reducers: {
    connectionLost(status) {
      status.isOffline = true;
    },
    connectionRestored(status) {
      status.isOffline = false;
    },
    backgroundStateChanged(status, { payload }: PayloadAction<boolean>) {
      status.isInBackground = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (status) => {
      status.isOffline = false;
    });
  },
});

export const { backgroundStateChanged, connectionLost, connectionRestored } = deviceStatusSlice.actions;
