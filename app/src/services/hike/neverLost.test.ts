import { along, fixesAt, onTheDay, spot, withNoise } from '@yamashiori/core/guidance/testing/walks';
import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import fc from 'fast-check';
import { hikeOn, openOn, settle } from './testing/hikes';

const OUTSIDE = ['database', 'voice', 'vibrator', 'notifier', 'lockScreen', 'battery'];

/** The app in a process that can be killed at any call to the outside, which then never returns. */
async function mortalProcess(phone) {
    let callsLeft = Infinity;
    let die;
    const killed = new Promise((resolve) => (die = () => resolve(true)));
    const mortal =
        (call) =>
        (...args) =>
            --callsLeft < 0 ? new Promise(() => die()) : call(...args);
    const wrapped = OUTSIDE.map((name) => [
        name,
        Object.fromEntries(Object.entries(phone[name]).map(([key, call]) => [key, mortal(call)])),
    ]);
    const { hike } = await openOn({ ...phone, ...Object.fromEntries(wrapped) });
    return { hike, killed, killAfter: (calls) => (callsLeft = calls ?? Infinity) };
}

const corners = [
    [0, 0],
    [0, 400],
    [120, 450],
    [120, 700],
    [0, 750],
    [0, 2000],
    [0, 1500],
    [-90, 1450],
    [0, 1400],
    [0, 0],
];
const FIXES = fixesAt(
    withNoise(
        along(
            corners.map(([east, north]) => spot(east, north)),
            20
        ),
        4,
        1
    ),
    onTheDay('06:00'),
    { everyS: 20 }
);

/** Each turn is what the system hands over at one moment, in batches that overlap. */
function turnsOf(script) {
    const turns = [];
    let late = [];
    for (let next = 0; next < FIXES.length;) {
        const { size, holdsBack, repeats, press, killAfter } = script[turns.length % script.length];
        const fresh = FIXES.slice(next, next + size);
        const batches = [fresh.slice(holdsBack ? 1 : 0).reverse(), late];
        if (repeats) batches.push(FIXES.slice(Math.max(0, next - 3), next + 1));
        turns.push({ at: fresh[fresh.length - 1].at, batches, press, killAfter });
        late = holdsBack ? fresh.slice(0, 1) : [];
        next += size;
    }
    return turns;
}

async function run(turns, { withKills }) {
    const { phone, said } = await hikeOn();
    let process = await mortalProcess(phone);
    let kills = 0;
    for (const { at, batches, press, killAfter } of turns) {
        const deliver = async ({ hike }) => {
            await Promise.all(batches.map((batch) => hike.receive(batch)));
            if (press) await hike.press(press, String(at));
        };
        phone.clock.setTo(at);
        process.killAfter(withKills ? killAfter : null);
        if (await Promise.race([deliver(process), process.killed])) {
            kills++;
            await settle();
            await phone.database.exec('ROLLBACK').catch(() => undefined);
            process = await mortalProcess(phone);
            await deliver(process);
        }
    }
    const { hike, services } = await openOn(phone);
    const { id, deviceId: _deviceId, ...record } = await hike.finish();
    const { vibrations } = phone.pocket.get();
    return { kills, record, track: await services.records.track(id), said: said(), vibrations };
}

test('kills at any point leave the same record, and may repeat an alert but never drop one', async () => {
    const turn = fc.record({
        size: fc.integer({ min: 2, max: 12 }),
        holdsBack: fc.boolean(),
        repeats: fc.boolean(),
        press: fc.constantFrom(null, null, null, 'summit', 'descent'),
        killAfter: fc.option(fc.nat(18), { freq: 3 }),
    });
    let kills = 0;
    await fc.assert(
        fc.asyncProperty(fc.array(turn, { minLength: 7, maxLength: 20 }), async (script) => {
            const unbroken = await run(turnsOf(script), { withKills: false });
            const broken = await run(turnsOf(script), { withKills: true });
            kills += broken.kills;
            expect(broken.record).toEqual(unbroken.record);
            expect(broken.track).toEqual(unbroken.track);
            expect(unbroken.said.filter((text) => text.includes('You are off route'))).toHaveLength(
                2
            );
            const unheard = broken.said.reduce(
                (due, text) => (text === due[0] ? due.slice(1) : due),
                unbroken.said
            );
            expect(unheard).toEqual([]);
            expect(broken.vibrations).toBeGreaterThanOrEqual(unbroken.vibrations);
        }),
        { seed: 12, numRuns: 12 }
    );
    expect(kills).toBeGreaterThan(50);
});

test('an alert that a kill cuts short is given at the next start', async () => {
    const { phone, said } = await hikeOn();
    const doomed = await openOn({ ...phone, voice: { say: () => new Promise(() => {}) } });
    void doomed.visit(new Array(3).fill(spot(60, 0)));
    await settle();
    expect(said()).toEqual([]);

    await (await openOn(phone)).visit([spot(60, 0)]);
    expect(said()).toEqual([expect.stringContaining('off route')]);
});

test('a restart finds the hike with its points, summit and progress', async () => {
    const { phone, hike, walk } = await hikeOn();
    await walk(spot(0, 0), spot(0, 2000));
    await hike.markSummit();
    await walk(spot(0, 2000), spot(0, 1500));

    const view = await (await openOn(phone)).hike.view();
    expect(view.summits).toHaveLength(1);
    expect(view.route.remainingM).toBeCloseTo(1500, 0);
    expect(view.track.flat().length).toBeGreaterThan(100);
});

test('Descent on the lock screen survives a kill, also at the free limit', async () => {
    const { phone, services, walk } = await hikeOn();
    for (const date of ['2025-07-01', '2025-07-02', '2025-07-03']) {
        await services.records.add(
            { ...UNKNOWN_FACTS, id: phone.ids.uuid(), source: 'manual', date },
            []
        );
    }
    await walk(spot(0, 0), spot(0, 1000));
    const descentAt = phone.clock.now();
    await (await openOn(phone)).hike.press('descent', 'tap');
    phone.clock.advance(60_000);

    const { hike } = await openOn(phone);
    await hike.press('descent', 'tap');
    expect(await hike.finish()).toMatchObject({ state: 'draft', descentAt, distanceM: 1000 });
});

test('a full disk is announced, silences no alert, and loses nothing once there is room', async () => {
    const { phone, hike, walk, said } = await hikeOn();
    phone.conditions.set({ diskFull: true });
    await walk(spot(0, 0), spot(0, 500));
    await walk(spot(0, 500), spot(100, 500));
    expect(said()).toEqual([
        expect.stringContaining('not being saved'),
        expect.stringContaining('off route'),
    ]);
    await expect(hike.finish()).rejects.toThrow('ENOSPC');
    expect(await hike.view()).toMatchObject({ savesFail: true });

    phone.conditions.set({ diskFull: false });
    await walk(spot(100, 500), spot(200, 500));
    expect(await (await openOn(phone)).hike.finish()).toMatchObject({ distanceM: 700 });
});

test('an unreadable state costs the hike none of its track', async () => {
    const { phone, walk } = await hikeOn();
    await walk(spot(0, 0), spot(0, 500));
    await phone.database.run("UPDATE hike_state SET body = '{'");
    expect(await (await openOn(phone)).hike.finish()).toMatchObject({ distanceM: 500 });
});

test('a second start is refused, and a second finish makes no second record', async () => {
    const { hike, start } = await hikeOn();
    await expect(start(null)).rejects.toMatchObject({ key: 'hike.errors.underWay' });
    const results = await Promise.allSettled([hike.finish(), hike.finish()]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});
