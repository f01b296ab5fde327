import { rmSync } from 'node:fs';
import { compile, loadSources } from './compile';
import { encodeCatalog } from './output/database';
import { readCurated } from './sources/curated';
import { listedPoint, node, way, writeSourceFolder } from './testing/sourceFolder';

const path = { highway: 'path' };
const road = way({ highway: 'tertiary' }, [-500, -2000], [0, -2000], [500, -2000]);
const carPark = node({ amenity: 'parking', name: '南口駐車場' }, [10, -2010]);
const direct = (tags = {}) => way({ ...path, ...tags }, [0, -2000], [0, -1000], [0, 0]);
const roundabout = way(path, [0, -2000], [1000, -1000], [0, 0]);
const published = ({ km = 4, startM = 500, grade = 'B' } = {}) =>
    `cone,丸山,丸山(南口),南口,南口,round-trip,3.5,${km},500,${startM},1000,${startM},nagano:1,${grade}`;

async function build(ways, { lists = {}, ...source } = {}) {
    const folder = await writeSourceFolder({ features: [road, carPark, ...ways], ...source });
    try {
        const curated = { ...readCurated(), ...lists };
        const { contents } = compile(await loadSources(folder, curated), curated);
        return { contents, courses: contents.courses.map(({ listed }) => listed) };
    } finally {
        rmSync(folder, { recursive: true });
    }
}
const km = ({ distanceM }) => Math.round(distanceM / 100) / 10;

test.each([
    ['cone-2026-09.geojsonseq', 'png'],
    ['cone-2026-09.geojson', 'webp'],
])('makes a round trip from the car park out of %s and %s tiles', async (extract, tiles) => {
    const { contents, courses } = await build([direct()], { extract, tiles });
    expect(courses).toMatchObject([
        { startName: '南口駐車場', shape: 'round-trip', difficulty: null },
    ]);
    expect(km(courses[0])).toBe(4);
    expect(Math.abs(courses[0].gainM - 500)).toBeLessThan(20);
    expect(contents.info.trailsTo).toBe('2026-09');
});

test('asks for the month of an extract that has none', async () => {
    await expect(build([direct()], { extract: 'cone.geojsonseq' })).rejects.toThrow(/month/);
});

test('gives the same bytes for the same input', async () => {
    const bytes = async () => Buffer.from(await encodeCatalog((await build([direct()])).contents));
    expect((await bytes()).equals(await bytes())).toBe(true);
});

test.each([
    { sac_scale: 'alpine_hiking' },
    { access: 'no' },
    { foot: 'private' },
    { name: '旧道（廃道）' },
])('goes round a way tagged %j', async (tags) => {
    const { courses } = await build([direct(tags), roundabout]);
    expect(courses.map((course) => [km(course), course.expert])).toEqual([[5.7, false]]);
});

test('walks a way that is shut to all but walkers', async () => {
    const { courses } = await build([direct({ access: 'no', foot: 'yes' }), roundabout]);
    expect(km(courses[0])).toBe(4);
});

test('marks a course whose only way is expert', async () => {
    const { courses } = await build([direct({ sac_scale: 'difficult_alpine_hiking' })]);
    expect(courses).toMatchObject([{ expert: true }]);
});

test.each([
    [20, true],
    [200, false],
])('a gap of %d m in the trail is crossed: %s', async (gapM, crossed) => {
    const { courses } = await build([
        way(path, [0, -2000], [0, -1000]),
        way(path, [0, gapM - 1000], [0, 0]),
    ]);
    expect(courses.some(({ startName }) => startName === '南口駐車場')).toBe(crossed);
});

test('goes round a listed crag, and marks a course that cannot', async () => {
    const lists = { crags: [{ centre: listedPoint('岩場', 0, -1000), radius_m: 200 }] };
    const round = await build([direct(), roundabout], { lists });
    expect(round.courses.map((course) => [km(course), course.expert])).toEqual([[5.7, false]]);
    expect((await build([direct()], { lists })).courses).toMatchObject([{ expert: true }]);
});

test('starts no course where the public cannot arrive', async () => {
    const noStarts = [{ centre: listedPoint('私道', 0, -2000), radius_m: 600 }];
    expect((await build([direct()], { lists: { noStarts } })).courses).toEqual([]);
});

test('joins two trails that end 40 m apart at a summit', async () => {
    const { courses } = await build([
        way(path, [0, -2000], [0, -40]),
        way(path, [-400, 0], [400, 0]),
    ]);
    expect(courses).toMatchObject([{ startName: '南口駐車場' }]);
});

test('crosses a listed gap', async () => {
    const gaps = [{ name: '私道', from: listedPoint('', 0, -1000), to: listedPoint('', 0, -920) }];
    const ways = [way(path, [0, -2000], [0, -1000]), way(path, [0, -920], [0, 0])];
    const { courses } = await build(ways, { lists: { gaps } });
    expect(courses).toMatchObject([{ startName: '南口駐車場' }]);
});

