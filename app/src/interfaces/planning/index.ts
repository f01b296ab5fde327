/** Lays out an HTML page on A4 paper, on the device. */
export interface Printer {
    /** Opens the system's print dialog. Cancelling it is not a failure. */
    print(html: string): Promise<void>;
    /** Writes a PDF to `path` in the app's folder, and offers it to other apps. */
    sharePdf(html: string, path: string): Promise<void>;
}

export interface PlanningAdapters {
    printer: Printer;
}
