import { boundsAround } from '@yamashiori/core/geo/bounds';
import { requestForCourse } from '@yamashiori/core/tiles/area';
import { shareOnMaps } from '@yamashiori/core/tiles/coverage';
import { climb, YARI } from '@yamashiori/core/tiles/testing/areas';
import { countTiles, tileAddress, tilesOf } from '@yamashiori/core/tiles/tile';
import { SAVED_TILE_PATH } from '../../interfaces/maps/tiles';
import { never, startMaps, until } from './testing/mapPhone';

const yari = climb('Yari');
const ALL_TILES = countTiles(requestForCourse(yari));

describe('a download', () => {
    test('saves every tile through zoom 16, four at a time, and survives a restart', async () => {
        const app = await startMaps();
        await app.maps.requestFor(yari);
        const [area] = await app.settled();
        expect(area).toMatchObject({ name: 'Yari', state: 'ready', zooms: [9, 16] });
        expect(area.sizeBytes).toBe(ALL_TILES * 70);
        expect(await app.savedTiles()).toBe(ALL_TILES);
        expect(app.network).toMatchObject({ requests: ALL_TILES, mostAtOnce: 4 });
        expect(await (await app.restart()).maps.coverageOf(yari)).toEqual({ state: 'ready', area });
    });

    test('waits while offline, through a restart, and starts by itself', async () => {
        const first = await startMaps();
        first.phone.conditions.set({ offline: true });
        expect((await first.maps.requestFor(yari)).state).toBe('queued');
        const app = await first.restart();
        expect(app.network.requests).toBe(0);
        app.phone.conditions.set({ offline: false });
        expect(await app.settled()).toMatchObject([{ state: 'ready' }]);
    });

    test('goes back to waiting when the signal is lost, and fetches only the rest', async () => {
        const app = await startMaps();
        app.atRequest(100, () => app.phone.conditions.set({ offline: true }));
        await app.maps.requestFor(yari);
        await until(
            async () =>
                app.network.requests >= 100 && (await app.maps.coverageOf(yari)).state === 'queued'
        );
        const left = ALL_TILES - (await app.savedTiles());
        const before = app.network.requests;
        app.phone.conditions.set({ offline: false });
        expect(await app.settled()).toMatchObject([{ state: 'ready' }]);
        expect(app.network.requests - before).toBe(left);
        expect(left).toBeLessThan(ALL_TILES - 90);
    });

    test('takes a 404 for sea, and rides out one dropped request', async () => {
        const app = await startMaps();
        app.atRequest(50, () => ({ status: 404, body: new Uint8Array() }));
        app.atRequest(60, () => Promise.reject(new Error('timeout')));
        await app.maps.requestFor(yari);
        expect(await app.settled()).toMatchObject([{ state: 'ready' }]);
        expect(await app.savedTiles()).toBe(ALL_TILES - 1);
    });

    test('is not ready when there is no tile anywhere', async () => {
        const app = await startMaps();
        app.phone.tileServer.get = async () => ({ status: 404, body: new Uint8Array() });
        await app.maps.requestFor(yari);
        expect(await app.settled()).toMatchObject([{ state: 'failed', failure: 'noTiles' }]);
    });

    test.each([
        ['signIn', 'tileFaults', 'signInPage'],
        ['server', 'tileFaults', 'serverError'],
        ['storage', 'conditions', 'diskFull'],
    ])(
        'that fails midway (%s) leaves no tiles, and can be retried',
        async (failure, state, fault) => {
            const app = await startMaps();
            app.atRequest(100, () => app.phone[state].set({ [fault]: true }));
            await app.maps.requestFor(yari);
            const [area] = await app.settled();
            expect(area).toMatchObject({ state: 'failed', failure, sizeBytes: 0 });
            expect(await app.savedTiles()).toBe(0);

            app.phone[state].set({ [fault]: false });
            await app.maps.retry(area.id);
            expect(await app.settled()).toMatchObject([{ state: 'ready', failure: null }]);
        }
    );

    test('leaves room to record the hike', async () => {
        const app = await startMaps();
        app.phone.files.freeBytes = async () => 60e6;
        await app.maps.requestFor(yari);
        expect(await app.settled()).toMatchObject([{ failure: 'storage' }]);
        expect(app.network.requests).toBe(0);
    });

    test('that is killed is not ready, and mends a half-written tile when it goes on', async () => {
        const killed = await startMaps();
        for (const request of [100, 101, 102, 103]) killed.atRequest(request, never);
        await killed.maps.requestFor(yari);
        await until(() => killed.network.requests === 103);
        const torn = tileAddress(SAVED_TILE_PATH, tilesOf(requestForCourse(yari))[0]);
        await killed.phone.files.write(torn, (await killed.phone.files.read(torn)).slice(0, 30));

        const app = await killed.restart();
        expect((await app.maps.coverageOf(yari)).state).not.toBe('ready');
        expect(await app.settled()).toMatchObject([{ state: 'ready', sizeBytes: ALL_TILES * 70 }]);
        expect(await app.phone.files.sizeOf(torn)).toBe(70);
    });

    test('that is cancelled leaves nothing, and the next one runs', async () => {
        const app = await startMaps();
        const far = climb('Far', { atKm: 200 });
        app.atRequest(100, async () => void app.maps.remove((await app.maps.areas())[0].id));
        await Promise.all([app.maps.requestFor(yari), app.maps.requestFor(far)]);
        expect(await app.settled()).toMatchObject([{ name: 'Far', state: 'ready' }]);
        expect(await app.savedTiles()).toBe(countTiles(requestForCourse(far)));
    });

    test('of hundreds of megabytes waits to be asked for, and a whole region is refused', async () => {
        const app = await startMaps();
        const region = climb('Yari', { fromKm: -900 });
        expect((await app.maps.requestFor(climb('Yari', { fromKm: -200 }))).state).toBe('missing');
        expect((await app.maps.requestFor(region)).state).toBe('tooLarge');
        await expect(app.maps.download(requestForCourse(region))).rejects.toThrow('tooLarge');
        expect(await app.maps.areas()).toEqual([]);
    });
});

