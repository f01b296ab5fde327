import type { HikeRecord, RecordMountain } from '@yamashiori/core/record/model';
import { toPlainText } from './quantities';
import type { Wording } from './wording';

const MOST_MOUNTAINS_NAMED = 5;
/** What would end a hashtag early. */
const NOT_IN_A_TAG = /[\s!-/:-@[-`{-~・（）]/g;

function effortOf(record: HikeRecord, { t, format }: Wording) {
    return [
        [record.distanceM, t('common.figures.distance'), format.distance],
        [record.gainM, t('common.figures.gain'), format.height],
        [record.movingMin, t('common.figures.movingTime'), format.hoursMinutes],
    ] as const;
}

const known = (figures: readonly (readonly [number | null, string, (value: number) => string])[]) =>
    figures.flatMap(([value, label, write]) =>
        value === null ? [] : { label, value: write(value) }
    );

/** Up to three figures for a card. A hike known only from photos has its height and times. */
export function cardFigures(record: HikeRecord, wording: Wording) {
    const { t, format } = wording;
    const effort = known(effortOf(record, wording));
    if (effort.length > 0) return effort;
    return known([
        [record.highestM, t('media.card.highest'), format.height],
        [record.startedAt, t('media.card.start'), format.clock],
        [record.endedAt, t('media.card.finish'), format.clock],
    ]);
}

/** The tops that a hike reached, highest first. */
export function summitsByHeight({ mountains }: HikeRecord): RecordMountain[] {
    return mountains
        .filter(({ summited }) => summited)
        .sort((a, b) => (b.elevationM ?? 0) - (a.elevationM ?? 0));
}

/** A post that says only what the record holds. The hiker's note is private, and stays out. */
export function postText(record: HikeRecord, wording: Wording): string {
    const { t, format, names } = wording;
    const summits = summitsByHeight(record);
    const named = (summits.length > 0 ? summits : record.mountains)
        .filter(({ name }) => name)
        .slice(0, MOST_MOUNTAINS_NAMED);
    const withHeight = (mountain: RecordMountain) =>
        mountain.elevationM === null || !mountain.summited
            ? names.mountain(mountain)
            : t('media.post.mountain', {
                  name: names.mountain(mountain),
                  height: format.height(mountain.elevationM),
              });
    const story = named.length === 0 ? 'untitled' : summits.length > 0 ? 'climbed' : 'walked';
    const summitAt = summits.length === 1 && summits[0].summitAt;
    const tags = [t('media.post.tag'), ...named.map(names.mountain), t('common.appName')];
    const lines = [
        t(`media.post.${story}`, {
            date: format.date(record.date),
            mountains: names.list([...new Set(named.map(withHeight))]),
        }),
        summitAt && t('media.post.summitAt', { time: format.clock(summitAt) }),
        known(effortOf(record, wording))
            .map(({ label, value }) => `${label} ${value}`)
            .join(' / '),
        [...new Set(tags)].map((tag) => `#${tag.replace(NOT_IN_A_TAG, '')}`).join(' '),
    ];
    return toPlainText(lines.filter(Boolean).join('\n'));
}
