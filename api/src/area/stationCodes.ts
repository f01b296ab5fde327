const RENUMBERED: Record<string, string | undefined> = {
    '45147': '45148',
    '74181': '74182',
    '88836': '88837',
};

/** Tables and forecasts of different years give some stations different codes. */
export const currentStationCode = (code: string): string => RENUMBERED[code] ?? code;
