import { combineSlices } from '@reduxjs/toolkit';
import { deviceSlice } from './device-slice';
import { noticeSlice } from './notice-slice';
import { profileSlice } from './profile/slice';
import { readerSlice } from './reader/slice';
import { settingsSlice } from './settings/slice';
import { shopSlice } from './shop/slice';
import { storySlice } from './story/slice';
import { syncSlice } from './sync/slice';

export const rootReducer = combineSlices(
  deviceSlice,
  noticeSlice,
  profileSlice,
  readerSlice,
  settingsSlice,
  shopSlice,
  storySlice,
  syncSlice,
);
