import type { Adapters } from '../interfaces/adapters';
import { createBase } from './base';
import { createHikeServices } from './hike';
import { createLogbookServices } from './logbook';
import { createMapServices } from './maps';
import { createMediaServices } from './media';
import { createPlanningServices } from './planning';
import { createSafekeepingServices } from './safekeeping';
import { createTrailServices } from './trails';
import { createWeatherServices } from './weather';

async function extend<Given, Added>(
    given: Given,
    create: (given: Given) => Added | Promise<Added>
) {
    return { ...given, ...(await create(given)) };
}

/** Builds every service once. Each feature may use those built before it. */
export async function createServices(adapters: Adapters) {
    const base = await createBase(adapters);
    const withTrails = await extend(base, createTrailServices);
    const withLogbook = await extend(withTrails, createLogbookServices);
    const withMaps = await extend(withLogbook, createMapServices);
    const withWeather = await extend(withMaps, createWeatherServices);
    const withPlanning = await extend(withWeather, createPlanningServices);
    const withHike = await extend(withPlanning, createHikeServices);
    const withMedia = await extend(withHike, createMediaServices);
    return extend(withMedia, createSafekeepingServices);
}

export type Services = Awaited<ReturnType<typeof createServices>>;
