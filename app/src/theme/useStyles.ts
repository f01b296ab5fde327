import { useTheme } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Colors } from './colors';
import type { AppTheme } from './theme';

export function useColors(): Colors {
    return (useTheme() as AppTheme).colors;
}

const build = weakMapMemoize(<Styles>(stylesheet: (colors: Colors) => Styles, colors: Colors) =>
    stylesheet(colors)
);

/** The styles of a `style.ts`, built once for each theme. */
export function useStyles<Styles>(stylesheet: (colors: Colors) => Styles): Styles {
    return build(stylesheet, useColors());
}
