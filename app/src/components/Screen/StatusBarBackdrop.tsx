import { useTheme } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/useStyles';
import { stylesheet } from './style';

/** Keeps the clock and the battery readable over a map, or over cards that scroll under them. */
export const StatusBarBackdrop = memo(function StatusBarBackdrop() {
    const styles = useStyles(stylesheet);
    const { dark } = useTheme();
    const { top } = useSafeAreaInsets();
    return (
        <BlurView
            intensity={80}
            tint={dark ? 'dark' : 'light'}
            style={[styles.backdrop, { height: top }]}
        />
    );
});
