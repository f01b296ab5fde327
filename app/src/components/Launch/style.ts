import { StyleSheet } from 'react-native';
import { lightColors as colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const styles = StyleSheet.create({
    splash: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xl,
        padding: space.xl,
        backgroundColor: colors.primary,
    },
    mark: { width: 200, height: 200 },
    text: { fontSize: 16, textAlign: 'center', color: colors.onPrimary },
    retry: {
        padding: space.l,
        borderWidth: 1,
        borderRadius: radius.control,
        borderColor: colors.onPrimary,
    },
});
