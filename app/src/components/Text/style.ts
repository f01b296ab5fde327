import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { typeStyles, type TypeStyle } from '../../theme/tokens';

const LINE_HEIGHT_RATIO = 1.4;

export function getFontStyle(type: TypeStyle, textScale: number) {
    const { fontFamily, fontSize: baseSize, maxScale } = typeStyles[type];
    const fontSize = baseSize * Math.min(textScale, maxScale);
    return { fontFamily, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

/** Memoized, so that the renderer can compare the styles of all text by identity. */
export const getTextStyle = weakMapMemoize(
    (type: TypeStyle, textScale: number, color: string) =>
        StyleSheet.create({ text: { ...getFontStyle(type, textScale), color } }).text
);
