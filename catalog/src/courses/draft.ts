import type { Mountain } from '@yamashiori/core/catalog/model';
import type { Walk } from '../graph/walk';
import type { PublishedRoute } from '../sources/tables';
import type { Start } from '../trailheads/starts';

/** A course before it is named, ranked and measured. */
export interface Draft {
    origin: 'usual' | 'published' | 'found';
    mountain: Mountain;
    walk: Walk;
    start: Start;
    end: Start;
    /** What its source calls its ends and its route. */
    startName?: string | null;
    endName?: string | null;
    via?: string | null;
    published?: PublishedRoute;
    /** For a found course, the chance that a hiker of this mountain takes it. */
    chance?: number;
}

export interface RankedDraft extends Draft {
    featured: boolean;
}
