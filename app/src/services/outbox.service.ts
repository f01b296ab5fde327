import { once } from '@yamashiori/core/once';
import { safeFileName } from '@yamashiori/core/text/fileName';
import type { BaseAdapters } from '../interfaces/adapters';
import type { AppEvents } from '../storage/events';

const FOLDER = 'outbox';

/** Files on their way to another app. It may read them late, so they stay until the next launch. */
export function createOutboxService({ files, documents }: BaseAdapters, events: AppEvents) {
    const clear = once(() => files.remove(FOLDER));
    events.on(
        'foreground',
        () => void clear().catch((error: unknown) => events.emit('problem', error))
    );

    const pathOf = (fileName: string) => `${FOLDER}/${safeFileName(fileName)}`;
    return {
        pathOf,
        async share(
            fileName: string,
            content: Uint8Array | string,
            mimeType: string
        ): Promise<void> {
            const path = pathOf(fileName);
            await files.write(
                path,
                typeof content === 'string' ? new TextEncoder().encode(content) : content
            );
            await documents.share(path, mimeType);
        },
    };
}
