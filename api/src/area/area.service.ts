import { decode } from '@mapbox/polyline';
import { Injectable } from '@nestjs/common';
import whichPolygon from 'which-polygon';
import { boundsOf, containsPoint, padBounds } from '../../../core/src/geo/bounds';
import { projectOnLine } from '../../../core/src/geo/line';
import AREAS from './areas.generated.json';
import { OUTLINE_DECIMALS, type Area } from './interfaces/area.type';

/** The outlines are simplified and lack islets, so a point this near one belongs to it. */
const REACH_M = 20_000;

@Injectable()
export class AreaService {
    private readonly polygons = (AREAS as Area[]).flatMap((area) =>
        area.outline.map((encoded) => {
            const rings = encoded.map((ring) => decode(ring, OUTLINE_DECIMALS));
            return { area, rings, reach: padBounds(boundsOf(rings[0]), REACH_M) };
        })
    );

    private readonly containing = whichPolygon<Area>({
        type: 'FeatureCollection',
        features: this.polygons.map(({ area, rings }) => ({
            type: 'Feature',
            properties: area,
            geometry: { type: 'Polygon', coordinates: rings },
        })),
    });

    /** Null for a point outside Japan. */
    areaAt(point: [lon: number, lat: number]): Area | null {
        return this.containing(point) ?? this.nearest(point);
    }

    private nearest(point: [lon: number, lat: number]): Area | null {
        let best = { area: null as Area | null, distanceM: REACH_M };
        for (const { area, rings, reach } of this.polygons) {
            if (!containsPoint(reach, point)) continue;
            const { distanceM } = projectOnLine(rings[0], point);
            if (distanceM < best.distanceM) best = { area, distanceM };
        }
        return best.area;
    }
}
