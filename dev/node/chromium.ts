import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium: `CHROMIUM_PATH`, or the first one on the PATH. */
export function chromiumLaunchOptions() {
    const onPath = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((folder) => NAMES.map((name) => join(folder, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
    if (!executablePath)
        throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
    return {
        executablePath,
        args: [
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-sync',
            '--disable-quic',
            '--no-first-run',
        ],
    };
}
