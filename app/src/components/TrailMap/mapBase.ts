import type { MapBase } from '../../interfaces/maps/mapView';
import { mapColors } from '../../theme/mapColors';

/** From the ground up. Each is a hidden layer, so overlays keep their order whenever they come. */
const LEVELS = [
    'savedTiles',
    'onlineTiles',
    'sharpTiles',
    'boxes',
    'trails',
    'passed',
    'routeHazards',
    'trackCasing',
    'track',
    // Above the track, which would otherwise hide the way back of a round trip.
    'route',
    'routeClosures',
    'places',
    'checkpoints',
    'heading',
    'position',
] as const;
export type Level = (typeof LEVELS)[number];

export const MAP_BASE: MapBase = {
    cameraZooms: [3.5, 17.4],
    style: {
        version: 8,
        transition: { duration: 0, delay: 0 },
        sources: {},
        layers: [
            { id: 'ground', type: 'background', paint: { 'background-color': mapColors.ground } },
            ...LEVELS.map(
                (id) => ({ id, type: 'background', layout: { visibility: 'none' } }) as const
            ),
        ],
    },
    glyphs: require('../../../assets/map/glyphs.zip'),
    icons: {
        bus: require('../../../assets/map/bus.png'),
        camp: require('../../../assets/map/camp.png'),
        closed: require('../../../assets/map/closed.png'),
        expert: require('../../../assets/map/expert.png'),
        finish: require('../../../assets/map/finish.png'),
        heading: require('../../../assets/map/heading.png'),
        hut: require('../../../assets/map/hut.png'),
        parking: require('../../../assets/map/parking.png'),
        pass: require('../../../assets/map/pass.png'),
        ropeway: require('../../../assets/map/ropeway.png'),
        start: require('../../../assets/map/start.png'),
        station: require('../../../assets/map/station.png'),
        summit: require('../../../assets/map/summit.png'),
        trailhead: require('../../../assets/map/trailhead.png'),
        water: require('../../../assets/map/water.png'),
        waypoint: require('../../../assets/map/waypoint.png'),
    },
};
