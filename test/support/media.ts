import type { HikeFacts } from '@yamashiori/core/record/facts';
import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import type { Track } from '@yamashiori/core/track/model';
import { readFile } from 'node:fs/promises';
import type { Hiker } from './hiker';

type Hike = Partial<HikeFacts> & {
    /** Each mountain's id, and whether it was summited. */
    tops?: Record<string, boolean>;
    track?: Track;
};

/** Puts hikes in the logbook, whatever the limit. */
export function giveHikes(hiker: Hiker, hikes: Hike[]) {
    return hiker.backstage(
        async ({ services: { records, catalog } }, given) => {
            for (const { tops = {}, track = [], ...facts } of given.hikes) {
                const mountains = (await catalog.mountains(Object.keys(tops))).map((mountain) => ({
                    ...mountain,
                    mountainId: mountain.id,
                    summited: tops[mountain.id],
                    summitAt: null,
                }));
                const measured = track.length > 0 ? await records.describeTrack(track) : null;
                const date = facts.date ?? measured?.date ?? '';
                const record = { ...given.blank, mountains, ...measured, ...facts, date };
                const source = measured ? 'gpx' : 'manual';
                await records.add({ ...record, source, id: crypto.randomUUID() }, track, {
                    ignoreLimit: true,
                });
            }
        },
        { hikes, blank: UNKNOWN_FACTS }
    );
}

/** The file of every saved photo, once all that are waiting have been copied. */
export async function savedPhotos(hiker: Hiker): Promise<Buffer[]> {
    const files = await hiker.backstage(async ({ phone, services }) => {
        await services.photoCopies.copyWaiting();
        const texts = [];
        for (const name of await phone.files.list('photos')) {
            const bytes = await phone.files.read(`photos/${name}`);
            texts.push(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
        }
        return texts;
    });
    return files.map((text) => Buffer.from(text, 'latin1'));
}

/** Taps a share button, and gives the file that leaves the app. */
export async function sharedBy(hiker: Hiker, button: string) {
    const [download] = await Promise.all([hiker.page.waitForEvent('download'), hiker.tap(button)]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
