import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { startSampleForecastServer } from '../node/sampleForecastServer';

async function startPreview() {
    const databaseUrl = process.env.DATABASE_URL;
    const port = Number(process.env.PORT ?? 3000);
    const server = databaseUrl ? await startSampleForecastServer(databaseUrl, port) : null;
    const expo = spawn(
        process.execPath,
        [
            require.resolve('expo/bin/cli'),
            'start',
            '--web',
            '--localhost',
            ...process.argv.slice(2),
        ],
        {
            cwd: join(__dirname, '..'),
            stdio: 'inherit',
            env: { ...process.env, ...(server && { EXPO_PUBLIC_FORECAST_URL: server.url }) },
        }
    );
    for (const signal of ['SIGINT', 'SIGTERM'] as const)
        process.on(signal, () => expo.kill(signal));
    const [code] = (await once(expo, 'exit')) as [number | null];
    await server?.stop();
    process.exitCode = code ?? 0;
}

startPreview().catch((error: Error) => {
    console.error(`The preview could not start. ${error.message || error.name}`);
    process.exit(1);
});
