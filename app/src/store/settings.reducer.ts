import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../storage/settings.storage';

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: { settingsChanged: (_state, action: PayloadAction<Settings>) => action.payload },
});
