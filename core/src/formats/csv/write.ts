import type { HikeFacts } from '../../record/facts';
import { HOUR_MS } from '../../time/japanTime';
import { splitIntoBatches } from '../batches';
import type { GpxTrack } from '../gpx/model';
import { utcText } from '../plain';
import { formatRows } from './table';

/** These are part of the format: `headings.ts` must know each of them. */
const WORDS = {
    ja: {
        logbook:
            '日付,山名,タイトル,距離(km),累積標高(m),累積下降(m),最高点(m),歩行時間(分),登頂,開始,終了,メモ,山ID',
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

/** The byte order mark is what makes Japanese Excel read UTF-8. */
const formatHeader = (headings: string) => `\ufeff${headings}\r\n`;

function getLogbookCells({ mountains, ...hike }: HikeFacts, language: Language) {
    const { summited, turnedBack } = WORDS[language];
    return [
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
    ];
}

export function* formatLogbookCsvChunks(
    hikes: readonly HikeFacts[],
    language: Language
): Generator<string> {
    yield formatHeader(WORDS[language].logbook);
    for (const batch of splitIntoBatches(hikes)) {
        yield formatRows(batch.map((hike) => getLogbookCells(hike, language)));
    }
}

/** Only the first row has the title and the note. */
export function* formatPointsCsvChunks(
    { name, note, track }: GpxTrack,
    language: Language
): Generator<string> {
    yield formatHeader(WORDS[language].points);
    let labels = [name, note];
    for (const [segmentIndex, segment] of track.entries()) {
        for (const batch of splitIntoBatches(segment)) {
            const rows = [];
            for (const { t, lat, lon, ele } of batch) {
                rows.push([japanText(t), lat, lon, ele, segmentIndex + 1, ...labels]);
                labels = ['', ''];
            }
            yield formatRows(rows);
        }
    }
}
