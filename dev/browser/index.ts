import AsyncStorage from '@react-native-async-storage/async-storage';
import catalogAsset from '@yamashiori/app/assets/catalog.db';
import { openUserDatabase } from '@yamashiori/app/src/device/database';
import { locale } from '@yamashiori/app/src/device/system';
import type { Views } from '@yamashiori/app/src/interfaces/adapters';
import { once } from '@yamashiori/core/once';
import { Asset } from 'expo-asset';
import { del, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlJsBinary from 'sql.js/dist/sql-wasm-browser.wasm';
import { createBaseStandIns } from '../standins/baseStandIns';
import { USUAL_CONDITIONS } from '../standins/conditions';
import { observable } from '../standins/observable';
import { sqlJsDatabase } from '../standins/sqlJsDatabase';
import { DateTimePicker } from './DateTimePicker';
import { browserDocuments } from './documents';
import { createBrowserHikeAdapters } from './hike';
import { createBrowserMapAdapters, mapViews } from './maps';
import { createBrowserMediaAdapters, mediaViews } from './media';
import { createBrowserPlanningAdapters } from './planning';
import { remembered } from './remembered';
import { createBrowserSafekeepingAdapters } from './safekeeping';
import { createBrowserWeatherAdapters } from './weather';

const loadCatalog = once(async () => {
    const [sqlJs, bytes] = await Promise.all([
        initSqlJs({ locateFile: () => Asset.fromModule(sqlJsBinary).uri }),
        fetch(Asset.fromModule(catalogAsset).uri).then((response) => response.arrayBuffer()),
    ]);
    return new sqlJs.Database(new Uint8Array(bytes));
});

/** The simulated phone of the browser preview. What it stores survives a reload. */
export async function openBrowserPhone() {
    const standIns = createBaseStandIns({
        conditions: remembered('conditions', observable(USUAL_CONDITIONS)),
        blobs: { get, set, delete: del, keys: () => keys<string>() },
        realNow: Date.now,
        locale,
        database: await openUserDatabase(),
        catalogDatabase: sqlJsDatabase(loadCatalog),
        keyValues: AsyncStorage,
    });
    const base = { ...standIns, documents: browserDocuments(standIns) };
    return {
        ...base,
        ...createBrowserMapAdapters(base),
        ...createBrowserPlanningAdapters(base),
        ...createBrowserHikeAdapters(base),
        ...createBrowserMediaAdapters(base),
        ...createBrowserSafekeepingAdapters(base),
        ...createBrowserWeatherAdapters(base),
    };
}

export const browserViews: Views = { DateTimePicker, ...mapViews, ...mediaViews };
