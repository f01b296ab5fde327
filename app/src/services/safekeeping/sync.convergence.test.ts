import fc from 'fast-check';
import { launch } from '../../../../dev/node/simulatedPhone';
import { syncingDevice } from './testing/devices';
import { addOneOfEach, everythingIn } from './testing/hikerData';

const HEALTHY = { refusing: false, cutsReads: false, cutsWrites: false };

async function withOne(items, pick, change) {
    const live = (await items.versions()).filter((version) => !version.deleted);
    if (live.length > 0) await change(await items.get(live[pick % live.length].id));
}

const EDITS = {
    add: addOneOfEach,
    editRecord: ({ records, storage }, pick) =>
        withOne(storage.records.table, pick, ({ id }) =>
            records.update(id, { note: `${pick}` }, [[{ t: pick, lat: 35, lon: 139, ele: null }]])
        ),
    editMemo: ({ storage: { memos } }, pick) =>
        withOne(memos.table, pick, (memo) => memos.save({ ...memo, transcript: `${pick}` })),
    editPlan: ({ plans, planStorage }, pick) =>
        withOne(planStorage, pick, ({ id }) => plans.rename(id, `${pick}`)),
    deleteRecord: ({ records, storage }, pick) =>
        withOne(storage.records.table, pick, ({ id }) => records.remove(id)),
    deletePhoto: ({ storage: { photos } }, pick) =>
        withOne(photos.table, pick, ({ id }) => photos.remove(id)),
    deletePlan: ({ plans, planStorage }, pick) =>
        withOne(planStorage, pick, ({ id }) => plans.remove(id)),
};

const turns = fc.array(
    fc.record({
        device: fc.nat(2),
        edit: fc.constantFrom(...Object.keys(EDITS)),
        pick: fc.nat(999),
        clockJumpMs: fc.constantFrom(0, 0, 1, 5000, -60_000),
        trouble: fc.constantFrom('none', 'none', 'offline', 'restart', ...Object.keys(HEALTHY)),
    }),
    { minLength: 25, maxLength: 25 }
);

const later = (a, b) => a.updatedAt - b.updatedAt || (a.deviceId > b.deviceId ? 1 : -1);

test('three devices that edit, delete, go offline and fail at random end with every newest version', async () => {
    const converges = async (script) => {
        const cloud = new Map();
        const devices = [];
        for (let count = 0; count < 3; count++)
            devices.push(await syncingDevice(cloud, `phone-${count}`));
        const newest = {};

        for (const { device, edit, pick, clockJumpMs, trouble } of [
            { ...script[0], edit: 'add' },
            ...script,
        ]) {
            const { phone, services } = devices[device];
            phone.clock.advance(clockJumpMs);
            await EDITS[edit](services, pick);
            for (const [id, version] of Object.entries(await everythingIn(services))) {
                if (!newest[id] || later(version, newest[id]) > 0) newest[id] = version;
            }
            phone.conditions.set({ offline: trouble === 'offline' });
            phone.syncStore.state.set({ ...HEALTHY, [trouble]: true });
            if (trouble === 'restart') devices[device] = await launch(phone);
            else await services.sync.now();
        }

        for (const { phone, services } of [...devices, ...devices]) {
            phone.conditions.set({ offline: false });
            phone.syncStore.state.set(HEALTHY);
            await services.sync.now();
        }
        for (const { services } of devices) {
            expect(await everythingIn(services)).toEqual(newest);
            expect(await services.sync.status()).toMatchObject({ waiting: 0, error: null });
        }
    };
    await fc.assert(fc.asyncProperty(fc.noBias(turns), converges), {
        seed: 7,
        numRuns: 25,
        endOnFailure: true,
    });
});
