const GSI_TERMS = '国土地理院コンテンツ利用規約';

/** Each source's notice in the words that it asks for, so they are not translated. */
export const SOURCES = [
    {
        group: 'maps',
        notices: [
            ['gsiTiles', `地理院タイル（${GSI_TERMS}）\nmaps.gsi.go.jp/development/ichiran.html`],
            [
                'gsiHeights',
                '地理院タイル（標高タイル（基盤地図情報数値標高モデル））を加工して作成',
            ],
        ],
    },
    {
        group: 'trails',
        notices: [
            ['osm', '© OpenStreetMap contributors (ODbL 1.0)\nopenstreetmap.org/copyright'],
            [
                'gsiRoads',
                '国土地理院ベクトルタイル提供実験（地図情報（道路中心線））を加工して作成',
            ],
            [
                'grading',
                '山のグレーディング（長野県、山梨県、新潟県、山形県、富山県、栃木県、群馬県、静岡県、岐阜県、秋田県、石鎚山系、日本百名山）',
            ],
        ],
    },
    {
        group: 'places',
        notices: [
            [
                'gsiNames',
                '出典：国土地理院（日本の主な山岳標高、電子国土基本図（地名情報・注記）、基盤地図情報数値標高モデル）を加工して作成',
            ],
            ['mountainNames', '山名一覧 on the Web地図, © Nyanta Anineco (MIT)'],
            ['wikipedia', 'Japanese Wikipedia contributors (CC BY-SA 4.0)'],
            ['kongo', 'kongo, © 2022 ryunosuke (MIT)'],
            ['openMapTiles', '© OpenMapTiles (CC BY 4.0), © OpenStreetMap contributors'],
            [
                'mlit',
                '「国土数値情報（バス停留所データ、行政区域データ）」（国土交通省）を加工して作成',
            ],
            ['stations', 'station_database by Seo-4d696b75 (CC BY 4.0)'],
        ],
    },
    { group: 'weather', notices: [['jma', '気象庁のデータを加工して作成\nwww.jma.go.jp']] },
    {
        group: 'design',
        notices: [
            ['font', 'M PLUS 1p, © The M+ Project Authors (SIL Open Font License 1.1)'],
            ['icons', 'Material Design Icons by Pictogrammers (Apache 2.0)'],
        ],
    },
] as const;
