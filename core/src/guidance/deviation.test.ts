import { muteDetour } from './commands';
import { along, courseThrough, hikerOn, spot } from './testing/walks';

const straight = () => hikerOn(courseThrough([spot(0, 0), spot(0, 1100)]));
const east = (...metres) => metres.map((eastM) => spot(eastM, 550));

test('the third fix beyond the distance gives one alert, with the way back', () => {
    const hiker = straight();
    hiker.visit(east(5, 10, 20, 30, 45, 50));
    expect(hiker.events).toEqual([]);
    hiker.visit(east(55, 60, 65));
    expect(hiker.events).toEqual([{ type: 'off-route', distanceM: 55, bearingDeg: 270 }]);
});

test('the three fixes must come in a row', () => {
    const hiker = straight();
    hiker.visit(east(60, 60, 10, 60, 60, 10));
    expect(hiker.events).toEqual([]);
});

test('two fixes in a row inside clear it', () => {
    const hiker = straight();
    hiker.visit(east(60, 60, 60, 10, 60, 10));
    expect(hiker.heard('back-on-route')).toHaveLength(0);
    hiker.visit(east(10));
    expect(hiker.heard('back-on-route')).toHaveLength(1);
});

test('a fix too rough to tell counts for neither side', () => {
    const hiker = straight();
    hiker.visit(east(60, 60));
    hiker.visit(east(60, 60, 60, 0), { accuracyM: 100 });
    expect(hiker.events).toEqual([]);
    hiker.visit(east(60));
    hiker.visit(east(0, 0, 0), { accuracyM: 100 });
    expect(hiker.events.map(({ type }) => type)).toEqual(['off-route']);
});

test('a rough fix that is off by more than its error counts', () => {
    const hiker = straight();
    hiker.visit(east(150, 150, 150), { accuracyM: 100 });
    expect(hiker.heard('off-route')).toHaveLength(1);
});

test.each([
    ['with a route', straight],
    ['without one', () => hikerOn(null)],
])('five minutes of poor fixes are announced once, %s', (_case, start) => {
    const hiker = start();
    hiker.stand(spot(0, 500), 4, { accuracyM: 200 });
    expect(hiker.events).toEqual([]);
    hiker.stand(spot(0, 500), 20, { accuracyM: 200 });
    expect(hiker.events).toEqual([{ type: 'poor-signal' }]);
});

test('it repeats while off, until muted, and the next detour is announced again', () => {
    const hiker = straight();
    hiker.stand(spot(60, 550), 7);
    expect(hiker.heard('still-off-route')).toHaveLength(2);
    hiker.state = muteDetour(hiker.state);
    hiker.stand(spot(60, 550), 30);
    expect(hiker.heard('still-off-route')).toHaveLength(2);
    hiker.visit(east(0, 0, 60, 60, 60));
    expect(hiker.heard('off-route')).toHaveLength(2);
});

test('a muted detour is announced again each time that it leads much further away', () => {
    const hiker = straight();
    hiker.visit(east(0, 60, 60, 60));
    hiker.state = muteDetour(hiker.state);
    hiker.walk(...east(60, 1000));
    expect(hiker.heard('still-off-route').map(({ distanceM }) => distanceM)).toEqual([
        expect.closeTo(300, -1.5),
        expect.closeTo(650, -1.5),
    ]);
});

test.each([
    ['on foot', 1500, 10],
    ['by bus', 20_000, 100],
])('the approach to the trailhead %s is announced once', (_case, awayM, everyM) => {
    const hiker = straight();
    hiker.stand(spot(0, -awayM), 15);
    hiker.visit(along([spot(0, -awayM), spot(0, -50)], everyM));
    hiker.walk(spot(0, -50), spot(0, 200));
    expect(hiker.events.map(({ type }) => type)).toEqual(['off-route', 'back-on-route']);
});

test('the drive home from an unfinished hike is not one long alert', () => {
    const hiker = straight();
    hiker.walk(spot(0, 0), spot(0, 1100), spot(0, 1200));
    hiker.stand(spot(0, 1200), 30);
    hiker.visit(along([spot(0, 1200), spot(0, 40_000)], 120));
    expect(hiker.heard('still-off-route').length).toBeLessThanOrEqual(1);
    expect(hiker.heard('in-vehicle')).toHaveLength(1);
});
