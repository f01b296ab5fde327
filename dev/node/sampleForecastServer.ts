import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { sampleForecastFile } from './sampleForecastFile';

const ROOT = join(__dirname, '../..');

/**
 * Starts the real server on a sample forecast file. Its rows go into a schema of their own, so
 * that they can never be served as real weather from the same database.
 */
export async function startSampleForecastServer(databaseUrl: string, port: number) {
    const client = new Client(databaseUrl);
    await client.connect();
    await client
        .query('CREATE SCHEMA IF NOT EXISTS yamashiori_samples')
        .finally(() => client.end());

    const samplesUrl = new URL(databaseUrl);
    samplesUrl.searchParams.set('options', '-csearch_path=yamashiori_samples');
    const options = {
        cwd: ROOT,
        env: { ...process.env, DATABASE_URL: samplesUrl.href, PORT: String(port) },
    };

    const folder = mkdtempSync(join(tmpdir(), 'yamashiori-'));
    writeFileSync(join(folder, 'sample.json'), sampleForecastFile(Date.now()));
    execFileSync('npm', ['run', '-s', 'forecast:load', '--', folder], {
        ...options,
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    rmSync(folder, { recursive: true });

    const server = spawn(process.execPath, ['api/dist/api/src/main.js'], {
        ...options,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    // Its first line of output says that it is listening.
    await Promise.race([once(server.stdout, 'data'), exited]);
    if (server.exitCode !== null) throw new Error('The forecast server did not start');
    return {
        url: `http://localhost:${port}`,
        async stop(): Promise<void> {
            server.kill();
            await exited;
        },
    };
}
