import { onTheDay, roundTrip, spot } from '@yamashiori/core/guidance/testing/walks';
import { newItinerary } from '@yamashiori/core/plan/itinerary';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@yamashiori/core/time/japanTime';
import { openOn } from './testing/hikes';

const NEXT_START = onTheDay('05:00') + DAY_MS;

/** A night at the hut on the way up. */
async function twoDayHike() {
    const app = await openOn();
    const itinerary = newItinerary(roundTrip(), app.phone.clock.now());
    itinerary.checkpoints.find(({ name }) => name === 'Hut').nextDayStart = '05:00';
    await app.hike.start(itinerary);
    return { ...app, notes: () => app.phone.pocket.get().notes.map(({ title }) => title) };
}

test('tomorrow’s summit is expected tomorrow, on the way to the hut and at it', async () => {
    const { hike, walk } = await twoDayHike();
    for (const northM of [0, 500]) {
        await walk(spot(0, northM), spot(0, northM + 500));
        const { stops } = (await hike.view()).route;
        const top = stops.find(({ checkpoint }) => checkpoint.name === 'Top');
        expect(Math.abs(top.expectedAt - top.plannedAt)).toBeLessThan(20 * MINUTE_MS);
    }
});

test('reaching the hut offers to stop for the night, and the button does it', async () => {
    const { phone, hike, walk, said, notes } = await twoDayHike();
    await walk(spot(0, 0), spot(0, 1000));
    expect(said()).toEqual([expect.stringContaining('tonight’s stop')]);
    expect((await hike.view()).concerns).toEqual([{ type: 'night-stop' }]);
    await hike.press('night', 'tap');
    expect(phone.pocket.get().tracking).toBeNull();
    expect(notes()).toEqual([]);
});

test('a hiker who forgets to stop has a quiet night, and is guided in the morning', async () => {
    const { phone, hike, walk, visit, said, notes } = await twoDayHike();
    await walk(spot(0, 0), spot(0, 1000));
    await visit(new Array(60).fill(spot(90, 1000)));
    const [lon, lat] = spot(0, 1000);
    for (let hour = 0; hour < 12; hour++) {
        phone.clock.advance(HOUR_MS);
        expect(notes()).toEqual(['You have reached tonight’s stop']);
        await hike.receive([{ at: phone.clock.now(), lon, lat, eleM: null, accuracyM: 300 }]);
    }
    expect(said()).toHaveLength(1);

    phone.clock.setTo(NEXT_START + 11 * MINUTE_MS);
    expect(notes()).toContain('No position for 10 minutes');
    await walk(spot(0, 1000), spot(0, 1200), spot(80, 1200));
    expect(said()[1]).toContain('You are off route');
});
