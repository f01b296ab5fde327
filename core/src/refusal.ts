export type RefusalDetails = Record<string, string | number>;

/**
 * A failure that the hiker can act on. `key` names its message in the app's locales, and `details`
 * fills that message in.
 */
export class Refusal extends Error {
    constructor(
        readonly key: string,
        readonly details: RefusalDetails = {}
    ) {
        super(`${key} ${JSON.stringify(details)}`);
        this.name = 'Refusal';
    }
}
