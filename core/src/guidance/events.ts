import { z } from 'zod';

const event = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
    z.object({ type: z.literal(type), ...shape });

/** What guidance has to tell the hiker. */
export const guidanceEventSchema = z.discriminatedUnion('type', [
    /** The bearing is from the hiker to the route. */
    event('off-route', { distanceM: z.number(), bearingDeg: z.number() }),
    event('still-off-route', { distanceM: z.number(), bearingDeg: z.number() }),
    event('back-on-route', {}),
    event('poor-signal', {}),
    event('checkpoint', { checkpointId: z.string(), name: z.string().nullable() }),
    event('night-stop', {}),
    event('arrived', {}),
    /** On a round trip, the hiker has left the way up for the way down. */
    event('turned-back', {}),
    /** The hiker is following the route towards its start. */
    event('wrong-way', {}),
    event('side-trip', { name: z.string(), extraMinutes: z.number(), finishAt: z.number() }),
    event('sunset', {
        /**
         * `late-finish`: without rests, the day's walk ends under half an hour before sunset.
         * `late-with-breaks`: with the planned breaks, it ends after sunset.
         * `not-descending`: an hour of daylight is left, and the hiker is not on the way down.
         */
        reason: z.enum(['late-finish', 'late-with-breaks', 'not-descending']),
        sunsetAt: z.number(),
        finishAt: z.number().nullable(),
    }),
    event('turn-back-time', {}),
    event('in-vehicle', {}),
    event('walking-while-resting', {}),
    event('low-battery', {}),
]);
export type GuidanceEvent = z.infer<typeof guidanceEventSchema>;

export type EventOf<Type extends GuidanceEvent['type']> = Extract<GuidanceEvent, { type: Type }>;

/** Each rule returns its new state, and hands what it has to say to the step that called it. */
export type Emit = (event: GuidanceEvent) => void;
