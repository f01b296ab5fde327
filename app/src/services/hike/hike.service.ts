import pLimit from 'p-limit';
import type { HikeAction } from '../../interfaces/hike/alerts';
import type { AlertsService } from './alerts.service';
import { createCommit } from './commit';
import { createDrawnTrack } from './drawnTrack';
import type { Given } from './given';
import { readHikeView } from './hikeView';
import { createLifecycleService } from './lifecycle.service';
import { createMarksService } from './marks.service';
import type { MemosService } from './memos.service';
import { createPocketService } from './pocket.service';
import { createReroutingService } from './rerouting.service';
import { createSession } from './session';
import { createTrackingService } from './tracking.service';

const TAPS_REMEMBERED = 20;

export function createHikeService(given: Given, alerts: AlertsService, memos: MemosService) {
    const session = createSession(given.storage);
    const shared = { session, alerts, pocket: createPocketService(given) };
    const parts = { ...shared, ...createCommit(given, shared) };
    const drawn = createDrawnTrack(session);
    const tracking = createTrackingService(given, parts, drawn);
    const marks = createMarksService(given, parts);
    const rerouting = createReroutingService(given, parts);
    const oneTap = pLimit(1);

    const actions: Record<HikeAction, () => Promise<unknown>> = {
        summit: marks.markSummit,
        descent: marks.markDescent,
        mute: marks.muteDetour,
        night: marks.stopForNight,
        resume: marks.resume,
        extend: rerouting.extend,
        savePower: () => given.settings.update({ powerSaving: true }),
    };

    async function press(action: HikeAction, tapId: string): Promise<void> {
        const hike = await session.current();
        if (!hike || hike.state.tapIds.includes(tapId)) return;
        await actions[action]();
        const tapIds = [tapId, ...hike.state.tapIds].slice(0, TAPS_REMEMBERED);
        await parts.commit(hike, { tapIds }).told;
    }

    return {
        ...createLifecycleService(given, parts, tracking, memos),
        ...tracking,
        ...marks,
        ...rerouting,
        view: () => readHikeView(given, parts, drawn),
        /** A button on the lock screen. */
        press: (action: HikeAction, tapId: string) => oneTap(press, action, tapId),
    };
}
