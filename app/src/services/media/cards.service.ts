import { profileOf } from '@yamashiori/core/course/profile';
import type { HikeRecord } from '@yamashiori/core/record/model';
import type { Size } from '@yamashiori/core/tiles/mercator';
import { linesOf } from '@yamashiori/core/track/lines';
import { summitsByHeight } from '../../locales/highlights';
import type { PhotosService, ShownPhoto } from './photos.service';
import { hikeToShare, routeOutline, routePicture, type PictureSources } from './routePicture';

export function createCardsService(sources: PictureSources, photos: PhotosService) {
    const { outbox, settings, adapters } = sources;
    return {
        /** The first of `photos` is the one taken nearest to the time on the highest summit. */
        async contentOf(recordId: string) {
            const { record, track } = await hikeToShare(sources, recordId);
            const summitAt = summitsByHeight(record)[0]?.summitAt ?? record.startedAt ?? 0;
            const offSummit = ({ takenAt }: ShownPhoto) => Math.abs((takenAt ?? 0) - summitAt);
            const shown = await photos.ofRecord(recordId);
            return {
                record,
                photos: shown.sort((a, b) => offSummit(a) - offSummit(b)),
                profile: profileOf(linesOf(track)),
                outline: routeOutline(track),
                hasMap: track.length > 0 || record.mountains.some(({ mountainId }) => mountainId),
            };
        },

        async mapOf(recordId: string, size: Size) {
            const picture = await routePicture(sources, await hikeToShare(sources, recordId), size);
            return picture && { ...picture.view, summits: picture.summits.map(({ at }) => at) };
        },

        share: (record: HikeRecord, png: Uint8Array) =>
            outbox.share(
                `${record.date} ${settings.wording().names.record(record)}.png`,
                png,
                'image/png'
            ),
        shareText: (text: string) => adapters.documents.shareText(text),
    };
}

export type CardContent = Awaited<ReturnType<ReturnType<typeof createCardsService>['contentOf']>>;
