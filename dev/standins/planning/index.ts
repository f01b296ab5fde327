import type { Printer } from '@yamashiori/app/src/interfaces/planning';
import type { BaseStandIns } from '../baseStandIns';

/** A printer that keeps the pages that it is given; a shared one has a path. */
export function createPlanningStandIns(_base: BaseStandIns) {
    const pages: { html: string; path: string | null }[] = [];
    const printer: Printer = {
        print: async (html) => void pages.push({ html, path: null }),
        sharePdf: async (html, path) => void pages.push({ html, path }),
    };
    return { printer: { ...printer, pages } };
}
