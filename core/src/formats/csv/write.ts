import type { HikeFacts } from '../../record/facts';
import { HOUR_MS } from '../../time/japanTime';
import type { GpxTrack } from '../gpx/model';
import { utcText } from '../plain';
import { writeTable } from './table';

/** These are part of the format: `headings.ts` must know each of them. */
const WORDS = {
    ja: {
        logbook:
            '日付,山名,タイトル,距離(km),累積標高(m),累積下降(m),最高点(m),行動時間(分),登頂,開始,終了,メモ,山ID',
        points: '日時,緯度,経度,標高(m),区間,タイトル,メモ',
        summited: '○',
        turnedBack: '×',
    },
    en: {
        logbook:
            'Date,Mountain,Title,Distance (km),Gain (m),Loss (m),Highest (m),Moving time (min),Summited,Start,End,Note,Mountain ID',
        points: 'Time,Latitude,Longitude,Elevation (m),Segment,Title,Note',
        summited: 'yes',
        turnedBack: 'no',
    },
};

type Language = keyof typeof WORDS;

const japanText = (at: number | null) =>
    at === null ? null : utcText(at + 9 * HOUR_MS).replace('Z', '+09:00');

export function writeLogbookCsv(hikes: readonly HikeFacts[], language: Language): string {
    const { logbook, summited, turnedBack } = WORDS[language];
    const rows = hikes.map(({ mountains, ...hike }) => [
        hike.date,
        mountains.map(({ name }) => name ?? '?').join('、'),
        hike.name,
        hike.distanceM === null ? null : Math.round(hike.distanceM) / 1000,
        ...[hike.gainM, hike.lossM, hike.highestM, hike.movingMin].map((figure) =>
            figure === null ? null : Math.max(0, Math.round(figure))
        ),
        mountains.map((mountain) => (mountain.summited ? summited : turnedBack)).join('、'),
        japanText(hike.startedAt),
        japanText(hike.endedAt),
        hike.note,
        mountains.flatMap(({ mountainId }) => mountainId ?? []).join(' '),
    ]);
    return writeTable([logbook.split(','), ...rows]);
}

/** The title and the note stand once, in the first row. */
export function writePointsCsv({ name, note, track }: GpxTrack, language: Language): string {
    const rows = track.flatMap((segment, index) =>
        segment.map(({ t, lat, lon, ele }) => [japanText(t), lat, lon, ele, index + 1, '', ''])
    );
    rows[0]?.splice(-2, 2, name, note);
    return writeTable([WORDS[language].points.split(','), ...rows]);
}
