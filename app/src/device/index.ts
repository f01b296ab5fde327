import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters, Views } from '../interfaces/adapters';
import { bundledCatalog } from './bundledCatalog';
import { openUserDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { files } from './files';
import { hikeAdapters } from './hike';
import { mapAdapters, mapViews } from './maps';
import { mediaAdapters, mediaViews } from './media';
import { planningAdapters } from './planning';
import { safekeepingAdapters } from './safekeeping';
import { clock, connectivity, ids, locale } from './system';
import { weatherAdapters } from './weather';

export async function openPhoneAdapters(): Promise<Adapters> {
    return {
        clock,
        ids,
        locale,
        connectivity,
        database: await openUserDatabase(),
        catalogDatabase: bundledCatalog,
        keyValues: AsyncStorage,
        files,
        documents,
        ...mapAdapters,
        ...planningAdapters,
        ...hikeAdapters,
        ...mediaAdapters,
        ...safekeepingAdapters,
        ...weatherAdapters,
    };
}

export const phoneViews: Views = { DateTimePicker, ...mapViews, ...mediaViews };
