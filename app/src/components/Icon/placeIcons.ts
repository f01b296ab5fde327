import type { CheckpointKind } from '@yamashiori/core/course/model';
import type { IconName } from './Icon';

export const PLACE_ICONS: Record<CheckpointKind, IconName> = {
    trailhead: 'hiking',
    parking: 'parking',
    bus: 'bus',
    station: 'train',
    ropeway: 'gondola',
    hut: 'home-variant',
    camp: 'tent',
    pass: 'swap-horizontal',
    water: 'water',
    junction: 'sign-direction',
    summit: 'triangle',
    waypoint: 'map-marker',
};
