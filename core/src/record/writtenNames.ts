/** One entry of a logbook's cell: 燕岳（合戦尾根） is the name 燕岳 with the aside 合戦尾根. */
export interface WrittenName {
    text: string;
    name: string;
    aside: string;
}

const SEPARATOR =
    /(?:[、，・･/／;；|→⇒〜～~+＋&＆－−–—\n]|,(?!\d{3})|\s(?:-|and)\s|(?<=[山岳峰嶺)）])(?:[とー-]|\s(?![\s\d(（撤敗])))(?![^(（]{0,80}[)）])/;
const ASIDE =
    /[(（]([^(（)）]{0,80})[)）]$|([\d,]{3,5} ?[mｍ]|(?:途中)?[撤敗]退|縦走|周回|往復|ピストン)$/;
const TURNED_BACK =
    /^([×✕✗✖❌△▲x0n-]|no|false|いいえ|なし|無|未)\ufe0f?$|撤退|敗退|中止|断念|未登|途中|予定|[目屋]まで|引き?返|turned|abort|fail|attempt|\bnot\b/i;

/** A part of a cell that describes the hike and names no mountain. */
const REMARK =
    /^※|^(縦走|周回|往復|ピストン|日帰り|途中[撤敗]退|[撤敗]退)$|^[^山岳峰嶺]*(中止|断念|(で|ため|より)(途中)?[撤敗]退)$|(ルート|コース|経由|泊)$|合目(まで|で[撤敗]退)$/;

const RANGE_PREFIX = /^(北|中央|南)アルプス\s*(?=[^\s(（])/;

export function writtenName(text: string): WrittenName {
    const aside = ASIDE.exec(text);
    if (!aside?.index) return { text, name: text.replace(RANGE_PREFIX, ''), aside: '' };
    const name = text.slice(0, aside.index).replace(RANGE_PREFIX, '').trim();
    return { text, name, aside: (aside[1] ?? aside[2]).normalize('NFKC') };
}

/** Splits `cell` outside brackets. A remark becomes part of the preceding entry's aside. */
export function writtenNames(cell: string): WrittenName[] {
    const parts = cell
        .split(SEPARATOR)
        .map((part) => part.trim())
        .filter(Boolean);
    const entries: WrittenName[] = [];
    for (const part of parts) {
        const previous = entries[entries.length - 1];
        if (previous && REMARK.test(part)) {
            previous.text = `${previous.text} ${part}`;
            previous.aside = `${part} ${previous.aside}`.trim();
        } else {
            entries.push(writtenName(part));
        }
    }
    return entries;
}

export const saysTurnedBack = (mark: string) => TURNED_BACK.test(mark.normalize('NFKC').trim());

export function heightIn(aside: string): number | null {
    const height = /(\d{3,4})(?:\.\d)? ?m$/.exec(aside.replace(/,/g, ''));
    return height && +height[1];
}
