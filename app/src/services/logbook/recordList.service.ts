import type { HikeRecord } from '@yamashiori/core/record/model';
import { foldName } from '@yamashiori/core/search/fold';
import type { Base } from '../base';

export interface ListedRecord {
    record: HikeRecord;
    outline: string;
}

const DAY_OR_MONTH = /^(\d{4})(?:[-/.年](?:(\d\d?)(?:[-/.月](?:(\d\d?)日?)?)?)?)?$/;
const SEARCHED_MOUNTAINS = 100;

function searchable(record: HikeRecord) {
    const mountains = record.mountains.flatMap(({ name, romaji }) => [name, romaji]);
    const texts = [record.name, record.note, ...mountains];
    return { record, text: texts.map((text) => (text ? foldName(text) : '')).join(' ') };
}

export function createRecordListService({ storage, limits, events, catalog }: Base) {
    const { records } = storage;
    let index: Promise<ReturnType<typeof searchable>[]> | null = null;
    events.on('changed', (topic) => {
        if (topic === 'records') index = null;
    });

    /** A word is a date, or part of a title, a note or a mountain's name or reading. */
    async function matcherFor(word: string) {
        const folded = foldName(word);
        const datePrefix = DAY_OR_MONTH.exec(word)
            ?.slice(1)
            .flatMap((part) => part?.padStart(2, '0') ?? [])
            .join('-');
        const read = (await catalog.searchMountains(word, SEARCHED_MOUNTAINS)).filter(
            ({ reading, aliases }) =>
                [reading ?? '', ...aliases].some((name) => foldName(name).includes(folded))
        );
        const ids = new Set<string | null>(read.map(({ id }) => id));
        return ({ record, text }: ReturnType<typeof searchable>) =>
            text.includes(folded) ||
            (datePrefix !== undefined && record.date.startsWith(datePrefix)) ||
            record.mountains.some(({ mountainId }) => ids.has(mountainId));
    }

    async function search(words: string[], count: number): Promise<HikeRecord[]> {
        const matchers = await Promise.all(words.map(matcherFor));
        index ??= records.all().then(
            (all) => all.reverse().map(searchable),
            (error: unknown) => {
                index = null;
                throw error;
            }
        );
        const found = (await index).filter((entry) => matchers.every((matches) => matches(entry)));
        return found.slice(0, count).map(({ record }) => record);
    }

    return {
        /** The newest `count` records that match. No track is loaded. */
        async page({ query, count }: { query: string; count: number }) {
            const words = query.normalize('NFKC').split(/\s+/).filter(Boolean);
            const found = await (words.length > 0
                ? search(words, count + 1)
                : records.newest(count + 1));
            const shown = found.slice(0, count);
            const outlines = await records.outlines(shown.map(({ id }) => id));
            return {
                rows: shown.map((record): ListedRecord => ({
                    record,
                    outline: outlines.get(record.id) ?? '',
                })),
                hasMore: found.length > count,
                finished: await records.finishedCount(),
                drafts: await records.draftCount(),
                limit: (await limits.current()).records,
            };
        },
    };
}
