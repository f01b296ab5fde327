/** One entry of a logbook's cell: 燕岳（合戦尾根） is the name 燕岳 with the aside 合戦尾根. */
export interface WrittenName {
    text: string;
    name: string;
    aside: string;
}

const SEPARATOR =
    /(?:[、，・･/／;；|→⇒〜～~+＋&＆\n]|,(?!\d{3})|\s(?:-|and)\s|(?<=[山岳峰)）])(?:[と-]|\s(?![\s\d(（撤敗])))(?![^(（]{0,80}[)）])/;
const ASIDE = /[(（]([^(（)）]{0,80})[)）]$|([\d,]{3,5} ?[mｍ]|[撤敗]退)$/;
const TURNED_BACK =
    /^([×✕✗✖❌△▲x0n-]|no|false|いいえ|なし|無|未)\ufe0f?$|撤退|敗退|中止|断念|未登|途中|予定|[目屋]まで|引き?返|turned|abort|fail|attempt|\bnot\b/i;

export function writtenName(text: string): WrittenName {
    const aside = ASIDE.exec(text);
    if (!aside?.index) return { text, name: text, aside: '' };
    const name = text.slice(0, aside.index).trim();
    return { text, name, aside: (aside[1] ?? aside[2]).normalize('NFKC') };
}

/** What stands in brackets is not split. */
export function writtenNames(cell: string): WrittenName[] {
    return cell
        .split(SEPARATOR)
        .map((part) => part.trim())
        .filter(Boolean)
        .map(writtenName);
}

export const saysTurnedBack = (mark: string) => TURNED_BACK.test(mark.normalize('NFKC').trim());

export function heightIn(aside: string): number | null {
    const height = /(\d{3,4})(?:\.\d)? ?m$/.exec(aside.replace(/,/g, ''));
    return height && +height[1];
}
