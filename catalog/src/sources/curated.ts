import { join } from 'node:path';
import { z } from 'zod';
import { metresApart, type Located } from '../gazetteer/site';
import { listCell, numberCell, optionalText, readCsv } from './csv';

/** When the lists of closures and hazards were last true, as far as their labeller knew. */
export const CLOSURES_AS_OF = '2025-01';

const text = z.string().min(1);

/** A cell such as `槍沢ロッヂ 36.31808 137.68381`. The name may be left out. */
const point = z
    .string()
    .regex(/^(.+ )?[\d.]+ [\d.]+$/, 'Expected "name latitude longitude"')
    .transform((cell) => {
        const words = cell.split(' ');
        const [lat, lon] = words.splice(-2).map(Number);
        return { name: words.join(' '), lat, lon };
    });
export type ListedPoint = z.infer<typeof point>;
const points = listCell.pipe(z.array(point));
const area = z.object({ centre: point, radius_m: numberCell });
export type Area = z.infer<typeof area>;
export const isInside = (areas: readonly Area[], place: Located) =>
    areas.some(({ centre, radius_m }) => metresApart(centre, place) <= radius_m);

const highArea = area.extend({ above_m: numberCell });
export type HighArea = z.infer<typeof highArea>;

const stretch = z.object({
    sort: z.enum(['closed', 'expert', 'chain', 'one-way', 'trail']),
    name: text,
    through: points,
});
export type ListedStretch = z.infer<typeof stretch>;

const MAX_LISTED_GAP_M = 100;
const gap = z
    .object({ name: text, from: point, to: point })
    .refine(({ from, to }) => metresApart(from, to) <= MAX_LISTED_GAP_M, {
        error: `Expected "from" and "to" at most ${MAX_LISTED_GAP_M} m apart`,
    });
export type ListedGap = z.infer<typeof gap>;

const usualCourse = z.object({
    id: text,
    trailhead: point,
    route: optionalText,
    up: points,
    down: points,
    finish: optionalText.pipe(point.nullable()),
});
export type UsualCourse = z.infer<typeof usualCourse>;

export function listCoursePoints({ trailhead, up, down, finish }: UsualCourse): ListedPoint[] {
    return [trailhead, ...up, ...down, finish ?? trailhead];
}

/** The model-labelled lists in `catalog/lists`. Each file's first lines say what it holds. */
export function readCurated(folder = join(__dirname, '../../lists')) {
    const read = <Row>(file: string, schema: z.ZodType<Row>) =>
        readCsv(join(folder, `${file}.csv`), schema);
    return {
        names: read(
            'names',
            z.object({ id: text, name: text, reading: text, romaji: text, aliases: listCell })
        ),
        wrongAliases: read('wrong-aliases', z.object({ id: text, aliases: listCell })),
        popular: read('popular', z.object({ id: text, fame: numberCell })),
        tops: read('hikers-tops', z.object({ id: text, top: point, elevation_m: numberCell })),
        wideSummits: read('wide-summits', z.object({ id: text, radius_m: numberCell })),
        closedAreas: read('closed-areas', area),
        crags: read('crags', area),
        noStarts: read('no-starts', area),
        keepToTrail: read('keep-to-trail', highArea),
        volcanoes: read('volcanoes', area),
        stretches: read('stretches', stretch),
        gaps: read('gaps', gap),
        motorRoads: read('motor-roads', z.object({ name: text })).map((row) => row.name),
        forks: read('forks', z.object({ fork: point })).map((row) => row.fork),
        usualCourses: read('usual-courses', usualCourse),
    };
}
export type Curated = ReturnType<typeof readCurated>;
