/** Romaji by name, stem or mountain id. Null marks a name that must not derive from its stem. */
export type RomajiTable = Record<string, string | null>;

interface Suffix {
    text: string;
    english: string;
    /** Its kana forms, by which the generator finds the stem in the reading of a whole name. */
    readings?: string[];
}

const STATION_ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th', '8th', '9th'];

/** The first match applies, so 避難小屋 precedes 小屋. */
const SUFFIXES: Suffix[] = [
    { text: '付近', english: 'area' },
    { text: '登山口', english: 'Trailhead', readings: ['とざんぐち'] },
    { text: '入口', english: 'Entrance' },
    { text: '駐車場', english: 'Car Park' },
    { text: 'バス停', english: 'Bus Stop' },
    { text: '駅', english: 'Station', readings: ['えき'] },
    { text: 'ロープウェイ', english: 'Ropeway' },
    { text: 'ターミナル', english: 'Terminal' },
    { text: 'ビジターセンター', english: 'Visitor Centre' },
    { text: 'レストハウス', english: 'Rest House' },
    { text: '温泉', english: 'Onsen', readings: ['おんせん'] },
    { text: '山荘', english: 'Sanso', readings: ['さんそう'] },
    { text: '避難小屋', english: 'Shelter', readings: ['ひなんごや', 'ひなんこや'] },
    { text: '小屋', english: 'Hut', readings: ['ごや', 'こや'] },
    { text: 'ヒュッテ', english: 'Hutte', readings: ['ひゅって'] },
    { text: 'ロッジ', english: 'Lodge', readings: ['ろっじ'] },
    { text: 'ロッヂ', english: 'Lodge', readings: ['ろっぢ', 'ろっじ'] },
    { text: 'キャンプ場', english: 'Campsite', readings: ['きゃんぷじょう'] },
    { text: '野営場', english: 'Campsite', readings: ['やえいじょう'] },
    { text: 'スキー場', english: 'Ski Resort', readings: ['すきーじょう'] },
    { text: '公園', english: 'Park', readings: ['こうえん'] },
    { text: '高原', english: 'Kogen', readings: ['こうげん'] },
    { text: '神社', english: 'Shrine', readings: ['じんじゃ'] },
    { text: '峠', english: 'Pass', readings: ['とうげ'] },
    { text: '分岐', english: 'Junction' },
    { text: '山頂', english: 'Summit', readings: ['さんちょう'] },
    { text: '頂上', english: 'Summit', readings: ['ちょうじょう'] },
    { text: 'トンネル', english: 'Tunnel', readings: ['とんねる'] },
    { text: 'ダム', english: 'Dam', readings: ['だむ'] },
    { text: 'ゲート', english: 'Gate' },
    { text: '林道', english: 'Forest Road', readings: ['りんどう'] },
    { text: '登山道', english: 'Trail' },
    { text: '新道', english: 'Shindo', readings: ['しんどう'] },
    { text: '尾根', english: 'Ridge', readings: ['おね'] },
    { text: 'コース', english: 'Course' },
    { text: 'ルート', english: 'Route' },
    ...STATION_ORDINALS.flatMap((ordinal, index) =>
        ['一二三四五六七八九', '123456789', '１２３４５６７８９'].map((numerals) => ({
            text: `${numerals[index]}合目`,
            english: `${ordinal} Station`,
        }))
    ),
];

/** Splits off the last generic suffix of `name`. Returns null if it has none. */
export function splitSuffix(name: string): { stem: string; suffix: Suffix } | null {
    const suffix = SUFFIXES.find(({ text }) => name.endsWith(text));
    return suffix ? { stem: name.slice(0, -suffix.text.length).trim(), suffix } : null;
}

/** Returns the entry for `name`, or its stem's entry plus its suffixes in English, or null. */
export function lookUpRomaji(table: RomajiTable, name: string): string | null {
    if (Object.hasOwn(table, name)) return table[name];
    const parts = splitSuffix(name);
    if (!parts) return null;
    if (parts.stem === '') return parts.suffix.english;
    const stemRomaji = lookUpRomaji(table, parts.stem);
    return stemRomaji === null ? null : `${stemRomaji} ${parts.suffix.english}`;
}
