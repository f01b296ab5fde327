import { renameSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { compile, loadSources } from './compile';
import { encodeCatalog } from './output/database';
import { reportOn } from './report/report';
import { readCurated } from './sources/curated';

const BUNDLED_CATALOG = join(__dirname, '../../app/assets/catalog.db');
const MOST_BYTES = 40e6;

async function main([folder, output = BUNDLED_CATALOG]: string[]) {
    if (!folder) throw new Error('Usage: npm run catalog:build -- SOURCE_FOLDER [OUTPUT_FILE]');
    const curated = readCurated();
    const compiled = compile(await loadSources(folder, curated), curated);
    const bytes = await encodeCatalog(compiled.contents);
    console.log(reportOn(compiled, bytes.length));
    if (bytes.length > MOST_BYTES)
        throw new Error(`The catalog is over ${MOST_BYTES / 1e6} MB, so it was not written.`);
    writeFileSync(`${output}.partial`, bytes);
    renameSync(`${output}.partial`, output);
}

// npm runs scripts from the project's root; a path is meant from where the command was typed.
main(process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '.', path))).catch(
    (error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    }
);
