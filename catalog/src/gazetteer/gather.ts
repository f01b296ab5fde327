import { foldName } from '@yamashiori/core/search/fold';
import { plainName } from '../sources/osmTags';
import type { Tables } from '../sources/tables';
import { indexPoints, type Site, type SiteKind } from './site';

export const TRAILHEAD_NAME = /登山口|登り?口|登山道入り?口/;
const JAPANESE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
/** Names that say only what kind of thing it is, or that are a mapper's remark. */
export const NO_REAL_NAME =
    /^(第?.|無料|有料|臨時|公共|[市町村県]営|一般|専用|大型|バス|お客様|来客用?|登山[者口]専?用?|参拝者専?用?)?(駐車場|駐車スペース|パーキング|登山口|登山道(入り?口)?|登り口|入り?口|(避難|山|休憩|作業)?小屋|休憩所|[東四]屋|あずまや|分岐点?|バス停|キャンプ場|ゲート|鳥居|神社|峠|林道(終点|入口)?)[\dA-Z]?$|[0-9数]台|月極|路肩|駐車可|[→←?!。]|\dk?m|.{21}/;
/** Lifts and intermediate stops that operate only for skiers. */
const SKI_LIFT_NAME = /ペア|クワッド|トリプル|ロマンス|ゲレンデ|第.+リフト|中間|降り?場/;
/** Motorway service areas cannot be reached from the roads beside them. */
const SERVICE_AREA_NAME = /(?<![A-Z])[PS]A(?![A-Za-z])|サービスエリア|パーキングエリア/;
/** Businesses, lot letters and generic labels, which do not tell a hiker where a place is. */
const UNHELPFUL_NAME =
    /商会|[^茶売]店$|ガレージ|株式会社|^タイムズ|^(軽自動車|障がい者|身障者)|^リフト[上下]$|^[甲乙丙丁戊己庚辛]$|^(スキー|ゴルフ)場$/;
/** The suffix of a town block's label, as in 大月（二）. */
const BLOCK_NUMBER = /（[一二三四五六七八九十]+）$/;
const SAME_THING_M = { named: 300, unnamed: 40 };

/** Some things are known by their names better than by their tags. */
function kindOf({ kind, name }: Site): SiteKind {
    if (!name) return kind;
    if (/岩小[屋舎]$|小屋跡$/.test(name)) return 'locality';
    if (kind === 'shelter' || kind === 'lodging') {
        if (/(小屋|ヒュッテ|小舎)$/.test(name)) return 'hut';
    }
    if (!['sign', 'locality', 'sight', 'gate'].includes(kind)) return kind;
    if (/(登山口|登山道入り?口)$/.test(name)) return 'trailhead';
    if (/(峠|乗越|のコル)$/.test(name)) return 'pass';
    return /(分岐点?|出合|合目|[分別]れ|[のノ]辻)$/.test(name) ? 'junction' : kind;
}

function isOpenToHikers({ kind, name }: Site): boolean {
    if (kind === 'ropeway') return !SKI_LIFT_NAME.test(name ?? '');
    return kind !== 'parking' || !SERVICE_AREA_NAME.test(name ?? '');
}

function labelKind(category: string): SiteKind {
    return category.startsWith('居住地名')
        ? 'hamlet'
        : /寺院|神社/.test(category)
          ? 'shrine'
          : 'label';
}

/** Everything on the ground from every source, each thing once. */
export function gatherSites(tables: Tables, osmSites: readonly Site[]): Site[] {
    const listed = tables.places.map(({ kind, name, reading, lon, lat, elevation_m, source }) => ({
        kind,
        reading,
        lon,
        lat,
        eleM: elevation_m,
        fromPublishedRoutes: source.startsWith('grading'),
        name: kind === 'station' ? `${name?.replace(/駅?([(（].*)?$/, '')}駅` : plainName(name),
    }));
    const labels = tables.labels.map(({ category, ...label }) => ({
        ...label,
        name: label.name.replace(BLOCK_NUMBER, ''),
        kind: labelKind(category),
        eleM: null,
    }));

    // The map tiles call the stops of lifts stations too; the railways' own are already listed.
    const railway = listed.filter((site) => site.kind === 'station');
    const railwayNear = indexPoints(railway);
    const mapped = osmSites.flatMap((site): Site | [] => {
        if (site.kind !== 'station' || railway.length === 0) return site;
        return site.name && railwayNear(site, 500).length === 0 ? { ...site, kind: 'ropeway' } : [];
    });

    const all = [...listed, ...mapped, ...labels].map((site, order) => {
        const isReal =
            site.name &&
            JAPANESE.test(site.name) &&
            !NO_REAL_NAME.test(site.name) &&
            !UNHELPFUL_NAME.test(site.name);
        const suffix =
            site.kind === 'ropeway' &&
            !/駅|リフト|ウェ|ゴンドラ|ケーブル|[のり]場/.test(site.name ?? '')
                ? '駅'
                : '';
        const name = isReal ? site.name + suffix : null;
        return { ...site, kind: kindOf(site), name, order };
    });
    const near = indexPoints(all);
    const repeats = (site: (typeof all)[number]) =>
        near(site, site.name ? SAME_THING_M.named : SAME_THING_M.unnamed).some((other) => {
            if (other.kind !== site.kind) return false;
            if (!site.name) return other.name !== null || other.order < site.order;
            return other.order < site.order && foldName(other.name ?? '') === foldName(site.name);
        });
    return all.filter((site) => !repeats(site) && isOpenToHikers(site));
}
