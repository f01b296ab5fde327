import { photoSchema, voiceMemoSchema } from '@yamashiori/core/record/model';
import { z } from 'zod';
import type { BaseAdapters } from '../interfaces/adapters';
import { createAttachmentStorage } from './attachments.storage';
import { createEntitlementStorage } from './entitlement.storage';
import type { AppEvents } from './events';
import { migrate } from './migrations';
import { createRecordStorage } from './records.storage';
import { createSettingsStorage } from './settings.storage';
import { storedValue } from './storedValue';
import { queueDatabase } from './userDatabase';

/** Brings the hiker's data up to date and opens the parts of it that several features share. */
export async function openStorage(adapters: BaseAdapters, events: AppEvents) {
    const { keyValues, clock, ids, files } = adapters;
    const database = queueDatabase(adapters.database);
    await migrate(database);

    const shared = { database, keyValues, clock, events };
    const storedDeviceId = storedValue(shared, { key: 'deviceId', schema: z.string() });
    const deviceId =
        (await storedDeviceId.read()) ?? (await storedDeviceId.update(() => ids.uuid()));
    const context = { ...shared, deviceId };

    return {
        ...context,
        settings: createSettingsStorage(context),
        entitlement: createEntitlementStorage(context),
        records: createRecordStorage(context),
        photos: createAttachmentStorage(context, files, 'photos', photoSchema),
        memos: createAttachmentStorage(context, files, 'memos', voiceMemoSchema),
    };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;
