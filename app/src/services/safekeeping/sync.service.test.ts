import { DAY_MS } from '@yamashiori/core/time/japanTime';
import { launch } from '../../../../dev/node/simulatedPhone';
import { backUp, refusalOf, restore } from './testing/backups';
import { syncingDevice } from './testing/devices';
import { addHike, addOneOfEach, everythingIn } from './testing/hikerData';

let cloud, one, two, items;

async function sync(...devices) {
    for (const { services } of devices) await services.sync.now();
}

async function errorOf({ services }) {
    const { error } = await services.sync.status();
    return error && services.settings.wording().explain(error);
}

const fileOf = ({ id }) => [...cloud.keys()].find((name) => name.includes(id));

beforeEach(async () => {
    cloud = new Map();
    [one, two] = [await syncingDevice(cloud, 'one'), await syncingDevice(cloud, 'two')];
    items = await addOneOfEach(one.services);
});
afterEach(() => jest.useRealTimers());

test('carries records, tracks, photos, memos and plans, then their deletion', async () => {
    await sync(one, two);
    expect(await everythingIn(two.services)).toEqual(await everythingIn(one.services));
    expect(await two.services.sync.status()).toEqual({
        waiting: 0,
        lastSyncAt: two.phone.clock.now(),
        progress: null,
        error: null,
    });

    await two.services.records.remove(items.record.id);
    await two.services.plans.remove(items.plan.id);
    await sync(two, one);
    expect(await everythingIn(one.services)).toEqual(await everythingIn(two.services));
    expect(await one.phone.files.list('photos')).toEqual([]);
    expect(await one.services.records.track(items.record.id)).toEqual([]);
    expect([...cloud.keys()]).toEqual(Array(4).fill(expect.stringMatching(/\.deleted$/)));
});

test('sends nothing without Pro, or while it is off', async () => {
    const free = await launch();
    await addHike(free.services);
    expect(await refusalOf(free.services.sync.turnOn())).toBe('Sync is part of Pro.');
    await free.services.settings.update({ syncOn: true });
    await one.services.sync.turnOff();
    await sync(free, one);
    expect([free.phone.syncStore.folder.size, cloud.size]).toEqual([0, 0]);
});

test('an edit made after seeing another wins, though its clock is a year behind', async () => {
    two.phone.clock.advance(-365 * DAY_MS);
    await sync(one, two);
    await two.services.records.update(items.record.id, { note: 'Second' });
    await sync(two, one);
    expect((await one.services.records.get(items.record.id)).note).toBe('Second');
});

test('a draft that becomes a record does not undo an edit from another device', async () => {
    const free = await launch({ ...(await launch()).phone, syncStore: two.phone.syncStore });
    let draft;
    for (let count = 0; count < 4; count++) draft = await addHike(free.services);
    await restore(one.services, await backUp(free.services));
    one.phone.clock.advance(DAY_MS);
    await one.services.records.update(draft.id, { note: 'Written up' });

    free.phone.clock.advance(2 * DAY_MS);
    await free.services.pro.buy();
    await free.services.sync.turnOn();
    await sync(one, free);
    expect(await free.services.records.get(draft.id)).toMatchObject({
        note: 'Written up',
        state: 'finished',
    });
});

test('changes made offline are still waiting after a restart', async () => {
    one.phone.conditions.set({ offline: true });
    await sync(one);
    expect(await errorOf(one)).toMatch(/^Offline/);

    const restarted = await launch(one.phone);
    expect(await restarted.services.sync.status()).toMatchObject({ waiting: 4, lastSyncAt: null });
    one.phone.conditions.set({ offline: false });
    await sync(restarted);
    expect(cloud.size).toBe(4);
});

test('files missing from the cloud delete nothing, and are sent again', async () => {
    await sync(one, two);
    const before = await everythingIn(one.services);
    cloud.clear();
    await sync(two, one);
    expect(await everythingIn(two.services)).toEqual(before);
    expect(cloud.size).toBe(4);
});

