import { NO_ANSWERS, reviewImport } from '@yamashiori/app/src/services/logbook/importReview';
import { decodeTrack } from '@yamashiori/core/track/codec';
import { diskFile } from '../node/diskFile';
import { printJson, runCommand, typedPath, UsageError } from './runCommand';

const LISTED_CANDIDATES = 5;

runCommand(async ({ imports, settings }, args) => {
    if (args.length !== 1) throw new UsageError('Usage: npm run -s inspect -- FILE');
    const { t, explain } = settings.wording();
    const reading = await imports.read(imports.stage([await diskFile(typedPath(args[0]))]));
    const [{ hikes, problems, dateQuestion }] = reading.files;
    if (problems.length > 0) throw new UsageError(problems.map(explain).join('\n'));
    if (dateQuestion) {
        const { row, value, readings } = dateQuestion;
        const choices = readings.map(({ date }) => date).join(' or ');
        throw new UsageError(`${t('logbook.import.whichDate', { row, value })} ${choices}`);
    }

    // A name that the app would ask about gets no id, and the question goes to standard error.
    const review = reviewImport(reading, NO_ANSWERS);
    for (const { name, candidates, hikes: asking, answer } of review.questions) {
        if (answer) continue;
        const rows = t('logbook.import.rows', {
            count: asking.length,
            rows: asking.map(({ row }) => row).join(', '),
        });
        const choices = candidates
            .slice(0, LISTED_CANDIDATES)
            .map((mountain) => `${mountain.id} ${mountain.name} ${mountain.elevationM} m`);
        console.error(`${rows}: ${t('logbook.import.which', { name })} ${choices.join(', ')}`);
    }
    const reviewed = new Map(review.hikes.map(({ id, facts }) => [id, facts]));
    printJson(
        hikes.map(({ id, facts, named, points, trackBytes }) => ({
            name: facts.name ?? (named.map(({ name }) => name).join('、') || null),
            date: facts.date,
            points,
            segments: decodeTrack(trackBytes).length,
            distanceM: facts.distanceM,
            gainM: facts.gainM,
            movingMin: facts.movingMin,
            mountainIds: reviewed.get(id)?.mountains.flatMap(({ mountainId }) => mountainId ?? []),
        }))
    );
});
