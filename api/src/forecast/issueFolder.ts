import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { issueSchema, type IssueInput } from './interfaces/issue.input';

/** The largest office's file is about 25 kB. */
const MAX_FILE_MB = 2;

export async function listIssueFiles(folder: string): Promise<string[]> {
    const names = (await readdir(folder, { recursive: true })).filter((name) =>
        /^[^.].*\.json$/i.test(basename(name))
    );
    if (names.length === 0) throw new Error(`${folder} holds no .json file`);
    return names.sort().map((name) => join(folder, name));
}

export async function readIssue(path: string): Promise<IssueInput> {
    try {
        if ((await stat(path)).size > MAX_FILE_MB * 1e6)
            throw new Error(`it is over ${MAX_FILE_MB} MB`);
        return issueSchema.parse(
            JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)))
        );
    } catch (error) {
        const cause =
            error instanceof z.ZodError
                ? z.prettifyError({ issues: error.issues.slice(0, 3) })
                : (error as Error).message;
        throw new Error(`${path} is not a forecast file: ${cause}`);
    }
}
