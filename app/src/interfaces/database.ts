export type SqlValue = string | number | null | Uint8Array;

export interface SqlReader {
    all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. Neither R*Tree nor FTS5 is available on every platform. */
export interface Database extends SqlReader {
    run(sql: string, params?: SqlValue[]): Promise<void>;
    /** Runs several statements that take no parameters. */
    exec(script: string): Promise<void>;
}
