import type { Services } from '@yamashiori/app/src/services/createServices';
import { minutesAlong } from '@yamashiori/core/course/minutesAlong';
import type { Course } from '@yamashiori/core/course/model';
import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import { DAY_MS, japanDate, japanInstant, MINUTE_MS } from '@yamashiori/core/time/japanTime';
import type { TrackPoint } from '@yamashiori/core/track/model';

const SAMPLES = [
    { name: '燕岳', daysAgo: 6, pace: 0.9 },
    { name: '谷川岳', daysAgo: 20, pace: 0.85 },
    { name: '塔ノ岳', daysAgo: 55, pace: 0.8 },
    { name: '大菩薩嶺', daysAgo: 83, pace: 0.95 },
    { name: '筑波山', daysAgo: 139, pace: 0.9 },
    { name: '高尾山', daysAgo: 202, pace: 1.05 },
    { name: '雲取山', daysAgo: 286, pace: 0.85 },
    { name: '富士山', daysAgo: 370, pace: 1.1 },
];
const SUMMIT_REST_MIN = 25;
const LABELS = {
    en: { title: 'Sample: ', note: 'A sample: this walk was simulated along a course.' },
    ja: { title: 'サンプル：', note: 'コースに沿って歩行を再現したサンプルです。' },
};

/** Walks a course at `pace` times its course time, with a rest on each summit. */
function walk(course: Course, startAt: number, pace: number) {
    const minutes = minutesAlong(course);
    const summits = course.checkpoints.filter(({ kind }) => kind === 'summit');
    function arrival(index: number, factor: number) {
        const rests = summits.filter(({ lineIndex }) => lineIndex < index).length;
        return (
            startAt + Math.round((minutes[index] * factor + rests * SUMMIT_REST_MIN) * 60) * 1000
        );
    }
    const points = course.line.flatMap(([lon, lat, ele], index): TrackPoint[] => {
        const point = { t: arrival(index, pace), lat, lon, ele };
        const isSummit = summits.some(({ lineIndex }) => lineIndex === index);
        return isSummit ? [point, { ...point, t: point.t + SUMMIT_REST_MIN * MINUTE_MS }] : [point];
    });
    const actualTimes = course.checkpoints.map(({ id, name, kind, lineIndex }) => ({
        checkpointId: id,
        name,
        kind,
        plannedAt: arrival(lineIndex, 1),
        at: arrival(lineIndex, pace),
    }));
    return { track: [points], actualTimes };
}

/** Fills the logbook, past the free limit, with simulated walks along the catalog's courses. */
export async function loadSampleHikes({ catalog, records, settings, adapters }: Services) {
    const { language, names } = settings.wording();
    const { title, note } = LABELS[language];
    for (const { name, daysAgo, pace } of SAMPLES) {
        const [mountain] = await catalog.searchMountains(name, 1);
        const [usual] = mountain ? await catalog.coursesOf(mountain.id) : [];
        const course = usual && (await catalog.course(usual.id));
        if (!course) continue;
        const date = japanDate(adapters.clock.now() - daysAgo * DAY_MS);
        const { track, actualTimes } = walk(course, japanInstant(date, '06:00'), pace);
        const facts = {
            ...UNKNOWN_FACTS,
            ...(await records.describeTrack(track)),
            date,
            actualTimes,
        };
        if (await records.findSame(facts)) continue;
        const labels = { name: title + names.mountain(mountain), note };
        await records.add({ ...facts, ...labels, source: 'live', id: adapters.ids.uuid() }, track, {
            ignoreLimit: true,
        });
    }
}