test.each([
    ['damaged', (bytes) => bytes.slice(0, -1), /cannot be read yet/],
    ['empty', () => new Uint8Array(), /cannot be read yet/],
    ['of a newer format', () => Buffer.from('yamashiori-sync 2 abc\n'), /newer Yamashiori/],
])('a file that is %s leaves its item as it was, and holds up no other', async (_, spoil, told) => {
    await sync(one, two);
    await one.services.records.update(items.record.id, { note: 'Edited' });
    const added = await addHike(one.services);
    await sync(one);
    const [name, whole] = [fileOf(items.record), cloud.get(fileOf(items.record))];
    cloud.set(name, spoil(whole));

    await sync(two);
    expect(await two.services.records.get(items.record.id)).toEqual(items.record);
    expect(await two.services.records.get(added.id)).toEqual(added);
    expect(await errorOf(two)).toMatch(told);
    cloud.set(name, whole);
    await sync(two);
    expect((await two.services.records.get(items.record.id)).note).toBe('Edited');
});

test('an upload that was cut off is sent again, though its name is listed', async () => {
    one.phone.syncStore.state.set({ cutsWrites: true });
    await sync(one);
    one.phone.syncStore.state.set({ cutsWrites: false });
    await sync(await launch(one.phone), two);
    expect(await everythingIn(two.services)).toEqual(await everythingIn(one.services));
});

test('a record whose track is damaged here does not replace the good copy', async () => {
    await sync(one);
    const whole = await everythingIn(one.services);
    await one.services.records.update(items.record.id, { note: 'Edited' });
    await one.phone.database.run("UPDATE tracks SET points = x'010203'");
    await sync(one, two);
    expect(await errorOf(one)).toMatch(/on this phone is damaged/);
    expect(await everythingIn(two.services)).toEqual(whole);
});

test('what a restore brings back is not deleted again by sync', async () => {
    const bytes = await backUp(one.services);
    await one.services.records.remove(items.record.id);
    await sync(one, two);
    await restore(two.services, bytes);
    await sync(two, one);
    expect(await one.services.records.get(items.record.id)).toMatchObject({ name: '高尾山 🗻' });
    expect(await one.phone.files.list('photos')).toHaveLength(1);
});

test('what a restore brings back does not replace an edit that has yet to arrive', async () => {
    const bytes = await backUp(one.services);
    await sync(one, two);
    await one.services.records.remove(items.record.id);
    const now = one.phone.clock.now();
    jest.spyOn(two.phone.clock, 'now').mockReturnValue(now + DAY_MS);
    await two.services.records.update(items.record.id, { note: 'Written since' });
    jest.spyOn(one.phone.clock, 'now').mockReturnValue(now + 2 * DAY_MS);
    await restore(one.services, bytes);
    await sync(one, two, one);
    expect((await one.services.records.get(items.record.id)).note).toBe('Written since');
    expect(await everythingIn(two.services)).toEqual(await everythingIn(one.services));
});

describe('by itself', () => {
    const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
    let list;

    beforeEach(async () => {
        await sync(one);
        jest.useFakeTimers();
        list = jest.spyOn(one.phone.syncStore, 'list');
    });

    test('sends a change soon after it is made, and at once when the signal returns', async () => {
        one.services.events.emit('foreground');
        await pass(1);
        await one.services.plans.remove(items.plan.id);
        await pass(4);
        expect(fileOf(items.plan)).toMatch(/deleted$/);

        one.phone.conditions.set({ offline: true });
        await one.services.records.remove(items.record.id);
        await pass(3600);
        one.phone.conditions.set({ offline: false });
        await pass(0.1);
        expect(fileOf(items.record)).toMatch(/deleted$/);
    });

    test('waits twice as long after each failure, up to half an hour', async () => {
        const triedAt = [];
        list.mockImplementation(async () => {
            triedAt.push(Date.now());
            throw new Error('Refused');
        });
        one.services.events.emit('foreground');
        await pass(6200);
        expect(triedAt.slice(1).map((at, index) => (at - triedAt[index]) / 1000)).toEqual([
            5, 10, 20, 40, 80, 160, 320, 640, 1280, 1800, 1800,
        ]);
    });

    test('gives up on a call that hangs, and recovers', async () => {
        one.phone.syncStore.state.set({ silent: true });
        one.services.events.emit('foreground');
        await pass(61);
        expect(await errorOf(one)).toMatch(/did not answer/);
        one.phone.syncStore.state.set({ silent: false });
        await pass(5);
        expect(await errorOf(one)).toBeNull();
    });
});
