import AxeBuilder from '@axe-core/playwright';
import { planFirstCourse } from './support/climb';
import { startPlannedHike, walkUntil } from './support/hike';
import { expect, test } from './support/hiker';
import { tourEveryScreen } from './support/tour';

/** Text that sticks out of the phone or of its own box, or is a key in place of its words. */
function faultyTexts() {
    const scrollsSideways = (element) =>
        element &&
        (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
            scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('#root [dir=auto]:not(input, textarea)')]
        .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
        .filter((text) => {
            const { left, right } = text.getBoundingClientRect();
            const sticksOut = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
            return (
                sticksOut ||
                text.scrollWidth > text.clientWidth + 2 ||
                /^[a-z]+(\.[a-zA-Z]+){2,}$|\{\{|undefined|NaN/.test(text.textContent)
            );
        })
        .map((text) => text.textContent);
}

const PHONES = [
    { locale: 'ja-JP', colorScheme: 'light', width: 430, textScale: 1 },
    { locale: 'ja-JP', colorScheme: 'dark', width: 360, textScale: 2 },
    { locale: 'en-US', colorScheme: 'light', width: 360, textScale: 2 },
    { locale: 'en-US', colorScheme: 'dark', width: 430, textScale: 1 },
] as const;

for (const { locale, colorScheme, width, textScale } of PHONES) {
    test.describe(`${locale}, ${colorScheme}, ${width} wide, text × ${textScale}`, () => {
        test.use({ locale, colorScheme, viewport: { width, height: 780 } });

        test('every screen is whole, translated and accessible', async ({ hiker, page }) => {
            test.slow();
            await hiker.launch();
            await hiker.backstage(
                ({ services }, scale) => services.settings.update({ textScale: scale }),
                textScale
            );
            const faults = [];
            await tourEveryScreen(hiker, async (screen) => {
                await expect(hiker.text(/could not be shown|表示できませんでした/)).toBeHidden();
                const { violations } = await new AxeBuilder({ page })
                    .include('#root')
                    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
                    .setLegacyMode()
                    .analyze();
                for (const { id, nodes } of violations)
                    faults.push(`${screen} ${id}: ${nodes[0].html.slice(0, 200)}`);
                for (const text of await page.evaluate(faultyTexts))
                    faults.push(`${screen}: ${text}`);
            });
            expect(faults).toEqual([]);
        });
    });
}

test.describe('a screen that crashes', () => {
    test.use({ expectedErrors: /TypeError/ });

    test('shows a way back, and the hike goes on recording', async ({ hiker }) => {
        await hiker.launch();
        await planFirstCourse(hiker, '高尾山');
        await startPlannedHike(hiker);
        await hiker.backstage(({ navigation }) => navigation.navigate('CourseList'));
        await expect(hiker.text('This screen could not be shown')).toBeVisible();
        const walkedM = () =>
            hiker.backstage(
                async ({ services }) => (await services.hike.view()).guidance.motion.walkedM
            );
        await walkUntil(hiker, 60, () => expect.poll(walkedM).toBeGreaterThan(100));
        await hiker.tap('Close');
        await expect(hiker.button(/^SOS/)).toBeVisible();
    });
});
