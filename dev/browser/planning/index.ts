import type { Printer } from '@yamashiori/app/src/interfaces/planning';
import type { BaseStandIns } from '../../standins/baseStandIns';
import { createPlanningStandIns } from '../../standins/planning';

const FRAME_ID = 'printed-page';

async function openPrintDialog(html: string): Promise<void> {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
        id: FRAME_ID,
        hidden: true,
        srcdoc: html,
    });
    await new Promise((loaded) => {
        frame.onload = loaded;
        document.body.append(frame);
    });
    frame.contentWindow?.print();
}

/** The browser's print dialog, whose "Save as PDF" also stands in for sharing one. */
export function createBrowserPlanningAdapters(base: BaseStandIns) {
    const { printer } = createPlanningStandIns(base);
    const overrides: Printer = {
        print: (html) => printer.print(html).then(() => openPrintDialog(html)),
        sharePdf: (html, path) => printer.sharePdf(html, path).then(() => openPrintDialog(html)),
    };
    return { printer: { ...printer, ...overrides } };
}
