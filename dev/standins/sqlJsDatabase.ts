import type { Database, SqlValue } from '@yamashiori/app/src/interfaces/database';
import type { Database as Connection } from 'sql.js';

export function sqlJsDatabase(connect: () => Promise<Connection>): Database {
    return {
        async all<Row>(sql: string, params: SqlValue[] = []) {
            const [result] = (await connect()).exec(sql, params);
            return (result?.values ?? []).map((values) => {
                const row: Record<string, SqlValue> = {};
                for (let i = 0; i < values.length; i++) row[result.columns[i]] = values[i];
                return row as Row;
            });
        },
        run: async (sql, params = []) => void (await connect()).run(sql, params),
        exec: async (script) => void (await connect()).exec(script),
    };
}
