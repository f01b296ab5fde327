import { boundsAround } from '@yamashiori/core/geo/bounds';
import { projectOnLine } from '@yamashiori/core/geo/line';
import { lngLatOf } from '@yamashiori/core/geo/point';
import { once } from '@yamashiori/core/once';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { createPhone } from '../../../../dev/node/simulatedPhone';
import { openCatalog } from './openCatalog';

const catalog = openCatalog(createPhone().catalogDatabase);
const find = async (name) => (await catalog.searchMountains(name, 1))[0];
const namesOn = (course) => course.checkpoints.map(({ name }) => name).join(' ');
const wholeCourses = async (name) =>
    Promise.all(
        (await catalog.coursesOf((await find(name)).id)).map(({ id }) => catalog.course(id))
    );
const allLists = once(async () => {
    const mountains = await catalog.mountains(await catalog.mountainIds('all'));
    return Promise.all(
        mountains
            .filter(({ courseCount }) => courseCount > 0)
            .map(({ id }) => catalog.coursesOf(id))
    );
});

test('reaches all of Japan in under 40 MB', async () => {
    const lists = await allLists();
    const standard = lists.flat().filter(({ source }) => source === 'standard');
    const famous = await catalog.mountains((await catalog.lists())[0].mountainIds);
    const trailheads = (await catalog.placesIn([122, 20, 154, 46])).filter(
        ({ kind, name }) => kind === 'trailhead' && name && !/付近|[東西南北]側/.test(name)
    );
    expect(statSync(join(__dirname, '../../../assets/catalog.db')).size).toBeLessThan(40e6);
    expect(lists.length).toBeGreaterThanOrEqual(3000);
    expect(standard.length).toBeGreaterThanOrEqual(1000);
    expect(new Set(standard.map(({ mountainId }) => mountainId)).size).toBeGreaterThanOrEqual(800);
    expect(famous.filter(({ courseCount }) => courseCount === 0).map(({ name }) => name)).toEqual([
        '草津白根山',
    ]);
    expect(trailheads.length).toBeGreaterThanOrEqual(3000);
});

test('no list leads with an expert course if it has another, or shows more than it should', async () => {
    const faulty = (await allLists()).filter((list) => {
        const room = Math.max(8, 1 + list.filter(({ publisher }) => publisher).length);
        return (
            (list[0].expert && list.some(({ expert }) => !expert)) ||
            list.filter(({ featured }) => featured).length > room
        );
    });
    expect(faulty).toEqual([]);
});

test('only published routes have a grade, and none graded A to C is expert', async () => {
    const graded = (await allLists()).flat().filter(({ difficulty }) => difficulty);
    expect(graded.length).toBeGreaterThan(400);
    expect(
        graded.filter(
            ({ publisher, difficulty, expert }) => !publisher || (difficulty < 'D' && expert)
        )
    ).toEqual([]);
});

test('a footpath that only D and E routes use is expert', async () => {
    const graded = (await allLists()).flat().filter(({ difficulty }) => difficulty);
    const courses = await Promise.all(graded.map(({ id }) => catalog.course(id)));
    const ordinaryVertices = new Set(
        courses.filter(({ difficulty }) => difficulty < 'D').flatMap(({ line }) => line.map(String))
    );
    const unmarked = courses.filter(({ difficulty, line, stretches, checkpoints }) => {
        // Each course inserts vertices of its own at its checkpoints.
        const inserted = new Set(checkpoints.map(({ lineIndex }) => line[lineIndex]));
        const unmarkedVertices = stretches
            .filter(({ kind, expert }) => !expert && (kind === 'path' || kind === 'chain'))
            .flatMap(({ fromIndex, toIndex }) => line.slice(fromIndex, toIndex + 1))
            .filter((vertex) => !inserted.has(vertex));
        return (
            difficulty >= 'D' &&
            unmarkedVertices.some((vertex) => !ordinaryVertices.has(String(vertex)))
        );
    });
    expect(unmarked.map(({ id }) => id)).toEqual([]);
});

