import { expect, test } from './support/hiker';
import { recordCards } from './support/logbook';

test('a hiker enters a hike by hand, corrects it, looks up its courses and deletes it', async ({
    hiker,
}) => {
    await hiker.launch();
    await hiker.openTab('Records');
    await hiker.tap('Enter by hand');
    await hiker.field('Date').fill('2024-10-12');
    await hiker.tap('Add a mountain');
    await hiker.field('Mountain name').fill('たにがわだけ');
    await hiker.tap(/谷川岳/);
    await hiker.field('Distance').fill('far');
    await hiker.tap('Save');
    await expect(hiker.text('Enter a number, such as 12.5.')).toBeVisible();

    await hiker.field('Distance').fill('６．５');
    await hiker.tap('Back');
    await expect(hiker.heading('Discard your changes?')).toBeVisible();
    await hiker.tap('Cancel');
    await hiker.tap('Save');
    await expect(hiker.field('Distance 6.5 km')).toBeVisible();
    expect(await hiker.text(/^Not saved yet/).count()).toBe(0);

    await hiker.tap('Edit');
    await hiker.toggle(/^Tanigawa/).click();
    await hiker.tap('Save');
    await expect(hiker.button('Climb this mountain')).toBeVisible();
    await expect(hiker.text('Not summited')).toBeVisible();
    await hiker.tap('Climb this mountain');
    await expect(hiker.text('Course time').first()).toBeVisible();

    await hiker.restart();
    await hiker.openTab('Records');
    await expect(recordCards(hiker)).toHaveText([/12 Oct 2024.*Tanigawa/]);
    await recordCards(hiker).click();
    await hiker.tap('More actions');
    await hiker.tap('Delete');
    await expect(hiker.heading('Delete this record?')).toBeVisible();
    await hiker.tap('Delete');
    await expect(hiker.text('No hikes yet')).toBeVisible();
});
