import type { Emitter } from 'mitt';

export const TOPICS = [
    'settings',
    'entitlement',
    'plans',
    'draftPlan',
    'notice',
    'mapAreas',
    'hike',
    'permissions',
    'records',
    'photos',
    'memos',
    'photoScan',
    'sync',
    'unreadable',
    'today',
] as const;
export type Topic = (typeof TOPICS)[number];

export type AppEvents = Emitter<{
    /** Something stored under this topic has changed. */
    changed: Topic;
    /** A screen has come into view: at launch, and each time that the hiker returns to the app. */
    foreground: undefined;
    /** Work that no screen was waiting for has failed, and the hiker should know. */
    problem: unknown;
}>;