test('"Other" holds 1,500 mountains', async () => {
    expect(await catalog.mountainIds('other')).toHaveLength(1500);
});

test.each(['槍ヶ岳', '剱岳', '北岳', '高尾山'])(
    'the profile of %s reaches its surveyed height',
    async (name) => {
        const [{ line }] = await wholeCourses(name);
        expect(Math.max(...line.map((position) => position[2]))).toBe(
            (await find(name)).elevationM
        );
    }
);

test.each(['剱岳', '立山', '奥大日岳'])(
    'no course on %s enters the closed 地獄谷',
    async (name) => {
        const fumaroles = [137.5943, 36.5839];
        const distancesM = (await wholeCourses(name)).map(
            ({ line }) => projectOnLine(line, fumaroles).distanceM
        );
        expect(Math.min(...distancesM)).toBeGreaterThan(150);
    }
);

test.each([
    ['甲斐駒ヶ岳', 2967],
    ['Kaikoma', 2967],
    ['八甲田山', 1585],
    ['大雪山', 2291],
    ['立山', 3015],
    ['八ヶ岳', 2899],
    ['Fuji', 3776],
    ['高尾山', 599],
    ['鶴見岳', 1375],
    ['伯耆大山', 1729],
    ['木曽駒', 2956],
])('%s finds the mountain of %d m', async (query, elevationM) => {
    expect(await find(query)).toMatchObject({ elevationM });
});

test.each([
    ['丸笹山', '剣山'],
    ['茂倉岳', '谷川岳'],
    ['権現岳', '旭岳'],
])("%s does not go by its neighbour's name, %s", async (name, neighbour) => {
    expect((await find(name)).aliases).not.toContain(neighbour);
});

test('namesakes come best known first', async () => {
    const found = await catalog.searchMountains('大山', 2);
    expect(found.map(({ prefectures }) => prefectures)).toEqual([['鳥取県'], ['神奈川県']]);
});

test('槍ヶ岳 is climbed from 上高地 by 槍沢, past its huts', async () => {
    const [first] = await wholeCourses('槍ヶ岳');
    expect(first).toMatchObject({
        startName: '上高地',
        shape: 'round-trip',
        expert: false,
        difficulty: 'C',
    });
    expect(namesOn(first)).toMatch(
        /徳沢.*横尾山荘.*槍沢ロッヂ.*槍ヶ岳山荘 槍ヶ岳 槍ヶ岳山荘.*槍沢ロッヂ.*横尾山荘/
    );
    expect(first.checkpoints.reduce((sum, { segMinutes }) => sum + segMinutes, 0)).toBe(
        first.courseTimeMin
    );
});

test.each([
    ['高尾山', { startName: '高尾山口駅' }],
    ['奥穂高岳', { startName: '上高地', via: '涸沢', expert: false }],
    ['五竜岳', { via: '遠見尾根', expert: false }],
    ['鶴見岳', { via: '一気登山道' }],
    ['剱岳', { startName: '室堂', expert: true, difficulty: 'E' }],
    ['笠ヶ岳', { startName: '新穂高温泉', via: '笠新道', difficulty: 'C' }],
    ['巻機山', { via: '井戸尾根', expert: false }],
    ['塩見岳', { startName: '鳥倉林道ゲート' }],
    ['平ヶ岳', { startName: '鷹ノ巣登山口' }],
    ['両神山', { via: '表参道', expert: false }],
    ['幌尻岳', { startName: '二岐沢出合' }],
    ['光岳', { startName: '芝沢ゲート付近' }],
    ['聖岳', { startName: '芝沢ゲート付近' }],
    ['針ノ木岳', { startName: '扇沢', via: '針ノ木雪渓' }],
    ['大崩山', { via: '湧塚尾根・坊主尾根', shape: 'loop' }],
    ['越百山', { startName: '伊奈川ダム' }],
    ['八海山', { startName: '八海山ロープウェー山頂駅', expert: true }],
    ['南木曽岳', { shape: 'loop' }],
])('the first course of %s is %j', async (name, expected) => {
    expect((await wholeCourses(name))[0]).toMatchObject(expected);
});

