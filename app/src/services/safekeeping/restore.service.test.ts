import { launch } from '../../../../dev/node/simulatedPhone';
import { backUp, phoneWithBackup, restore } from './testing/backups';
import { addHike, addOneOfEach, addPlan, everythingIn, TRACK } from './testing/hikerData';

const NOTHING = { records: 0, plans: 0, memos: 0, photos: 0 };
const ONE_OF_EACH = { records: 1, plans: 1, memos: 1, photos: 1 };

test('an empty phone gets everything, and the photo and the memo open', async () => {
    const old = await phoneWithBackup();
    const { phone, services } = await launch();
    expect(await restore(services, old.bytes)).toEqual(ONE_OF_EACH);
    expect(await everythingIn(services)).toEqual(await everythingIn(old.services));
    expect(await services.records.track(old.record.id)).toEqual(TRACK);
    expect(services.settings.current().units).toBe('imperial');
    expect(await phone.files.list('restore')).toEqual([]);
});

test('533 records of one name and date come back as 533, also the second time', async () => {
    const old = (await launch()).services;
    for (let count = 0; count < 533; count++) await addHike(old, { ignoreLimit: true });
    const bytes = await backUp(old);

    const { services } = await launch();
    expect(await restore(services, bytes)).toEqual({ ...NOTHING, records: 533 });
    expect(await restore(services, bytes)).toEqual(NOTHING);
    expect(await services.storage.records.finishedCount()).toBe(533);
});

test('deletes nothing and keeps newer edits, but replaces older ones', async () => {
    const { services, record, plan, bytes } = await phoneWithBackup();
    const behind = (await launch()).services;
    await restore(behind, bytes);

    await services.records.update(record.id, { note: 'Edited later' });
    await services.plans.rename(plan.id, 'Renamed later');
    await addOneOfEach(services);
    const edited = await everythingIn(services);
    expect(await restore(services, bytes)).toEqual(NOTHING);
    expect(await everythingIn(services)).toEqual(edited);

    await restore(behind, await backUp(services));
    expect(await everythingIn(behind)).toEqual(edited);
});

test('brings back what was deleted, and twice is the same as once', async () => {
    const { phone, services, record, photo, plan, bytes } = await phoneWithBackup();
    phone.clock.advance(60_000);
    await services.records.remove(record.id);
    await services.plans.remove(plan.id);

    expect(await restore(services, bytes)).toEqual(ONE_OF_EACH);
    expect(await services.records.track(record.id)).toEqual(TRACK);
    expect(await phone.files.sizeOf(`photos/${photo.id}.jpg`)).toBe(700);
    const once = await everythingIn(services);
    phone.clock.advance(60_000);
    await restore(services, bytes);
    expect(await everythingIn(services)).toEqual(once);
});

test('a backup made after a deletion does not delete', async () => {
    const { services, record, bytes } = await phoneWithBackup();
    const other = (await launch()).services;
    await restore(other, bytes);
    await services.records.remove(record.id);
    await restore(other, await backUp(services));
    expect(await other.records.get(record.id)).toEqual(record);
});

test('mends an unreadable row, a damaged track and a missing file', async () => {
    const { phone, services, photo, bytes } = await phoneWithBackup();
    const whole = await everythingIn(services);
    await phone.database.run("UPDATE memos SET body = '{broken'");
    await phone.database.run("UPDATE tracks SET points = x'010203'");
    await phone.files.remove(`photos/${photo.id}.jpg`);

    expect(await restore(services, bytes)).toEqual({ ...ONE_OF_EACH, plans: 0 });
    expect(await everythingIn(services)).toEqual(whole);
    expect(await services.unreadable.count()).toBe(1);
});

test('keeps all it brings past the limits; drafts become records only where there is room', async () => {
    const old = (await launch()).services;
    for (let count = 0; count < 4; count++) await addOneOfEach(old);
    const bytes = await backUp(old);

    const free = (await launch()).services;
    for (let count = 0; count < 20; count++) await addPlan(free);
    await addHike(free);
    expect(await restore(free, bytes)).toMatchObject({ records: 4 });
    expect(await free.plans.list()).toHaveLength(24);
    expect(await free.storage.records.table.where("state = 'draft'")).toHaveLength(1);

    const pro = (await launch()).services;
    await pro.pro.buy();
    await restore(pro, bytes);
    expect(await pro.storage.records.finishedCount()).toBe(4);
});

test('takes each setting unless it was chosen later on this phone, and never turns sync on', async () => {
    const old = (await launch()).services;
    await old.settings.update({ units: 'imperial', alertsOn: false, syncOn: true });
    const { phone, services } = await launch();
    phone.clock.advance(60_000);
    await services.settings.update({ alertsOn: false, language: 'ja' });
    await services.settings.update({ alertsOn: true });

    await restore(services, await backUp(old));
    expect(services.settings.current()).toMatchObject({
        units: 'imperial',
        language: 'ja',
        alertsOn: true,
        syncOn: false,
    });
});

test('a damaged track is not replaced by an older backup’s lack of one', async () => {
    const { phone, services } = await launch();
    const { id } = await addHike(services);
    await services.records.update(id, {}, []);
    const bytes = await backUp(services);
    await services.records.update(id, {}, TRACK);
    await phone.database.run("UPDATE tracks SET points = x'010203'");

    expect(await restore(services, bytes)).toEqual(NOTHING);
    expect(await phone.database.all('SELECT record_id FROM tracks')).toHaveLength(1);
});
