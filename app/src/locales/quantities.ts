import type { Translate } from './translate';

export type Units = 'metric' | 'imperial';

const UNITS = {
    metric: { long: { symbol: 'km', metres: 1000 }, short: { symbol: 'm', metres: 1 } },
    imperial: { long: { symbol: 'mi', metres: 1609.344 }, short: { symbol: 'ft', metres: 0.3048 } },
} as const;

/** Both languages write numbers alike. Indexed by the number of decimals. */
const NUMBER_FORMATS = [0, 1].map(
    (digits) =>
        new Intl.NumberFormat('en-US', {
            minimumFractionDigits: digits,
            maximumFractionDigits: digits,
        })
);

function number(value: number, decimals: 0 | 1 = 0): string {
    // Adding zero turns a rounded -0 into 0.
    return NUMBER_FORMATS[decimals].format(Number(value.toFixed(decimals)) + 0);
}

const NO_BREAK_SPACE = '\u00a0';

/** Joins `amount` and `unit` with a no-break space, so that they stay on one line. */
const joinUnit = (amount: string, unit: string) => `${amount}${NO_BREAK_SPACE}${unit}`;

/** Replaces no-break spaces with ASCII spaces, for text that is sent to another app. */
export const toPlainText = (text: string) => text.replaceAll(NO_BREAK_SPACE, ' ');

function splitMinutes(total: number) {
    const whole = Math.round(total);
    return { hours: Math.floor(whole / 60), minutes: whole % 60 };
}

/** Figures in the hiker's units. An unknown figure is a dash, never zero. */
export function quantityFormats(t: Translate, units: Units) {
    const { long, short } = UNITS[units];
    const ifKnown = (write: (value: number) => string) => (value: number | null | undefined) =>
        value === null || value === undefined ? t('common.unknown') : write(value);
    return {
        /** For chart axes, forms and speech, which need the number apart from its unit. */
        distanceUnit: long,
        heightUnit: short,
        number,
        distance: ifKnown((metres) => joinUnit(number(metres / long.metres, 1), long.symbol)),
        /** A height, or a distance of a few hundred metres at most. */
        height: ifKnown((metres) => joinUnit(number(metres / short.metres), short.symbol)),
        constant: ifKnown((constant) => number(constant, 1)),
        temperature: ifKnown((celsius) =>
            units === 'metric'
                ? joinUnit(number(celsius), '°C')
                : joinUnit(number(celsius * 1.8 + 32), '°F')
        ),
        percent: ifKnown((percent) => `${number(percent)}%`),
        megabytes: ifKnown((bytes) => joinUnit(number(bytes / 1e6, 1), 'MB')),
        /** `5:07`, for a row of figures. */
        hoursMinutes: ifKnown((total) => {
            const { hours, minutes } = splitMinutes(total);
            return `${number(hours)}:${String(minutes).padStart(2, '0')}`;
        }),
        /** `5 h 7 min`, for a sentence. */
        duration: ifKnown((total) => {
            const parts = splitMinutes(total);
            if (parts.hours === 0) return t('common.duration.minutes', parts);
            return t(
                parts.minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursAndMinutes',
                parts
            );
        }),
    };
}
