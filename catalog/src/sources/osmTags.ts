import type { SiteKind } from '../gazetteer/site';
import type { RoadClass, Way } from '../graph/way';

export type Tags = Record<string, string | undefined>;

const FOOTPATHS = ['path', 'footway', 'steps', 'bridleway', 'via_ferrata'];
const ROADS: Record<string, RoadClass | undefined> = {
    pedestrian: 'none',
    cycleway: 'none',
    track: 'track',
    service: 'service',
    road: 'minor',
    living_street: 'minor',
    residential: 'minor',
    unclassified: 'minor',
    tertiary: 'major',
    secondary: 'major',
    primary: 'major',
    trunk: 'major',
};
const BARRED = ['no', 'private'];
const CLOSED_BY_NAME =
    /廃道|(?<!夜間|冬[季期]間?|車両?)(通行止|通行禁止|通行不[可能]|[進立]ち?入り?禁止)|ブル(ドーザー?)?道/;
const EXPERT_BY_NAME =
    /バリエーション|バリルート|難路|熟達者|冬[季期]?(限定)?(道|ルート|コース)|[積残]雪期|沢登り|クライミング/;
/** Under this share of a path beside one of GSI's, it counts as missing from GSI's map. */
const LEAST_GSI_MATCH = 0.4;

/** A name without the translation or remark that mappers add in brackets. */
export function plainName(name: string | null | undefined): string | null {
    const plain = name
        ?.normalize('NFKC')
        .split(';')[0]
        .replace(/\s*[([][^\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]*$/u, '')
        .replace(/(?<=[^ -~])\s+[A-Za-z][ -~]{3,}$/, '')
        .trim();
    return plain || null;
}

/** What a line's tags mean for a walker; null if it is no way to walk. */
export function traitsOf(tags: Tags): Partial<Way> | null {
    const highway = tags.highway?.replace(/_link$/, '') ?? '';
    const onFoot = FOOTPATHS.includes(highway);
    const road = onFoot ? 'none' : ROADS[highway];
    if (!road || tags.area === 'yes') return null;
    const name = plainName(tags.name);
    const closed =
        BARRED.includes(tags.foot ?? tags.access ?? '') || CLOSED_BY_NAME.test(name ?? '');
    const alpine = highway === 'via_ferrata' || /alpine_hiking/.test(tags.sac_scale ?? '');
    const expert = alpine || (onFoot && EXPERT_BY_NAME.test(name ?? ''));
    const needsHands = alpine || tags.sac_scale === 'demanding_mountain_hiking';
    return {
        kind: needsHands ? 'chain' : onFoot ? 'path' : road === 'track' ? 'forest_road' : 'paved',
        road,
        name,
        closed,
        expert,
        oneWay: tags['oneway:foot'] === 'yes',
        hazardName: closed || expert ? name : null,
        mappedBy: onFoot && Number(tags.gsi_match ?? 1) < LEAST_GSI_MATCH ? 'osm' : 'both',
        offGround: (tags.bridge ?? 'no') !== 'no' || (tags.tunnel ?? 'no') !== 'no',
    };
}

const SITE_KEYS = [
    'osm_value',
    'highway',
    'amenity',
    'tourism',
    'railway',
    'barrier',
    'natural',
    'place',
];
const SITE_KINDS: Record<string, SiteKind | undefined> = {
    trailhead: 'trailhead',
    parking: 'parking',
    bus_stop: 'bus',
    bus_station: 'bus',
    station: 'station',
    halt: 'station',
    alpine_hut: 'hut',
    wilderness_hut: 'hut',
    shelter: 'shelter',
    camp_site: 'camp',
    saddle: 'pass',
    spring: 'water',
    drinking_water: 'water',
    toilets: 'toilets',
    information: 'sign',
    guidepost: 'sign',
    board: 'sign',
    map: 'sign',
    gate: 'gate',
    lift_gate: 'gate',
    hotel: 'lodging',
    guest_house: 'lodging',
    chalet: 'lodging',
    hostel: 'lodging',
    locality: 'locality',
    viewpoint: 'sight',
    attraction: 'sight',
    peak: 'sight',
    place_of_worship: 'shrine',
};

export function siteKindOf(tags: Tags): SiteKind | undefined {
    if (tags.aerialway === 'station') return 'ropeway';
    if (tags.mountain_pass === 'yes') return 'pass';
    if (tags.amenity === 'parking' && BARRED.includes(tags.access ?? '')) return undefined;
    return SITE_KEYS.map((key) => SITE_KINDS[tags[key] ?? '']).find(Boolean);
}
