import { allSetAside } from '../../storage/unreadable.storage';
import type { Base } from '../base';

export function createUnreadableService({ storage, outbox }: Base) {
    return {
        count: async () => Object.keys(await allSetAside(storage)).length,
        async share(): Promise<void> {
            const text = JSON.stringify(await allSetAside(storage), null, 2);
            await outbox.share('yamashiori-unreadable.json', text, 'application/json');
        },
    };
}
