import type { Checkpoint } from '../../course/model';
import { offsetBy, type LngLat } from '../../geo/point';
import type { MappedCourse } from '../area';

export const YARI: LngLat = [137.6476, 36.342];

/** A climb to a summit `atKm` east of Yari, from a start `fromKm` north of that summit. */
export function climb(title: string, { atKm = 0, fromKm = -1 } = {}): MappedCourse {
    const [lon, lat] = offsetBy(YARI, atKm * 1000, 0);
    return {
        title,
        titleRomaji: null,
        startName: null,
        mountainId: title,
        line: [
            [...offsetBy([lon, lat], 0, fromKm * 1000), null],
            [lon, lat, null],
        ],
        checkpoints: [{ kind: 'summit', mountainId: title, lon, lat } as Checkpoint],
    };
}
