import type { BaseStandIns } from '../../standins/baseStandIns';
import { createSafekeepingStandIns } from '../../standins/safekeeping';
import { remembered } from '../remembered';

export function createBrowserSafekeepingAdapters(base: BaseStandIns) {
    const standIns = createSafekeepingStandIns(base);
    remembered('store', standIns.billing.state);
    remembered('cloud', standIns.syncStore.state);
    return standIns;
}
