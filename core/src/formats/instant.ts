const STANDARD = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;
const LOOSE =
    /^(\d{4})[-/](\d\d?)[-/](\d\d?)[T ]+(\d\d?):(\d\d?)(?::(\d\d?)(?:[.,](\d+))?)? ?(?:(Z|UTC|GMT)|JST|([+-]\d\d):?(\d\d)?)?$/i;

/**
 * A date with a time, in milliseconds since 1970, or null if it is not one. Without a zone it is
 * in `usualZone`. Engines agree on one form of date only, so every other is rewritten to that.
 */
export function parseInstant(text: string, usualZone: 'Z' | '+09:00' = '+09:00'): number | null {
    let standard = text;
    if (!STANDARD.test(text)) {
        const parts = LOOSE.exec(text.trim());
        if (!parts) return null;
        const [month, day, hour, minute, second] = [2, 3, 4, 5, 6].map((index) =>
            (parts[index] ?? '').padStart(2, '0')
        );
        const millis = (parts[7] ?? '').padEnd(3, '0').slice(0, 3);
        const zone = parts[8] ? 'Z' : parts[9] ? `${parts[9]}:${parts[10] ?? '00'}` : usualZone;
        standard = `${parts[1]}-${month}-${day}T${hour}:${minute}:${second}.${millis}${zone}`;
    }
    const at = Date.parse(standard);
    return Number.isNaN(at) ? null : at;
}
