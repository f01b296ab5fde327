import {
    along,
    courseThrough,
    fixesAt,
    onTheDay,
    roundTrip,
    spot,
} from '@yamashiori/core/guidance/testing/walks';
import { HOUR_MS, MINUTE_MS } from '@yamashiori/core/time/japanTime';
import { createPhone } from '../../../../dev/node/simulatedPhone';
import { hikeOn, openOn, settle } from './testing/hikes';

const ASTRAY = new Array(3).fill(spot(60, 300));
const noteTitles = (phone) => phone.pocket.get().notes.map(({ title }) => title);

describe('an alert', () => {
    test('is spoken and vibrated once for a batch, with no screen, and again while still off', async () => {
        const { phone, visit, said } = await openOn((await hikeOn()).phone);
        await visit(ASTRAY);
        expect(said()).toEqual(['You are off route. The route is 60 metres to the west.']);
        expect(phone.pocket.get().vibrations).toBe(1);
        phone.clock.advance(5 * MINUTE_MS);
        await visit(ASTRAY);
        expect(said()).toHaveLength(2);
    });

    test('is in the hiker’s language and units', async () => {
        const { services, visit, said } = await hikeOn(
            roundTrip(),
            createPhone({ language: 'ja' })
        );
        await services.settings.update({ units: 'imperial' });
        await visit(ASTRAY);
        expect(said()).toEqual(['ルートから外れています。ルートは西に200フィートです。']);
    });

    test('gives feet close by and miles further off', async () => {
        const { services, visit, said } = await hikeOn();
        await services.settings.update({ units: 'imperial' });
        await visit([...ASTRAY, ...new Array(18).fill(spot(1609, 300))]);
        expect(said().join()).toMatch(/200 feet to the west.*1\.0 miles to the west/);
    });

    test('from a backlog of fixes is repeated only with the latest distance', async () => {
        const { walk, said } = await hikeOn();
        await walk(spot(0, 0), spot(800, 0));
        expect(said()).toEqual([
            expect.stringContaining('You are off'),
            expect.stringMatching(/still off.* 7\d0 metres/),
        ]);
    });

    test('still comes after the phone’s clock has been put back', async () => {
        const { phone, walk, visit, said } = await hikeOn();
        await walk(spot(0, 0), spot(0, 300));
        phone.clock.advance(-HOUR_MS);
        await visit(ASTRAY);
        expect(said()).toHaveLength(1);
    });

    test('does not wait for a busy database', async () => {
        const { services, visit, said } = await hikeOn();
        void services.storage.database.write(() => new Promise(() => {}));
        for (const point of ASTRAY) void visit([point]);
        await settle();
        expect(said()).toHaveLength(1);
    });

    test('is still spoken when the notification and the vibration fail', async () => {
        const { phone, visit, said } = await hikeOn();
        phone.notifier.show = phone.vibrator.alert = () => Promise.reject(new Error('refused'));
        await visit(ASTRAY);
        expect(said()).toHaveLength(1);
    });

    test('stays on the screen alone when alerts are off', async () => {
        const { phone, services, hike, visit, said } = await hikeOn();
        await services.settings.update({ alertsOn: false });
        await visit(ASTRAY);
        expect([...said(), ...noteTitles(phone)]).toEqual([]);
        expect((await hike.view()).concerns).toMatchObject([{ type: 'off-route' }]);
    });

    test('first ends a memo, which is kept with its place and its transcript', async () => {
        const { services, hike, visit } = await hikeOn();
        await services.memos.record((await hike.view()).id, { lat: 36, lon: 138 });
        await visit(ASTRAY);
        expect(services.memos.recordingSince()).toBeNull();
        await settle();
        expect(await services.memos.ofRecord((await hike.finish()).id)).toMatchObject([
            { lat: 36, lon: 138, durationMs: 30_000, transcript: expect.any(String) },
        ]);
    });
});

test('the system speaks up if positions stop, and gives the sunset warning for a dead app', async () => {
    const { phone, walker } = await hikeOn();
    await walker.advance(30 * MINUTE_MS);
    expect(noteTitles(phone)).toEqual([]);
    phone.clock.advance(11 * MINUTE_MS);
    expect(noteTitles(phone)).toEqual(['No position for 10 minutes']);
    phone.clock.setTo(onTheDay('18:00'));
    expect(noteTitles(phone)).toContain('Sunset within the hour');
});

test('the lock screen shows the hike and confirms its buttons, and finishing clears the phone', async () => {
    const { phone, hike, walk } = await hikeOn();
    await walk(spot(0, 0), spot(0, 1190));
    await hike.press('summit', 'tap');
    expect(phone.pocket.get().display).toMatchObject({
        distance: '1.2\u00a0km',
        elapsed: '20\u00a0min',
        status: expect.stringMatching(/^Next: Top 06:\d\d$/),
        confirmation: 'Summit at 06:20',
    });
    await hike.finish();
    expect(phone.pocket.get()).toMatchObject({
        display: null,
        tracking: null,
        scheduled: [],
        notes: [],
    });
});

