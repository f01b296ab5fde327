import { readGpx } from '@yamashiori/core/formats/gpx/read';
import { changeCheckpoint, itineraryOf, stayAt } from '@yamashiori/core/plan/itinerary';
import { leaving, roundTrip } from '@yamashiori/core/plan/testing/plans';
import { launch } from '../../../../dev/node/simulatedPhone';

const rest = (breakMinutes, index = 1) => changeCheckpoint(index, { breakMinutes });
const breaks = (plan) => plan.checkpoints.map(({ breakMinutes }) => breakMinutes);

async function planning() {
    const { phone, services } = await launch();
    const requestMap = jest
        .spyOn(services.maps, 'requestFor')
        .mockResolvedValue({ state: 'queued' });
    await services.draftPlan.begin(roundTrip());
    return { phone, requestMap, ...services };
}

describe('the current plan', () => {
    test('asks for its map once, and no edit touches the route', async () => {
        const { draftPlan, requestMap } = await planning();
        const { course } = await draftPlan.current();
        await draftPlan.edit(rest(10));
        expect((await draftPlan.current()).course).toBe(course);
        expect(requestMap.mock.calls).toEqual([[course]]);
    });

    test('keeps every one of several quick edits over a restart', async () => {
        const { phone, draftPlan } = await planning();
        await Promise.all([rest(1), rest(15), rest(40, 2), stayAt(3)].map(draftPlan.edit));
        const restarted = await (await launch(phone)).services.draftPlan.current();
        expect(breaks(restarted)).toEqual([0, 15, 40, 0, 0]);
        expect(restarted).toEqual(await draftPlan.current());
    });

    test('is kept with its unsaved edits when another begins', async () => {
        const { phone, draftPlan } = await planning();
        await draftPlan.edit(rest(10));
        const first = await draftPlan.current();
        await draftPlan.begin(roundTrip({ id: 'looked-at' }));
        await draftPlan.begin(roundTrip({ id: 'drawn', source: 'custom' }));

        const restarted = (await launch(phone)).services.draftPlan;
        expect(await restarted.kept()).toMatchObject([{ draftId: first.draftId }]);
        await restarted.resume(first.draftId);
        expect(await restarted.current()).toEqual(first);
        expect(await restarted.kept()).toMatchObject([{ course: { id: 'drawn' } }]);
    });

    test('stays as it was when the disk is full', async () => {
        const { phone, draftPlan } = await planning();
        await draftPlan.edit(rest(10));
        const before = await draftPlan.current();
        jest.spyOn(phone.keyValues, 'setItem').mockRejectedValue(new Error('disk is full'));
        await expect(draftPlan.begin(roundTrip({ id: 'other' }))).rejects.toThrow('full');
        await expect(draftPlan.saveAsNew('A')).rejects.toThrow('full');
        expect(await draftPlan.current()).toEqual(before);
    });

    test('refuses an edit that could not be read back', async () => {
        const { draftPlan } = await planning();
        await expect(draftPlan.edit(() => ({ paceFactor: 3 }))).rejects.toThrow();
        expect((await draftPlan.current()).paceFactor).toBe(1);
    });

    test('is shared as a GPX line without times, with each place once', async () => {
        const { phone, draftPlan, planGpx } = await planning();
        await draftPlan.saveAsNew('槍 & 穂高 <2泊> ⛰');
        await planGpx.share(await draftPlan.current());
        const { tracks, waypoints, name } = await readGpx(
            new TextDecoder().decode(phone.documents.shared[0].bytes)
        );
        expect(name).toBe('槍 & 穂高 <2泊> ⛰');
        expect(waypoints.map((point) => point.name)).toEqual(['登山口', '小屋', '山頂']);
        expect(tracks[0].track).toEqual([
            roundTrip().line.map(([lon, lat, ele]) => ({ lon, lat, ele, t: null })),
        ]);
    });
});

describe('saved plans', () => {
    test('opening restores everything, and a new plan of the same name overwrites nothing', async () => {
        const { draftPlan, plans } = await planning();
        for (const edit of [rest(10), stayAt(3), () => ({ paceFactor: 1.2, lastRide: '15:30' })]) {
            await draftPlan.edit(edit);
        }
        await draftPlan.saveAsNew('夏山');
        const first = await draftPlan.current();
        await draftPlan.begin(roundTrip());
        await draftPlan.saveAsNew('夏山');

        await draftPlan.open(first.planId);
        expect(itineraryOf(await draftPlan.current())).toEqual(itineraryOf(first));
        expect([(await plans.list()).length, await draftPlan.kept()]).toEqual([2, []]);
    });

    test('edits reach a saved plan only when they are saved', async () => {
        const { draftPlan, plans } = await planning();
        await draftPlan.saveAsNew('A');
        const { planId } = await draftPlan.current();
        await draftPlan.edit(rest(10));
        await plans.rename(planId, 'B');
        expect(breaks(await plans.get(planId))[1]).toBe(0);
        expect(await draftPlan.current()).toMatchObject({ name: 'B', unsaved: true });
        await draftPlan.saveChanges('B');
        expect(breaks(await plans.get(planId))[1]).toBe(10);
    });

    test('of saves made at once, the 21st is refused, with Pro too', async () => {
        const { plans, pro } = await planning();
        await pro.buy();
        const saves = Array.from({ length: 21 }, (_, n) =>
            plans.add(leaving('2025-08-01 06:00'), `${n}`)
        );
        const refused = (await Promise.allSettled(saves)).filter(({ reason }) => reason);
        expect(refused).toMatchObject([{ reason: { key: 'planning.errors.limit' } }]);
        expect(await plans.list()).toHaveLength(20);
    });

    test('deleting leaves a newer tombstone, and the open plan stays open', async () => {
        const { draftPlan, plans, planStorage } = await planning();
        await draftPlan.saveAsNew('A');
        const saved = await plans.get((await draftPlan.current()).planId);
        await plans.remove(saved.id);
        expect(await planStorage.put(saved, saved)).toBe(false);
        expect(await planStorage.versions()).toMatchObject([{ id: saved.id, deleted: true }]);
        expect(await draftPlan.current()).toMatchObject({ planId: null, course: saved.course });
    });

    test('a change from another device shows in the open plan', async () => {
        const { draftPlan, plans, planStorage, events } = await planning();
        await draftPlan.saveAsNew('A');
        const saved = await plans.get((await draftPlan.current()).planId);
        const newer = { ...saved, paceFactor: 0.8, updatedAt: saved.updatedAt + 1 };
        await planStorage.put(newer, newer);
        events.emit('changed', 'plans');
        expect((await draftPlan.current()).paceFactor).toBe(0.8);
    });

    test('one damaged plan hides no other, and is reported', async () => {
        const { phone, plans, events } = await planning();
        const problem = jest.fn();
        events.on('problem', problem);
        const damaged = await plans.add(leaving('2025-08-01 06:00'), 'A');
        await plans.add(leaving('2025-08-01 06:00'), 'B');
        await phone.keyValues.setItem(`plans/${damaged.id}`, '{"id":');
        expect(await plans.list()).toMatchObject([{ name: 'B' }]);
        expect(problem).toHaveBeenCalledTimes(1);
    });
});
