/** From one `MM-DD` to another, both included. It may run over the new year. */
export type Season = readonly [from: string, to: string];

export function isInSeason(date: string, [from, to]: Season): boolean {
    const day = date.slice(5);
    return from <= to ? day >= from && day <= to : day >= from || day <= to;
}

const CENTRAL_HONSHU_LAT = 36;
/** Going one degree north cools a mountain about as much as climbing this far. */
const METRES_PER_DEGREE_NORTH = 150;

/** A rule of thumb for when trails hold snow or ice, by height in central Honshu. */
const SNOW_SEASONS: { fromM: number; season: Season }[] = [
    { fromM: 3300, season: ['09-25', '06-30'] },
    { fromM: 2500, season: ['10-10', '06-30'] },
    { fromM: 2000, season: ['11-01', '05-31'] },
    { fromM: 1500, season: ['11-20', '04-30'] },
    { fromM: 1000, season: ['12-10', '03-31'] },
    { fromM: 700, season: ['12-25', '03-10'] },
];

/** Null where snow seldom lies. */
export function snowSeasonAt(eleM: number, lat: number): Season | null {
    const likeM = eleM + (lat - CENTRAL_HONSHU_LAT) * METRES_PER_DEGREE_NORTH;
    return SNOW_SEASONS.find(({ fromM }) => likeM >= fromM)?.season ?? null;
}
