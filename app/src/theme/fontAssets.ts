import { MPLUS1p_400Regular } from '@expo-google-fonts/m-plus-1p/400Regular';
import { MPLUS1p_700Bold } from '@expo-google-fonts/m-plus-1p/700Bold';
import { MPLUS1p_800ExtraBold } from '@expo-google-fonts/m-plus-1p/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const fontAssets = {
    MPLUS1p_400Regular,
    MPLUS1p_700Bold,
    MPLUS1p_800ExtraBold,
    ...MaterialCommunityIcons.font,
};
