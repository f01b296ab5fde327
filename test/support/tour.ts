import type { Hiker } from './hiker';

const LOGBOOK_CSV =
    '日付,山名,距離(km),累積標高(m)\n2024/8/3,槍ヶ岳,38.9,1800\n2024/9/1,駒ヶ岳,9,800';

/** Fills the phone with plans, maps, hikes and photos, and gives what the screens need to open. */
async function fillPhone(hiker: Hiker) {
    await hiker.backstage(({ services }) => services.pro.buy());
    const loadSamples = hiker.page.getByText('Load sample hikes');
    await loadSamples.dispatchEvent('click');
    await loadSamples.and(hiker.page.locator(':enabled')).waitFor({ state: 'attached' });
    return hiker.backstage(async ({ services, phone }, csv) => {
        const { catalog, draftPlan, plans, storage, photos, maps, imports } = services;
        const [{ id: mountainId }] = await catalog.searchMountains('槍ヶ岳', 1);
        const [{ id: courseId }] = await catalog.coursesOf(mountainId);
        const course = await catalog.course(courseId);
        await draftPlan.begin(course);
        await plans.add(
            await draftPlan.current(),
            '夏休みの槍ヶ岳 Yarigatake with the whole family'
        );

        const [{ id: recordId }] = await storage.records.table.where('TRUE ORDER BY date DESC');
        const picture = document.createElement('canvas');
        Object.assign(picture.getContext('2d'), { fillStyle: 'skyblue' }).fillRect(0, 0, 300, 150);
        await photos.save({ id: phone.ids.uuid(), recordId, takenAt: null }, async () =>
            picture.toDataURL()
        );

        const bytes = new TextEncoder().encode(csv);
        const batchId = imports.stage([
            {
                name: 'logbook.csv',
                sizeBytes: bytes.length,
                read: async () => bytes,
                openReader: () =>
                    phone.files
                        .write('outbox/csv', bytes)
                        .then(() => phone.files.openReader('outbox/csv')),
            },
        ]);
        await maps.requestFor(course);
        const [{ id: areaId }] = await maps.areas();
        return { mountainId, courseId, course, recordId, batchId, areaId };
    }, LOGBOOK_CSV);
}

const TABS = ['Climb', 'Records', 'Peaks', 'Stats', 'Settings'];
const WITH_AN_EMPTY_STATE = ['SavedPlans', 'Maps', 'RecordEditor', 'CourseBuilder'];
const UNDER_WAY = ['Hike', 'Emergency'];
const OTHER_PARAMS = { withPlan: true, index: 0, listId: 'hyakumeizan', search: '', show: 'all' };

/** Opens every screen that the navigator has, on an empty phone and then on a full one. */
export async function tourEveryScreen(hiker: Hiker, look: (screen: string) => Promise<void>) {
    async function visit(screens: string[], state: string, params?: object) {
        for (const name of screens) {
            const routes = TABS.includes(name)
                ? [{ name: 'Home', params: { screen: name } }]
                : [
                      { name: 'Home', params: { screen: 'Settings' } },
                      { name, params },
                  ];
            await hiker.backstage(
                ({ navigation }, given) => navigation.resetRoot({ routes: given }),
                routes
            );
            await hiker.page.evaluate(
                'new Promise((done) => requestIdleCallback(done, { timeout: 1000 }))'
            );
            await hiker
                .field(/^(Loading|読み込み中)$/)
                .first()
                .waitFor({ state: 'hidden' });
            await look(`${name}-${state}`);
        }
    }

    await visit([...TABS, ...WITH_AN_EMPTY_STATE], 'empty');
    const params = { ...(await fillPhone(hiker)), ...OTHER_PARAMS };
    const pushed = await hiker.backstage(({ navigation }) => navigation.getRootState().routeNames);
    await visit(
        [...TABS, ...pushed.filter((name) => !['Home', ...UNDER_WAY].includes(name))],
        'full',
        params
    );
    await hiker.backstage(
        async ({ services }) => void (await services.hike.start(await services.draftPlan.current()))
    );
    await hiker.page.getByText('Walk', { exact: true }).dispatchEvent('click');
    await visit([...UNDER_WAY, 'Climb'], 'hiking');
}
