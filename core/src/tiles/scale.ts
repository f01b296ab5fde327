export interface LengthUnit {
    symbol: string;
    metres: number;
}

/** The longest round length (1, 2 or 5, with any zeros) within `limitM`, in the unit that suits. */
export function roundLength(limitM: number, long: LengthUnit, short: LengthUnit) {
    const unit = limitM >= long.metres ? long : short;
    const limit = limitM / unit.metres;
    const power = 10 ** Math.floor(Math.log10(limit));
    const count = power * ([5, 2].find((step) => step * power <= limit) ?? 1);
    return { count, symbol: unit.symbol, metres: count * unit.metres };
}
