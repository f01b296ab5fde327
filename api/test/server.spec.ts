import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer as listenForTcp } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import request from 'supertest';
import { ForecastService } from '../src/forecast/forecast.service';
import { at, issue } from './issues';

const JONEN = '/weather?lat=36.3255&lon=137.7276';
const SCHEMA = `yamashiori_test_${process.pid}`;
const scratch = mkdtempSync(join(tmpdir(), 'forecasts-'));
const admin = new Client(process.env.DATABASE_URL);

/** Stands between the server and PostgreSQL, so that a test can take the database away. */
const relay = { up: true, sockets: [] };
const relayServer = listenForTcp((near) => {
    if (!relay.up) return near.destroy();
    const far = connect(admin.port, admin.host);
    relay.sockets.push(near, far);
    near.on('error', () => far.destroy())
        .pipe(far.on('error', () => near.destroy()))
        .pipe(near);
});

let running = [];
async function start() {
    // Loaded late, because the configuration is read on import.
    const { app } = await jest.requireActual('../src/createServer').createServer({ logger: false });
    running.push(await app.init());
    return {
        get: (path) => request(app.getHttpServer()).get(path),
        load(files) {
            const folder = mkdtempSync(join(scratch, 'load-'));
            for (const [name, file] of Object.entries(files))
                writeFileSync(
                    join(folder, name),
                    typeof file === 'string' ? file : JSON.stringify(file)
                );
            return app.get(ForecastService).loadFolder(folder);
        },
    };
}
const rows = async () =>
    (await admin.query(`SELECT * FROM ${SCHEMA}.forecast_value ORDER BY 1, 2, 3, 4`)).rows;
const setClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));

beforeAll(async () => {
    await admin.connect();
    await once(relayServer.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(process.env.DATABASE_URL);
    url.host = `127.0.0.1:${relayServer.address().port}`;
    url.searchParams.set('options', `-csearch_path=${SCHEMA}`);
    Object.assign(process.env, { DATABASE_URL: url.href, RATE_LIMIT_PER_MINUTE: '10' });
});
beforeEach(async () => {
    await admin.query(`CREATE SCHEMA ${SCHEMA}`);
    setClock(at(3, 12));
});
afterEach(async () => {
    await Promise.all(running.map((app) => app.close()));
    running = [];
    await admin.query(`DROP SCHEMA ${SCHEMA} CASCADE`);
});
afterAll(async () => {
    relayServer.close();
    await admin.end();
    rmSync(scratch, { recursive: true });
});

test('a loaded file is served as three days, with the sun and cache headers', async () => {
    const server = await start();
    await server.load({
        '200000.json': `\ufeff${JSON.stringify(issue(3, 11, { text: 'くもり　所により　雷雨' }))}`,
    });
    const { body } = await server
        .get(JONEN)
        .expect(200)
        .expect('Cache-Control', 'public, max-age=600');
    expect(body.map((day) => day.date)).toEqual(['2024-08-03', '2024-08-04', '2024-08-05']);
    expect(body[0]).toMatchObject({
        weatherCode: 201,
        weatherText: 'くもり　所により　雷雨',
        wind: '北の風',
        tMaxC: 28,
        tMinC: null,
        issuedAt: at(3, 11),
        sunrise: expect.stringMatching(/^2024-08-03T04:5/),
        sunset: expect.stringMatching(/^2024-08-03T18:5/),
    });
    setClock('2024-08-03T23:59:00+09:00');
    await server.get(JONEN).expect('Cache-Control', 'public, max-age=60');
});

test('a response cached before midnight is not served after it', async () => {
    const server = await start();
    await server.load({ 'a.json': issue(3, 11) });
    setClock('2024-08-03T23:59:59+09:00');
    await server.get(JONEN).expect(200);
    setClock('2024-08-04T00:00:01+09:00');
    expect((await server.get(JONEN)).body[0].date).toBe('2024-08-04');
});

test('loading again changes nothing, and an older issue never replaces a newer one', async () => {
    const server = await start();
    await server.load({ 'a.json': issue(3, 11, { code: '100' }) });
    await server.load({ 'a.json': issue(3, 5, { code: '300' }) });
    const before = await rows();
    await server.load({
        'a.json': issue(3, 5, { code: '300' }),
        'b.json': issue(3, 11, { code: '100' }),
    });
    expect(await rows()).toEqual(before);
    expect((await server.get(JONEN)).body[0].weatherCode).toBe(100);
});

test.each([
    ['cut short', JSON.stringify(issue(3, 11)).slice(0, 400)],
    ['of another shape', '{}'],
    ['with a bad value', issue(3, 11, { code: 'sunny' })],
])('a file %s is named, and nothing of its folder is loaded', async (_what, bad) => {
    const server = await start();
    await expect(server.load({ 'a.json': issue(3, 11), 'b.json': bad })).rejects.toThrow(
        /b\.json is not a forecast file/
    );
    expect(await rows()).toEqual([]);
});

test('bad coordinates get 400 with the cause', async () => {
    const server = await start();
    expect((await server.get('/weather?lat=36').expect(400)).body.message).toEqual([
        'lon is missing',
    ]);
    for (const lat of ['', 'north', '91', '36,5', '0x24', '36&lat=37']) {
        const { body } = await server.get(`/weather?lon=137&lat=${lat}`).expect(400);
        expect(body.message).toEqual([expect.stringMatching(/^lat must be/)]);
    }
});

test('abroad is 404, no forecast 503, and too many requests 429', async () => {
    const server = await start();
    await server.get('/weather?lat=45.83&lon=6.86').expect(404);
    for (let asked = 1; asked < 10; asked++)
        await server.get(JONEN).expect(503).expect('Cache-Control', 'no-store');
    await server.get(JONEN).expect(429);
    await server.get('/health').expect(200, { status: 'ok' });
});

test('servers that start together share one database', async () => {
    const [first, second] = await Promise.all([start(), start()]);
    await first.load({ 'a.json': issue(3, 11) });
    await second.get(JONEN).expect(200);
});

test('the server recovers when the database comes back', async () => {
    const server = await start();
    await server.load({ 'a.json': issue(3, 11) });
    relay.up = false;
    relay.sockets.splice(0).forEach((socket) => socket.destroy());
    await server.get(JONEN).expect(503);
    await server.get('/health').expect(503);
    relay.up = true;
    await server.get('/health').expect(200);
    await server.get(JONEN).expect(200);
});
