import { Refusal } from '@yamashiori/core/refusal';

const PATIENCE_MS = 60_000;

/** A call to the cloud can hang for good, and would take all later syncs with it. */
export function inTime<Result>(call: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timedOut = () => reject(new Refusal('safekeeping.errors.syncTimedOut'));
        const timer = setTimeout(timedOut, PATIENCE_MS);
        void call.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
