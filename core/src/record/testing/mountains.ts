import type { Mountain } from '../../catalog/model';

export const mountain = (own: Partial<Mountain>): Mountain => ({
    id: 'm',
    name: '山',
    reading: null,
    romaji: null,
    aliases: [],
    prefectures: [],
    lat: 36,
    lon: 138,
    elevationM: 2000,
    listIds: [],
    notable: false,
    fame: 0,
    courseCount: 0,
    hikersTop: null,
    summitRadiusM: null,
    summitClosed: false,
    activeVolcano: false,
    ...own,
});
