import { bilingual } from './bilingual';

export const planWarnings = bilingual(
    {
        onDay: 'Day {{day}}: {{title}}',
        named: '{{title}}: {{names}}',
        seasonDay: 'D MMMM',
        startAt: 'Start at {{time}}',
        stayAt: 'Stay at {{hut}}',
        latestStart: 'The latest safe start is {{time}}.',
        hutOnRoute: 'You reach {{hut}} at {{time}} and could stay there.',
        tooLong: 'This is too long for one day: add a night’s stop or choose a shorter course.',
        unchecked: 'Closures and hazards could not be checked',
        afterSunset: {
            title: 'Finishes after sunset',
            message: 'You arrive at {{finish}}, and the sun sets at {{limit}}.',
        },
        nearSunset: {
            title: 'Finishes close to sunset',
            message: 'You arrive at {{finish}}, and the sun sets at {{limit}}.',
        },
        missedRide: {
            title: 'You may miss the last ride',
            message: 'You arrive at {{finish}}, and it leaves at {{limit}}.',
        },
        darkStart: {
            title: 'Starts in the dark',
            message: 'You leave at {{start}}, and the sun rises at {{sunrise}}. Take a headlamp.',
        },
        noHeights: {
            title: 'Times leave out the climbing',
            message:
                'This route has no heights, so it is timed as level ground. Set each walk’s minutes from a guidebook.',
        },
        closed: {
            title: 'Closed trail',
            message: 'This route uses a trail listed as closed. Choose another way.',
        },
        closedSummit: {
            title: 'Closed summit',
            message: 'Entry to this summit is restricted. Turn back where the signs say.',
        },
        expert: {
            title: 'Expert terrain',
            message: 'A fall here can kill. It needs experience on exposed rock, and a helmet.',
        },
        volcano: {
            title: 'Active volcano',
            message: 'Check the Japan Meteorological Agency’s alert level before you go.',
        },
        snow: {
            title: 'Snow season',
            message:
                'Expect snow or ice at this height from about {{from}} to {{to}}. Course times are for summer, and huts and roads may be shut.',
        },
        fujiClosed: {
            title: 'Outside Fuji’s climbing season',
            message:
                'This route is usually open from {{from}} to {{to}}. At other times its trails, huts and first-aid posts are closed.',
        },
    },
    {
        onDay: '{{day}}日目：{{title}}',
        named: '{{title}}：{{names}}',
        seasonDay: 'M月D日',
        startAt: '{{time}}出発にする',
        stayAt: '{{hut}}に泊まる',
        latestStart: '遅くとも{{time}}には出発してください。',
        hutOnRoute: '{{hut}}（{{time}}着）での宿泊も検討してください。',
        tooLong: '1日で歩くには長すぎます。宿泊地を設定するか、短いコースを選んでください。',
        unchecked: '通行止めや危険箇所を確認できませんでした',
        afterSunset: {
            title: '到着が日没を過ぎます',
            message: '到着は{{finish}}、日没は{{limit}}です。',
        },
        nearSunset: {
            title: '到着が日没間際です',
            message: '到着は{{finish}}、日没は{{limit}}です。',
        },
        missedRide: {
            title: '最終便に乗り遅れるおそれがあります',
            message: '到着は{{finish}}、最終便は{{limit}}です。',
        },
        darkStart: {
            title: '暗いうちの出発です',
            message: '出発は{{start}}、日の出は{{sunrise}}です。ヘッドランプが必要です。',
        },
        noHeights: {
            title: '所要時間に登り下りが含まれていません',
            message:
                '標高が不明のため、平地として計算しています。ガイドブックなどを見て各区間の時間を入力してください。',
        },
        closed: {
            title: '通行止め',
            message: '通行止めとされている区間を通ります。別のルートを選んでください。',
        },
        closedSummit: {
            title: '山頂は立入規制中',
            message: 'この山頂への立ち入りは規制されています。現地の標識に従ってください。',
        },
        expert: {
            title: '上級者向けの難所',
            message: '滑落が命に関わる区間です。岩稜の経験とヘルメットが必要です。',
        },
        volcano: {
            title: '活火山',
            message: '出発前に気象庁の噴火警戒レベルを確認してください。',
        },
        snow: {
            title: '積雪期・残雪期です',
            message:
                'この標高では{{from}}ごろから{{to}}ごろまで、雪や凍結のおそれがあります。コースタイムは無雪期のもので、山小屋や道路が閉鎖されていることもあります。',
        },
        fujiClosed: {
            title: '富士山の開山期間外です',
            message:
                'このルートの開山期間は例年{{from}}から{{to}}までです。期間外は登山道・山小屋・救護所が閉鎖されます。',
        },
    }
);
