import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why the upgrade sheet is open. */
export type UpgradeReason = 'records' | 'mapAreas' | 'sync' | 'browsing';

export const upgradeSlice = createSlice({
    name: 'upgrade',
    initialState: { reason: null as UpgradeReason | null },
    reducers: {
        upgradeOffered: (_state, action: PayloadAction<UpgradeReason>) => ({
            reason: action.payload,
        }),
        upgradeDismissed: () => ({ reason: null }),
    },
});

export const { upgradeOffered, upgradeDismissed } = upgradeSlice.actions;
