import type { Mountain, Place, PlaceKind, TrailSegment } from '../../catalog/model';
import { interpolate } from '../../geo/line';
import { offsetBy, type Position } from '../../geo/point';
import { mountain } from '../../record/testing/mountains';

/** A made-up landscape. Each point is given in metres: east, north and above the sea. */
export function ground<Name extends string>(points: Record<Name, [number, number, number]>) {
    const names = Object.keys(points);
    const at = (name: Name): Position => {
        const [eastM, northM, eleM] = points[name];
        return [...offsetBy([138, 36], eastM, northM), eleM];
    };
    const between = (from: Name, to: Name, share: number) => interpolate(at(from), at(to), share);
    const located = (name: Name) => ({ id: name, name, lon: at(name)[0], lat: at(name)[1] });
    let lastId = 0;
    return {
        at,
        between,
        trail: (from: Name, to: Name, facts: Partial<TrailSegment> = {}): TrailSegment => ({
            id: ++lastId,
            fromNode: names.indexOf(from),
            toNode: names.indexOf(to),
            kind: 'path',
            closed: false,
            expert: false,
            oneWay: false,
            hazardName: null,
            line: [at(from), ...[0.25, 0.5, 0.75].map((share) => between(from, to, share)), at(to)],
            ...facts,
        }),
        place: (name: Name, kind: PlaceKind): Place => ({
            ...located(name),
            kind,
            reading: null,
            eleM: at(name)[2],
        }),
        mountain: (name: Name, facts: Partial<Mountain> = {}): Mountain =>
            mountain({ ...located(name), elevationM: points[name][2], ...facts }),
    };
}
