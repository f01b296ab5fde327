import { bilingual } from './bilingual';

/** Each alert is shown and also spoken, so it is written to be heard. */
export const hikeAlerts = bilingual(
    {
        channels: { alerts: 'Hike alerts', status: 'Hike progress' },
        tracking: { title: 'Recording your hike', body: 'Yamashiori is following your position.' },
        actions: {
            summit: 'Summit',
            descent: 'Descent',
            extend: 'Yes, extend',
            mute: 'Mute',
            night: 'Stop for the night',
            resume: 'Resume',
            savePower: 'Save power',
        },
        compass: {
            n: 'north',
            ne: 'north-east',
            e: 'east',
            se: 'south-east',
            s: 'south',
            sw: 'south-west',
            w: 'west',
            nw: 'north-west',
        },
        spoken: {
            alert: '{{title}}. {{body}}',
            m: '{{amount}} metres',
            km: '{{amount}} kilometres',
            ft: '{{amount}} feet',
            mi: '{{amount}} miles',
            minutes: '{{amount}} minutes',
        },
        alerts: {
            'off-route': {
                title: 'You are off route',
                body: 'The route is {{distance}} to the {{direction}}.',
            },
            'still-off-route': { title: 'You are still off route' },
            'back-on-route': { title: 'Back on route', body: 'Guidance continues.' },
            'poor-signal': {
                title: 'Weak GPS signal',
                body: 'Your position is too rough for off-route alerts. Check the map and the signs.',
            },
            'no-position': {
                title: 'No position for 10 minutes',
                body: 'Recording and alerts may have stopped. Open Yamashiori to restart them.',
            },
            'not-saving': {
                title: 'Your hike is not being saved',
                body: 'Storage may be full. Keep the app running and free some space, and nothing will be lost.',
            },
            'turned-back': {
                title: 'Heading down before the top',
                body: 'Times now follow the way down. If you meant to go on, turn round.',
            },
            'wrong-way': {
                title: 'You are walking the route backwards',
                body: 'Turn round, or reverse the route if you mean to go this way.',
            },
            'side-trip': {
                title: 'Extend your route?',
                body: '{{name}} is near. There and back adds {{extra}}, to finish at {{finish}}.',
            },
            'late-finish': {
                title: 'Sunset alert',
                body: 'Even without rests you will finish at {{finish}}. The sun sets at {{sunset}}.',
            },
            'late-with-breaks': {
                title: 'Sunset alert',
                body: 'With your breaks you will finish at {{finish}}. The sun sets at {{sunset}}.',
            },
            'not-descending': {
                title: 'Sunset within the hour',
                body: 'The sun sets at {{sunset}}. Head down, or to shelter, now.',
            },
            'after-dark': {
                title: 'Sunset alert',
                body: 'The sun set at {{sunset}}. You will be walking in the dark, so take a light.',
            },
            'turn-back-time': {
                title: 'It is time to turn back',
                body: 'Going on risks missing the daylight or your last ride.',
            },
            'night-stop': {
                title: 'You have reached tonight’s stop',
                body: 'Stop for the night to save the battery and keep the phone quiet.',
            },
            arrived: {
                title: 'You have reached the end',
                body: 'Finish the hike to save its record.',
            },
            'in-vehicle': {
                title: 'Is your hike over?',
                body: 'You seem to be in a vehicle. Finish the hike to save its record.',
            },
            'walking-while-resting': {
                title: 'Walking again?',
                body: 'The hike is still paused. What you have walked since is kept.',
            },
            morning: {
                title: 'Resume your hike before you set off',
                body: 'GPS and alerts are off until you open Yamashiori and resume.',
            },
            'low-battery': {
                title: 'The battery is at 20% or less',
                body: 'Charge the phone if you can. GPS power saving makes it last longer.',
            },
            test: {
                title: 'This is a test alert',
                body: 'Alerts on the mountain will be this loud.',
            },
        },
    },
    {
        channels: { alerts: '登山中の警告', status: '登山の状況' },
        tracking: { title: '山行を記録中', body: '山しおりが現在地を記録しています。' },
        actions: {
            summit: '登頂',
            descent: '下山開始',
            extend: '寄り道する',
            mute: '消音',
            night: '今日の行動を終える',
            resume: '再開',
            savePower: '省電力にする',
        },
        compass: {
            n: '北',
            ne: '北東',
            e: '東',
            se: '南東',
            s: '南',
            sw: '南西',
            w: '西',
            nw: '北西',
        },
        spoken: {
            alert: '{{title}}。{{body}}',
            m: '{{amount}}メートル',
            km: '{{amount}}キロ',
            ft: '{{amount}}フィート',
            mi: '{{amount}}マイル',
            minutes: '{{amount}}分',
        },
        alerts: {
            'off-route': {
                title: 'ルートから外れています',
                body: 'ルートは{{direction}}に{{distance}}です。',
            },
            'still-off-route': { title: 'まだルートから外れています' },
            'back-on-route': { title: 'ルートに戻りました', body: '案内を続けます。' },
            'poor-signal': {
                title: 'GPSの精度が落ちています',
                body: 'ルート外れを判定できません。地図と道標を確認してください。',
            },
            'no-position': {
                title: '現在地を10分間取得できていません',
                body: '記録と警告が止まっているおそれがあります。山しおりを開いてください。',
            },
            'not-saving': {
                title: '記録を保存できていません',
                body: '空き容量が足りないようです。アプリを終了せずに容量を空ければ、記録は失われません。',
            },
            'turned-back': {
                title: '山頂の手前で下りに入りました',
                body: '下りの予想時刻に切り替えます。登る予定なら、進む向きを確認してください。',
            },
            'wrong-way': {
                title: 'ルートを逆に進んでいます',
                body: '進む向きを確認してください。このまま進むなら、案内を逆向きにできます。',
            },
            'side-trip': {
                title: 'ルートを延ばしますか？',
                body: '近くに{{name}}があります。往復で{{extra}}増え、到着は{{finish}}になります。',
            },
            'late-finish': {
                title: '日没に注意',
                body: '休憩なしでも到着は{{finish}}の見込みです。日の入りは{{sunset}}です。',
            },
            'late-with-breaks': {
                title: '日没に注意',
                body: '休憩を含めると到着は{{finish}}の見込みです。日の入りは{{sunset}}です。',
            },
            'not-descending': {
                title: '日没まで1時間を切りました',
                body: '日の入りは{{sunset}}です。すぐに下山するか、小屋へ向かってください。',
            },
            'after-dark': {
                title: '日没に注意',
                body: '{{sunset}}に日が沈みました。暗い道を歩くため、ライトを用意してください。',
            },
            'turn-back-time': {
                title: '引き返す時刻です',
                body: 'このまま進むと、日没や最終便に間に合わないおそれがあります。',
            },
            'night-stop': {
                title: '宿泊地に着きました',
                body: '今日の行動を終えると、GPSと警告が止まり、電池を節約できます。',
            },
            arrived: {
                title: 'ゴールに着きました',
                body: 'お疲れさまでした。終了して記録を保存しましょう。',
            },
            'in-vehicle': {
                title: '山行は終わりましたか？',
                body: '乗り物で移動しているようです。終了して記録を保存しましょう。',
            },
            'walking-while-resting': {
                title: '歩き始めましたか？',
                body: '休憩中のままです。歩いた分は記録に残ります。',
            },
            morning: {
                title: '出発前に山行を再開してください',
                body: '山しおりを開いて再開するまで、GPSと警告は止まっています。',
            },
            'low-battery': {
                title: '電池が残り20%以下です',
                body: 'できれば充電してください。GPSを省電力にすると長持ちします。',
            },
            test: { title: '警告のテストです', body: '山ではこの音量でお知らせします。' },
        },
    }
);
