import mitt from 'mitt';
import type { Adapters } from '../interfaces/adapters';
import { openCatalog } from '../storage/catalog/openCatalog';
import type { AppEvents } from '../storage/events';
import { openStorage } from '../storage/openStorage';
import { createBrowseService } from './browse.service';
import { createLimitsService } from './limits.service';
import { createOutboxService } from './outbox.service';
import { createSettingsService } from './settings.service';

/** What the services of every feature are built on. */
export async function createBase(adapters: Adapters) {
    const events: AppEvents = mitt();
    const storage = await openStorage(adapters, events);
    const catalog = openCatalog(adapters.catalogDatabase);
    return {
        adapters,
        events,
        storage,
        catalog,
        browse: createBrowseService(catalog),
        settings: await createSettingsService(storage, adapters.locale),
        limits: createLimitsService(storage),
        outbox: createOutboxService(adapters, events),
    };
}

export type Base = Awaited<ReturnType<typeof createBase>>;
