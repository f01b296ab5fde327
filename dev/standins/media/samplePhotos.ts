import { japanInstant, MINUTE_MS } from '@yamashiori/core/time/japanTime';

export interface SamplePhoto {
    id: string;
    takenAt: number;
    position: { lat: number; lon: number } | null;
}

type Spot = [lon: number, lat: number];

/** A photo every `everyMinutes` from 07:30, at each spot on the way out and again on the way back. */
export function dayOfPhotos(
    date: string,
    spots: (Spot | null)[],
    everyMinutes = 50
): SamplePhoto[] {
    return [...spots, ...spots.slice(0, -1).reverse()].map((spot, index) => ({
        id: `${date}-${index}`,
        takenAt: japanInstant(date, '07:30') + index * everyMinutes * MINUTE_MS,
        position: spot && { lon: spot[0], lat: spot[1] },
    }));
}

// prettier-ignore
export const SAMPLE_PHOTOS = [
    // To the summits of 高尾山, 筑波山, 蓼科山, 燕岳 and 鶴見岳.
    ...dayOfPhotos('2023-11-23', [[139.2697, 35.6324], [139.2557, 35.6303], [139.2437, 35.6251]]),
    ...dayOfPhotos('2024-04-28', [[140.1005, 36.2133], [140.1084, 36.2218], [140.107, 36.2255]]),
    ...dayOfPhotos('2024-07-14', [[138.3192, 36.1123], [138.3054, 36.111], [138.2951, 36.1038]]),
    ...dayOfPhotos('2024-09-22', [[137.7472, 36.3925], [137.7279, 36.3905], [137.7128, 36.4068]], 130),
    ...dayOfPhotos('2025-04-02', [[131.4393, 33.2724], [131.4309, 33.2805], [131.4298, 33.2866]], 100),
    // 塔ノ岳, turning back short of the top.
    ...dayOfPhotos('2025-05-18', [[139.169, 35.4047], [139.1666, 35.4275], [139.1619, 35.4471]], 80),
    // The streets of Kamakura, with trails on the hills round them.
    ...dayOfPhotos('2025-06-08', [[139.5505, 35.3190], [139.5540, 35.3225], [139.5560, 35.3250]]),
    // Central Tokyo, and screenshots.
    ...dayOfPhotos('2025-06-21', [[139.7710, 35.6840], null]),
];
