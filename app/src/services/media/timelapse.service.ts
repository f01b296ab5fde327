import { profileOf } from '@yamashiori/core/course/profile';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { momentsOf, type Moment } from '@yamashiori/core/timelapse/moments';
import { TIMELAPSE, type Pixel, type TimelapseScene } from '@yamashiori/core/timelapse/scene';
import { linesOf, pointCount } from '@yamashiori/core/track/lines';
import type { Track } from '@yamashiori/core/track/model';
import { toByteArray } from 'base64-js';
import type { Wording } from '../../locales/wording';
import { hikeToShare, routePicture, type PictureSources } from './routePicture';

/** A flat walk is drawn flat, not stretched to fill the height. */
const LEAST_SPAN_M = 100;

function skylineOf(track: Track): Pixel[] {
    const profile = profileOf(linesOf(track));
    if (!profile) return [];
    const { points, lengthM, lowestM, highestM } = profile;
    const spanM = Math.max(LEAST_SPAN_M, highestM - lowestM);
    return points.map(({ atM, eleM }) => [atM / lengthM, (eleM - lowestM) / spanM]);
}

/** The running figures that this hike has. The distance ends on the record's own. */
function gaugesOf({ distanceM }: HikeRecord, moments: Moment[], { t, format }: Wording) {
    const gauge = (
        label: string,
        write: typeof format.clock,
        read: (at: Moment) => number | null
    ) =>
        moments.some((moment) => read(moment) !== null)
            ? [{ label, text: (moment: Moment) => write(read(moment)) }]
            : [];
    return [
        ...gauge(t('media.timelapse.clock'), format.clock, (moment) => moment.t),
        ...gauge(t('common.figures.height'), format.height, ({ position }) => position[2]),
        ...gauge(t('common.figures.distance'), format.distance, ({ progress }) =>
            distanceM === null ? null : distanceM * progress
        ),
    ];
}

export function createTimelapseService(sources: PictureSources) {
    const { outbox, settings, adapters } = sources;
    return {
        /** Null for a hike without a track. */
        async sceneOf(recordId: string): Promise<TimelapseScene | null> {
            const { record, track } = await hikeToShare(sources, recordId);
            const size = { width: TIMELAPSE.width, height: TIMELAPSE.mapHeight };
            const picture =
                pointCount(track) > 1 && (await routePicture(sources, { record, track }, size));
            if (!picture) return null;

            const wording = settings.wording();
            const { t, format, names } = wording;
            const { drawn, project, summits, view } = picture;
            const moments = momentsOf(drawn, TIMELAPSE.walkSeconds * TIMELAPSE.framesPerSecond);
            const gauges = gaugesOf(record, moments, wording);
            const frames = moments.map((moment) => ({
                line: moment.segment,
                passed: moment.passed,
                at: project(moment.position),
                progress: moment.progress,
                date: format.date(moment.t ?? record.date),
                figures: gauges.map(({ text }) => text(moment)),
            }));
            const progressNearest = ([x, y]: Pixel) => {
                const away = frames.map(({ at }) => Math.hypot(at[0] - x, at[1] - y));
                return frames[away.indexOf(Math.min(...away))].progress;
            };
            return {
                ...view,
                title: names.record(record),
                brand: t('common.appName'),
                labels: gauges.map(({ label }) => label),
                summits: summits
                    .map(({ mountain, at }) => ({
                        name: names.mountain(mountain),
                        at,
                        progress: progressNearest(at),
                    }))
                    .sort((a, b) => a.progress - b.progress),
                profile: skylineOf(drawn),
                frames,
            };
        },

        /** Keeps a finished video until the next launch, to be played and shared. */
        async keep(record: HikeRecord, mp4Base64: string) {
            const path = outbox.pathOf(
                `${record.date} ${settings.wording().names.record(record)}.mp4`
            );
            await adapters.files.write(path, toByteArray(mp4Base64));
            return { path, uri: await adapters.files.uriOf(path) };
        },

        share: (path: string) => adapters.documents.share(path, 'video/mp4'),
    };
}
