import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeJson } from '../node/writeJson';

// Lists the packages that the app depends on, by licence, for the Credits screen.

const ROOT = join(__dirname, '../..');
const TARGET = join(ROOT, 'app/src/components/Credits/software.json');

/** Stated only in the package's LICENSE file. */
const UNDECLARED: Record<string, string | undefined> = { suncalc: 'BSD-2-Clause' };

const manifestIn = (folder: string) =>
    JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8')) as {
        license?: string;
        dependencies: Record<string, string>;
    };

const byLicence: Record<string, string[]> = {};
for (const workspace of ['app', 'core']) {
    for (const name of Object.keys(manifestIn(workspace).dependencies)) {
        if (name.startsWith('@yamashiori/')) continue;
        const nested = join(workspace, 'node_modules', name);
        const { license = UNDECLARED[name] } = manifestIn(
            existsSync(join(ROOT, nested)) ? nested : `node_modules/${name}`
        );
        if (!license) throw new Error(`${name} states no licence`);
        byLicence[license] = [...new Set([...(byLicence[license] ?? []), name])].sort();
    }
}
void writeJson(TARGET, byLicence);
