import type { GuidanceEvent } from '@yamashiori/core/guidance/events';
import type { HikeState } from '../../storage/hike.storage';
import type { Base } from '../base';
import type { AlertsService } from './alerts.service';
import { alertFor, plainAlert } from './alertWording';
import type { PocketService } from './pocket.service';
import type { LiveHike, Session } from './session';

/** These stay on the screen until dismissed. The screen reads the rest from the state. */
const NOTICES: GuidanceEvent['type'][] = ['sunset', 'turn-back-time', 'in-vehicle', 'low-battery'];

interface Parts {
    session: Session;
    alerts: AlertsService;
    pocket: PocketService;
}

/**
 * The one way in which a hike changes. Alerts go out at once, beside the save, and are crossed off
 * only afterwards: a kill can repeat an alert, but never drop one.
 */
export function createCommit(
    { settings, events, adapters }: Base,
    { session, alerts, pocket }: Parts
) {
    const sending = new WeakMap<GuidanceEvent, Promise<void>>();
    let savesFail = false;

    async function save(hike: LiveHike): Promise<void> {
        const [result] = await Promise.allSettled([session.save(hike)]);
        if (savesFail === (result.status === 'rejected')) return;
        savesFail = !savesFail;
        events.emit('changed', 'hike');
        if (savesFail) await alerts.send(plainAlert(settings.wording(), 'not-saving'));
    }

    async function send(hike: LiveHike, event: GuidanceEvent): Promise<void> {
        const { offeredTripId } = hike.state.guidance;
        const alert = alertFor(settings.wording(), event, adapters.clock.now(), offeredTripId);
        if (alert) await alerts.send(alert);
        hike.state = {
            ...hike.state,
            unsent: hike.state.unsent.filter((other) => other !== event),
        };
        await save(hike);
    }

    /** A screen waits until it is `saved`. A background task must stay until it is `told`. */
    function commit(hike: LiveHike, change: Partial<HikeState>, raised: GuidanceEvent[] = []) {
        const state = { ...hike.state, ...change };
        if (state.guidance.day?.startsAt !== hike.state.guidance.day?.startsAt) state.notices = [];
        for (const event of raised) {
            if (settings.current().alertsOn) state.unsent = [...state.unsent, event];
            if (NOTICES.includes(event.type)) {
                state.notices = [event, ...state.notices.filter(({ type }) => type !== event.type)];
            }
        }
        hike.state = state;
        for (const event of state.unsent) {
            if (!sending.has(event)) sending.set(event, send(hike, event));
        }
        const sent = state.unsent.map((event) => sending.get(event));
        const saved = Promise.all([save(hike), session.isLive(hike) && pocket.refresh(hike)]);
        events.emit('changed', 'hike');
        return { saved, told: Promise.all([saved, ...sent]) };
    }

    return { commit, savesFail: () => savesFail };
}

/** What the use cases of a hike share. */
export type HikeParts = Parts & ReturnType<typeof createCommit>;
