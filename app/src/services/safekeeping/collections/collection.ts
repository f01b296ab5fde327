import type { Stamp, Version } from '@yamashiori/core/sync/stamp';
import type { z } from 'zod';

export const KINDS = ['records', 'plans', 'memos', 'photos'] as const;
export type Kind = (typeof KINDS)[number];

export type Counts = Record<Kind, number>;
export const noCounts = (): Counts => ({ records: 0, plans: 0, memos: 0, photos: 0 });

/** The bulky part of an item: a record's track, a photo's picture, a memo's sound. */
export interface Attachment {
    extension: string;
    /** A picture or a sound never changes, and its item is nothing without it. */
    isMedia: boolean;
    /** Null when it is missing or unreadable on this phone. */
    read(id: string): Promise<Uint8Array | null>;
    /** Turns what `read` gave into what `merge` takes. Null when it makes no sense. */
    toStaged(bytes: Uint8Array): Uint8Array | null;
}

/** A stored state of an item. A tombstone has no `item`; an absent item has no `stamp` either. */
export interface ItemSnapshot<Item> {
    stamp: Stamp | null;
    item: Item | null;
    /** The result of `Attachment.read`. Null for media, which is immutable. */
    attachment: Uint8Array | null;
}

/** One kind of the hiker's data, as backup and sync both see it. The caller announces changes. */
export interface Collection<Item extends Stamp = Stamp> {
    kind: Kind;
    schema: z.ZodType<Item>;
    attachment?: Attachment;
    versions(): Promise<Version[]>;
    version(id: string): Promise<Version | null>;
    /** Null when it is deleted or unreadable. */
    get(id: string): Promise<Item | null>;
    /**
     * Stores an item, with the attachment that is staged in a file, unless this phone holds a
     * version at least as new. Says whether anything changed. Safe to repeat after a kill.
     */
    merge(item: Item, stagedPath: string | null): Promise<boolean>;
    /** Stores a tombstone, unless this phone holds something newer. */
    bury(stamp: Stamp): Promise<void>;
    /** Stores `snapshot`, even if this phone holds a newer version. */
    revertItem(id: string, snapshot: ItemSnapshot<Item>): Promise<void>;
}
