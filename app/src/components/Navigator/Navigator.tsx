import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, Ref } from 'react';
import { useColorScheme } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import type { Routes } from '../../routes';
import { darkTheme, lightTheme } from '../../theme/theme';
import { Toasts } from '../Feedback/Toasts';
import { OpenedFile } from '../OpenedFile/OpenedFile';
import { UpgradeSheet } from '../UpgradeSheet/UpgradeSheet';
import { guardScreen } from './CrashGuard';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<Routes>();

const SCREEN_OPTIONS = {
    headerShown: false,
    // On iOS 26 the default lets a rightward drag on a slider or a profile close the screen.
    fullScreenGestureEnabled: false,
};

export interface NavigatorProps {
    /** Lets an entry point open a screen from outside React. */
    navigationRef?: Ref<NavigationContainerRef<Routes>>;
}

export function Navigator({ navigationRef }: NavigatorProps) {
    const { t } = useWording();
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            documentTitle={{ formatter: () => t('common.appName') }}
        >
            <StatusBar style="auto" />
            <Stack.Navigator screenLayout={guardScreen} screenOptions={SCREEN_OPTIONS}>
                {Object.entries(SCREENS).map(([name, screen]) => (
                    <Stack.Screen
                        key={name}
                        name={name as keyof Routes}
                        getComponent={screen as () => ComponentType}
                    />
                ))}
            </Stack.Navigator>
            <OpenedFile />
            <UpgradeSheet />
            <Toasts />
        </NavigationContainer>
    );
}
