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
        const { contents } = compile(await loadSources(folder), { ...readCurated(), ...lists });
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
});