test('the warning of a late finish leaves the screen once the time is made up', async () => {
    const phone = createPhone();
    phone.clock.setTo(onTheDay('18:30') - roundTrip().courseTimeMin * MINUTE_MS);
    const { hike, walker } = await hikeOn(roundTrip(), phone);
    expect((await hike.view()).concerns).toMatchObject([{ reason: 'late-finish' }]);
    const quickly = along([spot(0, 0), spot(0, 2000), spot(0, 1000)]);
    await walker.deliver(fixesAt(quickly, phone.clock.now(), { everyS: 6 }));
    expect((await hike.view()).concerns).toEqual([]);
});

test('a low battery is announced once, and its button saves power', async () => {
    const { phone, hike, walker, said } = await hikeOn();
    phone.pocket.set({ batteryLevel: Math.fround(0.2) });
    await walker.advance(20 * MINUTE_MS);
    expect(said()).toEqual([expect.stringContaining('battery')]);
    await hike.press('savePower', 'tap');
    await settle();
    expect(phone.pocket.get().tracking).toMatchObject({ powerSaving: true, intervalMs: 20_000 });
});

test('a night turns the GPS off, reminds in the morning, and stays one record', async () => {
    const { phone, services, hike, walk } = await hikeOn();
    await walk(spot(0, 0), spot(0, 1000));
    await hike.stopForNight();
    expect(phone.pocket.get()).toMatchObject({ tracking: null, display: null });
    phone.clock.advance(23 * HOUR_MS);
    expect(noteTitles(phone)).toEqual(['Resume your hike before you set off']);

    await hike.resume();
    await walk(spot(0, 1040), spot(0, 2000));
    const record = await hike.finish();
    expect(record).toMatchObject({ date: '2025-08-01', distanceM: 1960 });
    expect(await services.records.track(record.id)).toHaveLength(2);
});

test('opening the app starts the GPS once location has been allowed', async () => {
    const phone = createPhone();
    phone.conditions.set({ locationDenied: true });
    const { services } = await hikeOn(null, phone);
    expect(phone.pocket.get().tracking).toBeNull();
    phone.conditions.set({ locationDenied: false });
    services.events.emit('foreground');
    await settle();
    expect(phone.pocket.get().tracking).not.toBeNull();
});

test('switching location on without leaving the app starts the GPS again', async () => {
    const { phone, services } = await hikeOn();
    const access = await phone.permissions.read();
    jest.spyOn(phone.permissions, 'read').mockResolvedValueOnce({ ...access, locationOn: false });
    const start = jest.spyOn(phone.positions, 'start');
    await services.access.read();
    await services.access.read();
    await settle();
    expect(start).toHaveBeenCalledTimes(1);
});

test('a hiker who has refused location is not told that positions have stopped', async () => {
    const phone = createPhone();
    phone.conditions.set({ locationDenied: true });
    await hikeOn(roundTrip(), phone);
    phone.clock.advance(HOUR_MS);
    expect(noteTitles(phone)).toEqual([]);
});

test('reminders are scheduled once notifications have been allowed', async () => {
    const phone = createPhone();
    const refusing = jest.spyOn(phone.notifier, 'schedule').mockResolvedValue();
    const { services } = await hikeOn(roundTrip(), phone);
    refusing.mockRestore();
    services.events.emit('foreground');
    await settle();
    phone.clock.setTo(onTheDay('18:00'));
    expect(noteTitles(phone)).toContain('Sunset within the hour');
});

test('an iPhone’s fix a second is thinned, and one from the future silences nothing', async () => {
    const { phone, hike, walker, visit, said } = await hikeOn();
    await walker.deliver(
        fixesAt(along([spot(0, 0), spot(0, 98)], 1), phone.clock.now(), { everyS: 1 })
    );
    expect(await phone.database.all('SELECT at FROM hike_fixes')).toHaveLength(20);
    await hike.receive(fixesAt([spot(0, 100)], phone.clock.now() + 9 * HOUR_MS));
    await visit(ASTRAY);
    expect(said()).toHaveLength(1);
});

test('a loop walked the other way round can be reversed, and is then guided to its end', async () => {
    const corners = [spot(0, 0), spot(0, 1000), spot(1000, 1000), spot(1000, 0), spot(0, 0)];
    const { hike, walk, said } = await hikeOn(courseThrough(corners));
    await walk(spot(0, 0), spot(800, 0));
    await hike.reverseRoute();
    await walk(spot(800, 0), ...corners.slice(0, -1).reverse());
    expect(said()).toEqual([
        expect.stringContaining('backwards'),
        expect.stringContaining('reached the end'),
    ]);
});

test.each(['reverseRoute', 'goBack'])(
    '%s guides down a one-way climb that has ended',
    async (action) => {
        const { hike, walk } = await hikeOn(courseThrough(along([spot(0, 0), spot(0, 2000)], 100)));
        await walk(spot(0, 0), spot(0, 2000), spot(0, 1690));
        await hike[action]('walked');
        await walk(spot(0, 1690), spot(0, 1500));
        const { route, concerns } = await hike.view();
        expect(route.remainingM).toBeCloseTo(1500, -2);
        expect(concerns).toEqual([]);
    }
);

test('a new fix redraws only the last piece of the track', async () => {
    const { hike, walk } = await hikeOn(null);
    await walk(spot(0, 0), spot(0, 9000));
    const before = (await hike.view()).track;
    await walk(spot(0, 9000), spot(0, 9100));
    const after = (await hike.view()).track;
    expect(after.map((piece, i) => piece === before[i])).toEqual([true, true, false]);
});
