import { createCardsService } from './cards.service';
import { createPeaksService } from './peaks.service';
import { createPhotoCopiesService } from './photoCopies.service';
import { createPhotosService } from './photos.service';
import { createPhotoScanService } from './photoScan.service';
import type { PictureSources } from './routePicture';
import { createStatsService } from './stats.service';
import { createTimelapseService } from './timelapse.service';

export function createMediaServices(base: PictureSources) {
    const photos = createPhotosService(base);
    const photoCopies = createPhotoCopiesService(base, photos);
    return {
        photos,
        photoCopies,
        photoScan: createPhotoScanService(base, photoCopies),
        stats: createStatsService(base),
        peaks: createPeaksService(base),
        cards: createCardsService(base, photos),
        timelapse: createTimelapseService(base),
    };
}
