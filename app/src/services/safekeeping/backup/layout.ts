import { Refusal } from '@yamashiori/core/refusal';
import { datedSettingsSchema } from '../../../storage/settings.storage';
import { parseBytes } from '../bytes';
import type { Collection } from '../collections/collection';

export const SETTINGS_PATH = 'settings.json';

export const itemPath = ({ kind }: Collection, id: string) => `${kind}/${id}.json`;

export const attachmentPath = ({ kind, attachment }: Collection, id: string) =>
    attachment ? `${kind}/${id}.${attachment.extension}` : null;

/** The item that a path would belong to, going by its folder and its UUID. */
export function ownerOf(path: string, collections: Collection[]) {
    const [, kind, id] = /^([a-z]+)\/([\da-f-]{36})\./i.exec(path) ?? [];
    const collection = collections.find((each) => each.kind === kind);
    return collection ? { collection, id } : null;
}

/** Gives a member's content as it is to be staged, or null when it could not be restored. */
type ContentCheck = (bytes: Uint8Array) => Uint8Array | null;

/** Only the paths that a backup is made of have a check. Any other is refused. */
export function contentCheckFor(
    path: string,
    allPaths: Set<string | null>,
    collections: Collection[]
): ContentCheck {
    if (path === SETTINGS_PATH) {
        return (bytes) => (parseBytes(bytes, datedSettingsSchema) ? bytes : null);
    }
    const owner = ownerOf(path, collections);
    if (owner) {
        const { collection, id } = owner;
        const { attachment, schema } = collection;
        if (attachment && path === attachmentPath(collection, id)) return attachment.toStaged;
        if (path === itemPath(collection, id)) {
            const whole = !attachment?.isMedia || allPaths.has(attachmentPath(collection, id));
            return (bytes) => (whole && parseBytes(bytes, schema)?.id === id ? bytes : null);
        }
    }
    throw new Refusal('safekeeping.errors.unsafePath', { path });
}
