import { boundsOf } from '@yamashiori/core/geo/bounds';
import { projectOnLine } from '@yamashiori/core/geo/line';
import { distanceM } from '@yamashiori/core/geo/point';
import { along } from '@yamashiori/core/guidance/testing/walks';
import { HOUR_MS, MINUTE_MS } from '@yamashiori/core/time/japanTime';
import { openOn } from './testing/hikes';

const ALL_DAY_MS = 24 * HOUR_MS;

async function usualCourseUp(name) {
    const app = await openOn();
    const { catalog } = app.services;
    const [mountain] = await catalog.searchMountains(name, 1);
    const [{ id }] = await catalog.coursesOf(mountain.id);
    return { ...app, mountain, course: await catalog.course(id) };
}

test('walking a course makes a record with its summit and every actual time', async () => {
    const { hike, start, walker, course, mountain, said } = await usualCourseUp('高尾山');
    await start(course);
    await walker.advance(ALL_DAY_MS);
    const record = await hike.finish();
    expect(record.mountains).toContainEqual(
        expect.objectContaining({ mountainId: mountain.id, summited: true })
    );
    expect(record.actualTimes).toHaveLength(course.checkpoints.length);
    expect(record.actualTimes.filter(({ at }) => at === null)).toEqual([]);
    expect(record.distanceM / course.distanceM).toBeGreaterThan(0.93);
    expect(said().join()).not.toMatch(/off route|backwards|before the top/);
});

test.each(['walked', 'quickest'])(
    'Go back (%s) guides down, and the mountain stays unclimbed',
    async (way) => {
        const { hike, start, walker, course, mountain, said } = await usualCourseUp('蓼科山');
        await start(course);
        await walker.advance(40 * MINUTE_MS);
        await hike.goBack(way);
        const { line } = (await hike.view()).route.course;
        expect(line[line.length - 1][2]).toBeLessThan(line[0][2]);
        await walker.advance(ALL_DAY_MS);
        expect(said()).toContainEqual(expect.stringContaining('reached the end'));
        expect((await hike.finish()).mountains).toContainEqual(
            expect.objectContaining({ mountainId: mountain.id, summited: false })
        );
    }
);

test('the way back keeps to the trail where the track has a gap', async () => {
    const { phone, hike, start, walker, course } = await usualCourseUp('蓼科山');
    await start(course);
    for (const locationDenied of [false, true, true, false]) {
        phone.conditions.set({ locationDenied });
        await walker.advance(20 * MINUTE_MS);
    }
    await hike.goBack('walked');
    const { line } = (await hike.view()).route.course;
    expect(distanceM(line[line.length - 1], course.line[0])).toBeLessThan(30);
    expect(along(line).filter((point) => projectOnLine(course.line, point).distanceM > 30)).toEqual(
        []
    );
});

test('the way back is found at the first fix after a gap', async () => {
    const { phone, hike, start, walker, course } = await usualCourseUp('蓼科山');
    await start(course);
    await walker.advance(20 * MINUTE_MS);
    phone.conditions.set({ locationDenied: true });
    await walker.advance(40 * MINUTE_MS);
    phone.conditions.set({ locationDenied: false });
    await walker.advance(10_000);
    await hike.goBack('walked');
    const { line } = (await hike.view()).route.course;
    expect(distanceM(line[line.length - 1], course.line[0])).toBeLessThan(30);
});

test('the way back on 富士山 does not retrace a one-way trail', async () => {
    const { services, hike, start, walker, course } = await usualCourseUp('富士山');
    await start(course);
    await walker.advance((course.courseTimeMin - 100) * MINUTE_MS);
    expect(await hike.goBack('walked')).toEqual({ isDiverted: true });
    const { line } = (await hike.view()).route.course;
    expect(await services.routing.opposesOneWayTrail(line)).toBe(false);
    expect(distanceM(line[line.length - 1], course.line[0])).toBeLessThan(30);
});

test('a route with a one-way trail cannot be reversed', async () => {
    const { hike, start, walk, course } = await usualCourseUp('富士山');
    await start(course);
    await walk(...along([...course.line].reverse()).slice(0, 300));
    await expect(hike.reverseRoute()).rejects.toMatchObject({ key: 'hike.errors.oneWay' });
});

test('Add This Trail leads from another trail to the next checkpoint, which keeps its time', async () => {
    const { services, hike, start, walker, visit, course } = await usualCourseUp('高尾山');
    await start(course);
    await walker.advance(20 * MINUTE_MS);
    const trails = await services.catalog.trailsIn(boundsOf(course.line));
    const offM = (point) => projectOnLine(course.line, point).distanceM;
    const astray = trails
        .filter(({ line, closed, oneWay }) => !closed && !oneWay && offM(line[0]) < 1)
        .flatMap(({ line }) => line)
        .find((point) => offM(point) > 80);
    await visit([astray, astray, astray]);
    const { checkpoint, plannedAt } = (await hike.view()).route.next;

    await hike.addThisTrail();
    await visit([astray, astray, astray]);
    const { guidance, route } = await hike.view();
    expect(guidance.deviation.off).toBeNull();
    expect(distanceM(route.course.line[0], astray)).toBeLessThan(5);
    expect(route.stops.find((stop) => stop.checkpoint.id === checkpoint.id)).toMatchObject({
        plannedAt,
    });
});

test('far from any trail, Add This Trail says so and changes nothing', async () => {
    const { hike, start, visit, course } = await usualCourseUp('高尾山');
    await start(course);
    await visit([[139.4, 35.1, null]]);
    await expect(hike.addThisTrail()).rejects.toMatchObject({ key: 'hike.errors.noTrail' });
    expect((await hike.view()).route.course.line).toEqual(course.line);
});

test('Yes on the lock screen takes a side trip, also after a restart', async () => {
    for (const name of ['塔ノ岳', '雲取山', '高尾山', '立山', '赤岳', '鶴見岳', '大菩薩嶺']) {
        const { phone, services, start, walker, course, said } = await usualCourseUp(name);
        const [trip] = await services.routing.sideTrips(course);
        if (!trip) continue;
        await start(course);
        while (!said().join().includes('Extend your route?'))
            expect(await walker.advance(MINUTE_MS)).toBe(true);

        await (await openOn(phone)).hike.press('extend', 'tap');
        const { route } = await (await openOn(phone)).hike.view();
        expect(route.stops.map(({ checkpoint }) => checkpoint.name)).toContain(trip.name);
        expect(route.course.courseTimeMin).toBeGreaterThan(course.courseTimeMin);
        return;
    }
    throw new Error('None of these courses has a side trip');
});

test('a side trip that a backlog of fixes has already passed is not offered', async () => {
    const { hike, start, walker, course, said } = await usualCourseUp('雲取山');
    await start(course);
    await walker.advance(ALL_DAY_MS);
    expect((await hike.view()).guidance.askedTripIds).not.toEqual([]);
    expect(said().join()).not.toContain('Extend your route?');
});

test('with location denied, Summit marks the planned mountain', async () => {
    const { phone, hike, start, course, mountain } = await usualCourseUp('蓼科山');
    phone.conditions.set({ locationDenied: true });
    await start(course);
    await hike.markSummit();
    expect((await hike.finish()).mountains[0]).toMatchObject({
        mountainId: mountain.id,
        summited: true,
    });
});
