import { median } from '../collections';
import type { Compiled } from '../compile';
import { AGREEMENT, FOLDS, type Score } from './heldOut';

const EXAMPLE_COUNT = 5;

const percent = (share: number | undefined) =>
    share === undefined || Number.isNaN(share) ? 'n/a' : `${(share * 100).toFixed(1)}%`;
const errorOf = (ratios: number[]) => percent(median(ratios.map((ratio) => Math.abs(ratio - 1))));

function rateOf(results: boolean[]): string {
    const passed = results.filter(Boolean).length;
    return `${percent(passed / results.length)} (${passed}/${results.length})`;
}

const MEASURES: Record<string, (score: Score) => string> = {
    'Published round trips offered': ({ offered }) => rateOf(offered),
    'The first course is a published one': ({ first }) => rateOf(first),
    'Course time, median error': ({ timeRatios }) => errorOf(timeRatios),
    'Course time over a fifth too short': ({ timeRatios }) =>
        rateOf(timeRatios.map((ratio) => ratio < 0.8)),
    'Ascent, median error': ({ gainRatios }) => errorOf(gainRatios),
};

const row = (label: string, ...cells: (string | number)[]) =>
    (label.padEnd(40) + cells.map((cell) => String(cell).padEnd(22)).join('')).trimEnd();

export function reportOn(
    { contents, routes, traced, heldOut, findings, missing }: Compiled,
    byteCount: number
): string {
    const { mountains, places, ways, courses } = contents;
    const standard = courses.filter(({ listed }) => listed.source === 'standard');
    const climbable = mountains.filter(({ courseCount }) => courseCount > 0);
    const trailheads = places.flatMap(({ kind, name }) =>
        kind === 'trailhead' && name ? name : []
    );
    const pace = Object.entries(heldOut.pace).map(
        ([term, minutes]) => `${term} ${minutes.toFixed(1)}`
    );
    return [
        row('Size', `${(byteCount / 1e6).toFixed(1)} MB`),
        row(
            'Mountains / places / segments',
            `${mountains.length} / ${places.length} / ${ways.length}`
        ),
        row(
            'Courses / shown at first',
            `${courses.length} / ${courses.filter(({ listed }) => listed.featured).length}`
        ),
        row('Published routes traced', `${traced.length} of ${routes.length}`),
        row(
            'Standard courses / their mountains',
            `${standard.length} / ${new Set(standard.map(({ listed }) => listed.mountainId)).size}`
        ),
        row('Mountains with a course', climbable.length),
        row(
            '  of the 100 Famous',
            climbable.filter(({ listIds }) => listIds.includes('hyakumeizan')).length
        ),
        row('Named trailheads', trailheads.length),
        row(
            '  not counting those named "near …"',
            trailheads.filter((name) => !/付近|[東西南北]側/.test(name)).length
        ),
        '',
        `On mountains not fitted on (${FOLDS} folds; start within ${AGREEMENT.startM} m of height, length within ${percent(AGREEMENT.length)})`,
        row('', 'Model alone', 'With the usual courses'),
        ...Object.entries(MEASURES).map(([label, of]) =>
            row(label, of(heldOut.modelAlone), of(heldOut.withUsual))
        ),
        '',
        'Courses shown at first that need a review, and the first of their ids',
        ...findings.map(({ label, courses: flagged }) =>
            row(
                label,
                flagged.length,
                flagged
                    .slice(0, EXAMPLE_COUNT)
                    .map(({ listed }) => listed.id)
                    .join(' ')
            )
        ),
        '',
        `Pace fitted on all traced routes: ${pace.join(', ')}`,
        `Listed but not found on these trails: ${missing.join(', ') || 'nothing'}`,
    ].join('\n');
}
