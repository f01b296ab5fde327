import { changeCheckpoint } from '@yamashiori/core/plan/itinerary';
import { launch } from '../../../dev/node/simulatedPhone';
import { createAppStore } from './app.store';
import './planning.queries';
import { queries } from './queries';
import './weather.queries';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('the editor shows every edit while the forecast waits for a weak signal', async () => {
    const { phone, services } = await launch();
    const { catalog, draftPlan, weather } = services;
    phone.conditions.set({ offline: true });
    const [takao] = await catalog.searchMountains('高尾山', 1);
    await draftPlan.begin(await catalog.course((await catalog.coursesOf(takao.id))[0].id));
    const { dispatch, getState } = createAppStore(services);
    const { endpoints } = queries;
    await dispatch(endpoints.draftPlan.initiate());
    jest.spyOn(weather, 'latest').mockReturnValue(new Promise(() => {}));
    dispatch(endpoints.latestOutlook.initiate(takao));

    await Promise.all(
        [1, 12, 120].map((breakMinutes) => draftPlan.edit(changeCheckpoint(1, { breakMinutes })))
    );
    await jest.advanceTimersByTimeAsync(1);

    expect(endpoints.draftPlan.select()(getState()).data.checkpoints[1].breakMinutes).toBe(120);
});
