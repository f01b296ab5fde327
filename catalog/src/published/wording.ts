import { foldName } from '@yamashiori/core/search/fold';
import { NO_REAL_NAME } from '../gazetteer/gather';
import type { PublishedRoute } from '../sources/tables';

const PUBLISHERS: Record<string, string | undefined> = {
    akita: '秋田県',
    gifu: '岐阜県',
    gunma: '群馬県',
    nagano: '長野県',
    niigata: '新潟県',
    shizuoka: '静岡県',
    tochigi: '栃木県',
    toyama: '富山県',
    yamagata: '山形県',
    yamanashi: '山梨県',
    ishizuchi: '石鎚山系',
    hyakumeizan: '日本百名山のグレーディング',
};

export function publisherOf({ source }: PublishedRoute): string {
    const [table] = source.split(':');
    return PUBLISHERS[table] ?? table;
}

export const isForExperts = ({ difficulty }: PublishedRoute) =>
    difficulty === 'D' || difficulty === 'E';

/** What is left of a name without the words for its kind: 猿倉 of 猿倉登山口 and of 猿倉駐車場. */
export function stemOf(name: string): string {
    return foldName(
        name
            .replace(/[(（].*|^JR/g, '')
            .replace(
                /(登山[口道者]用?|登り口|入り?口|第?\d?駐車場|バス停|BS|ゲート|コース|ルート|ターミナル|[駅口前])+$/,
                ''
            )
    );
}

/** The names that a route's title gives besides its ends, in order. */
export function namesOnTheWay({ route, start, end, mountain, shape }: PublishedRoute): string[] {
    // A traverse is often titled after a place on its way, not after its summit.
    const excluded = shape === 'traverse' ? [start, end] : [start, end, mountain];
    const names = route
        .replace(/^【.】/, '')
        .split(/[→・、()<>【】[\]\s~〜]/)
        .map((name) => name.replace(/(経由|往復|下山|周回|縦走|登山|コース|ルート)+$/, ''))
        .filter((name) => name.length > 1 && !excluded.some((known) => known.includes(name)));
    return [...new Set(names.map(foldName))];
}

/** The names in a title's parentheses: 中房温泉 and 上高地 in 表銀座(中房温泉・上高地). */
export function parseTitleEnds({ route }: PublishedRoute): string[] {
    return /\((?!往復)([^()→]+)\)/.exec(route)?.[1].split('・') ?? [];
}

/** The ridge or trail that the title names, as in 烏帽子岳(高瀬ダム)<ブナ立尾根>. */
export function viaOf({ route, mountain }: PublishedRoute): string | null {
    const via =
        /<(.+?)>/.exec(route)?.[1] ?? /[\s(]([^\s()→~]+(?:コース|ルート))\)?$/.exec(route)?.[1];
    if (!via || via.includes(mountain) || via.endsWith('登山口') || /周回|一周/.test(via))
        return null;
    return via
        .replace(/経由|往復/g, '')
        .split('・')
        .slice(0, 2)
        .join('・');
}

/** An end's name as we show it; null if it would mean nothing out of its table. */
export function endNameOf(name: string): string | null {
    return NO_REAL_NAME.test(name) || name.endsWith('宅') ? null : name.replace(/BS$/, 'バス停');
}
