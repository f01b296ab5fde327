import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../../interfaces/planning';
import { documents } from '../documents';
import { fileToWrite } from '../files';

/** In points. Android ignores `margins` and takes them from the page's own `@page` rule. */
const A4 = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

/** iOS rejects with this when the dialog is closed without printing. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Without `textZoom`, Android's web view takes the system's text size onto the paper. */
const pdfUriOf = async (html: string) =>
    (await printToFileAsync({ html, ...A4, textZoom: 100 })).uri;

export const printer: Printer = {
    async print(html) {
        await printAsync({ uri: await pdfUriOf(html) }).catch(
            (error: Error & { code?: string }) => {
                if (error.code !== CANCELLED) throw error;
            }
        );
    },
    async sharePdf(html, path) {
        await new File(await pdfUriOf(html)).move(fileToWrite(path), { overwrite: true });
        await documents.share(path, 'application/pdf');
    },
};
