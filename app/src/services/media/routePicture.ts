import { boundsOf, padBounds } from '@yamashiori/core/geo/bounds';
import { lngLatOf } from '@yamashiori/core/geo/point';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { Refusal } from '@yamashiori/core/refusal';
import {
    frameAround,
    metresPerPoint,
    projectionOf,
    type MapFrame,
    type Size,
} from '@yamashiori/core/tiles/mercator';
import { linesOf, pointCount } from '@yamashiori/core/track/lines';
import type { Track } from '@yamashiori/core/track/model';
import { walkedParts } from '@yamashiori/core/track/rides';
import { thinTrack } from '@yamashiori/core/track/thin';
import type { Base } from '../base';
import type { LogbookServices } from '../logbook';
import type { MapServices } from '../maps';

export type PictureSources = Base & LogbookServices & MapServices;

interface Hike {
    record: HikeRecord;
    track: Track;
}

const SPACING_PIXELS = 2;
const MARGIN_M = { roundTrack: 50, roundSummit: 1200 };

function drawnIn(frame: MapFrame, track: Track) {
    const drawn = thinTrack(track, SPACING_PIXELS * metresPerPoint(frame.center[1], frame.zoom));
    return { drawn, lines: linesOf(drawn).map((line) => line.map(projectionOf(frame))) };
}

export async function hikeToShare({ records }: PictureSources, recordId: string): Promise<Hike> {
    const record = await records.get(recordId);
    if (!record) throw new Refusal('logbook.errors.gone');
    if (record.state === 'draft') throw new Refusal('media.errors.draft');
    const recorded = await records.track(recordId);
    // A ropeway ride is in none of the record's figures, so it is not drawn as walked either.
    const track = record.source === 'photo' ? recorded : walkedParts(recorded);
    return { record, track: track.filter((segment) => segment.length > 0) };
}

/** A hike over its map, in pixels. Without a track it shows the mountains; without either, null. */
export async function routePicture(
    { catalog, mapPicture }: PictureSources,
    { record, track }: Hike,
    size: Size
) {
    const idsOf = (mountains: HikeRecord['mountains']) =>
        mountains.flatMap(({ mountainId }) => mountainId ?? []);
    const tops = (await catalog.mountains(idsOf(record.mountains))).map((mountain) => ({
        mountain,
        place: lngLatOf(mountain.hikersTop ?? mountain),
    }));
    if (track.length === 0 && tops.length === 0) return null;

    const bounds =
        track.length > 0
            ? padBounds(boundsOf(linesOf(track).flat()), MARGIN_M.roundTrack)
            : padBounds(boundsOf(tops.map(({ place }) => place)), MARGIN_M.roundSummit);
    const { frame, ...map } = await mapPicture.of(bounds, size);
    const project = projectionOf(frame);
    const { drawn, lines } = drawnIn(frame, track);
    const reached = new Set(idsOf(record.mountains.filter(({ summited }) => summited)));
    return {
        drawn,
        project,
        view: { ...map, lines },
        summits: tops
            .filter(({ mountain }) => reached.has(mountain.id))
            .map(({ mountain, place }) => ({ mountain, at: project(place) })),
    };
}

export const OUTLINE_SIDE = 200;

/** The track's shape alone, filling a square. It needs no map, so it never waits for one. */
export function routeOutline(track: Track) {
    if (pointCount(track) < 2) return [];
    const bounds = padBounds(boundsOf(linesOf(track).flat()), 1);
    const frame = frameAround(bounds, { width: OUTLINE_SIDE, height: OUTLINE_SIDE }, Infinity);
    return drawnIn(frame, track).lines;
}
