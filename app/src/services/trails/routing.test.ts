import type { Course } from '@yamashiori/core/course/model';
import { boundsAround } from '@yamashiori/core/geo/bounds';
import { lngLatOf, offsetBy } from '@yamashiori/core/geo/point';
import { along, withNoise } from '@yamashiori/core/guidance/testing/walks';
import { BLANK_SKETCH, retrace } from '@yamashiori/core/routing/sketch';
import { launch } from '../../../../dev/node/simulatedPhone';
import type { Services } from '../createServices';

let services: Services;
beforeAll(async () => ({ services } = await launch()));

async function sketchThrough(first: string, ...others: string[]) {
    const { courseBuilder, places } = services;
    const stopNamed = async (name: string, near?) =>
        courseBuilder.stopAt((await places.search(name, near))[0].landmark);
    let sketch = await courseBuilder.startAt(BLANK_SKETCH, await stopNamed(first));
    for (const name of others)
        sketch = await courseBuilder.goTo(sketch, await stopNamed(name, sketch.stops[0].position));
    return sketch;
}

const courseThrough = async (first: string, ...others: string[]) =>
    (await services.courseBuilder.courseOf(await sketchThrough(first, ...others)))!;

async function findFirstCourse(mountainName: string) {
    const [mountain] = await services.catalog.searchMountains(mountainName, 1);
    const [{ id }] = await services.catalog.coursesOf(mountain.id);
    return (await services.catalog.course(id))!;
}

const namesOn = (course: Course) => course.checkpoints.map(({ name }) => name).join(' ');

test('上高地 to 槍ヶ岳 goes up 槍沢, and can come down to 新穂高', async () => {
    const course = await courseThrough('上高地', '槍ヶ岳', '上高地');
    expect(course).toMatchObject({ title: '槍ヶ岳', shape: 'round-trip', expert: false });
    expect(namesOn(course)).toMatch(/横尾.*槍沢.*槍ヶ岳山荘/);

    const descents = await services.routing.descents(course);
    expect(descents.slice(0, 3).map(namesOn)).toContainEqual(expect.stringMatching(/槍平.*新穂高/));
    expect(descents.filter(({ expert }) => expert)).toEqual([]);
});

test('the quickest way down ends where there is transport, not at a gated road', async () => {
    const [{ landmark }] = await services.places.search('槍ヶ岳');
    const way = await services.routing.wayDown(lngLatOf(landmark));
    expect(way?.expert).toBe(false);
    expect(way?.checkpoints.pop()?.eleM).toBeLessThan(1250);
});

test.each(['鹿島槍ヶ岳', '水晶岳', 'トムラウシ山'])(
    'no way down from %s ends at a ridge hut',
    async (name) => {
        const [mountain] = await services.catalog.searchMountains(name, 1);
        const [{ id }] = await services.catalog.coursesOf(mountain.id);
        const ways = [
            (await services.routing.wayDown(lngLatOf(mountain)))!,
            ...(await services.routing.descents((await services.catalog.course(id))!)),
        ];
        expect(ways.map(({ endName }) => endName).join()).not.toMatch(
            /種池|キレット|水晶|避難小屋/
        );
    }
);

test.each([
    ['悪沢岳', /椹島|聖沢登山口/],
    ['鹿島槍ヶ岳', '大谷原'],
    ['阿蘇山', '仙酔峡'],
])('with no plan, the way down from %s ends at %s', async (name, expected) => {
    const [mountain] = await services.catalog.searchMountains(name, 1);
    const way = await services.routing.wayDown(lngLatOf(mountain));
    expect(way?.endName).toMatch(expected);
});

test('槍ヶ岳 to 新穂高 has no escape route that repeats its descent', async () => {
    const course = await courseThrough('上高地', '槍ヶ岳', '新穂高温泉');
    expect(await services.routing.escapeRoutes(course)).toEqual([]);
});

