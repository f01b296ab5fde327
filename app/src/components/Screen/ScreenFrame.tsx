import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { stylesheet } from './style';

export const useIsTab = () => use(BottomTabBarHeightContext) !== undefined;

/** Keeps a screen clear of the keyboard and the home bar, with its main button pinned below. */
export function ScreenFrame({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
    const styles = useStyles(stylesheet);
    const { bottom } = useSafeAreaInsets();
    const homeBar = useIsTab() ? 0 : bottom;
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            {children}
            {footer ? (
                <View style={[styles.footer, { paddingBottom: homeBar + space.m }]}>{footer}</View>
            ) : (
                <View style={{ height: homeBar }} />
            )}
        </KeyboardAvoidingView>
    );
}
