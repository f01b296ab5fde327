/** To about a metre, in the order that map apps read. */
export const decimalDegrees = ({ lat, lon }: { lat: number; lon: number }) =>
    `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** Degrees, minutes and seconds (度分秒). Rounding comes first, so that none shows 60. */
export function sexagesimal(angleDeg: number) {
    const tenths = Math.round(Math.abs(angleDeg) * 36_000);
    return {
        sign: angleDeg < 0 ? 'minus' : 'plus',
        degrees: Math.floor(tenths / 36_000),
        minutes: Math.floor(tenths / 600) % 60,
        seconds: ((tenths % 600) / 10).toFixed(1),
    } as const;
}
