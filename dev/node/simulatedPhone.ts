import type { KeyValueStore } from '@yamashiori/app/src/interfaces/keyValueStore';
import { createServices } from '@yamashiori/app/src/services/createServices';
import { once } from '@yamashiori/core/once';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import initSqlJs from 'sql.js';
import { createBaseStandIns } from '../standins/baseStandIns';
import { USUAL_CONDITIONS } from '../standins/conditions';
import { createHikeStandIns } from '../standins/hike';
import { createMapStandIns } from '../standins/maps';
import { createMediaStandIns } from '../standins/media';
import { observable } from '../standins/observable';
import { createPlanningStandIns } from '../standins/planning';
import { createSafekeepingStandIns } from '../standins/safekeeping';
import { sqlJsDatabase } from '../standins/sqlJsDatabase';
import { createWeatherStandIns } from '../standins/weather';

const CATALOG_PATH = join(__dirname, '../../app/assets/catalog.db');
const SUMMER_MORNING = Date.parse('2025-08-01T06:00:00+09:00');

const sqlJs = once(() => initSqlJs());
const catalogDatabase = sqlJsDatabase(
    once(async () => new (await sqlJs()).Database(await readFile(CATALOG_PATH)))
);

function memoryKeyValues(): KeyValueStore {
    const values = new Map<string, string>();
    return {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key),
        getAllKeys: async () => [...values.keys()],
    };
}

/** A new, empty phone in memory, with the real catalog. Its clock moves only when it is set. */
export function createPhone({ language = 'en' } = {}) {
    const base = createBaseStandIns({
        conditions: observable(USUAL_CONDITIONS),
        blobs: new Map(),
        realNow: () => SUMMER_MORNING,
        locale: { languageCode: () => language },
        database: sqlJsDatabase(once(async () => new (await sqlJs()).Database())),
        catalogDatabase,
        keyValues: memoryKeyValues(),
    });
    return {
        ...base,
        ...createMapStandIns(base),
        ...createPlanningStandIns(base),
        ...createHikeStandIns(base),
        ...createMediaStandIns(base),
        ...createSafekeepingStandIns(base),
        ...createWeatherStandIns(base),
    };
}

/** Starts the app's services on a phone. Starting them again on the same phone is a restart. */
export async function launch(phone = createPhone()) {
    return { phone, services: await createServices(phone) };
}
