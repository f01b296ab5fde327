import type { Course } from '@yamashiori/core/course/model';
import type { Position } from '@yamashiori/core/geo/point';
import { along, fixesAt, roundTrip } from '@yamashiori/core/guidance/testing/walks';
import { newItinerary } from '@yamashiori/core/plan/itinerary';
import { createPhone, launch } from '../../../../../dev/node/simulatedPhone';
import { createWalker } from '../../../../../dev/standins/hike/walker';

/** Lets work that nothing awaits run to its end. */
export const settle = () => new Promise((resolve) => setTimeout(resolve, 0));

/** The app's services on a phone, with no screen. Opening them again is a restart. */
export async function openOn(phone = createPhone()) {
    const { services } = await launch(phone);
    const walker = createWalker(phone, services);
    const visit = (points: Position[]) => walker.deliver(fixesAt(points, phone.clock.now()));
    return {
        phone,
        services,
        walker,
        visit,
        hike: services.hike,
        walk: (...line: Position[]) => visit(along(line)),
        said: () => phone.pocket.get().spoken.map(({ text }) => text),
        start: (course: Course | null) =>
            services.hike.start(course && newItinerary(course, phone.clock.now())),
    };
}

export async function hikeOn(course: Course | null = roundTrip(), phone = createPhone()) {
    const app = await openOn(phone);
    await app.start(course);
    return app;
}
