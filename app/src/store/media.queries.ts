import type { HikeRecord } from '@yamashiori/core/record/model';
import type { Size } from '@yamashiori/core/tiles/mercator';
import { queries, serviceQuery } from './queries';

export const {
    usePhotosQuery,
    useWaitingPhotosQuery,
    useDayPhotosQuery,
    useLibraryUriQuery,
    usePhotoScanStatusQuery,
    useCardQuery,
    useCardMapQuery,
    useTimelapseSceneQuery,
} = queries.injectEndpoints({
    endpoints: (build) => ({
        photos: serviceQuery(build, ['photos'], ({ photos }, recordId: string) =>
            photos.ofRecord(recordId)
        ),
        waitingPhotos: serviceQuery(
            build,
            ['photoScan', 'records'],
            ({ photoCopies }, recordId: string) => photoCopies.waitingFor(recordId)
        ),
        dayPhotos: serviceQuery(
            build,
            ['photos', 'photoScan'],
            ({ photos }, record: Pick<HikeRecord, 'id' | 'date' | 'endedAt'>) =>
                photos.fromDaysOf(record)
        ),
        libraryUri: serviceQuery(build, [], ({ photos }, id: string) => photos.libraryUri(id)),
        photoScanStatus: serviceQuery(
            build,
            ['photoScan', 'records', 'entitlement'],
            ({ photoScan }) => photoScan.status()
        ),
        card: serviceQuery(build, ['records', 'photos'], ({ cards }, recordId: string) =>
            cards.contentOf(recordId)
        ),
        cardMap: serviceQuery(
            build,
            ['records'],
            ({ cards }, { recordId, ...size }: Size & { recordId: string }) =>
                cards.mapOf(recordId, size)
        ),
        timelapseScene: serviceQuery(build, ['records', 'settings'], ({ timelapse }, id: string) =>
            timelapse.sceneOf(id)
        ),
    }),
});
