import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createLicenceText, META, type LicensedSoftware } from './licenceText';

interface Manifest {
    name: string;
    private?: boolean;
    license?: string;
    author?: string | { name: string };
    repository?: string | { url: string };
    dependencies?: Record<string, string>;
}

/** Expo and React Native declare these as dependencies, but they run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
    /^@types\//,
    /^@babel\/(?!runtime$)/,
    /^babel-/,
    /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|plist)$/,
    /^expo-modules-autolinking$/,
    /^@react-native\/(codegen|community-cli-plugin|gradle-plugin|metro-config)$/,
    /^(hermes-compiler|metro-source-map|yargs)$/,
];

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Fields that these packages state only in their README, LICENSE or source headers. */
const MISSING_FIELDS: Record<string, Partial<Manifest> | undefined> = {
    '@mapbox/jsonlint-lines-primitives': { license: 'MIT' },
    '@react-native/assets-registry': { author: META },
    '@react-native/js-polyfills': { author: META },
    '@react-native/normalize-colors': { author: META },
    '@react-native/virtualized-lists': { author: META },
    'metro-runtime': { author: META },
    'react-devtools-core': { author: META },
    suncalc: { license: 'BSD-2-Clause' },
};

function readManifest(directory: string): Manifest {
    const manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;
    return { ...MISSING_FIELDS[manifest.name], ...manifest };
}

/** `require.resolve` cannot do this, because a package's `exports` may hide its package.json. */
function resolvePackageDirectory(name: string, fromDirectory: string): string {
    const searchPaths = createRequire(join(fromDirectory, 'package.json')).resolve.paths(name);
    const directory = searchPaths?.map((path) => join(path, name)).find(existsSync);
    if (!directory) throw new Error(`Cannot resolve package ${name} from ${fromDirectory}`);
    return realpathSync(directory);
}

function findRuntimeDependencies(rootDirectory: string): string[] {
    const directories = new Set([rootDirectory]);
    for (const directory of directories) {
        for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
            const isBuildTool = BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));
            if (!isBuildTool) directories.add(resolvePackageDirectory(name, directory));
        }
    }
    return [...directories].filter((directory) => !readManifest(directory).private);
}

function readLicence(directory: string): LicensedSoftware {
    const { name, license, author, repository } = readManifest(directory);
    if (!license) throw new Error(`Package ${name} has no license field: see MISSING_FIELDS`);

    const texts = readdirSync(directory)
        .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
        .sort()
        .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
    if (texts.length === 0) {
        if (!author)
            throw new Error(`Package ${name} has no licence file or author: see MISSING_FIELDS`);
        const holder = typeof author === 'string' ? author.replace(/ [<(].*/, '') : author.name;
        texts.push(createLicenceText(license, holder));
    }
    // Section 3.2 of the MPL requires telling users where to get the source code.
    if (license.startsWith('MPL') && repository) {
        const url = typeof repository === 'string' ? repository : repository.url;
        texts.unshift(`Source code: ${url.replace(/^git\+/, '')}`);
    }
    return { name, licence: license, text: texts.join('\n\n') };
}

/** Lists the direct and transitive runtime dependencies of the package in `rootDirectory`. */
export function listNpmPackages(rootDirectory: string): LicensedSoftware[] {
    return findRuntimeDependencies(rootDirectory).map(readLicence);
}
