import { wordingFor } from '@yamashiori/app/src/locales/wording';
import type { Services } from '@yamashiori/app/src/services/createServices';
import { resolve } from 'node:path';
import { launch } from '../node/simulatedPhone';

/** A mistake in the command line. Its message is printed as it is. */
export class UsageError extends Error {}

/** npm runs scripts from the project's root; a path is meant from where the command was typed. */
export const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

export const printJson = (value: unknown) =>
    void process.stdout.write(`${JSON.stringify(value)}\n`);

/** Runs a tool on the app's own services. A failure exits 1 with the message the app would show. */
export function runCommand(command: (services: Services, args: string[]) => Promise<void>): void {
    process.stdout.on('error', (error: NodeJS.ErrnoException) =>
        process.exit(error.code === 'EPIPE' ? 0 : 1)
    );
    launch()
        .then(({ services }) => command(services, process.argv.slice(2)))
        .catch((error: unknown) => {
            console.error(
                error instanceof UsageError
                    ? error.message
                    : wordingFor('en', 'metric').explain(error)
            );
            process.exitCode = 1;
        });
}