test('starts no course at a dead end far from any road', async () => {
    const { courses } = await build([way(path, [0, 1500], [0, 0])]);
    expect(courses).toEqual([]);
});

test('avoids a listed motor road', async () => {
    const tollRoad = way({ highway: 'tertiary', name: '丸山有料道路' }, [0, -2000], [0, -1500]);
    const { courses } = await build([tollRoad, way(path, [0, -1500], [0, 0]), roundabout], {
        lists: {
            motorRoads: ['丸山有料道路'],
            noStarts: [{ centre: listedPoint('', 0, -1500), radius_m: 50 }],
        },
    });
    expect(courses.map(km)).toEqual([5.7]);
});

test("raises the trail to the summit's surveyed height", async () => {
    const { contents } = await build([direct()]);
    const heightsM = contents.ways.flatMap(({ line }) => line.map((position) => position[2]));
    expect(Math.max(...heightsM)).toBe(1000);
});

test('flags a trailhead on a public road', async () => {
    const { contents } = await build([direct()]);
    expect(contents.places).toContainEqual(
        expect.objectContaining({ kind: 'trailhead', onPublicRoad: true })
    );
});

describe('a closed summit', () => {
    const closedAreas = [{ centre: listedPoint('火口', 0, 0), radius_m: 300 }];

    test('gets no course', async () => {
        const { contents, courses } = await build([direct()], { lists: { closedAreas } });
        expect(courses).toEqual([]);
        expect(contents.mountains[0].summitClosed).toBe(true);
    });

    test("is climbed as far as its hikers' top", async () => {
        const tops = [{ id: 'cone', top: listedPoint('前山', 0, -500), elevation_m: 875 }];
        const { courses } = await build([direct()], { lists: { closedAreas, tops } });
        expect(courses.map(km)).toEqual([3]);
    });
});

describe('a published route', () => {
    test('keeps its time, grade and credit', async () => {
        const { courses } = await build([direct()], { routes: [published({ km: 4.3 })] });
        expect(courses).toMatchObject([
            { source: 'standard', courseTimeMin: 210, difficulty: 'B', publisher: '長野県' },
        ]);
        expect(km(courses[0])).toBe(4);
    });

    test.each([
        ['its length is off', {}, { km: 6 }],
        ['its start height is off', {}, { startM: 620 }],
        ['it is easy and the way is expert', { sac_scale: 'alpine_hiking' }, {}],
    ])('is refused when %s', async (_why, tags, figures) => {
        const { courses } = await build([direct(tags)], { routes: [published(figures)] });
        expect(courses).toMatchObject([{ publisher: null, difficulty: null }]);
    });

    test('of grade D makes the path that only it uses expert', async () => {
        const { courses } = await build([direct(), roundabout], {
            routes: [published({ grade: 'D' })],
        });
        expect(courses).toMatchObject([{ expert: false }, { expert: true, difficulty: 'D' }]);
    });

    test('of grade D makes its path expert even where a usual course shares it', async () => {
        const eastTrail = way(path, [2000, 0], [1000, 0], [0, -300]);
        const usualCourses = [
            {
                id: 'cone',
                trailhead: listedPoint('東口', 2000, 0),
                route: null,
                up: [],
                down: [],
                finish: null,
            },
        ];
        const { courses } = await build([direct(), eastTrail], {
            routes: [published({ grade: 'D' })],
            lists: { usualCourses },
        });
        expect(courses.find(({ startName }) => startName === '東口')).toMatchObject({
            expert: true,
        });
    });

    test('of grade D leaves ordinary the path that it shares with a B route', async () => {
        const eastTrail = way(path, [0, -2000], [700, -1500], [0, -1000]);
        const { courses } = await build(
            [
                direct(),
                eastTrail,
                node({ tourism: 'alpine_hut', name: '東尾根小屋' }, [700, -1500]),
            ],
            {
                routes: [
                    published({ grade: 'D' }),
                    published({ km: 5.4 }).replace('(南口)', '(南口)<東尾根小屋>'),
                ],
            }
        );
        expect(courses).toMatchObject([
            { difficulty: 'B', expert: false },
            { difficulty: 'D', expert: true },
        ]);
    });

    test('is refused when its unconfirmed start leads through another trailhead', async () => {
        const otherTrailhead = node({ highway: 'trailhead', name: '樫尾登山口' }, [0, -800]);
        const { courses } = await build([direct(), otherTrailhead], {
            routes: [published().replaceAll('南口', '北沢')],
        });
        expect(courses.filter(({ publisher }) => publisher)).toEqual([]);
    });
});
