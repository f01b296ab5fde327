import { expect, type Hiker } from './hiker';

const START = /^(Start hike|登山を開始)$/;

export const lockScreen = (hiker: Hiker) =>
    hiker.panel.getByRole('region', { name: 'Lock screen' });
export const spoken = (hiker: Hiker) => hiker.panel.getByRole('log', { name: 'Spoken' });
export const banner = (hiker: Hiker, text: string | RegExp) =>
    hiker.phone.getByRole('alert').filter({ hasText: text, visible: true });

/** From the check before starting, in either language. */
export async function setOff(hiker: Hiker) {
    await hiker.heading(/Before you start|出発前の確認/).waitFor();
    await hiker.tap(START);
    await hiker.button(/^SOS/).waitFor();
}

/** From the Plan Editor, in either language. */
export async function startPlannedHike(hiker: Hiker) {
    await hiker.tap(START);
    await setOff(hiker);
}

/** Walks from the panel until something is so. */
export async function walkUntil(hiker: Hiker, speed: number, done: () => Promise<unknown>) {
    await hiker.panel.getByLabel('Speed').selectOption(String(speed));
    await hiker.panel.getByRole('button', { name: 'Walk', exact: true }).click();
    await done();
    await hiker.panel.getByRole('button', { name: 'Stand still' }).click();
}

/** From the Hike screen to the record, in either language. */
export async function finishHike(hiker: Hiker) {
    await hiker.tap(/^(Finish|終了)$/);
    await hiker.sheet.getByRole('button', { name: /^(Finish and save|終了して保存)$/ }).click();
    await expect(hiker.button(/^SOS/)).toBeHidden();
}