test.each([
    ['浅間山', '前掛山', 600],
    ['大山', '弥山', 400],
    ['焼岳', '焼岳北峰', 100],
])('courses on %s turn back at %s', async (name, top, clearM) => {
    const mountain = await find(name);
    const courses = await wholeCourses(name);
    expect(courses).not.toEqual([]);
    for (const { line, checkpoints } of courses) {
        expect(projectOnLine(line, lngLatOf(mountain)).distanceM).toBeGreaterThan(clearM);
        expect(checkpoints).toContainEqual(
            expect.objectContaining({ name: top, mountainId: mountain.id })
        );
    }
});

test.each(['桜島', '草津白根山', '平成新山', '昭和新山', '新燃岳'])(
    '%s is closed',
    async (name) => {
        expect(await find(name)).toMatchObject({
            summitClosed: true,
            activeVolcano: true,
            courseCount: 0,
        });
    }
);

test('the ridges of 穂高 are expert', async () => {
    const trails = await catalog.trailsIn(boundsAround(lngLatOf(await find('奥穂高岳')), 3000));
    const hazards = trails.filter(({ expert }) => expert).map(({ hazardName }) => hazardName);
    expect(hazards).toEqual(expect.arrayContaining(['大キレット', 'ジャンダルム']));
});

test.each([
    ['飯豊山', 'ダイグラ尾根'],
    ['八経ヶ岳', '双門コース'],
    ['利尻山', '親不知子不知'],
    ['戸隠山', '戸隠西岳P1尾根'],
    ['両神山', '七滝沢コース'],
    ['甲斐駒ヶ岳', '甲斐駒ヶ岳直登ルート'],
    ['八海山', 'オカメノゾキ'],
])('near %s, %s is expert', async (name, hazardName) => {
    const trails = await catalog.trailsIn(boundsAround(lngLatOf(await find(name)), 3000));
    expect(trails.some((trail) => trail.expert && trail.hazardName === hazardName)).toBe(true);
});

test.each([
    ['伊吹山', '伊吹山南側登山道'],
    ['栗駒山', '須川コース（昭和湖周辺）'],
    ['木曽駒ヶ岳', '中御所登山道'],
])('near %s, %s is closed', async (name, hazardName) => {
    const trails = await catalog.trailsIn(boundsAround(lngLatOf(await find(name)), 3000));
    expect(trails.some((trail) => trail.closed && trail.hazardName === hazardName)).toBe(true);
});

test("Fuji's four routes come first, and each comes down on its own side", async () => {
    const courses = await wholeCourses('富士山');
    const [yoshida, , subashiri] = courses;
    expect(courses.slice(0, 4).map(({ via }) => via)).toEqual([
        '吉田ルート',
        '富士宮ルート',
        '須走ルート',
        '御殿場ルート',
    ]);
    for (const course of [yoshida, subashiri]) {
        expect(namesOn(course)).toMatch(/富士山 .*下江戸屋分岐/);
        expect(course.shape).toBe('loop');
        expect(course.distanceM).toBeLessThan(18_000);
    }
    expect(courses.flatMap(({ stretches }) => stretches).filter(({ closed }) => closed)).toEqual(
        []
    );
});

test('no trailhead lies deep in the mountains, where nobody can arrive', async () => {
    const places = await catalog.placesIn(boundsAround(lngLatOf(await find('槍ヶ岳')), 4000));
    expect(places.filter(({ kind }) => kind === 'hut').length).toBeGreaterThan(5);
    expect(places.filter(({ kind }) => kind === 'trailhead')).toEqual([]);
    for (const name of ['水晶小屋', '種池山荘']) {
        const kinds = (await catalog.searchPlaces(name, 5)).map(({ kind }) => kind);
        expect(kinds).not.toContain('trailhead');
    }
});
