import { outlookOf } from '@yamashiori/core/guidance/outlook';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import type { LiveDisplay } from '../../interfaces/hike/alerts';
import type { Wording } from '../../locales/wording';
import { buttonsFor } from './alertWording';
import type { LiveHike } from './session';

export function titleOf({ t, names }: Wording, { name, route }: LiveHike): string {
    const course = route?.plan.course;
    return name ?? (course?.title ? names.courseTitle(course) : t('common.untitledHike'));
}

function statusOf({ t, format, names }: Wording, { route, state }: LiveHike, now: number) {
    const { guidance } = state;
    if (guidance.deviation.off) return t('hike.status.offRoute');
    if (guidance.pause) return t(`hike.status.${guidance.pause.kind}`);
    if (!route) return t('hike.status.recording');
    const { next } = outlookOf(route, guidance, now);
    if (!next) return t('hike.status.arrived');
    return t('hike.status.next', {
        name: names.getRomaji(next.checkpoint) ?? names.place(next.checkpoint),
        time: format.clock(next.expectedAt),
    });
}

function confirmationOf({ t, format }: Wording, { state }: LiveHike): string | null {
    const { descentAt } = state.guidance;
    const summitAt = state.summits[state.summits.length - 1]?.mountain.summitAt ?? null;
    if (descentAt !== null && descentAt >= (summitAt ?? 0)) {
        return t('hike.marked.descent', { time: format.clock(descentAt) });
    }
    return summitAt === null ? null : t('hike.marked.summit', { time: format.clock(summitAt) });
}

export function liveDisplayOf(wording: Wording, hike: LiveHike, now: number): LiveDisplay {
    const { format } = wording;
    return {
        title: titleOf(wording, hike),
        distance: format.distance(hike.state.guidance.motion.walkedM),
        elapsed: format.duration(Math.max(0, now - hike.startedAt) / MINUTE_MS),
        startedAt: hike.startedAt,
        status: statusOf(wording, hike, now),
        confirmation: confirmationOf(wording, hike),
        buttons: buttonsFor(wording, 'summit', 'descent'),
    };
}
