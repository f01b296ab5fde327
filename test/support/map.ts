import type { Map as GlMap } from 'maplibre-gl';
import { expect, type Hiker } from './hiker';

type MapElement = HTMLElement & { map: GlMap };
type Position = readonly [lon: number, lat: number, ...rest: unknown[]];

export const mapOf = (hiker: Hiker) => hiker.phone.locator('[data-map]').filter({ visible: true });

/** Waits until the map in view has read the catalog and drawn everything. */
export async function waitForMap(hiker: Hiker) {
    const drawn = hiker.phone.locator(
        ':not([aria-busy="true"]) > [data-map-idle]:not([data-map-pending])'
    );
    await expect(drawn.filter({ visible: true })).toBeVisible({ timeout: 60_000 });
}

/** Returns a position's page coordinates, first centring the map on it if it is not visible. */
export async function revealOnMap(hiker: Hiker, [lon, lat]: Position) {
    await waitForMap(hiker);
    return mapOf(hiker).evaluate(
        ({ map }: MapElement, center) => {
            const { left, top } = map.getCanvas().getBoundingClientRect();
            const onPage = () => ({
                x: left + map.project(center).x,
                y: top + map.project(center).y,
            });
            if (document.elementFromPoint(onPage().x, onPage().y) !== map.getCanvas())
                map.jumpTo({ center }, { originalEvent: new MouseEvent('mousemove') });
            return onPage();
        },
        { lon, lat }
    );
}

export async function tapMapAt(hiker: Hiker, position: Position) {
    const { x, y } = await revealOnMap(hiker, position);
    await hiker.page.mouse.click(x, y);
}

/** The properties of what is drawn in view from the sources whose ids start with `source`. */
export async function drawnOnMap(hiker: Hiker, source: string) {
    await waitForMap(hiker);
    return mapOf(hiker).evaluate(
        ({ map }: MapElement, prefix) =>
            map
                .queryRenderedFeatures()
                .filter((feature) => feature.source.startsWith(prefix))
                .map((feature) => ({ ...feature.properties })),
        source
    );
}
