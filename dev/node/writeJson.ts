import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

/** Writes a JSON file that is to be committed, as the lint expects it. */
export async function writeJson(filepath: string, value: unknown): Promise<void> {
    const options = { ...(await resolveConfig(filepath)), filepath };
    await writeFile(filepath, await format(JSON.stringify(value), options));
}
