export interface Named {
    ja: string;
    en: string;
}

export interface Station {
    code: string;
    name: Named;
    lat: number;
    lon: number;
    elevationM: number;
}

/** One of the agency's 142 forecast areas. */
export interface Area {
    code: string;
    name: Named;
    stations: Station[];
    /** The weekly areas that it can belong to. Which one is in use changes with the season. */
    weekly: { code: string; station: Station }[];
    /** Polygons of rings, each ring an encoded polyline of `OUTLINE_DECIMALS`. */
    outline: string[][];
}

export const OUTLINE_DECIMALS = 4;
