export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 32 };
export const radius = { control: 6, card: 12, chip: 24 };
export const size = { touch: 44, field: 48, square: 50, gloved: 56 };

export const fonts = {
    regular: 'MPLUS1p_400Regular',
    bold: 'MPLUS1p_700Bold',
    extraBold: 'MPLUS1p_800ExtraBold',
};

/** `maxScale` keeps type that is already large from outgrowing a narrow phone. */
export const typeStyles = {
    title: { fontSize: 32, fontFamily: fonts.bold, maxScale: 1.25 },
    section: { fontSize: 22, fontFamily: fonts.extraBold, maxScale: 1.6 },
    figure: { fontSize: 20, fontFamily: fonts.bold, maxScale: 2 },
    heading: { fontSize: 18, fontFamily: fonts.bold, maxScale: 2 },
    strong: { fontSize: 16, fontFamily: fonts.bold, maxScale: 2.5 },
    body: { fontSize: 16, fontFamily: fonts.regular, maxScale: 2.5 },
    small: { fontSize: 14, fontFamily: fonts.regular, maxScale: 2.5 },
    label: { fontSize: 12, fontFamily: fonts.regular, maxScale: 2.5 },
    tag: { fontSize: 12, fontFamily: fonts.bold, maxScale: 2.5 },
};
export type TypeStyle = keyof typeof typeStyles;