describe('areas', () => {
    test('are reused, even by two requests at once', async () => {
        const app = await startMaps();
        await Promise.all([
            app.maps.requestFor(yari),
            app.maps.requestFor(climb('Yari', { fromKm: 1 })),
        ]);
        expect(await app.settled()).toHaveLength(1);
    });

    test('share tiles, and deleting one leaves the other whole', async () => {
        const app = await startMaps();
        await app.maps.requestFor(yari);
        await app.maps.requestFor(climb('Neighbour', { atKm: 2 }));
        const [first, second] = await app.settled();
        expect(app.network.requests).toBe(await app.savedTiles());
        await app.maps.remove(first.id);
        expect(await app.savedTiles()).toBe(countTiles(second));
        for (const tile of tilesOf(second))
            expect(await app.phone.files.sizeOf(tileAddress(SAVED_TILE_PATH, tile))).toBe(70);
    });

    test('are not ready on a phone restored without its tiles', async () => {
        const app = await startMaps();
        await app.maps.requestFor(yari);
        await app.settled();
        await app.phone.files.remove('maps');
        expect(await (await app.restart()).settled()).toMatchObject([
            { state: 'failed', failure: 'lost' },
        ]);
    });

    test('give a still picture its tiles offline, edge to edge', async () => {
        const app = await startMaps();
        app.services.mapScenery.within = async () => ({ trails: [{ line: yari.line }] });
        const picture = () =>
            app.services.mapPicture.of(boundsAround(YARI, 1000), { width: 600, height: 400 });
        await app.maps.requestFor(yari);
        const [area] = await app.settled();
        app.phone.conditions.set({ offline: true });
        const { tiles, trails, credit } = await picture();
        expect(Math.min(...tiles.map(({ x }) => x))).toBeLessThanOrEqual(0);
        expect(Math.max(...tiles.map(({ y, size }) => y + size))).toBeGreaterThanOrEqual(400);
        expect(trails[0][1]).toEqual([expect.closeTo(300, 0), expect.closeTo(200, 0)]);
        expect(credit).toContain('国土地理院');

        await app.maps.remove(area.id);
        expect(await picture()).toMatchObject({ tiles: [], trails });
    });
});

describe('at the free limit', () => {
    const fourth = climb('Fourth', { atKm: 60 });
    async function withThreeAreas() {
        const app = await startMaps();
        for (const course of [yari, climb('Second', { atKm: 20 }), climb('Third', { atKm: 40 })])
            await app.maps.requestFor(course);
        return { ...app, areas: await app.settled() };
    }
    const namesOf = (areas) => areas.map(({ name, state }) => `${name} ${state}`);

    test('a fourth area changes nothing until one is replaced', async () => {
        const app = await withThreeAreas();
        expect((await app.maps.requestFor(fourth)).state).toBe('limit');
        expect(await app.settled()).toEqual(app.areas);
        await app.maps.replace(app.areas[1].id);
        expect(namesOf(await app.settled())).toEqual(['Yari ready', 'Third ready', 'Fourth ready']);
    });

    test('Pro downloads the area that was turned away', async () => {
        const app = await withThreeAreas();
        await app.maps.requestFor(fourth);
        await app.services.pro.buy();
        await until(async () => (await app.maps.coverageOf(fourth)).state === 'ready');
        expect(await app.settled()).toHaveLength(4);
    });

    test("another descent widens its mountain's area", async () => {
        const app = await withThreeAreas();
        const longer = climb('Yari', { fromKm: 6 });
        expect((await app.maps.coverageOf(longer)).state).toBe('missing');
        expect(shareOnMaps(longer.line, app.areas)).toBe('part');
        await app.maps.requestFor(longer);
        await until(async () => (await app.settled()).length === 3);
        expect(namesOf(await app.settled())).toEqual(['Second ready', 'Third ready', 'Yari ready']);
        expect((await app.maps.coverageOf(longer)).state).toBe('ready');
    });

    test('a widening that fails keeps the map that was there', async () => {
        const app = await withThreeAreas();
        const tiles = await app.savedTiles();
        app.atRequest(app.network.requests + 20, () =>
            app.phone.conditions.set({ diskFull: true })
        );
        await app.maps.requestFor(climb('Yari', { fromKm: 6 }));
        expect(await app.settled()).toMatchObject([...app.areas, { state: 'failed' }]);
        expect(await app.savedTiles()).toBe(tiles);
    });
});
