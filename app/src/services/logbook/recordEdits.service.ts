import { UNKNOWN_FACTS, type HikeFacts } from '@yamashiori/core/record/facts';
import type { HikeRecord, RecordMountain } from '@yamashiori/core/record/model';
import { redate } from '@yamashiori/core/record/redate';
import { isSameMountain } from '@yamashiori/core/record/sameHike';
import { sliceTrack, type TrackRange } from '@yamashiori/core/track/trim';
import type { Base } from '../base';
import { mountainsNear } from './describeTrack';
import type { RecordsService } from './records.service';

const SUGGESTED_BY_NAME = 40;
const SUGGESTED_WITHIN_M = 1500;

/** What the hiker does to a record by hand. */
export function createRecordEditsService({ adapters, catalog }: Base, records: RecordsService) {
    return {
        enter: (facts: Partial<HikeFacts> & { date: string }) =>
            records.add(
                { ...UNKNOWN_FACTS, ...facts, source: 'manual', id: adapters.ids.uuid() },
                []
            ),

        /** A new date takes the record's times and its track along. */
        async edit(record: HikeRecord, change: Partial<HikeFacts>): Promise<HikeRecord> {
            const { date = record.date, ...rest } = change;
            if (date === record.date) return records.update(record.id, rest);
            const moved = redate({ ...record, ...rest }, await records.track(record.id), date);
            return records.update(record.id, { ...rest, ...moved.change }, moved.track);
        },

        /** Measures what is left again. A mountain goes only if the part that passed it does. */
        async trim(record: HikeRecord, range: TrackRange): Promise<HikeRecord> {
            const whole = await records.track(record.id);
            const track = sliceTrack(whole, range);
            const before = await records.describeTrack(whole);
            const after = await records.describeTrack(track);
            const passes = ({ mountains }: typeof before, mountain: RecordMountain) =>
                mountains.some((passed) => isSameMountain(passed, mountain));
            const mountains = record.mountains.filter(
                (one) => passes(after, one) || !passes(before, one)
            );
            return records.update(
                record.id,
                { ...after, date: after.date ?? record.date, mountains, trimmed: true },
                track
            );
        },

        /** By name or, with none typed, those beside a record's track, best known first. */
        async suggestedMountains({ name, recordId }: { name: string; recordId?: string }) {
            if (name !== '') return catalog.searchMountains(name, SUGGESTED_BY_NAME);
            if (recordId === undefined) return [];
            const near = await mountainsNear(
                catalog,
                await records.track(recordId),
                SUGGESTED_WITHIN_M
            );
            return [...near].sort((a, b) => b.fame - a.fame);
        },
    };
}
