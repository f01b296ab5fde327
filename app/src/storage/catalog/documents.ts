import type { DocumentKey } from '@yamashiori/core/catalog/schema';
import { once } from '@yamashiori/core/once';
import type { SqlReader } from '../../interfaces/database';

/** One of the values that the catalog stores whole. It is read when first asked for. */
export function storedDocument<Stored, Value>(
    database: SqlReader,
    key: DocumentKey,
    open: (stored: Stored) => Value
): () => Promise<Value> {
    return once(async () => {
        const [{ value }] = await database.all<{ value: Stored }>(
            'SELECT value FROM documents WHERE key = ?',
            [key]
        );
        return open(value);
    });
}
