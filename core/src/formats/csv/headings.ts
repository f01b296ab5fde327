/** Where a table has several headings for one field, the one listed first is taken. */
const HEADINGS = {
    date: '日付 日付け 年月日 登山年月日 登頂年月日 山行年月日 登山日 山行日 登頂日 活動日 日にち 日程 開始日 入山日 登った日 出発日 実施日 山行期間 期日 月日 アクティビティ実行日 date hikedate activitydate startdate dateclimbed when',
    endDate: '下山日 終了日 enddate',
    year: '年 year',
    month: '月 month',
    day: '日 day',
    instant: '日時 開始日時 記録日時 datetime timestamp',
    clock: '時刻',
    time: '時間 タイム time',
    start: '開始 開始時刻 開始時間 出発 出発時刻 出発時間 start starttime started',
    end: '終了 終了時刻 終了時間 終了日時 下山 下山時刻 到着 到着時刻 end endtime finish finished',
    moving: '歩行時間 移動時間 行動時間 山行時間 活動時間 所要時間 合計時間 経過時間 movingtime moving duration elapsedtime totaltime hours minutes',
    mountain:
        '山名 山 山の名前 山の名称 山名1 山域山名 山名山域 山名コース 山名ルート 山岳名 山岳 登った山 山頂 ピーク mountain mountains mountainname mountain1 peak peaks peakname summit summits',
    mountainIds: '山id mountainid mountainids',
    summited: '登頂 登頂有無 summited summitted reached',
    title: 'タイトル 題名 山行名 活動名 アクティビティ名 名前 名称 行き先 行先 目的地 title name hike activityname trackname destination',
    region: '都道府県 県 県名 所在地 都道府県名 prefecture prefectures pref',
    distance:
        '距離 歩行距離 総距離 移動距離 活動距離 合計距離 distance dist totaldistance length km miles',
    gain: '累積標高 累積標高上り 累積標高登り 累積標高のぼり 累積標高差 累計標高 獲得標高 累積上昇 累積登り 累積上り 総上昇量 のぼり 登り 上り 標高差 gain elevationgain elevgain ascent totalascent climb',
    loss: '累積標高下り 累積標高くだり 累積下降 累積下り 総下降量 くだり 下り loss elevationloss elevloss descent totaldescent',
    height: '標高 高度 高さ elevation ele elev altitude alt height',
    highest:
        '最高点 最高点の標高 最高標高 最高地点 最高高度 highest highestpoint maxelevation elevationhigh',
    note: 'メモ 備考 感想 コメント アクティビティの説明 note notes memo comment comments description activitydescription remarks',
    lat: '緯度 北緯 lat latitude',
    lon: '経度 東経 lon lng long longitude',
    segment: '区間 セグメント segment seg',
};

export type Field = keyof typeof HEADINGS;

export interface Column {
    index: number;
    heading: string;
    /** In lower case and half width; empty if the heading gives none. */
    unit: string;
}

export type Columns = Partial<Record<Field, Column>>;

const FIELDS = new Map(
    Object.entries(HEADINGS).flatMap(([field, names]) =>
        names.split(' ').map((name, rank) => [name, { field: field as Field, rank }] as const)
    )
);

const LONGEST_HEADING = 60;
const BRACKETED = /[([【〔]([^)\]】〕]*)[)\]】〕]/g;
const TRAILING_UNIT = /^(.+?)(?:in)?(km|mi|miles|m|ft|feet|min|mins|h|hrs|s|sec|分|秒|utc|jst)$/;
const UNIT_ALONE = /^(km|miles|hours|minutes)$/;

function understand(heading: string) {
    if (heading.length > LONGEST_HEADING) return null;
    const plain = heading
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s_./:*・"'-]/g, '');
    const brackets = [...plain.matchAll(BRACKETED)].map((match) => match[1]);
    const name = plain.replace(BRACKETED, '');
    const unit = brackets[brackets.length - 1] ?? (UNIT_ALONE.test(name) ? name : '');
    // 累積標高(下り) is not 累積標高 in a unit.
    const known = FIELDS.get(name + (brackets[0] ?? '')) ?? FIELDS.get(name);
    if (known) return { ...known, unit };
    const [, stem = '', suffix = ''] = TRAILING_UNIT.exec(name) ?? [];
    const withoutUnit = FIELDS.get(stem);
    return withoutUnit ? { ...withoutUnit, unit: suffix } : null;
}

/** The fields that a row would give, if it were the header. */
export function columnsOf(cells: readonly string[]): Columns {
    const columns: Columns = {};
    const ranks: Partial<Record<Field, number>> = {};
    cells.forEach((cell, index) => {
        const heading = cell.trim();
        const meaning = heading === '' ? null : understand(heading);
        if (!meaning || meaning.rank >= (ranks[meaning.field] ?? Infinity)) return;
        ranks[meaning.field] = meaning.rank;
        columns[meaning.field] = { index, heading, unit: meaning.unit };
    });
    return columns;
}
