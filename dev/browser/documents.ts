import type { Documents } from '@yamashiori/app/src/interfaces/documents';
import { getDocumentAsync } from 'expo-document-picker';
import type { BaseStandIns } from '../standins/baseStandIns';
import { outsideFile } from '../standins/scriptedDocuments';

async function pickFiles(multiple: boolean) {
    const { output } = await getDocumentAsync({ multiple, base64: false });
    return [...(output ?? [])].map((file) => outsideFile(file.name, file));
}

/** The browser's file chooser, with a download and the clipboard in place of the share sheet. */
export function browserDocuments({ files, documents }: BaseStandIns) {
    const overrides: Partial<Documents> = {
        pick: async () => (await pickFiles(false))[0] ?? null,
        pickMany: () => pickFiles(true),
        async share(path) {
            const link = document.createElement('a');
            link.href = await files.uriOf(path);
            link.download = path.replace(/.*\//, '');
            link.click();
        },
        async shareText(text) {
            await documents.shareText(text);
            await navigator.clipboard.writeText(text);
        },
    };
    return { ...documents, ...overrides };
}
