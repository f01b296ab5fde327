import type { HikeFacts } from '@yamashiori/core/record/facts';
import type { HikeRecord } from '@yamashiori/core/record/model';
import {
    isSameHike,
    lastDayOf,
    mergeHikes,
    type HikeIdentity,
} from '@yamashiori/core/record/sameHike';
import { Refusal } from '@yamashiori/core/refusal';
import { pointCount } from '@yamashiori/core/track/lines';
import type { Track } from '@yamashiori/core/track/model';
import type { Database } from '../../interfaces/database';
import type { Base } from '../base';
import { describeTrack } from './describeTrack';

export type NewRecord = HikeFacts & { id: string };

interface SaveOptions {
    /** For the first Photo Scan. */
    ignoreLimit?: boolean;
    /** More writes that must commit together with the record. */
    alongside?: (tx: Database) => Promise<void>;
    /** For one of many saves, whose caller announces them together. */
    unannounced?: boolean;
}

export function createRecordsService({ storage, limits, events, catalog, adapters }: Base) {
    const { records, database, photos, memos } = storage;

    async function save(options: SaveOptions, work: (tx: Database) => Promise<HikeRecord>) {
        const saved = await database.write(async (tx) => {
            await options.alongside?.(tx);
            return work(tx);
        });
        if (!options.unannounced) events.emit('changed', 'records');
        return saved;
    }

    async function existing(tx: Database, id: string): Promise<HikeRecord> {
        const record = await records.table.get(id, tx);
        if (!record) throw new Refusal('logbook.errors.gone');
        return record;
    }

    async function promote(tx: Database, limit: number): Promise<number> {
        const drafts = await records.oldestDrafts(limit - (await records.finishedCount(tx)), tx);
        for (const draft of drafts) await records.table.adjust(tx, { ...draft, state: 'finished' });
        return drafts.length;
    }

    return {
        get: (id: string) => records.table.get(id),
        track: (id: string) => records.track(id),
        describeTrack: (track: Track) => describeTrack(catalog, track),

        /** Past the free limit the hike is kept whole as a draft. */
        async add(record: NewRecord, track: Track, options: SaveOptions = {}): Promise<HikeRecord> {
            const limit = options.ignoreLimit ? Infinity : (await limits.current()).records;
            return save(options, async (tx) => {
                const hasRoom = limit === Infinity || (await records.finishedCount(tx)) < limit;
                await records.putTrack(tx, record.id, track);
                return records.table.save(tx, { ...record, state: hasRoom ? 'finished' : 'draft' });
            });
        },

        /** Changes the given facts, and the track if one is given. */
        update: (id: string, change: Partial<HikeFacts>, track?: Track) =>
            save({}, async (tx) => {
                const record = await existing(tx, id);
                if (track) await records.putTrack(tx, id, track);
                return records.table.save(tx, { ...record, ...change });
            }),

        /** The record, if any, that is another account of this hike. */
        async findSame(hike: HikeIdentity): Promise<HikeRecord | null> {
            const sameDays = await records.during(hike.date, lastDayOf(hike));
            return sameDays.find((record) => isSameHike(record, hike)) ?? null;
        },

        /** Adds to a record what another account of its hike knows. It takes no room. */
        merge: (id: string, facts: HikeFacts, track: Track, options: SaveOptions = {}) =>
            save(options, async (tx) => {
                const record = await existing(tx, id);
                const merged = mergeHikes(
                    { facts: record, points: pointCount(await records.track(id, tx)) },
                    { facts, points: pointCount(track) }
                );
                if (merged.takesTrack) await records.putTrack(tx, id, track);
                const state = options.ignoreLimit ? 'finished' : record.state;
                return records.table.save(tx, { ...record, ...merged.facts, state });
            }),

        /** Deletes a record with its photos and memos, and gives its room to the oldest draft. */
        async remove(id: string): Promise<void> {
            const limit = (await limits.current()).records;
            const paths: string[] = [];
            await database.write(async (tx) => {
                for (const { table, pathOf } of [photos, memos]) {
                    for (const item of await table.where('record_id = ?', [id], tx)) {
                        await table.bury(tx, item.id);
                        paths.push(pathOf(item.id));
                    }
                }
                await records.putTrack(tx, id, []);
                await records.table.bury(tx, id);
                await promote(tx, limit);
            });
            for (const topic of ['records', 'photos', 'memos'] as const) {
                events.emit('changed', topic);
            }
            for (const path of paths) await adapters.files.remove(path);
        },

        /** Makes records of as many drafts as there is room for, oldest first. */
        async promoteDrafts(): Promise<number> {
            const limit = (await limits.current()).records;
            const count = await database.write((tx) => promote(tx, limit));
            if (count > 0) events.emit('changed', 'records');
            return count;
        },
    };
}

export type RecordsService = ReturnType<typeof createRecordsService>;
