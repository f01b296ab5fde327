import { test as base, expect, type Page } from '@playwright/test';
import type { Preview } from '../../dev/preview';
import type { USUAL_CONDITIONS } from '../../dev/standins/conditions';

type Scene = Partial<typeof USUAL_CONDITIONS> & { now?: string };

/** Someone with the preview open. */
export function hikerAt(page: Page) {
    const phone = page.locator('body > div');
    const inView = { visible: true };
    const named = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
        phone.getByRole(role, { name, exact: true }).filter(inView);
    const started = () =>
        expect(phone.getByRole('heading').first()).toBeVisible({ timeout: 120_000 });
    return {
        page,
        /** The app and its sheets, without the panel. */
        phone,
        panel: page.getByRole('complementary'),
        sheet: page.getByRole('dialog'),
        button: named('button'),
        heading: named('heading'),
        radio: named('radio'),
        toggle: named('switch'),
        field: (label: string | RegExp) => phone.getByLabel(label, { exact: true }).filter(inView),
        text: (text: string | RegExp) => phone.getByText(text).filter(inView),
        tap: (name: string | RegExp) => named('button')(name).first().click(),
        openTab: (name: string) => named('tab')(name).click(),

        /** Starts the app on a new phone, by default on a summer morning. */
        async launch({ now = '2025-08-01T05:00:00+09:00', ...conditions }: Scene = {}) {
            await page.addInitScript(
                (initial) => (localStorage['preview/conditions'] ??= JSON.stringify(initial)),
                { ...conditions, clockOffsetMs: Date.parse(now) - Date.now() }
            );
            await page.goto('/');
            await started();
        },
        async restart() {
            await page.reload();
            await started();
        },
        /** Sets a scene, or reads a stand-in, inside the page. `work` can use only its arguments. */
        async backstage<Result, Argument>(
            work: (preview: Preview, argument: Argument) => Result,
            argument?: Argument
        ): Promise<Awaited<Result>> {
            const preview = await page.evaluateHandle('window.preview');
            return preview.evaluate(work as never, argument) as Promise<Awaited<Result>>;
        },
    };
}

export type Hiker = ReturnType<typeof hikerAt>;

/** Collects a page's console errors, and keeps a development server from reloading it. */
export async function watchForErrors(page: Page): Promise<string[]> {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.routeWebSocket(/./, () => undefined);
    return errors;
}

/** Any console error fails the test, apart from those that it lists in `expectedErrors`. */
export const test = base.extend<{ hiker: Hiker; expectedErrors: RegExp | null }>({
    expectedErrors: [null, { option: true }],
    async hiker({ page, expectedErrors }, run) {
        const errors = await watchForErrors(page);
        await run(hikerAt(page));
        expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
    },
});

export { expect };
