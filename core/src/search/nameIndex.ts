import { isKana, toRomaji } from 'wanakana';
import { foldName } from './fold';

/*
 * The index is one string, so it opens without parsing and the engine's own `indexOf` does the
 * scanning. Each name is a line: a line feed, the folded name, a tab, then two private-use
 * characters that hold its entry's number and whether it is that entry's main name.
 */
const PRIVATE_USE = 0xe000;
const CODE_BITS = 12;

/** "Mountain" and "peak" as names end in them, which a hiker may well leave off. */
const GENERIC =
    '[がの]?(山|岳|峰|やま|さん|ざん|せん|[ただ]け|みね)|(ga|no)?(yama|[sz]an|sen|[td]ake|mine)';
const MAX_GENERIC_LENGTH = 'gayama'.length;
const ONLY_GENERIC = new RegExp(`^(${GENERIC})$`);
const ENDS_GENERIC = new RegExp(`.(${GENERIC})$`);

/**
 * A match's cost is its entry's place in the order of fame, past a head start, times these. So a
 * famous mountain's first letters outrank an obscure hill's, but never a name typed in full.
 */
const COST = { fullName: 0.001, stem: 1, start: 20, inside: 1000, alias: 4 };
const HEAD_START = 100;

/** Takes the entries best known first, each with its main name first. */
export function buildNameIndex(namesOfEachEntry: readonly (readonly string[])[]): string {
    const lines: string[] = [];
    namesOfEachEntry.forEach((names, entry) => {
        const spellings = names.flatMap((name) => (isKana(name) ? [name, toRomaji(name)] : name));
        [...new Set(spellings.map(foldName))].forEach((name, position) => {
            const code = entry * 2 + Math.min(position, 1);
            const digits = [code >> CODE_BITS, code % 2 ** CODE_BITS].map(
                (digit) => PRIVATE_USE + digit
            );
            if (name) lines.push(`\n${name}\t${String.fromCharCode(...digits)}`);
        });
    });
    return lines.join('');
}

/** The numbers of the entries that match, best first. */
export function searchNameIndex(index: string, query: string, limit: number): number[] {
    const wanted = foldName(query);
    if (!wanted) return [];

    const costs = new Map<number, number>();
    function note(tabAt: number, matchCost: number): number {
        const code =
            ((index.charCodeAt(tabAt + 1) - PRIVATE_USE) << CODE_BITS) +
            index.charCodeAt(tabAt + 2) -
            PRIVATE_USE;
        const entry = code >> 1;
        const cost = (entry + HEAD_START) * matchCost * (code & 1 ? COST.alias : 1);
        if (cost < (costs.get(entry) ?? Infinity)) costs.set(entry, cost);
        return entry;
    }

    // Fame falls along the index, so once `limit` entries match in one way, later ones cannot place.
    const exactCost = ENDS_GENERIC.test(wanted) ? COST.fullName : COST.stem;
    const lineStart = `\n${wanted}`;
    const starting = new Set<number>();
    for (let at = index.indexOf(lineStart); at >= 0; at = index.indexOf(lineStart, at + 1)) {
        const tabAt = index.indexOf('\t', at);
        const suffixStart = at + lineStart.length;
        if (starting.size >= limit && tabAt - suffixStart > MAX_GENERIC_LENGTH) continue;
        const suffix = index.slice(suffixStart, tabAt);
        if (suffix === '') note(tabAt, exactCost);
        else if (ONLY_GENERIC.test(suffix)) note(tabAt, COST.stem);
        else if (starting.size < limit) starting.add(note(tabAt, COST.start));
    }

    const containing = new Set<number>();
    for (
        let at = index.indexOf(wanted);
        at >= 0 && containing.size < limit;
        at = index.indexOf(wanted, at)
    ) {
        at = index.indexOf('\t', at);
        containing.add(note(at, COST.inside));
    }

    return [...costs]
        .sort((a, b) => a[1] - b[1])
        .slice(0, limit)
        .map(([entry]) => entry);
}
