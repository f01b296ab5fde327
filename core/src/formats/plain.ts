/** Every digit, with a point and never an exponent, whatever the locale. */
export function plainDecimal(value: number): string {
    return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value);
}

/** `2025-07-31T21:00:00Z`, with milliseconds only where there are some. */
export function utcText(at: number): string {
    return new Date(at).toISOString().replace('.000Z', 'Z');
}

/** A coordinate or a height as a program writes it, which may be with a decimal comma. */
export function readDecimal(text: string | undefined): number | null {
    if (!text) return null;
    const value = +text || (text.trim() === '' ? NaN : +text.replace(',', '.'));
    return Number.isFinite(value) ? value : null;
}

export function isOnGlobe(lat: number, lon: number): boolean {
    return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}

/** A value cut short enough to quote in a message. */
export function excerpt(value: string): string {
    return value.trim().slice(0, 40);
}
