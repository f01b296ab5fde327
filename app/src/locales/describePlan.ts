import type { CourseSummary } from '@yamashiori/core/course/model';
import type { Timetable } from '@yamashiori/core/plan/timetable';
import { japanDate } from '@yamashiori/core/time/japanTime';
import type { Wording } from './wording';

export function planTitle(plan: { name: string | null; course: CourseSummary }, wording: Wording) {
    return plan.name ?? wording.names.courseTitle(plan.course);
}

export function dayAndClock(at: number, { format }: Wording): string {
    return `${format.day(at)} ${format.clock(at)}`;
}

/** A clock time, with its date where that is not the date of `since`. */
export function clockSince(since: number, at: number, wording: Wording): string {
    return japanDate(at) === japanDate(since) ? wording.format.clock(at) : dayAndClock(at, wording);
}

export function planSpan({ days: [{ startAt }], finishAt }: Timetable, wording: Wording): string {
    return `${dayAndClock(startAt, wording)} → ${clockSince(startAt, finishAt, wording)}`;
}

export function tripLength(days: number, isDayHike: boolean, { t }: Wording): string {
    if (days > 1) return t('planning.editor.days', { days, nights: days - 1 });
    return t(isDayHike ? 'planning.editor.dayHike' : 'planning.editor.noOvernightStop');
}

/** `1.0`, `1.2` or `1.15`. */
export const paceText = (pace: number) => pace.toFixed(2).replace(/0$/, '');

export function describeEscape(course: CourseSummary, { t, format, names }: Wording) {
    const figures = {
        distance: format.distance(course.distanceM),
        time: format.duration(course.courseTimeMin),
    };
    return [names.course(course), t('planning.notice.escapeLeg', figures)] as const;
}

export function memberTitle(index: number, { t }: Wording): string {
    return index === 0
        ? t('planning.notice.leader')
        : t('planning.notice.member', { number: index + 1 });
}
