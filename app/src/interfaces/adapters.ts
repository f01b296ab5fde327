import type { ComponentType } from 'react';
import type { Database, SqlReader } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Documents } from './documents';
import type { Files } from './files';
import type { HikeAdapters } from './hike';
import type { KeyValueStore } from './keyValueStore';
import type { MapAdapters, MapViews } from './maps';
import type { MediaAdapters, MediaViews } from './media';
import type { PlanningAdapters } from './planning';
import type { SafekeepingAdapters } from './safekeeping';
import type { Clock, Connectivity, Ids, Locale } from './system';
import type { WeatherAdapters } from './weather';

/** What every feature may need from outside. */
export interface BaseAdapters {
    clock: Clock;
    ids: Ids;
    locale: Locale;
    connectivity: Connectivity;
    /** The hiker's own data. */
    database: Database;
    catalogDatabase: SqlReader;
    keyValues: KeyValueStore;
    files: Files;
    documents: Documents;
}

/** Everything that an entry point hands to the services. */
export type Adapters = BaseAdapters &
    MapAdapters &
    PlanningAdapters &
    HikeAdapters &
    MediaAdapters &
    SafekeepingAdapters &
    WeatherAdapters;

/** The native views that an entry point hands to the screens. */
export type Views = MapViews & MediaViews & { DateTimePicker: ComponentType<DateTimePickerProps> };
