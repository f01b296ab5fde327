import { printJson, runCommand, UsageError } from './runCommand';

runCommand(async ({ browse }, words) => {
    if (words.length === 0) throw new UsageError('Usage: npm run catalog:search -- QUERY');
    const { withCourses, withoutCourses } = await browse.search(words.join(' '));
    printJson(
        [...withCourses, ...withoutCourses].map(({ id, name, elevationM, courseCount }) => ({
            id,
            name,
            elevationM,
            courseCount,
        }))
    );
});
