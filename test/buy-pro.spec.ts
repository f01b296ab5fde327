import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import { expect, test } from './support/hiker';
import { recordCards } from './support/logbook';
import { upgradeSheet } from './support/pro';

test('acceptance 12: buying Pro lifts the limits and enables the sync toggle', async ({
    hiker,
}) => {
    await hiker.launch();
    await hiker.backstage(async ({ services }, blank) => {
        for (const day of [1, 2, 3, 4]) {
            const hike = { ...blank, id: crypto.randomUUID(), date: `2025-07-0${day}` };
            await services.records.add({ ...hike, source: 'manual' }, []);
        }
    }, UNKNOWN_FACTS);
    const drafts = recordCards(hiker).filter({ hasText: 'Draft' });
    const sync = hiker.toggle('Sync between devices');
    await hiker.openTab('Records');
    await expect(drafts).toHaveCount(1);
    await hiker.openTab('Settings');
    await expect(sync).toBeDisabled();

    await hiker.tap('Buy or restore Pro');
    await hiker.tap('Buy Pro for ¥1,500');
    await expect(upgradeSheet(hiker)).toBeHidden();
    await expect(sync).toBeEnabled();

    await hiker.panel.getByLabel('Cloud refuses').check();
    await sync.click();
    await expect(hiker.text('4 changes waiting')).toBeVisible();
    await expect(hiker.text(/The cloud refused/)).toBeVisible();
    await hiker.panel.getByLabel('Cloud refuses').uncheck();
    await hiker.tap('Sync now');
    await expect(hiker.text('Nothing waiting')).toBeVisible();
    await expect(hiker.text(/Last synced Fri\s1\sAug 05:0\d/)).toBeVisible();

    await hiker.openTab('Records');
    await expect(recordCards(hiker)).toHaveCount(4);
    await expect(drafts).toHaveCount(0);
});

test('a purchase that fails or waits unlocks nothing until it is paid', async ({ hiker }) => {
    const setStore = (state) =>
        hiker.backstage(({ phone }, to) => phone.billing.state.set(to), state);
    await hiker.launch({ offline: true });
    await hiker.openTab('Settings');
    await hiker.tap('Buy or restore Pro');
    await expect(upgradeSheet(hiker)).toContainText('cannot be reached offline');
    await hiker.backstage(({ phone }) => phone.conditions.set({ offline: false }));
    await hiker.tap('Try again');

    for (const [outcome, message] of [
        ['error', 'could not complete'],
        ['pending', 'waiting for payment'],
    ]) {
        await setStore({ outcome });
        await hiker.tap(/^Buy Pro/);
        await expect(upgradeSheet(hiker)).toContainText(message);
        expect(await hiker.backstage(({ services }) => services.pro.isOwned())).toBe(false);
    }
    await setStore({ paid: true });
    await expect(upgradeSheet(hiker)).toBeHidden();
    await expect(hiker.toggle('Sync between devices')).toBeEnabled();
});
