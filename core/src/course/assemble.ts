import { cumulativeM } from '../geo/line';
import { distanceM, lngLatOf, type Position } from '../geo/point';
import { figuresOf } from './figures';
import { bareLandmark, type Landmark } from './landmark';
import type { Checkpoint, CheckpointKind, Course } from './model';
import { passingsOf, spaceOut } from './passings';
import { minutesBetween, withVerticesAt, type Path } from './path';

type Heading = Pick<Course, 'id' | 'source'> &
    Partial<
        Pick<Course, 'mountainId' | 'title' | 'titleRomaji' | 'via' | 'difficulty' | 'publisher'>
    >;

export interface CourseParts extends Heading {
    path: Path;
    /** May hold many that the path does not pass. */
    landmarks: readonly Landmark[];
    /** What the ends are called. By default each takes the name of a landmark beside it. */
    start?: Landmark;
    end?: Landmark;
    /** A time for the whole, which is spread over the checkpoints as our estimate is. */
    publishedMinutes?: number;
}

const END_RADIUS_M = 100;
const ARRIVALS: readonly CheckpointKind[] = ['trailhead', 'station', 'ropeway'];

function landmarkAt(position: Position, landmarks: readonly Landmark[]): Landmark {
    let best = bareLandmark(position);
    let bestScore = Infinity;
    for (const landmark of landmarks) {
        const offM = distanceM(position, lngLatOf(landmark));
        if (offM > END_RADIUS_M || (landmark.mountainId && offM > landmark.radiusM)) continue;
        const rank = landmark.name === null ? 4 : ARRIVALS.includes(landmark.kind) ? 0 : 1;
        const score = offM + (rank * END_RADIUS_M) / 3;
        if (score < bestScore) [best, bestScore] = [landmark, score];
    }
    return best;
}

/** Makes a course of a path with two or more vertices. Each checkpoint has a vertex of its own. */
export function assembleCourse(parts: CourseParts): Course {
    const { line } = parts.path;
    const alongM = cumulativeM(line);
    const landmarks = parts.landmarks.map((landmark) =>
        parts.mountainId && landmark.mountainId === parts.mountainId
            ? { ...landmark, essential: true }
            : landmark
    );
    const start = parts.start ?? landmarkAt(line[0], landmarks);
    const end = parts.end ?? landmarkAt(line[line.length - 1], landmarks);
    const stops = spaceOut(
        { landmark: start, atM: 0, offM: 0 },
        { landmark: end, atM: alongM[line.length - 1], offM: 0 },
        passingsOf(line, alongM, landmarks)
    );

    const innerM = stops.slice(1, -1).map((stop) => stop.atM);
    const { path, indexes: inner } = withVerticesAt(parts.path, innerM);
    const indexes = [0, ...inner, path.line.length - 1];
    const minutes = minutesBetween(path, indexes, parts.publishedMinutes);
    const checkpoints = stops.map(({ landmark }, i): Checkpoint => {
        const [lon, lat, eleM] = path.line[indexes[i]];
        return {
            id: `${parts.id}/${i}`,
            name: landmark.name,
            kind: landmark.kind,
            mountainId: landmark.mountainId ?? null,
            lat,
            lon,
            eleM: landmark.eleM ?? (eleM === null ? null : Math.round(eleM)),
            lineIndex: indexes[i],
            segMinutes: minutes[i],
        };
    });

    return {
        id: parts.id,
        source: parts.source,
        mountainId: parts.mountainId ?? null,
        title: parts.title ?? null,
        titleRomaji: parts.titleRomaji ?? null,
        via: parts.via ?? null,
        difficulty: parts.difficulty ?? null,
        publisher: parts.publisher ?? null,
        startTrailheadId: start.placeId ?? null,
        endTrailheadId: end.placeId ?? null,
        startName: start.name,
        endName: end.name,
        ...path,
        checkpoints,
        ...figuresOf({ ...path, checkpoints }),
    };
}
