import type { z } from 'zod';

/** Undefined when the text is not JSON of that shape. */
export function parseStored<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}
