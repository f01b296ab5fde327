import type { BaseStandIns } from '../baseStandIns';
import { observable } from '../observable';
import { simulatedAlerts } from './alerts';
import { simulatedMemos } from './memos';
import { USUAL_POCKET } from './pocket';
import { simulatedSensors } from './sensors';

export function createHikeStandIns(base: BaseStandIns, pocket = observable(USUAL_POCKET)) {
    return {
        pocket,
        ...simulatedSensors(base, pocket),
        ...simulatedAlerts(base, pocket),
        ...simulatedMemos(base),
    };
}
