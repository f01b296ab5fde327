import { launch } from '../../../../dev/node/simulatedPhone';
import { FREE_LIMITS } from '../limits.service';
import { refusalOf } from './testing/backups';
import { addHike } from './testing/hikerData';

const settled = () => new Promise((resolve) => setImmediate(resolve));

async function open(phone?) {
    const device = await launch(phone);
    device.services.events.emit('foreground');
    await settled();
    return device;
}

test('buying lifts the limits at once, but not the 20 plans, and makes records of drafts', async () => {
    const { phone, services } = await open();
    for (let count = 0; count < 5; count++) await addHike(services);
    expect(await services.pro.buy()).toBe('bought');
    expect(await services.limits.current()).toEqual({
        records: Infinity,
        mapAreas: Infinity,
        plans: 20,
        sync: true,
    });
    expect(await services.storage.records.finishedCount()).toBe(5);
    expect(phone.billing.state.get().acknowledged).toBe(true);
});

test.each([
    ['cancelled', /^cancelled$/],
    ['pending', /^pending$/],
    ['error', /store could not complete/],
])('the outcome "%s" leaves the limits as they are', async (outcome, answer) => {
    const { phone, services } = await open();
    phone.billing.state.set({ outcome });
    expect(await services.pro.buy().catch(services.settings.wording().explain)).toMatch(answer);
    expect(await services.limits.current()).toEqual(FREE_LIMITS);
});

test('a payment that completes later unlocks Pro, whether the app is open or closed', async () => {
    const [opened, closed] = [await open(), await launch()];
    for (const { phone } of [opened, closed]) phone.billing.state.set({ paid: true });
    expect(await (await open(closed.phone)).services.pro.isOwned()).toBe(true);
    expect(await opened.services.pro.isOwned()).toBe(true);
});

test('neither being offline nor a signed-out store takes Pro away', async () => {
    const { phone, services } = await launch();
    await services.pro.buy();
    phone.conditions.set({ offline: true });
    expect(await refusalOf((await open(phone)).services.pro.restore())).toMatch(/offline/);
    phone.conditions.set({ offline: false });
    phone.billing.state.set({ paid: false });
    expect(await refusalOf((await open(phone)).services.pro.restore())).toMatch(/has not bought/);
    expect(await services.pro.isOwned()).toBe(true);
});

describe('after a refund', () => {
    let phone;
    beforeEach(async () => {
        const device = await launch();
        phone = device.phone;
        await device.services.pro.buy();
        for (let count = 0; count < 5; count++) await addHike(device.services);
        phone.billing.state.set({ paid: false, refunded: true });
    });

    test('the free limits apply again', async () => {
        const { services } = await open(phone);
        expect(await services.limits.current()).toEqual(FREE_LIMITS);
    });

    test('records beyond the free limit are kept', async () => {
        const { services } = await open(phone);
        expect(await services.storage.records.finishedCount()).toBe(5);
    });

    test('Pro stays if the refund query fails', async () => {
        jest.spyOn(phone.billing, 'isRefunded').mockRejectedValue(new Error('StoreKit error'));
        const { services } = await open(phone);
        expect(await services.pro.isOwned()).toBe(true);
    });
});

test('a purchase that could not be stored is not acknowledged, and Restore finds it', async () => {
    const { phone, services } = await launch();
    phone.conditions.set({ diskFull: true });
    expect(await refusalOf(services.pro.buy())).toMatch(/storage is full/);
    expect(phone.billing.state.get().acknowledged).toBe(false);
    phone.conditions.set({ diskFull: false });
    await services.pro.restore();
    expect(await services.pro.isOwned()).toBe(true);
});
