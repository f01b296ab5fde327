import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { darkColors, lightColors } from './colors';

export const lightTheme = { ...DefaultTheme, colors: lightColors };
export const darkTheme = { ...DarkTheme, colors: darkColors };
export type AppTheme = typeof lightTheme;
