import type { EventOf, GuidanceEvent } from '@yamashiori/core/guidance/events';
import { parseMountainId } from '@yamashiori/core/routing/sideTrips';
import type { HikeAction, Note } from '../../interfaces/hike/alerts';
import type { Wording } from '../../locales/wording';

/** A later alert on a subject takes the place of the one before. */
export const NOTE_IDS = [
    'route',
    'direction',
    'signal',
    'side-trip',
    'sunset',
    'turn-back',
    'finish',
    'rest',
    'night',
    'battery',
    'storage',
    'test',
] as const;
export type NoteId = (typeof NOTE_IDS)[number];

export interface Alert extends Note {
    id: NoteId;
}

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const buttonsFor = ({ t }: Wording, ...actions: HikeAction[]) =>
    actions.map((action) => ({ action, title: t(`hike.actions.${action}`) }));

export const directionOf = ({ t }: Wording, bearingDeg: number) =>
    t(`hike.compass.${COMPASS[Math.round(bearingDeg / 45) % COMPASS.length]}`);

/** With its unit in words, which a voice reads more surely than a symbol. */
function spokenDistance({ t, format }: Wording, metres: number): string {
    const near = metres < 1000;
    const { symbol, metres: each } = near ? format.heightUnit : format.distanceUnit;
    const amount = near ? Number((metres / each).toPrecision(2)) : (metres / each).toFixed(1);
    return t(`hike.spoken.${symbol}`, { amount });
}

function getSpokenTripName({ names }: Wording, name: string, tripId: string | null): string {
    const mountainId = tripId === null ? null : parseMountainId(tripId);
    return names.getRomaji({ name, mountainId }) ?? name;
}

function sunsetTexts({ t, format }: Wording, event: EventOf<'sunset'>, now: number) {
    const key = now >= event.sunsetAt ? 'after-dark' : event.reason;
    const times = { sunset: format.clock(event.sunsetAt), finish: format.clock(event.finishAt) };
    return { title: t(`hike.alerts.${key}.title`), body: t(`hike.alerts.${key}.body`, times) };
}

const PLAIN_ALERTS = {
    'back-on-route': ['route'],
    'poor-signal': ['signal'],
    'turned-back': ['direction'],
    'wrong-way': ['direction'],
    'turn-back-time': ['turn-back', 'descent'],
    'night-stop': ['night', 'night'],
    arrived: ['finish'],
    'in-vehicle': ['finish'],
    'walking-while-resting': ['rest', 'resume'],
    'low-battery': ['battery', 'savePower'],
    'no-position': ['signal'],
    'not-saving': ['storage'],
    morning: ['rest'],
    test: ['test'],
} satisfies Record<string, [NoteId, ...HikeAction[]]>;

export function plainAlert(wording: Wording, key: keyof typeof PLAIN_ALERTS): Alert {
    const [id, ...actions] = PLAIN_ALERTS[key];
    return {
        id,
        title: wording.t(`hike.alerts.${key}.title`),
        body: wording.t(`hike.alerts.${key}.body`),
        buttons: buttonsFor(wording, ...actions),
    };
}

/** The words for an event, on the screen, on the lock screen and aloud. A checkpoint has none. */
export function alertFor(
    wording: Wording,
    event: GuidanceEvent,
    now: number,
    offeredTripId: string | null = null
): Alert | null {
    const { t, format } = wording;
    switch (event.type) {
        case 'checkpoint':
            return null;
        case 'off-route':
        case 'still-off-route':
            return {
                id: 'route',
                title: t(`hike.alerts.${event.type}.title`),
                body: t('hike.alerts.off-route.body', {
                    distance: spokenDistance(wording, event.distanceM),
                    direction: directionOf(wording, event.bearingDeg),
                }),
                buttons: buttonsFor(wording, 'mute'),
            };
        case 'side-trip':
            return {
                id: 'side-trip',
                title: t('hike.alerts.side-trip.title'),
                body: t('hike.alerts.side-trip.body', {
                    name: getSpokenTripName(wording, event.name, offeredTripId),
                    extra: t('hike.spoken.minutes', { amount: event.extraMinutes }),
                    finish: format.clock(event.finishAt),
                }),
                buttons: buttonsFor(wording, 'extend'),
            };
        case 'sunset':
            return { id: 'sunset', ...sunsetTexts(wording, event, now), buttons: [] };
        default:
            return plainAlert(wording, event.type);
    }
}
