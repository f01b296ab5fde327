import { createPhone, launch } from '../../../../dev/node/simulatedPhone';
import { refusalOf } from './testing/backups';
import { addHike } from './testing/hikerData';

async function exported({ phone, services }) {
    await services.unreadable.share();
    return Object.values(JSON.parse(Buffer.from(phone.documents.shared[0].bytes).toString()));
}

test('unreadable settings are set aside once, and outlive the next save', async () => {
    const phone = createPhone();
    await phone.keyValues.setItem('settings', '{"values":{"units":"imper');
    const device = await launch(phone);
    await device.services.settings.update({ powerSaving: true });
    expect(await exported(device)).toEqual(['{"values":{"units":"imper']);
});

test('an unreadable record is reported and kept, and the others still open', async () => {
    const device = await launch();
    const { phone, services } = device;
    const [broken, whole] = [await addHike(services), await addHike(services)];
    await phone.database.run("UPDATE records SET body = '{cut' WHERE id = ?", [broken.id]);
    const problems = [];
    services.events.on('problem', (problem) => problems.push(problem.key));

    expect(await services.storage.records.table.where('TRUE')).toEqual([whole]);
    expect(await services.records.get(broken.id)).toBeNull();
    expect(problems).toEqual(['common.errors.unreadable']);
    expect(await exported(device)).toEqual(['{cut']);
});

test('a setting that cannot be saved is refused, and keeps its value', async () => {
    const { phone, services } = await launch();
    phone.conditions.set({ diskFull: true });
    expect(await refusalOf(services.settings.update({ units: 'imperial' }))).toMatch(/^Not saved/);
    expect(services.settings.current().units).toBe('metric');
});
