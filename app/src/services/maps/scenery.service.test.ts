import { boundsAround } from '@yamashiori/core/geo/bounds';
import { launch } from '../../../../dev/node/simulatedPhone';

const TAKAO = boundsAround([139.2436, 35.6251], 6000);

afterEach(() => jest.restoreAllMocks());

test('from afar every trail is drawn, but no open paved road', async () => {
    const { mapScenery, catalog } = (await launch()).services;
    const all = await catalog.trailsIn(TAKAO);
    expect((await mapScenery.within(TAKAO, 11)).trails).toHaveLength(all.length);
    expect((await mapScenery.within(TAKAO, 10)).trails).toHaveLength(
        all.filter(({ kind, closed }) => kind !== 'paved' || closed).length
    );
});

test('on a slow phone the screen gets turns while the trails are read', async () => {
    const { mapScenery } = (await launch()).services;
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 50));
    const turns = jest.spyOn(globalThis, 'setTimeout');
    await mapScenery.within(TAKAO, 11);
    expect(turns.mock.calls.length).toBeGreaterThan(9);
});
