import initSqlJs from 'sql.js';

class NativeDatabase {
    connection;
    constructor(private path: string) {}
    async initAsync() {
        const file = new (jest.requireActual('expo-file-system').File)(this.path);
        const { Database } = await initSqlJs();
        this.connection = new Database(file.exists ? await file.bytes() : undefined);
    }
    async execAsync(script: string) {
        this.connection.exec(script);
    }
    async prepareAsync(target: NativeStatement, sql: string) {
        target.statement = this.connection.prepare(sql);
    }
}

class NativeStatement {
    statement;
    /** The native module returns a BLOB as an ArrayBuffer. */
    private readRow() {
        return this.statement.get().map((value) => value?.buffer ?? value);
    }
    async runAsync(_database, primitiveParams, blobParams) {
        this.statement.bind(Object.values({ ...primitiveParams, ...blobParams }));
        return { firstRowValues: this.statement.step() ? this.readRow() : [] };
    }
    async getAllAsync() {
        const rows = [];
        while (this.statement.step()) rows.push(this.readRow());
        return rows;
    }
    async getColumnNamesAsync() {
        return this.statement.getColumnNames();
    }
    async finalizeAsync() {
        this.statement.free();
    }
}

/** expo-sqlite's native module over sql.js. It reads a database from the mock file system. */
export const sqliteModule = {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: 'file:///mock/document/SQLite',
    ensureDatabasePathExistsAsync: async () => {},
};
