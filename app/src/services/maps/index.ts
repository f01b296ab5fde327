import { createTileStorage } from '../../storage/tiles.storage';
import type { Base } from '../base';
import { createMapPictureService } from './mapPicture.service';
import { createMapsService } from './maps.service';
import { createMountainAreasService } from './mountainAreas.service';
import { createSceneryService } from './scenery.service';

export function createMapServices(base: Base) {
    const tiles = createTileStorage(base.adapters.files);
    const mapScenery = createSceneryService(base);
    return {
        maps: createMapsService(base, tiles),
        mountainAreas: createMountainAreasService(base),
        mapScenery,
        mapPicture: createMapPictureService(base, tiles, mapScenery),
    };
}

export type MapServices = ReturnType<typeof createMapServices>;
