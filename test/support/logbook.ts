import type { Hiker } from './hiker';

export const recordCards = (hiker: Hiker) =>
    hiker.phone.getByTestId('record').filter({ visible: true });

/** A minute a point: 100 on foot up to 雲取山, then `drivenMinutes` at 36 km/h. */
export function kumotoriGpx(drivenMinutes = 0): string {
    const start = Date.parse('2025-07-20T05:30:00+09:00');
    const points = Array.from({ length: 101 + drivenMinutes }, (_, minute) => {
        const walked = Math.min(minute, 100);
        const lat = 35.8455 + walked * 0.0001 + (minute - walked) * 0.0054;
        const time = new Date(start + minute * 60_000).toISOString();
        return `<trkpt lat="${lat}" lon="138.9439"><ele>${1517 + walked * 5}</ele><time>${time}</time></trkpt>`;
    });
    return `<gpx><trk><name>Dawn walk</name><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

/** Picks files, given by name and text, from the Records tab. */
export async function pickForImport(hiker: Hiker, files: Record<string, string>) {
    await hiker.openTab('Records');
    await hiker.tap('Add a record');
    const chooser = hiker.page.waitForEvent('filechooser');
    await hiker.sheet.getByRole('button', { name: /^Import GPX or CSV/ }).click();
    await (
        await chooser
    ).setFiles(
        Object.entries(files).map(([name, text]) => ({
            name,
            mimeType: 'text/plain',
            buffer: Buffer.from(text),
        }))
    );
}
