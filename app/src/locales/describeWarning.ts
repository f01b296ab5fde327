import type { Timetable } from '@yamashiori/core/plan/timetable';
import type { LateWarning, PlanWarning } from '@yamashiori/core/plan/warnings';
import { inJapan, japanInstant } from '@yamashiori/core/time/japanTime';
import { clockSince } from './describePlan';
import type { Wording } from './wording';

function lateMessage(warning: LateWarning, { days, stops }: Timetable, wording: Wording): string {
    const { t, format, names } = wording;
    const { kind, latestStartAt, hutIndex } = warning;
    const sentences: string[] = [
        t(`planning.warnings.${kind}.message`, {
            finish: clockSince(days[warning.dayIndex].startAt, warning.finishAt, wording),
            limit: format.clock(warning.limitAt),
        }),
    ];
    if (latestStartAt !== null) {
        sentences.push(t('planning.warnings.latestStart', { time: format.clock(latestStartAt) }));
    }
    if (hutIndex !== null) {
        const { checkpoint, arriveAt } = stops[hutIndex];
        const stay = { hut: names.place(checkpoint), time: format.clock(arriveAt) };
        sentences.push(t('planning.warnings.hutOnRoute', stay));
    }
    if (sentences.length === 1) sentences.push(t('planning.warnings.tooLong'));
    return sentences.join(t('common.sentenceSeparator'));
}

export function describeWarning(warning: PlanWarning, timetable: Timetable, wording: Wording) {
    const { t, format, names, language } = wording;
    const plain: string = t(`planning.warnings.${warning.kind}.title`);
    const named = (list: string[]) =>
        list.length === 0
            ? plain
            : t('planning.warnings.named', { title: plain, names: names.list(list) });
    const onDay = (dayIndex: number) =>
        timetable.days.length === 1
            ? plain
            : t('planning.warnings.onDay', { title: plain, day: dayIndex + 1 });

    switch (warning.kind) {
        case 'afterSunset':
        case 'nearSunset':
        case 'missedRide':
            return {
                title: onDay(warning.dayIndex),
                message: lateMessage(warning, timetable, wording),
            };
        case 'darkStart':
            return {
                title: onDay(warning.dayIndex),
                message: t('planning.warnings.darkStart.message', {
                    start: format.clock(warning.startAt),
                    sunrise: format.clock(warning.sunriseAt),
                }),
            };
        case 'noHeights':
            return { title: plain, message: t('planning.warnings.noHeights.message') };
        case 'closed':
        case 'expert':
            return {
                title: named(warning.names),
                message: t(`planning.warnings.${warning.kind}.message`),
            };
        case 'closedSummit':
        case 'volcano':
            return {
                title: named([names.mountain(warning.mountain)]),
                message: t(`planning.warnings.${warning.kind}.message`),
            };
        case 'snow':
        case 'fujiClosed': {
            const year = timetable.days[0].date.slice(0, 4);
            const [from, to] = warning.season.map((day) =>
                inJapan(japanInstant(`${year}-${day}`))
                    .locale(language)
                    .format(t('planning.warnings.seasonDay'))
            );
            return {
                title: plain,
                message: t(`planning.warnings.${warning.kind}.message`, { from, to }),
            };
        }
    }
}
