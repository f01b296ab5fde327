import type { Course } from '@yamashiori/core/course/model';
import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import type { LngLat } from '@yamashiori/core/geo/point';
import type { ReactNode } from 'react';

interface HikerOnMap {
    at: LngLat;
    accuracyM: number | null;
    headingDeg: number | null;
}

export interface PeakOnMap {
    at: LngLat;
    climbed: boolean;
}

/** Each part is redrawn only when the object given for it is a new one. */
export interface TrailMapProps {
    /** The camera fits these at first, and again whenever their numbers change. */
    bounds: LngLatBounds;
    /** Points of the map's edges that cards cover. Bounds, buttons and credit keep clear of them. */
    inset?: { top?: number; bottom?: number };
    /** The cased blue line, with its checkpoints and its closed and expert stretches. */
    route?: Pick<Course, 'line'> & Partial<Pick<Course, 'checkpoints' | 'stretches'>>;
    /** Lines in cased grey under the route: the part behind the hiker, or a descent given up. */
    passed?: readonly (readonly LngLat[])[];
    /** A recorded track, in pieces. */
    track?: readonly (readonly LngLat[])[];
    /** A highlighted point: the profile's cursor, or a chosen place. */
    cursor?: LngLat | null;
    /** Outlined boxes, such as downloaded areas. */
    boxes?: readonly LngLatBounds[];
    /** Dots at every zoom, for a list of mountains. */
    peaks?: readonly PeakOnMap[];
    hiker?: HikerOnMap | null;
    /** Keeps the hiker in the centre. Dragging the map calls `onDrag`, so that the screen can stop. */
    follow?: 'north-up' | 'heading-up' | null;
    onDrag?(): void;
    /** Draws the catalog's trails boldly, by kind, with car parks and bus stops. */
    emphasiseTrails?: boolean;
    /** `reachM` is the ground that a fingertip covers at the present zoom. */
    onPress?(at: LngLat, reachM: number): void;
    /** Square buttons, stacked at the right. */
    buttons?: ReactNode;
    /** Adds + and − at the left, for one hand or for gloves. */
    zoomButtons?: boolean | 'gloved';
}
