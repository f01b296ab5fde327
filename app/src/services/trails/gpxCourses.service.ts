import { courseOfDrawing } from '@yamashiori/core/course/gpx/course';
import { lineToFollow } from '@yamashiori/core/course/gpx/line';
import { walksIn, type Walk } from '@yamashiori/core/course/gpx/walks';
import type { Course } from '@yamashiori/core/course/model';
import { readGpxFile } from '@yamashiori/core/formats/gpx/read';
import type { Pacing } from '@yamashiori/core/formats/pacing';
import type { SourceFile } from '@yamashiori/core/formats/sourceFile';
import { distanceM, lngLatOf } from '@yamashiori/core/geo/point';
import { Refusal } from '@yamashiori/core/refusal';
import { ON_TRAIL_M } from '@yamashiori/core/routing/ways';
import { trackOf } from '@yamashiori/core/track/lines';
import type { Track } from '@yamashiori/core/track/model';
import { cumulativeM } from '@yamashiori/core/geo/line';
import type { Base } from '../base';
import type { Areas } from './areas';
import { withMainMountain } from './mainMountain';
import type { RoutingService } from './routing.service';

/** A route that a file offers. */
export interface GpxChoice {
    name: string;
    /** Set for a recording with gaps: one of its parts, or all of them joined along trails. */
    part: number | 'joined' | null;
    distanceM: number;
    course(): Promise<Course>;
}

const MOST_CHOICES = 100;
const LONGEST_KM = 1500;
const WIDEST_GAP_M = 5000;
/** A trail that is longer than this for its gap is not the way that was walked. */
const MOST_WINDING = 3;

export function createGpxCoursesService(
    { catalog, adapters }: Base,
    areas: Areas,
    routing: RoutingService
) {
    /** The parts with the trails between them, or null if a gap would cross open ground. */
    async function joinAlongTrails(parts: Track[]): Promise<Track | null> {
        const joined = [...parts[0]];
        for (const part of parts.slice(1)) {
            const before = joined[joined.length - 1];
            const from = lngLatOf(before[before.length - 1]);
            const to = lngLatOf(part[0][0]);
            const gapM = distanceM(from, to);
            const bridge = gapM <= WIDEST_GAP_M && (await routing.between(from, to));
            if (!bridge || bridge.distanceM > MOST_WINDING * gapM) return null;
            const { line } = bridge;
            if (
                Math.max(distanceM(from, line[0]), distanceM(to, line[line.length - 1])) >
                ON_TRAIL_M
            )
                return null;
            joined.push(...trackOf(line), ...part);
        }
        return joined;
    }

    async function choicesOf({ track, parts, waypoints }: Walk, name: string) {
        function choice(part: GpxChoice['part'], followed: Track, measured = followed): GpxChoice {
            const line = lineToFollow(followed);
            const lengthM = cumulativeM(line)[line.length - 1];
            async function course() {
                if (lengthM > LONGEST_KM * 1000)
                    throw new Refusal('trails.errors.gpxTooLong', { limitKm: LONGEST_KM });
                const drawing = { name, line, track: measured, waypoints };
                const area = await areas.along(line);
                return withMainMountain(
                    catalog,
                    courseOfDrawing(area, drawing, adapters.ids.uuid())
                );
            }
            return { name, part, distanceM: lengthM, course };
        }
        if (parts.length === 1) return [choice(null, parts[0], track)];
        const joined = await joinAlongTrails(parts);
        const each = parts.map((part, index) => choice(index + 1, part));
        return joined ? [choice('joined', joined), ...each] : each;
    }

    /** At least one. A file that cannot be read is refused with its line and column. */
    async function choicesIn(file: SourceFile, pacing?: Pacing): Promise<GpxChoice[]> {
        const walks = walksIn(await readGpxFile(file, pacing));
        if (walks.length === 0) throw new Refusal('trails.errors.gpxNoRoute');
        if (walks.reduce((sum, walk) => sum + walk.parts.length, 0) > MOST_CHOICES)
            throw new Refusal('trails.errors.gpxTooMany', { limit: MOST_CHOICES });
        const choices: GpxChoice[] = [];
        for (const walk of walks)
            choices.push(...(await choicesOf(walk, walk.name ?? file.name.replace(/\.gpx$/i, ''))));
        return choices;
    }

    return {
        choicesIn,
        /** The longest route in a file. */
        async fromFile(file: SourceFile): Promise<Course> {
            const choices = await choicesIn(file);
            return choices.sort((a, b) => b.distanceM - a.distanceM)[0].course();
        },
    };
}
