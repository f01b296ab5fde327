const { run } = require('jest');

const options = ['--runInBand', ...process.argv.slice(2)];
if (process.env.DATABASE_URL) {
    run(options);
} else if (process.env.CI) {
    console.error('The server tests need DATABASE_URL under CI.');
    process.exitCode = 1;
} else {
    console.warn('DATABASE_URL is not set: the server tests that need PostgreSQL were skipped.');
    run([...options, '--roots', 'src']);
}
