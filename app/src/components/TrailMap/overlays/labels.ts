import type { PlaceKind } from '@yamashiori/core/catalog/model';
import type { Checkpoint, CheckpointKind } from '@yamashiori/core/course/model';
import { distanceM, lngLatOf } from '@yamashiori/core/geo/point';
import { MAP_FONT, type MapLayer } from '../../../interfaces/maps/mapView';
import type { Wording } from '../../../locales/wording';
import type { DrawnTrail, Scenery } from '../../../services/maps/scenery.service';
import { mapColors } from '../../../theme/mapColors';
import { overlayOf, pointFeature } from './drawing';

/** The zoom from which each kind of place is drawn. Where two collide, the earlier kind wins. */
const SHOWN_FROM: Record<PlaceKind, number> = {
    hut: 11,
    trailhead: 12,
    ropeway: 11,
    station: 11,
    camp: 12,
    pass: 12,
    water: 12,
    parking: 14,
    bus: 14,
    junction: 14,
};
const SHOWN_FROM_WHEN_BOLD = { ...SHOWN_FROM, hut: 10, trailhead: 11, parking: 11, bus: 11 };
const KINDS_BY_RANK = Object.keys(SHOWN_FROM);
const SAME_PLACE_M = 300;
const CLOSE_UP_ZOOM = 12;
/** How many summits, the best known first, come before huts. Round a distant route, only they show. */
const LANDMARKS = 20;

/** Labels have sources of their own: one that waits for a glyph then holds up no line. */
function labelLayers(level: 'places' | 'checkpoints', textSize: number): MapLayer[] {
    return [
        {
            type: 'symbol',
            beforeId: level,
            layout: {
                'symbol-sort-key': ['get', 'rank'],
                'icon-image': ['get', 'icon'],
                'text-field': ['get', 'label'],
                'text-font': ['literal', [MAP_FONT]],
                'text-size': textSize,
                'text-max-width': 9,
                'text-line-height': 1.1,
                'text-variable-anchor': ['literal', ['left', 'right', 'top', 'bottom']],
                'text-radial-offset': 13 / textSize,
                'text-justify': 'auto',
                'text-optional': true,
            },
            paint: {
                'text-color': level === 'places' ? mapColors.summit : mapColors.ink,
                'text-halo-color': mapColors.halo,
                'text-halo-width': 1.5,
            },
        },
    ];
}

const iconOf = (kind: CheckpointKind) => (kind === 'junction' ? 'waypoint' : kind);

/** One sign for each named hazard, in the middle of its longest segment. */
function hazardSigns(trails: readonly DrawnTrail[], rank: number) {
    const longest = new Map<string, DrawnTrail>();
    for (const trail of trails) {
        const name = trail.closed || trail.expert ? trail.hazardName : null;
        if (name && trail.line.length > (longest.get(name)?.line.length ?? 0))
            longest.set(name, trail);
    }
    return [...longest].map(([label, { line, closed }]) =>
        pointFeature(line[line.length >> 1], { icon: closed ? 'closed' : 'expert', label, rank })
    );
}

interface Lettering {
    wording: Wording;
    textSize: number;
}

/** Summits, places and hazards, apart from those that the route marks as its checkpoints. */
export function placesOverlay(
    { mountains, places, trails, zoom }: Scenery,
    checkpoints: readonly Checkpoint[],
    bold: boolean,
    { wording: { names, format }, textSize }: Lettering
) {
    const shownFrom = bold ? SHOWN_FROM_WHEN_BOLD : SHOWN_FROM;
    const isCloseUp = zoom >= CLOSE_UP_ZOOM;
    const summits = (bold || isCloseUp ? mountains : mountains.slice(0, LANDMARKS))
        .filter(({ id }) => !checkpoints.some(({ mountainId }) => mountainId === id))
        .map((mountain, index) => {
            const isLandmark = index < LANDMARKS;
            const rank = isLandmark ? index : index + 1 + KINDS_BY_RANK.length;
            const height =
                isCloseUp || (bold && isLandmark) ? `\n${format.height(mountain.elevationM)}` : '';
            const label = names.mountain(mountain) + height;
            return pointFeature(lngLatOf(mountain), { icon: 'summit', label, rank });
        });
    const others = places
        .filter(({ kind, name }) => zoom >= shownFrom[kind] && (name || kind !== 'junction'))
        .filter(
            (place) =>
                !checkpoints.some(
                    (checkpoint) =>
                        checkpoint.name === place.name &&
                        distanceM(lngLatOf(checkpoint), lngLatOf(place)) < SAME_PLACE_M
                )
        )
        .map((place) =>
            pointFeature(lngLatOf(place), {
                icon: place.kind === 'junction' ? 'pass' : place.kind,
                label: (zoom > shownFrom[place.kind] && place.name) || '',
                rank: LANDMARKS + 1 + KINDS_BY_RANK.indexOf(place.kind),
            })
        );
    return overlayOf(`places-${textSize}`, labelLayers('places', textSize - 1), [
        ...summits,
        ...(bold || isCloseUp ? hazardSigns(trails, LANDMARKS) : []),
        ...others,
    ]);
}

export function checkpointsOverlay(
    checkpoints: readonly Checkpoint[],
    { wording: { format }, textSize }: Lettering
) {
    const last = checkpoints.length - 1;
    const features = checkpoints.flatMap((checkpoint, index) => {
        const { kind, name, eleM, lon, lat } = checkpoint;
        if (checkpoints.findIndex((other) => other.lon === lon && other.lat === lat) < index)
            return [];
        const isSummit = kind === 'summit';
        const end = (index === 0 && 'start') || (index === last && !isSummit && 'finish');
        const height = isSummit && eleM !== null && format.height(eleM);
        return pointFeature([lon, lat], {
            icon: end || iconOf(kind),
            label: [name, height].filter(Boolean).join('\n'),
            rank: [end, isSummit, kind === 'hut', name, true].findIndex(Boolean),
        });
    });
    return overlayOf(`checkpoints-${textSize}`, labelLayers('checkpoints', textSize), features);
}
