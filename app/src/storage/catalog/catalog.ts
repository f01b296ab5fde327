import type {
    CatalogInfo,
    Mountain,
    PeakList,
    Place,
    TrailSegment,
} from '@yamashiori/core/catalog/model';
import type { Course, ListedCourse } from '@yamashiori/core/course/model';
import type { LngLatBounds } from '@yamashiori/core/geo/bounds';

/** The bundled, read-only data. Opening it reads nothing: each call loads only what it needs. */
export interface Catalog {
    info(): Promise<CatalogInfo>;
    mountain(id: string): Promise<Mountain | null>;
    /** In the order asked for; unknown ids are left out. */
    mountains(ids: readonly string[]): Promise<Mountain[]>;
    mountainsIn(bounds: LngLatBounds): Promise<Mountain[]>;
    /** Best match first and, among equal matches, the best known. */
    searchMountains(query: string, limit: number): Promise<Mountain[]>;
    /** The ids of every mountain, or of the popular ones on no list, best known first. */
    mountainIds(scope: 'all' | 'other'): Promise<string[]>;
    lists(): Promise<PeakList[]>;
    /** By rank. */
    coursesOf(mountainId: string): Promise<ListedCourse[]>;
    course(id: string): Promise<Course | null>;
    placesIn(bounds: LngLatBounds): Promise<Place[]>;
    searchPlaces(query: string, limit: number): Promise<Place[]>;
    trailsIn(bounds: LngLatBounds): Promise<TrailSegment[]>;
}
