import type { StorageContext } from './context';

export interface JournalRow {
    /** The path of the backup member that is merged. */
    path: string;
    json: string;
    attachment: Uint8Array | null;
}

export function createRestoreJournalStorage({ database }: StorageContext) {
    return {
        /** Keeps the first row of each path, so that a resumed merge does not overwrite it. */
        appendRows: (rows: JournalRow[]) =>
            database.write(async (tx) => {
                for (const { path, json, attachment } of rows) {
                    await tx.run('INSERT OR IGNORE INTO restore_journal VALUES (?, ?, ?)', [
                        path,
                        json,
                        attachment,
                    ]);
                }
            }),
        async listPaths(): Promise<string[]> {
            const rows = await database.all<{ path: string }>('SELECT path FROM restore_journal');
            return rows.map(({ path }) => path);
        },
        async getRow(path: string): Promise<JournalRow> {
            const [row] = await database.all<JournalRow>(
                'SELECT * FROM restore_journal WHERE path = ?',
                [path]
            );
            return row;
        },
        clearRows: () => database.write((tx) => tx.run('DELETE FROM restore_journal')),
    };
}