test('taps round a prepared point read no more trails', async () => {
    const { courseBuilder, catalog } = (await launch()).services;
    const [station, takao] = [
        [139.2699, 35.6323],
        [139.2436, 35.6251],
    ] as const;
    await courseBuilder.prepare(takao);
    const trailsIn = jest.spyOn(catalog, 'trailsIn');
    const start = await courseBuilder.tap(BLANK_SKETCH, station, 200);
    expect((await courseBuilder.tap(start, takao, 200)).ways).toHaveLength(1);
    expect(trailsIn).not.toHaveBeenCalled();
    trailsIn.mockRestore();
});

test('a hiker on the wrong branch is led back along it, and one on open ground is not routed', async () => {
    const planned = await courseThrough('上高地', '槍ヶ岳');
    const astray = await courseThrough('横尾山荘', '涸沢ヒュッテ');
    const lodge = planned.checkpoints.find(({ name }) => name?.startsWith('槍沢ロッ'))!;
    const here = astray.line[Math.floor(astray.line.length / 4)];

    const rejoined = await services.routing.rejoin(planned, offsetBy(here, 5, 5), lodge.id);
    expect(namesOn(rejoined!)).toMatch(/横尾.*槍沢ロッ.*槍ヶ岳$/);
    expect(rejoined!.checkpoints.map(({ id }) => id)).toContain(lodge.id);
    expect(await services.routing.rejoin(planned, [140, 30], lodge.id)).toBeNull();
});

test('the way back up 富士山 keeps off its one-way descent trail', async () => {
    const { courseBuilder, catalog } = services;
    const top = await sketchThrough('富士山');
    const trails = await catalog.trailsIn(boundsAround(top.stops[0].position, 2500));
    const [{ line }] = trails
        .filter(({ oneWay }) => oneWay)
        .sort((a, b) => b.line.length - a.line.length);
    const down = await courseBuilder.tap(top, line[line.length >> 1], 5);
    expect(retrace(down)).toBeNull();
    const { ways } = await courseBuilder.goBack(down);
    expect(ways[1].filter(({ segment, from, to }) => segment.oneWay && from > to)).toEqual([]);
    expect(ways[1].some(({ segment }) => segment.oneWay)).toBe(true);
});

test('a built course is named after the chosen summit, not a better known one on the way', async () => {
    const course = await courseThrough('池山林道終点', '南駒ヶ岳');
    expect(namesOn(course)).toContain('空木岳');
    expect(course.title).toBe('南駒ヶ岳');
});

test('no descent ends above the summit', async () => {
    const descents = await services.routing.descents(await findFirstCourse('乾徳山'));
    expect(descents.map(({ endName }) => endName)).not.toContain('大弛峠');
});

describe('the bulldozer tracks beside the Yoshida route', () => {
    test('give its course no closure warning', async () => {
        const { closed } = await services.planChecks.hazards(await findFirstCourse('富士山'));
        expect(closed).toBeNull();
    });

    test('give a recording of it no closure warning', async () => {
        const { line } = await findFirstCourse('富士山');
        const recorded = await services.routing.alongLine(withNoise(along(line), 4, 1));
        expect((await services.planChecks.hazards(recorded)).closed).toBeNull();
    });
});

test('another start keeps the stops after it', async () => {
    const { courseBuilder } = services;
    const [start] = (await sketchThrough('横尾山荘')).stops;
    const moved = await courseBuilder.startAt(
        await sketchThrough('上高地', '槍ヶ岳', '槍平小屋'),
        start
    );
    expect(namesOn((await courseBuilder.courseOf(moved))!)).toMatch(
        /^横尾山荘.* 槍ヶ岳 .*槍平小屋$/
    );
});

test('a closed summit, or a step across the country, is refused', async () => {
    await expect(sketchThrough('昭和新山')).rejects.toThrow('summitClosed');
    await expect(sketchThrough('高尾山', '槍ヶ岳')).rejects.toThrow('tooFar');
});

test('Back the same way on 富士山 takes the descent trail', async () => {
    const ascent = await sketchThrough('富士スバルライン五合目', '富士山');
    expect(retrace(ascent)).toBeNull();
});
