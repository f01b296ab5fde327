import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import { recordMountainOf } from '@yamashiori/core/record/summits';
import exifr from 'exifr';

export const TAKAO = 'yn376';
export const TSUKUBA = 'yn263';
export const TATESHINA = 'yn443';

/** Adds a record. `tops` maps each mountain's id to whether it was summited. */
export async function addHike(services, date, { tops = {}, track = [], ...facts } = {}) {
    const mountains = (await services.catalog.mountains(Object.keys(tops))).map((mountain) =>
        recordMountainOf(mountain, tops[mountain.id])
    );
    const id = crypto.randomUUID();
    return services.records.add(
        { ...UNKNOWN_FACTS, id, source: 'manual', date, mountains, ...facts },
        track
    );
}

/** The names of a picture's GPS tags, in EXIF and in XMP. */
export async function positionTags(bytes) {
    const blocks = await exifr.parse(Buffer.from(bytes), { xmp: true, mergeOutput: false });
    return Object.entries(blocks ?? {}).flatMap(([block, tags]) =>
        Object.keys(tags)
            .filter((tag) => /^GPS(Latitude|Longitude)$/.test(tag))
            .map((tag) => `${block}.${tag}`)
    );
}
