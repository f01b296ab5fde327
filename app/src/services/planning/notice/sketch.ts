import { lngLatOf, type LngLat } from '@yamashiori/core/geo/point';
import type { Itinerary } from '@yamashiori/core/plan/model';
import { placesOf } from '@yamashiori/core/plan/places';
import { MARK_RADIUS, placeMarks } from '@yamashiori/core/plan/sketchMarks';
import type { EscapeRoute } from '@yamashiori/core/routing/escapes';
import { drawnLine } from '@yamashiori/core/tiles/drawnLine';
import { metresPerPoint, projectionOf, type MapFrame } from '@yamashiori/core/tiles/mercator';
import type { MapPicture } from '../../maps/mapPicture.service';
import { html } from './markup';
import type { Voice } from './voice';

export const SKETCH_SIZE = { width: 900, height: 600 };
const SCALE_BARS_KM = [50, 20, 10, 5, 2, 1, 0.5, 0.2];

const polyline = (kind: string, points: number[][]) =>
    html`<polyline
        class="${kind}"
        points="${points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}"
    />`;

function scaleAndNorth({ width, height }: MapFrame, pointM: number) {
    const km = SCALE_BARS_KM.find((length) => (length * 1000) / pointM < width / 4) ?? 0.1;
    return html`
        <path
            d="M20 ${height - 26} v6 h${(km * 1000) / pointM} v-6"
            fill="none"
            stroke="#000"
            stroke-width="2"
        />
        <text class="halo" x="26" y="${height - 27}">${km} km</text>
        <path d="M30 36 l8 28 l-8 -7 l-8 7 z" />
        <text class="halo" x="30" y="30" text-anchor="middle">N</text>
    `;
}

function marks(plan: Itinerary, escapes: EscapeRoute[], frame: MapFrame) {
    const project = projectionOf(frame);
    const { places, placeIndexes } = placesOf(plan.checkpoints);
    const keyPlaces = placeIndexes.filter((_place, index) => {
        const { kind, nextDayStart } = plan.checkpoints[index];
        return (
            index === 0 || index === placeIndexes.length - 1 || kind === 'summit' || nextDayStart
        );
    });
    const wanted = [
        ...places.map((place, index) => ({
            at: project(lngLatOf(place)),
            sign: String(index + 1),
            name: keyPlaces.includes(index) ? place.name : null,
        })),
        ...escapes.map(({ course }, index) => ({
            at: project(course.line[course.line.length - 1]),
            sign: escapeSign(index),
            name: course.endName,
        })),
    ];
    return placeMarks(wanted, frame).map(
        ({ at, sign, name, centre: [x, y], side }) => html`
            <path d="M${at.join(' ')} L${x} ${y}" stroke="#000" />
            <circle cx="${at[0]}" cy="${at[1]}" r="3.5" stroke="#fff" />
            <circle cx="${x}" cy="${y}" r="${MARK_RADIUS}" fill="#fff" stroke="#000" />
            <text x="${x}" y="${y + 5}" text-anchor="middle">${sign}</text>
            <text
                class="halo"
                x="${x + side * (MARK_RADIUS + 3)}"
                y="${y + 5}"
                text-anchor="${side > 0 ? 'start' : 'end'}"
                >${name}</text
            >
        `
    );
}

/** Ties an escape route's line in the list to its end on the map. */
export const escapeSign = (index: number) => `E${index + 1}`;

/** The route with its numbered checkpoints, on the map's tiles where the phone has them. */
export function sketchSection(
    plan: Itinerary,
    escapes: EscapeRoute[],
    picture: MapPicture,
    { say }: Voice
) {
    const { frame, tiles, trails, credit } = picture;
    const pointM = metresPerPoint(frame.center[1], frame.zoom);
    const drawn = (line: readonly LngLat[]) => drawnLine(line, pointM / 2).map(projectionOf(frame));
    return html`<section class="whole">
        <h2>${say(({ t }) => t('planning.page.sketch'))}</h2>
        <svg viewBox="0 0 ${frame.width} ${frame.height}">
            ${tiles.map(({ uri, x, y, size }) => html`<image href="${uri}" x="${x}" y="${y}" width="${size}" height="${size}" />`)}
            ${trails.map((points) => polyline('trail', points))}
            ${polyline('route', drawn(plan.course.line))}
            ${escapes.map(({ course }) => polyline('escape', drawn(course.line)))}
            ${marks(plan, escapes, frame)} ${scaleAndNorth(frame, pointM)}
        </svg>
        <p>
            <small>${credit}</small>
            <span class="key route"></span>${say(({ t }) => t('planning.page.route'))}
            ${escapes.length > 0 && html`<span class="key escape"></span>${say(({ t }) => t('planning.notice.escapes'))}`}
        </p>
    </section>`;
}
