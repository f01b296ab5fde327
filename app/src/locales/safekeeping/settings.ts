import { bilingual } from '../bilingual';

export const settings = bilingual(
    {
        hiking: 'On the mountain',
        alerts: 'Alerts',
        alertsDetail: 'Voice and vibration when you leave the route or sunset nears',
        alertsOff: 'You will not be warned by voice or vibration.',
        alertDistance: 'Off-route distance',
        powerSaving: 'GPS power saving',
        powerSavingDetail: 'Finds your position less often, so alerts can come later',
        display: 'Display',
        units: 'Units',
        metric: 'Metric',
        imperial: 'Imperial',
        language: 'Language',
        followPhone: 'System',
        textSize: 'Text size',
        privacy: {
            title: 'What leaves this phone',
            lead: 'There is no account, advertising or tracking. We never receive your hikes.',
            maps: 'Japan’s mapping agency (GSI) is asked for the maps that you view or download.',
            weather: 'Our forecast server is sent a mountain’s position, never yours.',
            store: 'Your app store is asked about Pro.',
            own: 'Records, photos, memos and plans go only where you share or sync them, and into your phone’s own backup.',
        },
        unreadable: {
            title: 'Unreadable data',
            message_one:
                '{{count}} saved item could not be read and has been set aside. Restoring a backup can bring it back.',
            message_other:
                '{{count}} saved items could not be read and have been set aside. Restoring a backup can bring them back.',
            export: 'Export what was set aside',
        },
    },
    {
        hiking: '登山中',
        alerts: '音声と振動の警告',
        alertsDetail: 'ルートを外れたときや日没が近いときに知らせます',
        alertsOff: '音声や振動による警告は行われません。',
        alertDistance: 'ルート外れと判定する距離',
        powerSaving: 'GPS省電力',
        powerSavingDetail: '測位の回数を減らします。警告が少し遅れます',
        display: '表示',
        units: '単位',
        metric: 'メートル法',
        imperial: 'ヤード・ポンド法',
        language: '言語',
        followPhone: '端末設定',
        textSize: '文字の大きさ',
        privacy: {
            title: '端末の外に出る情報',
            lead: 'アカウントも広告も行動の追跡もありません。山行の記録が開発元に届くことはありません。',
            maps: '表示・ダウンロードする範囲の地図を国土地理院から取得します。',
            weather: '天気予報のサーバーには山の位置だけを送り、現在地は送りません。',
            store: 'Proの購入状況をアプリストアに問い合わせます。',
            own: '記録・写真・メモ・計画の行き先は、自分で共有・同期した先と、端末のバックアップだけです。',
        },
        unreadable: {
            title: '読み込めないデータ',
            message_other:
                '読み込めなかった{{count}}件のデータを、消さずに退避しています。バックアップから復元すると元に戻せる場合があります。',
            export: '退避したデータを書き出す',
        },
    }
);
