import { bilingual } from './bilingual';

/** The check before starting, permissions and the emergency card. */
export const hikeSafety = bilingual(
    {
        start: {
            title: 'Before you start',
            go: 'Start hike',
            noPlan: 'Hike without a plan',
            noPlanDetail:
                'Your track and summits are recorded. With no route, there are no off-route alerts.',
            maps: 'Offline maps',
            phone: 'Your phone',
            daylight: 'Leaving now, you finish at {{finish}}. The sun sets at {{sunset}}.',
            daylightToStop:
                'Leaving now, you reach the night’s stop at {{finish}}. The sun sets at {{sunset}}.',
            lateAsPlanned: 'As planned, it finishes after sunset',
            lateAsPlannedDetail:
                'Leaving at {{start}} on {{day}}, you would finish at {{finish}}. The sun sets at {{sunset}}.',
            battery: 'Battery {{percent}}%',
            batteryLow: 'Charge the phone, or take a power bank.',
            restricted: 'Android may pause tracking. Set this app’s battery use to Unrestricted.',
            alerts: 'Voice and vibration alerts',
            alertsDetail: 'They sound in silent mode too, at the media volume.',
            powerSaving: 'GPS power saving',
            powerSavingDetail: 'Takes half as many positions, so alerts come later.',
            testAlert: 'Test the alert',
            ready: 'Ready',
        },
        access: {
            allow: 'Allow',
            settings: 'Open settings',
            about: '{{action}}: {{subject}}',
            location: 'Location',
            locationWhy: 'Without it there is no track and no off-route alert.',
            locationDenied: 'Location is not allowed',
            locationOff: 'Location is switched off on this phone. Switch it on.',
            approximate: 'An approximate position is too rough for alerts. Allow precise location.',
            backgroundLocation: 'Background location',
            backgroundLocationWhy: 'Choose “Always”, or alerts stop if the phone closes the app.',
            notifications: 'Notifications',
            notificationsWhy: 'They carry alerts and the lock screen’s buttons.',
            trackingFailed: 'The GPS did not start, so nothing is being recorded.',
        },
        emergency: {
            title: 'Emergency',

            position: 'Your position',
            locating: 'Finding your position. Open sky helps.',
            latitude: {
                plus: '{{degrees}}°{{minutes}}′{{seconds}}″ N',
                minus: '{{degrees}}°{{minutes}}′{{seconds}}″ S',
            },
            longitude: {
                plus: '{{degrees}}°{{minutes}}′{{seconds}}″ E',
                minus: '{{degrees}}°{{minutes}}′{{seconds}}″ W',
            },
            decimal: 'Decimal (WGS 84)',
            accuracy: 'Accuracy',
            measured: 'Measured',
            stale: 'This position was measured {{age}}.',
            near: '{{distance}} {{direction}} of {{name}}',
            police: 'Call 110 (police, mountain rescue)',
            policeShort: '110\nPolice',
            ambulanceShort: '119\nMedical',
            ambulance: 'Call 119 (ambulance, fire)',
            share: 'Share position as text',
            advice: 'Say that it is a mountain emergency (sangaku sōnan), then your position. Stay where you are and keep warm. If you are lost, never go down a stream.',
            message: 'My position',
        },
    },
    {
        start: {
            title: '出発前の確認',
            go: '登山を開始',
            noPlan: '計画なしで歩く',
            noPlanDetail:
                '軌跡と登頂を記録します。ルートがないため、ルート外れの警告はありません。',
            maps: 'オフライン地図',
            phone: '端末の準備',
            daylight: '今出発すると、ゴールは{{finish}}の予定です。日の入りは{{sunset}}です。',
            daylightToStop:
                '今出発すると、宿泊地には{{finish}}に着く予定です。日の入りは{{sunset}}です。',
            lateAsPlanned: '計画どおりだと日没後の到着です',
            lateAsPlannedDetail:
                '{{day}} {{start}}に出発すると、到着は{{finish}}です。日の入りは{{sunset}}です。',
            battery: '電池 {{percent}}%',
            batteryLow: '充電するか、モバイルバッテリーを持って行きましょう。',
            restricted:
                '記録が止まらないよう、このアプリのバッテリー使用量を「制限なし」にしてください。',
            alerts: '音声と振動の警告',
            alertsDetail: 'マナーモードでも、メディアの音量で鳴ります。',
            powerSaving: 'GPS省電力',
            powerSavingDetail: '測位が半分になり、警告は少し遅れます。',
            testAlert: '警告をテスト',
            ready: '準備OK',
        },
        access: {
            allow: '許可する',
            settings: '設定を開く',
            about: '{{action}}：{{subject}}',
            location: '位置情報',
            locationWhy: '軌跡の記録とルート外れの警告に必要です。',
            locationDenied: '位置情報が許可されていません',
            locationOff: '端末の位置情報がオフです。オンにしてください。',
            approximate: 'おおよその位置では警告できません。正確な位置情報を許可してください。',
            backgroundLocation: '位置情報（常に許可）',
            backgroundLocationWhy:
                '「常に許可」でないと、アプリが終了されたときに警告が止まります。',
            notifications: '通知',
            notificationsWhy: '警告とロック画面のボタンに使います。',
            trackingFailed: 'GPSを開始できず、記録されていません。',
        },
        emergency: {
            title: '緊急時',

            position: '現在地',
            locating: '現在地を取得しています。空の開けた場所でお待ちください。',
            latitude: {
                plus: '北緯 {{degrees}}度{{minutes}}分{{seconds}}秒',
                minus: '南緯 {{degrees}}度{{minutes}}分{{seconds}}秒',
            },
            longitude: {
                plus: '東経 {{degrees}}度{{minutes}}分{{seconds}}秒',
                minus: '西経 {{degrees}}度{{minutes}}分{{seconds}}秒',
            },
            decimal: '10進数（世界測地系）',
            accuracy: '誤差',
            measured: '測位時刻',
            stale: '{{age}}に測位した位置です。',
            near: '{{name}}の{{direction}} {{distance}}',
            police: '110番（警察・山岳救助）',
            policeShort: '110番\n警察',
            ambulanceShort: '119番\n救急',
            ambulance: '119番（救急・消防）',
            share: '現在地を文字で送る',
            advice: '「山岳遭難です」と伝えてから、現在地を読み上げてください。その場を動かず、体を冷やさないように。道に迷っても沢には下りないでください。',
            message: '現在地',
        },
    }
);
