import { readGpxFile } from '@yamashiori/core/formats/gpx/read';
import type { SourceFile } from '@yamashiori/core/formats/sourceFile';
import type { Fix } from '@yamashiori/core/guidance/fix';
import { Refusal } from '@yamashiori/core/refusal';
import { stepM } from '@yamashiori/core/track/lines';

const MS_PER_METRE = 1200;
const LEAST_STEP_MS = 5000;

/**
 * A GPX file's points as fixes. Those without times are walked at 3 km/h, from `startAt`. Guidance
 * ignores a fix that is no newer than the last, so a repeated or earlier time is moved just past it.
 */
export async function recordedFixes(file: SourceFile, startAt: number): Promise<Fix[]> {
    const { tracks, routes } = await readGpxFile(file);
    const recorded = tracks.flatMap(({ track }) => track.flat());
    const points = recorded.length > 0 ? recorded : routes.flatMap((route) => route.points);
    if (points.length === 0) throw new Refusal('trails.errors.gpxNoRoute');
    let at = points.find(({ t }) => t !== null)?.t ?? startAt;
    return points.map((point, i) => {
        const walkMs = i > 0 ? Math.round(stepM(points[i - 1], point) * MS_PER_METRE) : 0;
        at = Math.max(point.t ?? at + Math.max(LEAST_STEP_MS, walkMs), i > 0 ? at + 1 : -Infinity);
        return { at, lat: point.lat, lon: point.lon, eleM: point.ele, accuracyM: null };
    });
}
