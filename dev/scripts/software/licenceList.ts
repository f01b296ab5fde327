import { join } from 'node:path';
import { splitParagraphs } from './licenceText';
import { listNpmPackages } from './npmPackages';
import { listOtherComponents } from './otherComponents';

const APP_DIRECTORY = join(__dirname, '../../../app');
export const LICENCE_LIST_PATH = join(
    APP_DIRECTORY,
    'src/components/Licences/licences.generated.json'
);

/** Builds the data of the Licences screen. Licences share most paragraphs, so each is stored once. */
export function buildLicenceList() {
    const software = [...listNpmPackages(APP_DIRECTORY), ...listOtherComponents()];
    software.sort((a, b) => a.name.localeCompare(b.name, 'en'));
    const paragraphs = [...new Set(software.flatMap(({ text }) => splitParagraphs(text)))];

    // A package that is installed in several versions has one entry, with each distinct text.
    const names = [...new Set(software.map(({ name }) => name))];
    const entries = names.map((name) => {
        const versions = software.filter((version) => version.name === name);
        const texts = [...new Set(versions.map(({ text }) => text))];
        return {
            name,
            licence: versions[0].licence,
            paragraphIndexes: texts
                .flatMap(splitParagraphs)
                .map((paragraph) => paragraphs.indexOf(paragraph)),
        };
    });
    return { entries, paragraphs };
}
