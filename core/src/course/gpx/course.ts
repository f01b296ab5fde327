import type { Waypoint } from '../../formats/gpx/model';
import { lngLatOf, type Position } from '../../geo/point';
import type { Area } from '../../routing/area';
import { trailsBeneath } from '../../routing/beneath';
import { measureTrack } from '../../track/measure';
import type { Track } from '../../track/model';
import { assembleCourse } from '../assemble';
import { courseConstant } from '../constant';
import { bareLandmark, type Landmark } from '../landmark';
import type { Course } from '../model';
import { heightCoverage } from './line';

/** A line from a file, with what the file says about it. */
export interface Drawing {
    name: string | null;
    line: Position[];
    /** What the ascent is measured on, so that a file has one ascent as a course and as a record. */
    track: Track;
    waypoints: Waypoint[];
}

const WAYPOINT_RADIUS_M = 100;
/** A file with more is a collection of places, and only a well-spaced few become checkpoints. */
const MOST_WAYPOINTS = 60;
/** With heights on less of the line, the ascent is not known. */
const ENOUGH_HEIGHTS = 0.8;

function landmarksFor(area: Area, waypoints: Waypoint[]): Landmark[] {
    return [
        ...area.landmarks.map((mark) => (mark.mountainId ? { ...mark, essential: true } : mark)),
        ...waypoints.map((waypoint) => ({
            ...bareLandmark(lngLatOf(waypoint)),
            name: waypoint.name,
            radiusM: WAYPOINT_RADIUS_M,
            essential: waypoints.length <= MOST_WAYPOINTS,
        })),
    ];
}

/** Heights that the file lacks come from the trails beneath, or stay unknown. */
export function courseOfDrawing(area: Area, drawing: Drawing, id: string): Course {
    const { path, heightsM } = trailsBeneath(area, drawing.line);
    const byTrails = path.line.map(([lon, lat], i): Position => [lon, lat, heightsM[i]]);
    const takesTrails =
        heightCoverage(drawing.line) < ENOUGH_HEIGHTS && heightCoverage(byTrails) >= ENOUGH_HEIGHTS;
    const hasOwn = !takesTrails && drawing.line.some((position) => position[2] !== null);
    const line = hasOwn
        ? path.line.map((position, i) => (position[2] === null ? byTrails[i] : position))
        : byTrails;

    const course = assembleCourse({
        id,
        source: 'gpx',
        title: drawing.name,
        path: { ...path, line },
        landmarks: landmarksFor(area, drawing.waypoints),
    });
    if (takesTrails) return course;
    const { gainM, lossM } = hasOwn ? measureTrack(drawing.track) : { gainM: null, lossM: null };
    const measured = { ...course, gainM, lossM };
    return { ...measured, constant: courseConstant(measured) };
}
